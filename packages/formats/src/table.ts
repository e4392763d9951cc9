/** Bytes to the rows under a header. */
import { MAX_IMPORT_BYTES } from '@tto/model/api/imports';
import { MAX_IMPORTED_DATES } from '@tto/model/commands';
import Papa from 'papaparse';
import { Unusable } from './problems';

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADER = 30;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  line: number;
  cells: string[];
}

export interface Table {
  header: string[];
  rows: TableRow[];
}

function textOf(bytes: Uint8Array): string {
  if (bytes.length > MAX_IMPORT_BYTES) throw new Unusable('tooLarge');
  if (/^(PK\x03|%PDF|\xd0\xcf)/.test(String.fromCharCode(...bytes.subarray(0, 4)))) {
    throw new Unusable('notText');
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new Unusable('notUtf8');
  }
}

function tidy(cell: string): string {
  return cell
    .normalize()
    .replace(/[\0\u200b\ufeff]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/** The header is the row, under any separator, that `score` rates highest. A title may be above. */
export function readTable(bytes: Uint8Array, score: (cells: string[]) => number): Table {
  const text = textOf(bytes);
  const [best] = SEPARATORS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, 100_000), {
      delimiter,
      preview: ROWS_ABOVE_HEADER,
    }).data.map((cells, at) => ({ delimiter, at, header: cells.map(tidy), points: score(cells) })),
  ).sort((a, b) => b.points - a.points || a.at - b.at);
  if (!best?.points) throw new Unusable('noDates');

  const rows: TableRow[] = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: best.delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }) {
      line += 1;
      if (errors.length > 0) throw new Unusable('openQuote', line);
      if (line <= best.at + 1 || !data.some((cell) => cell.trim())) return;
      if (rows.push({ line, cells: data.map(tidy) }) > MAX_IMPORTED_DATES)
        throw new Unusable('tooManyRows');
    },
  });
  const repeatsHeader = ({ cells }: TableRow): boolean =>
    best.header.every((name, n) => name === cells[n]);
  return { header: best.header, rows: rows.filter((row) => !repeatsHeader(row)) };
}

/** A sheet of dates to proposed rows: one for each date and venue. */
import type { ImportAnswers, ImportProblem, ImportQuestion } from '@tto/model/api/imports';
import type { DateStatus } from '@tto/model/entities/show-date';
import type { Point } from '@tto/model/geo';
import { fold } from '@tto/model/search-text';
import { compareText } from '@tto/model/tour-days';
import { groupBy } from '@tto/model/tour-rows';
import type { Atlas } from '../atlas';
import { Unusable, type Report } from '../problems';
import { readTable } from '../table';
import { splitTime } from './cells';
import { headerScore, nameCells } from './columns';
import { readDays } from './days';
import { venuePin } from './pins';
import { readRow, type SheetRow, type Show } from './sheet-row';
import { findTowns, type Found } from './towns';

export interface DateRow {
  line: number;
  date: string;
  status: DateStatus;
  city: string;
  region: string;
  country: string | null;
  timeZone: string | null;
  venue: string;
  address: string;
  pin: (Point & { precision: 'exact' | 'city' }) | null;
  notes: string;
  shows: Show[];
}

export interface DatesReading {
  kind: 'dates';
  rows: DateRow[];
  questions: ImportQuestion[];
  problems: ImportProblem[];
}

export function readDates(
  bytes: Uint8Array,
  atlas: Atlas,
  answers: ImportAnswers = {},
): DatesReading {
  const problems: ImportProblem[] = [];
  const report: Report = (code, line, value = '') => {
    problems.push({ code, line, value: value.slice(0, 80) });
  };
  try {
    const sheet = nameCells(readTable(bytes, headerScore), report);
    const dayCells = sheet.map(({ line, cells }) => ({
      line,
      text: splitTime(cells.date?.slice(0, 80) ?? '').day,
    }));
    const { days, questions } = readDays(dayCells, answers);
    if (questions.length > 0) return { kind: 'dates', rows: [], questions, problems };
    const rows = sheet
      .flatMap(({ line, cells }, n) => readRow(line, cells, days[n] ?? null, report) ?? [])
      .sort((a, b) => compareText(a.date, b.date));
    const placed = placeRows(rows, atlas, answers, report);
    return {
      kind: 'dates',
      ...placed,
      problems: problems.sort((a, b) => (a.line ?? Infinity) - (b.line ?? Infinity)),
    };
  } catch (error) {
    if (!(error instanceof Unusable)) throw error;
    return { kind: 'dates', rows: [], questions: [], problems: [error.problem] };
  }
}

function placeRows(
  sheet: SheetRow[],
  atlas: Atlas,
  answers: ImportAnswers,
  report: Report,
): Pick<DatesReading, 'rows' | 'questions'> {
  const { towns, neighbours, questions } = findTowns(sheet, atlas, answers);
  if (questions.length === 0 && sheet.length > 0 && !towns.some(Boolean))
    throw new Unusable('noDates');
  const located = sheet.map((row, n) => ({
    ...row,
    town: towns[n],
    neighbour: neighbours[n]?.[0],
  }));
  const siteOf = ({ venue, city, town }: (typeof located)[number]): string =>
    `${fold(venue)}|${town?.exact ? `${town.lat} ${town.lng}` : fold(city)}`;

  const rows = [...groupBy(located, siteOf).values()].flatMap((atSite) => {
    const town = atSite[0]?.town;
    const exact = town && venuePin(atSite, town, report);
    const centre = town?.exact
      ? { lat: town.lat, lng: town.lng, precision: 'city' as const }
      : null;
    const pin = exact ? { ...exact, precision: 'exact' as const } : centre;
    return [...groupBy(atSite, (row) => `${row.date} ${row.status}`).values()].flatMap(
      ([first, ...more]) =>
        first ? { ...whereabouts(first, report), ...together(first, more, report), pin } : [],
    );
  });
  return { rows: rows.sort((a, b) => compareText(a.date, b.date) || a.line - b.line), questions };
}

function whereabouts(
  {
    line,
    city,
    venue,
    town,
    neighbour,
  }: SheetRow & Record<'town' | 'neighbour', Found | undefined>,
  report: Report,
): Pick<DateRow, 'city' | 'region' | 'country' | 'timeZone'> {
  const borrowed = !town && !city && !venue ? neighbour : undefined;
  if (borrowed) report('borrowedZone', line, borrowed.name);
  // The sheet's own spelling stands, except for what it appended: "Little Rock AR".
  const appended = town?.exact && fold(city).startsWith(`${fold(town.name)} `);
  return {
    city: town && (appended || !city) ? town.name : city,
    region: town?.region ?? '',
    country: town?.country ?? null,
    timeZone: (town ?? borrowed)?.timeZone ?? null,
  };
}

/** Rows of one date and venue are one date with several shows. */
function together(
  first: SheetRow,
  more: SheetRow[],
  report: Report,
): Pick<DateRow, 'line' | 'date' | 'status' | 'venue' | 'address' | 'notes' | 'shows'> {
  const distinct = new Map<string, SheetRow>();
  for (const row of [first, ...more]) {
    const key = JSON.stringify([row.show, row.notes]);
    if (distinct.has(key)) report('repeated', row.line, row.venue || row.city);
    else distinct.set(key, row);
  }
  const rows = [...distinct.values()];
  const notes = [...new Set(rows.map((row) => row.notes))].filter(Boolean).join('\n');
  const shows = new Map(rows.map(({ show }) => [JSON.stringify(show), show]));
  const { line, date, status, venue, address } = first;
  return {
    line,
    date,
    status,
    venue,
    address,
    notes,
    shows: [...shows.values()].filter((show) => show !== null),
  };
}

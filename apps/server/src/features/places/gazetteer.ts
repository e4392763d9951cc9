import { readFile } from 'node:fs/promises';
import type { Atlas, NamedTown } from '@tto/formats/atlas';
import { distanceKm, type Point } from '@tto/model/geo';
import { fold } from '@tto/model/search-text';
import { packageFile } from '../../package-files';
import { cellKey, type Airport, type GazetteerFile } from './gazetteer-file';
import { liesIn, type Whereabouts } from './regions';

type Entry = NamedTown & Whereabouts;

const ALIAS_WEIGHT = 0.1;
const UNFINISHED_WEIGHT = 0.02;
/** As in "Portland Maine United States". */
const WORDS_AFTER_NAME = 5;

/** The bundled towns and airports. */
export class Gazetteer implements Atlas {
  readonly airports: (Airport & { words: string })[];
  private countries: string[] | undefined;

  constructor(private readonly file: GazetteerFile) {
    this.airports = file.airports.map((airport) =>
      Object.assign(airport, { words: fold(airport[1]) }),
    );
  }

  townsNamed(name: string, within: string[]): Entry[] {
    const towns = this.readings(name, (key) => this.under(`${key}\t`));
    // A name that fits none of them may be a region that we do not know, such as a département.
    // A code or a country that fits none means that the town is not among them.
    return within.map(fold).reduce((left, written) => {
      const inside = left.filter((town) => liesIn(town, written));
      return inside.length > 0 || /^[a-z]{2,3}$/.test(written) || this.isCountry(written)
        ? inside
        : left;
    }, towns);
  }

  /** For search as one types: the name may be unfinished. */
  townsStarting(text: string): Entry[] {
    return this.readings(text, (key) =>
      key.length < 3 ? this.under(`${key}\t`) : this.under(key),
    );
  }

  /** The town that people would name: a large one reaches further than a village. */
  townAt(point: Point): Entry | undefined {
    const steps = [-0.5, 0, 0.5];
    const remoteness = (town: Entry): number =>
      (distanceKm(town, point) + 0.5) / Math.sqrt(town.weight);
    return steps
      .flatMap((north) => steps.map((east) => cellKey(point.lat + north, point.lng + east)))
      .flatMap((cell) => this.under(`${cell}\t`))
      .map((town) => ({
        town,
        remoteness: remoteness(town) * Math.max(1, distanceKm(town, point) / 10),
      }))
      .sort((a, b) => a.remoteness - b.remoteness)[0]?.town;
  }

  private isCountry(written: string): boolean {
    this.countries ??= [...new Set(this.airports.map((airport) => airport[2]))].filter((code) =>
      /^[A-Z]{2}$/.test(code),
    );
    return this.countries.some((country) =>
      liesIn({ country, regionCode: '', region: '' }, written),
    );
  }

  /** The whole text as a name, or else a name followed by its region or country. */
  private readings(text: string, lookUp: (key: string) => Entry[]): Entry[] {
    const words = fold(text).split(' ');
    for (let after = 0; after < Math.min(words.length, WORDS_AFTER_NAME + 1); after++) {
      const name = words.slice(0, words.length - after).join(' ');
      const written = words.slice(words.length - after).join(' ');
      const spellings = new Set([
        name,
        name.replace(/^st /, 'saint '),
        name.replace(/^saint /, 'st '),
      ]);
      const towns = (name ? [...spellings] : [])
        .flatMap((key) =>
          written ? this.under(`${key}\t`).filter((town) => liesIn(town, written)) : lookUp(key),
        )
        .sort((a, b) => b.weight - a.weight);
      const seen = new Set<string>();
      const isFirst = ({ lat, lng }: Point): boolean => seen.size < seen.add(`${lat} ${lng}`).size;
      if (towns.length > 0) return towns.filter(isFirst);
    }
    return [];
  }

  /** The towns of each index line that begins so. */
  private under(start: string): Entry[] {
    const { index } = this.file;
    let at = 0;
    for (let end = index.length; at < end;) {
      const line = index.lastIndexOf('\n', ((at + end) >> 1) - 1) + 1;
      if (index.slice(line, line + start.length) < start) at = index.indexOf('\n', line) + 1;
      else end = line;
    }
    const towns: Entry[] = [];
    for (; index.startsWith(start, at); at = index.indexOf('\n', at) + 1) {
      const [key, offset, alias] = lineAt(index, at);
      const unfinished = key !== start.trimEnd();
      towns.push(
        this.town(
          Number(offset),
          (alias ? ALIAS_WEIGHT : 1) * (unfinished ? UNFINISHED_WEIGHT : 1),
        ),
      );
    }
    return towns;
  }

  private town(offset: number, factor: number): Entry {
    const [
      name = '',
      country = '',
      regionCode = '',
      region = '',
      timeZone = '',
      lat,
      lng,
      population,
    ] = lineAt(this.file.towns, offset);
    const weight = factor * Math.max(Number(population), 500);
    return {
      name,
      country,
      regionCode,
      region,
      timeZone,
      lat: Number(lat),
      lng: Number(lng),
      weight,
    };
  }
}

function lineAt(text: string, offset: number): string[] {
  return text.slice(offset, text.indexOf('\n', offset)).split('\t');
}

let loading: Promise<Gazetteer> | undefined;

/** On first use, since only an admin who is planning needs it. */
export function loadGazetteer(): Promise<Gazetteer> {
  return (loading ??= readFile(packageFile('dist/gazetteer.json'), 'utf8').then(
    (text) => new Gazetteer(JSON.parse(text)),
  ));
}

/** Works out which town each row means, from its region, its coordinates and the dates around it. */
import type { ImportAnswers, ImportQuestion, Town } from '@tto/model/api/imports';
import { distanceKm, type Point } from '@tto/model/geo';
import { fold } from '@tto/model/search-text';
import { groupBy } from '@tto/model/tour-rows';
import type { Atlas, NamedTown } from '../atlas';

/** Stadiums stand well outside the city that they are billed in. */
export const CITY_RADIUS_KM = 60;
const A_DAYS_DRIVE_KM = 700;
/** A town is taken without a word when it outweighs its namesakes by this much. */
const CLEAR_LEAD = 20;
const OPTIONS = 5;

export interface Stop {
  city: string;
  within: string[];
  venue: string;
  point: Point | null;
}

/** `exact` is false when the town is only near a place that the atlas does not know. */
export type Found = Town & { exact: boolean };

interface Name {
  key: string;
  text: string;
  candidates: NamedTown[];
  /** Positions in the list of stops. */
  stops: number[];
}

function likely(towns: NamedTown[]): NamedTown[] {
  return towns.filter(
    (town) => town.weight * CLEAR_LEAD > (towns[0]?.weight ?? 0) || town === towns[0],
  );
}

function onlyOne(towns: NamedTown[]): Found | undefined {
  const [town, ...others] = likely(towns);
  return town && others.length === 0 ? { ...town, exact: true } : undefined;
}

function byCoordinates({ point }: Stop, { candidates }: Name, atlas: Atlas): Found | undefined {
  if (!point) return undefined;
  const named = candidates.find((town) => distanceKm(town, point) < CITY_RADIUS_KM);
  if (named) return { ...named, exact: true };
  const near = candidates.length === 0 ? atlas.townAt(point) : undefined;
  return near && { ...near, ...point, exact: false };
}

/** The one that is a day's drive from the tour; or the largest, if its namesakes are far further. */
function byRoute(towns: NamedTown[], around: Point[]): Found | undefined {
  const detour = (town: Town): number => Math.min(...around.map((stop) => distanceKm(town, stop)));
  const near = towns.filter((town) => detour(town) < A_DAYS_DRIVE_KM);
  if (near.length > 0) return onlyOne(near);
  const [largest, ...others] = towns;
  const standsOut = largest && others.every((other) => detour(other) > 3 * detour(largest));
  return standsOut ? { ...largest, exact: true } : undefined;
}

/** For each stop, the nearest towns before and after it that are known. */
function neighboursIn(found: (Found | undefined)[]): Found[][] {
  const lastKnown = (towns: (Found | undefined)[]): (Found | undefined)[] => {
    let last: Found | undefined;
    return towns.map((town) => (last = town ?? last));
  };
  const after = lastKnown(found.toReversed()).reverse();
  return lastKnown(found).map((before, n) =>
    [before, after[n]].filter((town) => town !== undefined),
  );
}

function namesIn(stops: Stop[], atlas: Atlas): Name[] {
  const named = [...stops.entries()].filter(([, stop]) => stop.city || stop.venue || stop.point);
  const keyOf = ({ city, within, venue, point }: Stop): string =>
    [fold(city || venue) || `${point?.lat} ${point?.lng}`, ...within.map(fold)].join('|');
  return [...groupBy(named, ([, stop]) => keyOf(stop))].flatMap(([key, entries]) => {
    const { city, within, venue } = entries[0]?.[1] ?? { city: '', within: [], venue: '' };
    const text = [city || venue, ...within].join(', ');
    return {
      key,
      text,
      candidates: atlas.townsNamed(city, within),
      stops: entries.map(([n]) => n),
    };
  });
}

/** `stops` are in date order. A stop that names no place at all is left undefined. */
export function findTowns(
  stops: Stop[],
  atlas: Atlas,
  answers: ImportAnswers,
): { towns: (Found | undefined)[]; neighbours: Found[][]; questions: ImportQuestion[] } {
  const names = namesIn(stops, atlas);
  const towns: (Found | undefined)[] = stops.map(() => undefined);
  const settle = (name: Name, town: Found | undefined): void => {
    for (const n of name.stops) towns[n] ??= town;
  };

  for (const name of names) {
    for (const n of name.stops) towns[n] = stops[n] && byCoordinates(stops[n], name, atlas);
    const answer = answers.towns?.[name.key];
    const isNamed = name.candidates.some((town) => answer && distanceKm(town, answer) < 1);
    if (answer) settle(name, { ...answer, exact: isNamed });
    // A row with wrong coordinates, or none, is where the other rows of that name are.
    settle(name, name.stops.map((n) => towns[n]).find(Boolean) ?? onlyOne(name.candidates));
  }

  const open = (): Name[] => names.filter((name) => name.stops.some((n) => !towns[n]));
  const before = neighboursIn(towns);
  for (const name of open()) {
    const around = [...new Set(name.stops.flatMap((n) => before[n] ?? []))];
    settle(name, byRoute(likely(name.candidates), around));
  }

  const neighbours = neighboursIn(towns);
  const questions = open().map(({ key, text, candidates, stops: [first = 0] }): ImportQuestion => {
    const known = candidates.length > 0;
    const passed = new Map(neighbours[first]?.map((town) => [town.name, town]));
    return {
      about: 'town',
      key,
      value: text,
      known,
      options: known ? candidates.slice(0, OPTIONS) : [...passed.values()],
    };
  });
  return { towns, neighbours, questions };
}

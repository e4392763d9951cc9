/**
 * The one place where wall times become instants. It uses bundled zone rules, because runtimes
 * ship rules of different ages and a phone must agree with the server.
 */
import moment from 'moment-timezone';
import { DAY_MS, dateAtUtc, midnightUtc } from './calendar';

export const MINUTE_MS = 60_000;

/** A show day runs until this time on the next morning. */
const SHOW_DAY_ENDS = '05:00';

export function isTimeZone(name: string): boolean {
  // The library also accepts other spellings, such as "europe_paris", which nothing else reads.
  return moment.tz.zone(name)?.name === name;
}

export function timeZoneNames(): string[] {
  return moment.tz.names();
}

export function zonesOfCountry(country: string): string[] {
  return moment.tz.zonesForCountry(country) ?? [];
}

function rulesOf(timeZone: string): moment.MomentZone {
  const rules = moment.tz.zone(timeZone);
  if (!rules) throw new Error(`Unknown time zone: ${timeZone}`);
  return rules;
}

function offsetAt(instant: number, timeZone: string): number {
  return -rulesOf(timeZone).utcOffset(instant) * MINUTE_MS;
}

export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function wallClockAt(instant: number, timeZone: string): { date: string; time: string } {
  const text = new Date(instant + offsetAt(instant, timeZone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** A time that happens twice is the first of the two; one that is skipped moves forward. */
export function instantOf(date: string, time: string, timeZone: string): number {
  const wall = midnightUtc(date) + minutesOf(time) * MINUTE_MS;
  const byOldOffset = wall - offsetAt(wall - DAY_MS, timeZone);
  const byNewOffset = wall - offsetAt(wall + DAY_MS, timeZone);
  const fits = (instant: number): boolean => instant + offsetAt(instant, timeZone) === wall;
  return fits(byOldOffset) || !fits(byNewOffset) ? byOldOffset : byNewOffset;
}

export function wallTimeExists(date: string, time: string, timeZone: string): boolean {
  return wallClockAt(instantOf(date, time, timeZone), timeZone).time === time;
}

/** "CEST", or "UTC+8" where the zone has no abbreviation. */
export function zoneLabel(instant: number, timeZone: string): string {
  const abbreviation = rulesOf(timeZone).abbr(instant);
  const [, sign, hours, minutes] = /^([+-])(\d\d)(\d\d)?$/.exec(abbreviation) ?? [];
  if (!sign) return abbreviation;
  return `UTC${sign}${Number(hours)}${minutes ? `:${minutes}` : ''}`;
}

/** The day offset that an editor proposes: a 01:15 call belongs to the night after the show. */
export function proposedDayOffset(time: string): 0 | 1 {
  return time < SHOW_DAY_ENDS ? 1 : 0;
}

/** The show day that is under way at this instant. */
export function showDayAt(instant: number, timeZone: string): string {
  const { date, time } = wallClockAt(instant, timeZone);
  return dateAtUtc(midnightUtc(date) - proposedDayOffset(time) * DAY_MS);
}

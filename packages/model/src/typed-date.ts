/** Dates as people write them, in English, French, German, Spanish and Italian. */
import { calendarDate, daysBetween } from './calendar';
import { fold } from './search-text';

export type DateOrder = 'dmy' | 'mdy';

export interface DateParts {
  year: number | null;
  month: number;
  day: number;
}

const MONTHS = [
  'january janvier januar janner enero gennaio',
  'february fevrier februar febrero febbraio',
  'march mars marz maerz mrz marzo',
  'april avril abril aprile',
  'may mai mayo maggio',
  'june juin juni junio giugno',
  'july juillet juli julio luglio',
  'august aout agosto',
  'september septembre septiembre settembre',
  'october octobre oktober octubre ottobre',
  'november novembre noviembre',
  'december decembre dezember diciembre dicembre',
].map((names) => names.split(' '));

const WEEKDAYS = `monday tuesday wednesday weds thursday friday saturday sunday
  lundi mardi mercredi jeudi vendredi samedi dimanche
  montag dienstag mittwoch donnerstag freitag samstag sonnabend sonntag
  lunes martes miercoles jueves viernes sabado domingo
  lunedi martedi mercoledi giovedi venerdi sabato domenica`.split(/\s+/);

const FILLERS = new Set('st nd rd th er o of the de del le den am il el'.split(' '));

function monthNamed(word: string): number | undefined {
  if (word.length < 3) return undefined;
  const [month, ...others] = MONTHS.flatMap((names, n) =>
    names.some((name) => name.startsWith(word)) ? n + 1 : [],
  );
  return others.length === 0 ? month : undefined;
}

function isNoise(word: string): boolean {
  return FILLERS.has(word) || (word.length > 1 && WEEKDAYS.some((day) => day.startsWith(word)));
}

function partsOf(
  year: string | undefined,
  month: number,
  day: string | undefined,
): DateParts | null {
  if (year && ![2, 4].includes(year.length)) return null;
  const full = year ? Number(year) + (year.length === 2 ? 2000 : 0) : null;
  const exists = calendarDate(full ?? 2028, month, Number(day)) !== null;
  return exists ? { year: full, month, day: Number(day) } : null;
}

function fromNumbers([a = '', b, c, ...more]: string[], order: DateOrder): DateParts | null {
  if (a.length === 8 && !b) return partsOf(a.slice(0, 4), Number(a.slice(4, 6)), a.slice(6));
  if (!b || more.length > 0) return null;
  if (a.length === 4) return partsOf(a, Number(b), c);
  return order === 'dmy' ? partsOf(c, Number(b), a) : partsOf(c, Number(a), b);
}

/** Two short numbers on one side of the month are a range, "Oct 9-11", and not a day and a year. */
function fromNamedMonth(before: string[], month: number, after: string[]): DateParts | null {
  const [a, b, ...more] = [...before, ...after];
  if (more.length > 0 || before.length > 1) return null;
  if (a?.length === 4) return partsOf(a, month, b);
  return before.length === 0 && b?.length === 2 ? null : partsOf(b, month, a);
}

/** `order` matters only to a date that is all numbers and does not begin with its year. */
export function readDate(typed: string, order: DateOrder): DateParts | null {
  const all =
    fold(typed)
      .match(/\d+|\D[^\d ]*/g)
      ?.map((token) => token.trim())
      .filter(Boolean) ?? [];
  const isNumber = (token: string): boolean => /^\d/.test(token);
  // "mar" is March, unless the date is whole without it: then it is mardi or martes.
  const tuesday =
    all[0] === 'mar' && (all.slice(1).some(monthNamed) || all.filter(isNumber).length === 3);
  const tokens = all
    .slice(tuesday ? 1 : 0)
    .filter((token) => isNumber(token) || monthNamed(token) || !isNoise(token));
  const [word, ...otherWords] = tokens.filter((token) => !isNumber(token));
  if (!word) return fromNumbers(tokens, order);
  const month = monthNamed(word);
  if (!month || otherWords.length > 0) return null;
  const at = tokens.indexOf(word);
  return fromNamedMonth(tokens.slice(0, at), month, tokens.slice(at + 1));
}

const DAYS_LOOKED_BACK = 90;

/** With no year, it is the first such day from three months before `near` on. */
export function parseDate(typed: string, order: DateOrder, near: string): string | null {
  const parts = readDate(typed, order);
  if (!parts) return null;
  const year = Number(near.slice(0, 4));
  const dates = (parts.year ? [parts.year] : [year - 1, year, year + 1]).flatMap(
    (candidate) => calendarDate(candidate, parts.month, parts.day) ?? [],
  );
  return dates.find((date) => parts.year || daysBetween(date, near) <= DAYS_LOOKED_BACK) ?? null;
}

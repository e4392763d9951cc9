/** Reads a sheet's dates together, since one row cannot say whether the day or the month is first. */
import type { ImportAnswers, ImportQuestion } from '@tto/model/api/imports';
import { calendarDate } from '@tto/model/calendar';
import { readDate, type DateOrder, type DateParts } from '@tto/model/typed-date';
import { Unusable } from '../problems';

interface Reading {
  line: number;
  text: string;
  dmy: DateParts | null;
  mdy: DateParts | null;
}

/** The order that the sheet proves, or else the first date that depends on it. */
function orderOf(readings: Reading[]): DateOrder | Reading {
  const dayFirst = readings.find(({ dmy, mdy }) => dmy && !mdy);
  const monthFirst = readings.find(({ dmy, mdy }) => mdy && !dmy);
  if (dayFirst && monthFirst) {
    const later = dayFirst.line > monthFirst.line ? dayFirst : monthFirst;
    throw new Unusable('mixedDateOrder', later.line, later.text);
  }
  if (monthFirst) return 'mdy';
  return (!dayFirst && readings.find(({ dmy, mdy }) => dmy?.month !== mdy?.month)) || 'dmy';
}

/** One date for each text, null where it is none; or the questions that must be answered first. */
export function readDays(
  cells: { line: number; text: string }[],
  answers: ImportAnswers,
): { days: (string | null)[]; questions: ImportQuestion[] } {
  const readings = cells.map((cell) => ({
    ...cell,
    dmy: readDate(cell.text, 'dmy'),
    mdy: readDate(cell.text, 'mdy'),
  }));
  const proven = orderOf(readings);
  const order = typeof proven === 'string' ? proven : answers.dateOrder;
  const first = readings.find((reading) => reading.dmy ?? reading.mdy);
  if (!first) throw new Unusable('noDates');
  let year = (first.dmy ?? first.mdy)?.year ?? answers.year;

  const questions: ImportQuestion[] = [];
  if (!order && typeof proven !== 'string')
    questions.push({ about: 'dateOrder', value: proven.text });
  if (!year) questions.push({ about: 'year', value: first.text });
  if (!order || !year) return { days: [], questions };

  let month: number | undefined;
  const days: (string | null)[] = [];
  for (const { [order]: parts } of readings) {
    if (parts) {
      // From November to January the year turns over, and back in a sheet that runs backwards.
      const step = parts.month - (month ?? parts.month);
      year = parts.year ?? year + Number(step < -6) - Number(step > 9);
      month = parts.month;
    }
    days.push(parts && calendarDate(year, parts.month, parts.day));
  }
  return { days, questions };
}

/** The order of a tour's dates, and which of them is today. */
import type { Row } from './rows';
import { showDayAt } from './time';
import { derived } from './tour-rows';

type ShowDate = Row<'showDate'>;

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** Of two on one day, a cancelled one comes last. */
export const inDateOrder = derived((dates: readonly ShowDate[]) =>
  [...dates].sort(
    (a, b) =>
      compareText(a.date, b.date) ||
      Number(a.status === 'cancelled') - Number(b.status === 'cancelled') ||
      compareText(a.city, b.city) ||
      compareText(a.id, b.id),
  ),
);

export function hasPassed(showDate: Pick<ShowDate, 'date' | 'timeZone'>, now: number): boolean {
  return showDate.date < showDayAt(now, showDate.timeZone);
}

export interface Today {
  /** The show day under way where the tour is. */
  date: string;
  timeZone: string;
  /** Today's date or else the next one; the last one once the tour is over. */
  nearest: ShowDate;
  /** The first date has begun and the last has not passed. */
  onTour: boolean;
}

/** Today is read in the zone of today's date; between dates, in the latest one's. */
export function todayOf(dates: readonly ShowDate[], now: number): Today | undefined {
  const ordered = inDateOrder(dates);
  const found = ordered.findIndex((showDate) => !hasPassed(showDate, now));
  const nearest = ordered.at(found);
  if (!nearest) return undefined;
  const isToday = nearest.date === showDayAt(now, nearest.timeZone);
  const { timeZone } = isToday ? nearest : (ordered[found - 1] ?? nearest);
  return { date: showDayAt(now, timeZone), timeZone, nearest, onTour: isToday || found > 0 };
}

import { isIn, type Person } from './audience';
import { addDays } from './calendar';
import type { Row } from './rows';
import { todayOf } from './tour-days';
import type { TourRows } from './tour-rows';

const DAYS_AHEAD = 7;

/** What a device fetches unasked: documents addressed to the person, and those of their week. */
export function documentsAhead(rows: TourRows, person: Person, now: number): Row<'document'>[] {
  const today = todayOf(rows.all('showDate'), now)?.date ?? '';
  return rows.all('document').filter(({ visibleTo, showDateId }) => {
    // An admin can read everyone's tickets, and needs only their own.
    if (!visibleTo.everyone) return isIn(person, visibleTo);
    const date = rows.get('showDate', showDateId)?.date;
    return date !== undefined && today <= date && date <= addDays(today, DAYS_AHEAD);
  });
}

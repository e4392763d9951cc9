import type { Row } from './rows';
import { hasPassed } from './tour-days';

/** A cancelled date has no door at which to leave a name. */
export function takesRequests(showDate: Row<'showDate'>, now: number): boolean {
  return showDate.status !== 'cancelled' && !hasPassed(showDate, now);
}

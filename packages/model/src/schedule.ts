/** When a schedule item happens. */
import { addDays } from './calendar';
import type { Fields, Row } from './rows';
import { instantOf, minutesOf, wallTimeExists } from './time';
import { compareText } from './tour-days';
import { derived, groupBy } from './tour-rows';

type Timing = Pick<Fields<'scheduleItem'>, 'start' | 'end' | 'dayOffset'>;
type Day = Pick<Fields<'showDate'>, 'date' | 'timeZone'>;
type Edge = 'start' | 'end';

function dateOf(edge: Edge, { start, end, dayOffset }: Timing, day: Day): string {
  const pastMidnight = edge === 'end' && start !== null && end !== null && end < start;
  return addDays(day.date, dayOffset + Number(pastMidnight));
}

export function instantAt(edge: Edge, item: Timing, day: Day): number | null {
  const time = item[edge];
  return time === null ? null : instantOf(dateOf(edge, item, day), time, day.timeZone);
}

/** The field, if any, whose time the clocks skip on that night. */
export function skippedTime(item: Timing, day: Day): Edge | undefined {
  return (['start', 'end'] as const).find((edge) => {
    const time = item[edge];
    return time !== null && !wallTimeExists(dateOf(edge, item, day), time, day.timeZone);
  });
}

/** Items with no time yet come last. */
function position({ start, dayOffset }: Timing): number {
  return start === null ? Number.MAX_SAFE_INTEGER : dayOffset * 24 * 60 + minutesOf(start);
}

const byDate = derived((items: readonly Row<'scheduleItem'>[]) =>
  groupBy(items, (item) => item.showDateId),
);

export function scheduleOf(
  items: readonly Row<'scheduleItem'>[],
  showDateId: string,
): Row<'scheduleItem'>[] {
  return [...(byDate(items).get(showDateId) ?? [])].sort(
    (a, b) => position(a) - position(b) || compareText(a.title, b.title) || compareText(a.id, b.id),
  );
}

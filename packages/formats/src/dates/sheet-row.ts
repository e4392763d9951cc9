import { place } from '@tto/model/entities/place';
import { showDate, type DateStatus } from '@tto/model/entities/show-date';
import { parseTimeRange } from '@tto/model/typed-time';
import * as v from 'valibot';
import type { Report } from '../problems';
import { isBlank, isTicked, pointOf, splitTime, statusOf } from './cells';
import type { Cells } from './columns';
import type { Stop } from './towns';

export interface Show {
  time: string | null;
  end: string | null;
  title: string;
}

export interface SheetRow extends Stop {
  line: number;
  date: string;
  status: DateStatus;
  address: string;
  notes: string;
  show: Show | null;
}

const { city, title, notes } = showDate.schema.entries;
const { name, address } = place.schema.entries;
const lengths = v.partial(
  v.object({ city, title, notes, address, venue: v.union([v.literal(''), name]) }),
);

function showIn(cells: Cells, line: number, report: Report): Show | null {
  const time = cells.time || splitTime(cells.date ?? '').time;
  const range = parseTimeRange(time);
  if (!range && !isBlank(time)) report('badTime', line, time);
  if (!range && !cells.title) return null;
  return { time: range?.start ?? null, end: range?.end ?? null, title: cells.title ?? '' };
}

/** Null, with its cause reported, for a row that cannot be used. */
export function readRow(
  line: number,
  cells: Cells,
  date: string | null,
  report: Report,
): SheetRow | null {
  const { status: statusCell = '', cancelled = '', lat = '', lng = '' } = cells;
  const leaveOut = (...[code, value]: [Parameters<Report>[0], string | undefined]): null => {
    report(code, line, value);
    return null;
  };
  if (!date) return leaveOut('badDate', cells.date);
  if (isTicked(cancelled) === undefined) return leaveOut('badCancelled', cancelled);
  const [tooLong] = v.safeParse(lengths, cells).issues ?? [];
  if (tooLong) return leaveOut('tooLong', String(tooLong.path?.[0].value));

  // Sheets write "Day off" where the venue or the city would be.
  const idle = (cell = ''): DateStatus | undefined =>
    (['dayOff', 'travel'] as const).find((status) => status === statusOf(cell));
  const named = (cell = ''): string =>
    idle(cell) || isBlank(cell) ? '' : cell.replaceAll('\n', ' ');
  const stated = statusOf(statusCell);
  const unclear = !stated && !isBlank(statusCell);
  if (unclear) report('badStatus', line, statusCell);
  const status =
    stated ?? idle(cells.venue) ?? idle(cells.city) ?? (unclear ? 'option' : 'confirmed');

  const point = pointOf(lat, lng);
  if (!point && !(isBlank(lat) && isBlank(lng))) report('badCoordinates', line, `${lat}, ${lng}`);
  // With no column for the venue, the address is all that names it.
  const hasVenues = cells.venue !== undefined;
  return {
    line,
    date,
    status: isTicked(cancelled) ? 'cancelled' : status,
    city: named(cells.city),
    within: [named(cells.region), named(cells.country)].filter(Boolean),
    venue: named(hasVenues ? cells.venue : cells.address?.slice(0, 160)),
    address: hasVenues ? named(cells.address) : '',
    notes: cells.notes ?? '',
    point,
    show: showIn(cells, line, report),
  };
}

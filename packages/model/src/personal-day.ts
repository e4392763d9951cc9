/** One person's day. Everything that shows or sends a day builds it here. */
import { isIn, type Person } from './audience';
import { addDays, dateAtUtc, daysBetween } from './calendar';
import type { Row } from './rows';
import { instantAt, scheduleOf } from './schedule';
import { instantOf, zoneLabel } from './time';
import { compareText, inDateOrder } from './tour-days';
import { derived, groupBy, type TourRows } from './tour-rows';

export interface Call {
  item: Row<'scheduleItem'>;
  showDate: Row<'showDate'>;
  /** The item's own place. Without one it happens at the date's venue. */
  place: Row<'place'> | undefined;
  mine: boolean;
  startsAt: number | null;
  endsAt: number | null;
}

export interface Stay {
  lodging: Row<'lodging'>;
  place: Row<'place'> | undefined;
  mine: boolean;
  room: Row<'roomAssignment'> | undefined;
  /** From 1; past `nights` on the morning of check-out. */
  night: number;
  nights: number;
}

export interface PersonalDay {
  showDate: Row<'showDate'>;
  /** The zone's label at noon. */
  zone: string;
  venue: Row<'place'> | undefined;
  calls: Call[];
  stays: Stay[];
  organizers: Row<'contact'>[];
  documents: Row<'document'>[];
}

function callsOn(rows: TourRows, person: Person, showDate: Row<'showDate'>): Call[] {
  return scheduleOf(rows.all('scheduleItem'), showDate.id).map((item) => ({
    item,
    showDate,
    place: rows.get('place', item.placeId),
    mine: isIn(person, item.assignees),
    startsAt: instantAt('start', item, showDate),
    endsAt: instantAt('end', item, showDate),
  }));
}

const roomsByStay = derived((rooms: readonly Row<'roomAssignment'>[]) =>
  groupBy(rooms, (room) => room.lodgingId),
);

export function roomsOf(rows: TourRows, lodgingId: string): Row<'roomAssignment'>[] {
  return roomsByStay(rows.all('roomAssignment')).get(lodgingId) ?? [];
}

/** Tonight's beds first, then the ones that were left this morning. */
export function staysOn(rows: TourRows, person: Person, date: string): Stay[] {
  return rows
    .all('lodging')
    .filter((lodging) => lodging.checkInDate <= date && date <= lodging.checkOutDate)
    .sort((a, b) => compareText(b.checkOutDate, a.checkOutDate) || compareText(a.id, b.id))
    .map((lodging) => {
      const room = roomsOf(rows, lodging.id).find(({ occupants }) => occupants.includes(person.id));
      return {
        lodging,
        place: rows.get('place', lodging.placeId),
        mine: room !== undefined || isIn(person, lodging.guests),
        room,
        night: daysBetween(lodging.checkInDate, date) + 1,
        nights: daysBetween(lodging.checkInDate, lodging.checkOutDate),
      };
    });
}

/** `rows` must hold only what the person may see. */
export function personalDay(
  rows: TourRows,
  person: Person,
  showDate: Row<'showDate'>,
): PersonalDay {
  const { id, date, timeZone, venueId } = showDate;
  return {
    showDate,
    zone: zoneLabel(instantOf(date, '12:00', timeZone), timeZone),
    venue: rows.get('place', venueId),
    calls: callsOn(rows, person, showDate),
    stays: staysOn(rows, person, date),
    organizers: rows.all('contact').filter((contact) => contact.showDateIds.includes(id)),
    documents: rows.all('document').filter((document) => document.showDateId === id),
  };
}

export type TimedCall = Call & { startsAt: number };

// Zones and day offsets can put a call this many days away from its date in UTC.
const SLACK_DAYS = 2;

/** Goes by instants across all dates, so at 04:00 it finds the 04:30 lobby call of the next one. */
export function nextCall(rows: TourRows, person: Person, now: number): TimedCall | undefined {
  const earliest = addDays(dateAtUtc(now), -SLACK_DAYS);
  let next: TimedCall | undefined;
  for (const showDate of inDateOrder(rows.all('showDate'))) {
    if (showDate.date < earliest || showDate.status === 'cancelled') continue;
    if (next && daysBetween(next.showDate.date, showDate.date) > SLACK_DAYS) break;
    for (const call of callsOn(rows, person, showDate)) {
      const { mine, startsAt } = call;
      if (!mine || startsAt === null || startsAt < now) continue;
      if (!next || startsAt < next.startsAt) next = { ...call, startsAt };
    }
  }
  return next;
}

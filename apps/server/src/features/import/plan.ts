/** Turns what a sheet says into the command that adds what the tour does not have yet. */
import { randomUUID } from 'node:crypto';
import type { DateRow, DatesReading } from '@tto/formats/dates/read-dates';
import type { ImportPreview } from '@tto/model/api/imports';
import { EVERYONE } from '@tto/model/audience';
import type { CommandInputs } from '@tto/model/commands';
import type { DateEdit, ItemEdit, PlaceEdit } from '@tto/model/edits';
import { fold } from '@tto/model/search-text';
import { proposedDayOffset } from '@tto/model/time';
import type { TourRows } from '@tto/model/tour-rows';

const fresh = (): { id: string; version: null } => ({ id: randomUUID(), version: null });

const siteKey = (venue: string, city: string): string => `${fold(venue)}|${fold(city)}`;

export function planImport(tour: TourRows, reading: DatesReading): ImportPreview {
  const held = new Set(
    tour
      .all('showDate')
      .map(
        ({ date, city, venueId }) => date + siteKey(tour.get('place', venueId)?.name ?? '', city),
      ),
  );
  const isHeld = ({ date, venue, city }: DateRow): boolean => held.has(date + siteKey(venue, city));
  return {
    ...reading,
    rows: reading.rows.map((row) => {
      const { address, pin, notes, ...shown } = row;
      return { ...shown, existing: isHeld(row) };
    }),
    input:
      reading.questions.length > 0
        ? null
        : commandFor(
            tour,
            reading.rows.filter((row) => !isHeld(row)),
          ),
  };
}

function commandFor(tour: TourRows, rows: DateRow[]): CommandInputs['date.import'] {
  const input: CommandInputs['date.import'] = { places: [], dates: [], items: [] };
  const venueIds = new Map(
    tour.all('place').map(({ id, name, city, timeZone }) => [siteKey(name, city) + timeZone, id]),
  );
  for (const row of rows) {
    const { date, status, city, country, timeZone, notes, venue } = row;
    if (!timeZone) throw new Error(`Line ${row.line} has neither a zone nor a question`);
    const key = siteKey(venue, city) + timeZone;
    if (venue && !venueIds.has(key)) {
      const place = placeOf(row);
      input.places.push(place);
      venueIds.set(key, place.id);
    }
    const edit = {
      ...fresh(),
      date,
      status,
      title: '',
      city,
      country,
      timeZone,
      notes,
      venueId: venueIds.get(key) ?? null,
    };
    input.dates.push(edit);
    input.items.push(...showsOf(row, edit));
  }
  return input;
}

function placeOf({ venue, address, city, country, timeZone, pin }: DateRow): PlaceEdit {
  const position = pin ?? { lat: null, lng: null, precision: null };
  return {
    ...fresh(),
    name: venue,
    address,
    city,
    country,
    timeZone,
    ...position,
    accessInfo: '',
    phone: '',
  };
}

function showsOf({ shows }: DateRow, { id }: DateEdit): ItemEdit[] {
  return shows.map(({ time, end, title }) => ({
    ...fresh(),
    showDateId: id,
    title: title || 'Show',
    start: time,
    end,
    dayOffset: time ? proposedDayOffset(time) : 0,
    tbc: false,
    private: false,
    show: true,
    placeId: null,
    assignees: EVERYONE,
    notes: '',
  }));
}

/** What a map of the tour shows. */
import { addDays } from './calendar';
import type { Point } from './geo';
import type { Row } from './rows';
import { inDateOrder } from './tour-days';
import type { TourRows } from './tour-rows';

/** Longitudes run on past 180, so that each step of the route goes the short way round. */
export interface MapPin extends Point {
  id: string;
  kind: 'venue' | 'lodging';
  place: Row<'place'>;
  /** The date that it leads to: today's, or else the next there, or else the last. */
  showDate: Row<'showDate'> | undefined;
  date: string;
  when: 'past' | 'today' | 'coming';
}

export interface TourMap {
  pins: MapPin[];
  /** The venues in date order, without cancelled dates. */
  route: (Point & { past: boolean })[];
}

interface Visit {
  kind: MapPin['kind'];
  placeId: string | null;
  from: string;
  to: string;
  showDate: Row<'showDate'> | undefined;
}

export function visitsOf(rows: TourRows, today: string): Visit[] {
  const dates = inDateOrder(rows.all('showDate'));
  const shows = dates.map((showDate): Visit => ({
    kind: 'venue',
    placeId: showDate.venueId,
    from: showDate.date,
    to: showDate.date,
    showDate,
  }));
  const stays = rows.all('lodging').map(({ placeId, checkInDate: from, checkOutDate }): Visit => {
    // Its last night, since a hotel that was left this morning is not where the tour is today.
    const to = from < checkOutDate ? addDays(checkOutDate, -1) : from;
    const covered = dates.filter(({ date }) => from <= date && date <= to);
    return {
      kind: 'lodging',
      placeId,
      from,
      to,
      showDate: covered.find(({ date }) => date === today) ?? covered[0],
    };
  });
  return [...shows, ...stays].sort((a, b) => a.from.localeCompare(b.from));
}

export function tourMap(rows: TourRows, today: string): TourMap {
  const pins = new Map<string, MapPin>();
  const route: TourMap['route'] = [];
  let last: number | undefined;
  for (const { kind, placeId, from, to, showDate } of visitsOf(rows, today)) {
    const place = rows.get('place', placeId);
    if (!place || place.lat === null || place.lng === null) continue;
    const lng = place.lng + 360 * Math.round(((last ?? place.lng) - place.lng) / 360);
    const when = to < today ? 'past' : from <= today ? 'today' : 'coming';
    const id = `${kind} ${place.id}`;
    const pin = {
      id,
      kind,
      place,
      showDate,
      date: showDate?.date ?? from,
      lat: place.lat,
      lng,
      when,
    } as const;
    if ((pins.get(id)?.when ?? 'past') === 'past') pins.set(id, pin);
    if (kind === 'venue' && showDate?.status === 'cancelled') continue;
    last = lng;
    if (kind === 'venue') route.push({ lat: place.lat, lng, past: when !== 'coming' });
  }
  return { pins: [...pins.values()], route };
}

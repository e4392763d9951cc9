import { randomUUID } from 'node:crypto';
import { EVERYONE, only, type Audience } from '@tto/model/audience';
import { addDays } from '@tto/model/calendar';
import { staysOn } from '@tto/model/personal-day';
import type { Row } from '@tto/model/rows';
import { proposedDayOffset, showDayAt } from '@tto/model/time';
import type { Draft } from '../../sync/draft';
import {
  cities,
  fictionalPhone,
  people,
  stops,
  type Address,
  type City,
  type Party,
  type Stop,
} from './story';

type Me = Row<'membership'>;

export function fillSample(draft: Draft, me: Me, now: number): void {
  const today = showDayAt(now, cities.Lyon.timeZone);
  const parties = addTeam(draft, me);
  for (const stop of stops) {
    const date = addDays(today, stop.day);
    if (stop.hotel) addStay(draft, me, stop.city, date, stop.hotel);
    addDate(draft, me, stop, date, parties);
  }
}

function addTeam(draft: Draft, me: Me): Record<Party, Audience> {
  const inGroup = (name: string): Audience => ({
    ...only(),
    groups: [draft.add('group', randomUUID(), { name }).id],
  });
  const parties = {
    everyone: EVERYONE,
    me: only(me.id),
    band: inGroup('Band'),
    crew: inGroup('Crew'),
  };
  draft.update(me, { jobTitle: 'Tour manager', groupIds: parties.band.groups });
  for (const [n, { name, jobTitle, party }] of people.entries()) {
    draft.add('membership', randomUUID(), {
      name,
      jobTitle,
      userId: null,
      joinedAt: null,
      role: 'member',
      phone: fictionalPhone(n),
      email: `${jobTitle.toLowerCase()}@example.org`,
      groupIds: parties[party].groups,
    });
  }
  return parties;
}

function addPlace(draft: Draft, city: City, [name, street]: Address, accessInfo = ''): string {
  const address = `${street}, ${city}`;
  const fields = { ...cities[city], name, address, city, accessInfo, phone: '' };
  return draft.add('place', randomUUID(), { ...fields, precision: 'city' }).id;
}

function addStay(
  draft: Draft,
  me: Me,
  city: City,
  date: string,
  { address, nights }: NonNullable<Stop['hotel']>,
): void {
  const { id: lodgingId } = draft.add('lodging', randomUUID(), {
    placeId: addPlace(draft, city, address),
    checkInDate: date,
    checkInTime: '15:00',
    checkOutDate: addDays(date, nights),
    checkOutTime: '11:00',
    timeZone: cities[city].timeZone,
    guests: EVERYONE,
    notes: '',
  });
  const others = draft.all('membership').flatMap(({ id }) => (id === me.id ? [] : id));
  const rooms = [[me.id], others.slice(0, 2), others.slice(2, 4), others.slice(4)];
  for (const [n, occupants] of rooms.entries()) {
    const roomType = occupants.length === 1 ? 'Single' : 'Twin';
    draft.add('roomAssignment', randomUUID(), {
      lodgingId,
      roomType,
      roomNumber: `${100 * nights + 14 + n}`,
      occupants,
    });
  }
}

function addDate(
  draft: Draft,
  me: Me,
  { city, status, title = '', notes = '', venue, lines }: Stop,
  date: string,
  parties: Record<Party, Audience>,
): void {
  const { country, timeZone } = cities[city];
  const access = 'Stage door on the left of the building. The bus parks in the yard.';
  const venueId = venue ? addPlace(draft, city, venue, access) : null;
  const fields = { date, status, title, city, country, timeZone, venueId, notes };
  const { id: showDateId } = draft.add('showDate', randomUUID(), fields);
  const lastNightsHotel = staysOn(draft, me, date).at(-1)?.lodging.placeId ?? null;

  for (const line of lines) {
    draft.add('scheduleItem', randomUUID(), {
      showDateId,
      title: line.title,
      start: line.start,
      end: line.end ?? null,
      dayOffset: proposedDayOffset(line.start),
      tbc: line.tbc ?? false,
      private: line.private ?? false,
      show: line.show ?? false,
      placeId: line.atHotel ? lastNightsHotel : null,
      assignees: parties[line.party],
      notes: line.notes ?? '',
    });
  }
}

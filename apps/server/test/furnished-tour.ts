/** A tour with a row of every kind, and an input for every command. */
import { randomUUID } from 'node:crypto';
import { only } from '@tto/model/audience';
import type { CommandInputs, CommandName } from '@tto/model/commands';
import type { Kind } from '@tto/model/entity';
import type { Row } from '@tto/model/rows';
import type { TourRows } from '@tto/model/tour-rows';
import {
  aContact,
  aDate,
  anItem,
  aPerson,
  aPlace,
  aRoom,
  aStay,
} from '../../../packages/model/test/edits';
import type { Person } from './person';

/** Each row that can be restricted is restricted to `owner`. */
export async function furnish(tourId: string, admin: Person, owner: Person) {
  const { id } = await owner.membership(tourId);
  const place = aPlace();
  const date = aDate({ venueId: place.id });
  const items = [false, true].map((secret) =>
    anItem(date.id, { private: secret, assignees: only(id) }),
  );
  await admin.run(tourId, 'date.import', { places: [place], dates: [date], items });
  await admin.run(tourId, 'lodging.save', {
    lodging: aStay(place.id),
    rooms: [aRoom([id])],
    removedRooms: [],
  });
  await admin.run(tourId, 'person.save', aPerson());
  await admin.run(tourId, 'group.save', { id: randomUUID(), version: null, name: 'Crew' });
  await admin.run(tourId, 'contact.save', aContact({ showDateIds: [date.id] }));
  await admin.run(tourId, 'notice.send', {
    id: randomUUID(),
    title: 'For you',
    body: '',
    to: only(id),
  });
  await owner.run(tourId, 'invitation.request', {
    id: randomUUID(),
    showDateId: date.id,
    showId: null,
    guestName: 'Mum',
    places: 2,
    note: '',
  });
  await admin.addDocument(tourId, { visibleTo: only(id), showDateId: date.id });
}

/** `choose(n)` gives a number below n. Inputs name rows of `rows`, and spare the tour's founder. */
export function commandInputs(
  rows: TourRows,
  choose: (options: number) => number,
): { [Name in CommandName]: () => CommandInputs[Name] } {
  const one = <T>(options: readonly T[]) => options[choose(options.length || 1)]!;
  const missing = { id: randomUUID(), version: 1 };
  const any = <K extends Kind>(kind: K, fits: (row: Row<K>) => unknown = () => true) =>
    (one(rows.all(kind).filter(fits)) ?? missing) as Row<K>;
  const some = (kind: Kind) =>
    rows
      .all(kind)
      .filter(() => choose(3) === 0)
      .map((row) => row.id);
  const target = (kind: Kind) => {
    const { id, version } = any(kind);
    return choose(3) === 1 || id === missing.id
      ? { id: randomUUID(), version: null }
      : { id, version };
  };
  const audience = () => ({
    everyone: choose(4) === 1,
    people: some('membership'),
    groups: some('group'),
  });
  const word = () => `Word ${choose(1000)}`;
  const joined = () =>
    any(
      'membership',
      (person) => person.userId && person.userId !== rows.all('tour')[0]!.createdBy,
    );

  return {
    'tour.save': () => ({
      version: any('tour').version,
      name: word(),
      shareRooming: choose(2) === 0,
    }),
    'tour.newInviteCode': () => ({}),
    'tour.leave': () => ({}),
    'date.save': () => ({
      date: aDate({
        ...target('showDate'),
        notes: word(),
        status: one(['cancelled', 'confirmed']),
      }),
    }),
    'date.delete': () => any('showDate'),
    'date.import': () => {
      const dates = Array.from({ length: one([3, 12, 300]) }, () => aDate());
      return {
        places: [],
        dates,
        items: dates.map(({ id }) => anItem(id, { private: true, assignees: audience() })),
      };
    },
    'item.save': () => ({
      item: anItem(any('showDate').id, {
        ...target('scheduleItem'),
        title: word(),
        private: choose(3) > 0,
        assignees: audience(),
      }),
    }),
    'item.delete': () => any('scheduleItem'),
    'place.save': () => ({ place: aPlace({ ...target('place'), name: word() }) }),
    'place.delete': () => any('place'),
    'lodging.save': () => {
      const lodging = aStay(any('place').id, { ...target('lodging'), notes: word() });
      const removedRooms = rows
        .all('roomAssignment')
        .filter((room) => room.lodgingId === lodging.id);
      const rooms = some('membership').map((id, n) =>
        aRoom([id], {
          ...removedRooms.splice(0, n % 2).map(({ id, version }) => ({ id, version }))[0],
        }),
      );
      return { lodging, rooms, removedRooms };
    },
    'lodging.delete': () => any('lodging'),
    'person.save': () => (choose(3) === 1 ? aPerson() : { ...joined(), groupIds: some('group') }),
    'person.setRole': () => ({ id: joined().id, role: one(['admin', 'member']) }),
    'person.remove': joined,
    'person.detach': joined,
    'person.merge': () => ({
      newcomerId: joined().id,
      intoId: any('membership', (person) => !person.userId).id,
    }),
    'person.setOwnJobTitle': () => ({ jobTitle: word() }),
    'group.save': () => ({ ...target('group'), name: word() }),
    'group.delete': () => any('group'),
    'contact.save': () =>
      aContact({ ...target('contact'), name: word(), showDateIds: [any('showDate').id] }),
    'contact.delete': () => any('contact'),
    'document.save': () => ({ ...any('document'), title: word(), visibleTo: audience() }),
    'document.delete': () => any('document'),
    'invitation.request': () => ({
      id: randomUUID(),
      showDateId: any('showDate').id,
      showId: null,
      guestName: word(),
      places: 1,
      note: '',
    }),
    'invitation.decide': () => ({
      id: any('invitationRequest').id,
      status: 'approved',
      reply: word(),
    }),
    'invitation.cancel': () => any('invitationRequest'),
    'notice.send': () => ({
      id: randomUUID(),
      title: word(),
      body: '',
      to: { ...audience(), everyone: choose(2) === 0 },
    }),
    'notice.mark': () => ({ noticeIds: some('notice'), as: one(['read', 'acknowledged']) }),
  };
}

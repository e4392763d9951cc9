import { randomUUID } from 'node:crypto';
import { getHistory, listTours } from '@tto/model/api/tours';
import { only } from '@tto/model/audience';
import { describe, expect, test } from 'vitest';
import { aDate, anItem, aPlace, aRoom, aStay } from '../../../packages/model/test/edits';
import { outcome, TestServer, useServer } from './harness';

const server = useServer();

async function tourWithDate(fields = {}) {
  const { tourId, admin, members } = await server.tour('Ana');
  const date = aDate(fields);
  const { version } = await admin.run(tourId, 'date.save', { date });
  return { tourId, admin, ana: members[0], date: { ...date, version } };
}

const twoPlaces = (showDateId) => ({
  id: randomUUID(),
  showDateId,
  showId: null,
  guestName: 'Mum',
  places: 2,
  note: '',
});

describe('idempotency', () => {
  test('a retry gets the first answer and writes nothing more, even when both arrive at once', async () => {
    const { tourId, admin, ana, date } = await tourWithDate();
    const request = twoPlaces(date.id);
    const send = () => ana.run(tourId, 'invitation.request', request, 'key');
    const [first, second] = await Promise.all([send(), send()]);
    expect([second, await send()]).toEqual([first, first]);
    expect((await admin.rows(tourId)).all('invitationRequest')).toHaveLength(1);
  });

  test('a key is its user’s own, and serves one request', async () => {
    const { tourId, admin, ana, date } = await tourWithDate();
    await ana.run(tourId, 'invitation.request', twoPlaces(date.id), 'key');
    expect(await outcome(admin.run(tourId, 'invitation.request', twoPlaces(date.id), 'key'))).toBe(
      'ok',
    );
    expect(await outcome(ana.run(tourId, 'invitation.request', twoPlaces(date.id), 'key'))).toBe(
      'keyReused',
    );
  });

  test('a retry is checked for access again', async () => {
    const { tourId, admin, ana, date } = await tourWithDate();
    const request = twoPlaces(date.id);
    await ana.run(tourId, 'invitation.request', request, 'key');
    await admin.run(tourId, 'person.remove', await ana.membership(tourId));
    expect(await outcome(ana.run(tourId, 'invitation.request', request, 'key'))).toBe('notFound');
  });
});

describe('conflicts', () => {
  test('the second edit from one version is refused with the row as it now is', async () => {
    const { tourId, admin, date } = await tourWithDate();
    await admin.run(tourId, 'date.save', { date: { ...date, notes: 'First' } });
    await expect(
      admin.run(tourId, 'date.save', { date: { ...date, notes: 'Second' } }),
    ).rejects.toMatchObject({ code: 'conflict', details: { current: { notes: 'First' } } });
    expect(await outcome(admin.run(tourId, 'date.delete', date))).toBe('conflict');
  });

  test('of an approval and a cancellation that race, exactly one wins and both see which', async () => {
    const { tourId, admin, ana, date } = await tourWithDate();
    const { id } = { ...twoPlaces(date.id) };
    await ana.run(tourId, 'invitation.request', { ...twoPlaces(date.id), id });
    const results = await Promise.all([
      outcome(admin.run(tourId, 'invitation.decide', { id, status: 'approved', reply: '' })),
      outcome(ana.run(tourId, 'invitation.cancel', { id })),
    ]);
    expect(results.toSorted()).toEqual(['alreadyDecided', 'ok']);
    const winner = results[0] === 'ok' ? 'approved' : 'cancelled';
    for (const person of [admin, ana]) {
      expect((await person.rows(tourId)).get('invitationRequest', id).status).toBe(winner);
    }
  });

  test('a refused command leaves nothing behind', async () => {
    const { tourId, admin } = await tourWithDate();
    const input = {
      places: [aPlace()],
      dates: [aDate(), aDate({ venueId: randomUUID() })],
      items: [],
    };
    expect(await outcome(admin.run(tourId, 'date.import', input))).toBe('unknownReference');
    const rows = await admin.rows(tourId);
    expect([rows.all('place').length, rows.all('showDate').length]).toEqual([0, 1]);
  });
});

describe('references', () => {
  test('another tour’s place, member or date is refused, also from an admin of both', async () => {
    const { tourId, admin, date } = await tourWithDate();
    const other = await admin.createTour('Other');
    const place = aPlace();
    const foreign = aDate({ venueId: place.id });
    await admin.run(other, 'date.save', { date: foreign, place });
    const stranger = (await admin.membership(other)).id;
    for (const item of [
      anItem(date.id, { placeId: place.id }),
      anItem(date.id, { assignees: only(stranger) }),
      anItem(foreign.id),
    ]) {
      expect(await outcome(admin.run(tourId, 'item.save', { item }))).toBe('unknownReference');
    }
    await expect(
      server.query('update show_dates set "venueId" = $1 where id = $2', [place.id, date.id]),
    ).rejects.toThrow(/foreign key/);
  });

  test('deleting a date takes its schedule, keeps the stay, and history holds each row', async () => {
    const { tourId, admin, date } = await tourWithDate();
    const hotel = aPlace();
    await admin.run(tourId, 'item.save', { item: anItem(date.id) });
    await admin.run(tourId, 'lodging.save', {
      place: hotel,
      lodging: aStay(hotel.id),
      rooms: [],
      removedRooms: [],
    });
    await admin.run(tourId, 'date.delete', date);

    const rows = await admin.rows(tourId);
    expect([rows.all('scheduleItem').length, rows.all('lodging').length]).toEqual([0, 1]);
    const [last] = await admin.api.call(getHistory, { params: { id: tourId }, query: {} });
    expect(last).toMatchObject({
      command: 'date.delete',
      actorId: (await admin.membership(tourId)).id,
      changes: [
        { before: { kind: 'showDate' }, after: null },
        { before: { title: 'Soundcheck' }, after: null },
      ],
    });
  });

  test('removing the one assignee of a private item leaves it to the admins', async () => {
    const { tourId, admin, ana, date } = await tourWithDate();
    const ben = await (await server.person('Ben')).join(admin, tourId);
    const person = await ana.membership(tourId);
    await admin.run(tourId, 'item.save', {
      item: anItem(date.id, { private: true, assignees: only(person.id) }),
    });
    await admin.run(tourId, 'person.remove', person);
    expect((await admin.rows(tourId)).all('scheduleItem')).toMatchObject([{ assignees: only() }]);
    expect((await ben.rows(tourId)).all('scheduleItem')).toEqual([]);
  });
});

describe('dates and times', () => {
  test('a tour’s range follows its dates', async () => {
    const { tourId, admin } = await tourWithDate({ date: '2027-03-12' });
    await admin.run(tourId, 'date.save', { date: aDate({ date: '2027-04-01' }) });
    expect(await admin.api.call(listTours)).toMatchObject([
      { startDate: '2027-03-12', endDate: '2027-04-01', role: 'admin' },
    ]);
  });

  test.each(['Europe/Paris', 'Pacific/Auckland'])(
    'a server in %s reads back the rows as they were sent',
    async (zone) => {
      const { tourId, admin } = await tourWithDate({ date: '2027-03-12' });
      const before = process.env.TZ ?? 'UTC';
      process.env.TZ = zone;
      const databaseUrl = `${server.databaseUrl}${server.databaseUrl.includes('?') ? '&' : '?'}options=-c%20TimeZone%3D${zone}`;
      const restarted = await new TestServer().start({ databaseUrl });
      try {
        const { rows } = await restarted.running.context.tours.current(tourId);
        expect(rows.all('showDate')).toEqual((await admin.rows(tourId)).all('showDate'));
        expect(await restarted.api(admin.token).call(listTours)).toMatchObject([
          { startDate: '2027-03-12' },
        ]);
      } finally {
        await restarted.stop();
        process.env.TZ = before;
      }
    },
  );

  test('moving a date keeps its wall times', async () => {
    const { tourId, admin, date } = await tourWithDate();
    await admin.run(tourId, 'item.save', { item: anItem(date.id, { start: '16:00' }) });
    await admin.run(tourId, 'date.save', {
      date: { ...date, date: '2027-03-14', timeZone: 'America/Chicago' },
    });
    expect((await admin.rows(tourId)).all('scheduleItem')).toMatchObject([{ start: '16:00' }]);
  });

  test('a time that the clocks skip is refused at its field', async () => {
    const { tourId, admin, date } = await tourWithDate({ date: '2027-03-27' });
    await expect(
      admin.run(tourId, 'item.save', { item: anItem(date.id, { start: '02:30', dayOffset: 1 }) }),
    ).rejects.toMatchObject({ code: 'timeDoesNotExist', details: { field: 'item.start' } });
  });

  test('guest requests stay open past midnight UTC, and close at 05:00 where the show is', async () => {
    const { tourId, ana, date } = await tourWithDate({
      date: '2027-02-12',
      timeZone: 'America/Los_Angeles',
    });
    const askAt = (time) => (
      (server.now = Date.parse(time)),
      outcome(ana.run(tourId, 'invitation.request', twoPlaces(date.id)))
    );
    expect(await askAt('2027-02-13T00:00:00Z')).toBe('ok');
    expect(await askAt('2027-02-13T12:59:00Z')).toBe('ok');
    expect(await askAt('2027-02-13T13:00:00Z')).toBe('requestsClosed');
  });

  test('admins hear of a guest request, and its member of the decision', async () => {
    const { tourId, admin, ana, date } = await tourWithDate();
    const request = twoPlaces(date.id);
    await ana.run(tourId, 'invitation.request', request);
    await admin.run(tourId, 'invitation.decide', {
      id: request.id,
      status: 'declined',
      reply: 'Full',
    });
    const told = (await admin.rows(tourId))
      .all('notice')
      .filter(({ requestId }) => requestId)
      .map(({ type, recipients }) => [type, recipients]);
    expect(told).toEqual([
      ['guestRequest', [(await admin.membership(tourId)).id]],
      ['guestDecision', [(await ana.membership(tourId)).id]],
    ]);
  });

  test('a cancelled date that is saved again sends no second notice', async () => {
    const { tourId, admin, ana, date } = await tourWithDate();
    const { version } = await admin.run(tourId, 'date.save', {
      date: { ...date, status: 'cancelled' },
    });
    await admin.run(tourId, 'date.save', {
      date: { ...date, version, status: 'cancelled', notes: 'Flooded' },
    });
    expect((await ana.rows(tourId)).all('notice')).toMatchObject([
      { type: 'cancelled', showDateId: date.id },
    ]);
  });
});

describe('rooms', () => {
  test('an occupant is added to the stay’s guests, and cannot have two rooms', async () => {
    const { tourId, admin, ana } = await tourWithDate();
    const { id } = await ana.membership(tourId);
    const place = aPlace();
    const stay = { place, lodging: aStay(place.id, { guests: only() }), removedRooms: [] };
    expect(
      await outcome(
        admin.run(tourId, 'lodging.save', { ...stay, rooms: [aRoom([id]), aRoom([id])] }),
      ),
    ).toBe('twoRooms');
    await admin.run(tourId, 'lodging.save', { ...stay, rooms: [aRoom([id])] });
    expect((await ana.rows(tourId)).all('lodging')).toMatchObject([{ guests: only(id) }]);
  });
});

describe('bad input', () => {
  test.each([
    [{ date: aDate({ date: '2027-02-30' }) }, 'badDate', 'date.date'],
    [{ date: aDate({ timeZone: 'Mars/Olympus' }) }, 'badZone', 'date.timeZone'],
    [{ date: aDate({ notes: 'a\0b' }) }, 'unreadableText', 'date.notes'],
    [{ date: aDate({ city: '\ud83d' }) }, 'unreadableText', 'date.city'],
    [{ date: aDate({ notes: 'x'.repeat(10_001) }) }, 'tooLong', 'date.notes'],
    [{ date: aDate(), place: aPlace({ lng: null }) }, 'halfCoordinates', 'place.lat'],
    [{}, 'required', 'date'],
  ])('case %# is refused with its cause and field', async (input, code, field) => {
    const { tourId, admin } = await server.tour();
    await expect(admin.run(tourId, 'date.save', input)).rejects.toMatchObject({
      code,
      details: { field },
    });
  });
});

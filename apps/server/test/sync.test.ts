import { randomUUID } from 'node:crypto';
import { pullChanges } from '@tto/model/api/tours';
import { EVERYONE, only } from '@tto/model/audience';
import { MINUTE_MS } from '@tto/model/time';
import { afterEach, describe, expect, test } from 'vitest';
import { aDate, anItem } from '../../../packages/model/test/edits';
import { TestDevice } from './device';
import { outcome, useServer } from './harness';

const server = useServer();
const devices = [];
afterEach(() => Promise.all(devices.splice(0).map((device) => device.quit())));

const soon = (read) => expect.poll(read, { timeout: 20_000, interval: 10 });

async function onPhone(person, tourId) {
  const device = await new TestDevice(server).signIn(person.email);
  devices.push(device);
  const tour = await device.open(tourId);
  await soon(() => device.heard.join()).toContain('"type":"at"');
  await device.session.refresh();
  return { device, tour };
}

async function setUp() {
  const { tourId, admin, members } = await server.tour('Ana', 'Ben');
  const date = aDate({ city: 'Lyon' });
  await admin.run(tourId, 'date.save', { date });
  return {
    tourId,
    admin,
    ana: members[0],
    ben: members[1],
    date,
    ...(await onPhone(members[0], tourId)),
  };
}

const cities = (tour) => tour.rows.all('showDate').map(({ city }) => city);

describe('live', () => {
  test('a change arrives in the frame itself, with its updatedAt', async () => {
    const { tourId, admin, device, tour } = await setUp();
    device.intercept = () => Promise.reject(new Error('No request should be needed'));
    await admin.run(tourId, 'date.save', { date: aDate({ city: 'Geneva' }) });
    await soon(() => cities(tour)).toEqual(['Lyon', 'Geneva']);
    expect(tour.rows.all('showDate')[1].updatedAt).toBe(new Date(server.now).toISOString());
  });

  test('a frame that comes before the save’s reply leaves the server’s latest version', async () => {
    const { tourId, admin, date } = await setUp();
    const { device, tour } = await onPhone(admin, tourId);
    const current = () => tour.rows.get('showDate', date.id);
    device.intercept = async (url, init) => {
      const reply = await fetch(url, init);
      await soon(() => current().notes).toBe('Mine');
      await admin.run(tourId, 'date.save', { date: { ...current(), notes: 'Later' } });
      await soon(() => current().notes).toBe('Later');
      return reply;
    };
    await tour.run('date.save', { date: { ...current(), notes: 'Mine' } });
    expect(current().notes).toBe('Later');
  });

  test('a request whose reply was lost is made once', async () => {
    const { date, device, tour } = await setUp();
    const request = {
      id: randomUUID(),
      showDateId: date.id,
      showId: null,
      guestName: 'Mum',
      places: 2,
      note: '',
    };
    device.intercept = async (url, init) => {
      device.intercept = fetch;
      await fetch(url, init);
      throw new TypeError('Network request failed');
    };
    expect(await outcome(tour.run('invitation.request', request))).toBe('offline');
    expect(await outcome(tour.run('invitation.request', request))).toBe('ok');
    expect(tour.rows.all('invitationRequest')).toHaveLength(1);
  });
});

describe('a ticket for one member', () => {
  test('never reaches another, leaves the disk of one taken off it, and reaches one added late', async () => {
    const { tourId, admin, ana, ben, device, tour } = await setUp();
    const bens = await onPhone(ben, tourId);
    const ticket = await admin.addDocument(tourId, {
      title: 'Secret',
      visibleTo: only((await ana.membership(tourId)).id),
    });
    const save = async (fields) =>
      admin.run(tourId, 'document.save', {
        ...(await admin.rows(tourId)).get('document', ticket.id),
        ...fields,
      });

    const { version } = await save({ title: 'Secret, renamed' });
    await soon(() => device.disk()).toContain('Secret, renamed');
    await soon(() => device.kept.size).toBe(1);
    await soon(() => bens.device.heard.join()).toContain(`"to":{"version":${version},`);
    await bens.tour.refresh();
    expect(bens.device.heard.join()).not.toContain('Secret');

    await save({ visibleTo: only() });
    await soon(() => tour.rows.all('document')).toEqual([]);
    await soon(() => device.disk()).not.toContain('Secret');
    await soon(() => device.kept.size).toBe(0);

    await save({ visibleTo: only((await ben.membership(tourId)).id) });
    await soon(() =>
      [...bens.device.kept.values()].map((bytes) => Buffer.from(bytes).toString()),
    ).toEqual(['A ticket']);
  });
});

describe('with no signal', () => {
  test('a restart opens the cached tour, not the sign-in screen', async () => {
    const { tourId, device, tour } = await setUp();
    const { syncedAt } = tour.state;
    device.setOffline(true);
    server.now += 30 * MINUTE_MS;
    const reopened = await (await device.launch()).open(tourId);
    expect(cities(reopened)).toEqual(['Lyon']);
    expect(reopened.state).toMatchObject({ phase: 'ready', syncedAt });
    expect(device.session.state.tours).toMatchObject([{ name: 'Autumn Run' }]);
    expect(device.session.api.state.reach).toBe('offline');
  });

  test.each([200, 401, 404, 502])(
    'a hotel’s own page with status %i is being offline',
    async (status) => {
      const { device, tour } = await setUp();
      device.intercept = async () =>
        new Response('<h1>Hotel wifi</h1>', { status, headers: { 'content-type': 'text/html' } });
      await Promise.all([tour.refresh(), device.session.refresh()]);
      expect(device.session.api.state.reach).toBe('offline');
      expect(cities(tour)).toEqual(['Lyon']);
    },
  );

  test('a request that runs out of time keeps the cache, and is tried again', async () => {
    const { device, tour } = await setUp();
    const { api } = device.session;
    api.connection.timeoutMs = 50;
    device.intercept = (_, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject));
    await tour.refresh();
    expect([api.state.reach, cities(tour)]).toEqual(['slow', ['Lyon']]);
    api.connection.timeoutMs = 20_000;
    device.intercept = fetch;
    await soon(() => api.state.reach).toBe('online');
  });

  test('a notice that was read waits through a restart, and is sent when the signal is back', async () => {
    const { tourId, admin, device, tour } = await setUp();
    const notice = { id: randomUUID(), title: 'Bus at nine', body: '', to: EVERYONE };
    await admin.run(tourId, 'notice.send', notice);
    device.setOffline(true);
    await tour.receipts.markRead([notice.id]);
    await (await device.launch()).open(tourId);
    device.setOffline(false);
    await soon(async () =>
      (await admin.rows(tourId)).all('noticeReceipt').filter(({ readAt }) => readAt),
    ).toHaveLength(1);
  });

  test('signing out wipes the device at once, and ends the sign-in when the signal is back', async () => {
    const { device } = await setUp();
    const { token } = device;
    device.setOffline(true);
    await device.account.signOut();
    expect(await device.disk()).not.toMatch(/Lyon|Ana|Autumn/);
    device.setOffline(false);
    await soon(() => device.token).toBeNull();
    expect(
      await outcome(server.api(token).call(pullChanges, { params: { id: randomUUID() } })),
    ).toBe('signedOut');
  });
});

describe('losing access', () => {
  test('a removed member’s socket closes and their device drops the tour', async () => {
    const { tourId, admin, ana, device, tour } = await setUp();
    await admin.run(tourId, 'person.remove', await ana.membership(tourId));
    await soon(() => tour.state.phase).toBe('gone');
    await soon(() => device.disk()).not.toMatch(/Lyon|Autumn/);
    await soon(() => device.sockets.size).toBe(0);
  });

  test('one who was offline drops it at the next contact, without opening it', async () => {
    const { tourId, admin, ana, device } = await setUp();
    device.setOffline(true);
    await admin.run(tourId, 'person.remove', await ana.membership(tourId));
    (await device.launch()).setOffline(false);
    await soon(() => device.disk()).not.toMatch(/Lyon|Autumn/);
  });

  test('a sign-out during a sync leaves the next user none of the rows', async () => {
    const { tourId, admin, device, tour } = await setUp();
    const [arrived, held] = [gate(), gate()];
    device.dropsFrame = () => true;
    device.intercept = async (url, init) => {
      device.intercept = fetch;
      const reply = await fetch(url, init);
      arrived.resolve();
      await held.promise;
      return reply;
    };
    await admin.run(tourId, 'date.save', { date: aDate({ city: 'Geneva' }) });
    const syncing = tour.refresh();
    await arrived.promise;
    await device.account.signOut();
    await device.signIn('next@example.org');
    held.resolve();
    await syncing;
    await device.session.refresh();
    expect(await device.disk()).not.toMatch(/Lyon|Geneva|Ana/);
  });
});

describe('the checkpoint', () => {
  test('a paged pull stops inside one version, and tells of a row deleted between pages', async () => {
    const { tourId, admin, date, device, tour } = await setUp();
    device.dropsFrame = () => true;
    const items = Array.from({ length: 25 }, () => anItem(date.id));
    const { version } = await admin.run(tourId, 'date.import', { places: [], dates: [], items });
    tour.puller.pageSize = 10;
    device.intercept = async (url, init) => {
      device.intercept = fetch;
      const reply = await fetch(url, init);
      const { rows } = await reply.clone().json();
      expect(rows).toHaveLength(10);
      await admin.run(tourId, 'item.delete', { id: rows[0].id, version });
      return reply;
    };
    await tour.refresh();
    expect(tour.rows.all('scheduleItem')).toHaveLength(24);
  });

  test('a new epoch makes the device start afresh', async () => {
    const { tourId, tour } = await setUp();
    await server.query(`update show_dates set city = 'Restored' where "tourId" = $1`, [tourId]);
    await server.query('update tour_heads set epoch = gen_random_uuid() where "tourId" = $1', [
      tourId,
    ]);
    await tour.refresh();
    expect(cities(tour)).toEqual(['Restored']);
  });

  test('kinds and fields from a newer server are ignored', async () => {
    const { tourId, admin, device, tour } = await setUp();
    device.dropsFrame = () => true;
    await admin.run(tourId, 'date.save', { date: aDate({ city: 'Geneva' }) });
    device.intercept = async (url, init) => {
      const page = await (await fetch(url, init)).json();
      const rows = [
        ...page.rows.map((row) => ({ ...row, novel: 1 })),
        { id: randomUUID(), kind: 'hologram' },
      ];
      return Response.json({ ...page, rows, novel: 1 });
    };
    await tour.refresh();
    expect(cities(tour)).toEqual(['Lyon', 'Geneva']);
  });
});

function gate() {
  let resolve;
  const promise = new Promise((done) => (resolve = done));
  return { promise, resolve };
}

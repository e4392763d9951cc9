/** The expected answers are written out here on purpose, and not read from the model. */
import { randomUUID } from 'node:crypto';
import { getFileLink } from '@tto/model/api/files';
import { previewImport } from '@tto/model/api/imports';
import { locatePin, searchPlaces } from '@tto/model/api/places';
import {
  deleteTour,
  getHistory,
  getInviteCode,
  issueLink,
  pullChanges,
} from '@tto/model/api/tours';
import { API_PATHS } from '@tto/model/api/route';
import { commandNames } from '@tto/model/commands';
import { kinds } from '@tto/model/rows';
import { beforeAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { commandInputs, furnish } from './furnished-tour';
import { outcome, useServer } from './harness';

const server = useServer();
let people;

beforeAll(async () => {
  const names = ['admin', 'coAdmin', 'member', 'other', 'removed', 'outsider'];
  people = {};
  for (const name of names) people[name] = await server.person(name);
  await people.outsider.createTour('An admin elsewhere');
});

async function freshTour() {
  const { admin, coAdmin, member, other, removed } = people;
  const tourId = await admin.createTour();
  for (const person of [member, other, coAdmin, removed]) await person.join(admin, tourId);
  for (const person of [coAdmin, removed]) {
    await admin.run(tourId, 'person.setRole', {
      id: (await person.membership(tourId)).id,
      role: 'admin',
    });
  }
  await admin.run(tourId, 'person.remove', await removed.membership(tourId));
  await furnish(tourId, admin, member);
  return tourId;
}

const versionOf = async (tourId) =>
  (await server.query('select version from tour_heads where "tourId" = $1', [tourId]))[0].version;

describe('commands', () => {
  const openToMembers = [
    'tour.leave',
    'person.setOwnJobTitle',
    'invitation.request',
    'invitation.cancel',
    'notice.mark',
  ];

  test.each(commandNames)('%s', async (name) => {
    const { admin, member, removed, outsider } = people;
    const tourId = await freshTour();
    const input = async () => commandInputs(await admin.rows(tourId), () => 0)[name]();
    const attempt = async (person) => outcome(person.run(tourId, name, await input()));
    const before = await versionOf(tourId);

    expect(await attempt(outsider)).toBe('notFound');
    expect(await attempt(removed)).toBe('notFound');
    if (!openToMembers.includes(name)) expect(await attempt(member)).toBe('notAllowed');
    expect(await versionOf(tourId)).toBe(before);

    // Only its requester cancels a request; an admin declines it.
    const byAdmin = name === 'invitation.cancel' ? 'notAllowed' : 'ok';
    if (name === 'tour.leave') {
      expect([await attempt(member), await attempt(admin)]).toEqual(['ok', 'ok']);
      return;
    }
    expect(await attempt(admin)).toBe(byAdmin);
    if (openToMembers.includes(name)) expect(await attempt(member)).toBe('ok');
  });

  test('another member’s request is as absent as one that never was', async () => {
    const tourId = await freshTour();
    const [{ id }] = (await people.admin.rows(tourId)).all('invitationRequest');
    const cancel = (id) =>
      people.other.run(tourId, 'invitation.cancel', { id }).catch((error) => error.details);
    expect(await cancel(id)).toEqual({ error: 'notFound', message: 'Not found' });
    expect(await cancel(randomUUID())).toEqual(await cancel(id));
  });

  test('nobody marks another’s receipt', async () => {
    const tourId = await freshTour();
    const noticeIds = (await people.member.rows(tourId)).all('notice').map(({ id }) => id);
    for (const person of [people.other, people.admin])
      await person.run(tourId, 'notice.mark', { noticeIds, as: 'acknowledged' });
    expect((await people.member.rows(tourId)).all('noticeReceipt')).toMatchObject([
      { readAt: null },
    ]);
  });
});

describe('routes', () => {
  let tourId;
  beforeAll(async () => void (tourId = await freshTour()));

  const adminsOnly = ['ok', 'notAllowed', 'notFound', 'notFound'];
  const routes = [
    [pullChanges, ['ok', 'ok', 'notFound', 'notFound']],
    [getHistory, adminsOnly],
    [getInviteCode, adminsOnly],
    [issueLink, adminsOnly],
    [searchPlaces, adminsOnly],
    [locatePin, adminsOnly],
    [previewImport, adminsOnly],
    [deleteTour, ['notSoleMember', 'notAllowed', 'notFound', 'notFound']],
  ];

  test.each(routes.map(([route, expected]) => [route.method, route.path, route, expected]))(
    '%s %s',
    async (_method, _path, route, expected) => {
      const { admin, member, removed, outsider } = people;
      const unjoined = (await admin.rows(tourId)).all('membership').find(({ userId }) => !userId);
      const options = {
        params: { id: tourId },
        body: route.body && { membershipId: unjoined.id, text: 'Lyon', lat: 0, lng: 0, base64: '' },
      };
      const results = [];
      for (const { api } of [admin, member, removed, outsider])
        results.push(await outcome(api.call(route, options)));
      expect(results).toEqual(expected);
    },
  );

  test('every operation on a tour is in this matrix, and under the API’s own addresses', async () => {
    const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
    const onTour = Object.keys(paths).filter(
      (path) => path.startsWith('/tours/{') && !path.includes('/commands/'),
    );
    expect(onTour.toSorted()).toEqual(
      [...new Set(routes.map(([{ path }]) => path.replace(/:(\w+)/g, '{$1}')))].toSorted(),
    );
    expect(Object.keys(paths).filter((path) => !API_PATHS.test(path))).toEqual([]);
  });

  test('a file, its link and its upload', async () => {
    const { admin, member, other, removed, outsider } = people;
    const docId = (await admin.rows(tourId)).all('document')[0].id;
    const results = [];
    for (const person of [admin, member, other, removed, outsider]) {
      results.push([
        (await fetch(`${server.url}/files/${tourId}/${docId}`, { headers: person.api.headers }))
          .status,
        await outcome(person.api.call(getFileLink, { params: { tourId, docId } })),
        await outcome(person.upload(tourId, docId, 'x')),
      ]);
    }
    expect(results).toEqual([
      [200, 'ok', 'ok'],
      [200, 'ok', 'notAllowed'],
      [404, 'notFound', 'notAllowed'],
      [404, 'notFound', 'notFound'],
      [404, 'notFound', 'notFound'],
    ]);
  });

  test('the socket', async () => {
    const connect = ({ token }) =>
      new Promise((resolve) => {
        const socket = new WebSocket(`${server.url}/tours/${tourId}/socket`, {
          headers: { authorization: `Bearer ${token}` },
        });
        socket.on('message', () => (socket.close(), resolve('ok')));
        socket.on('error', (error) => resolve(error.message.slice(-3)));
      });
    const { admin, member, removed, outsider } = people;
    expect(
      await Promise.all([admin, member, removed, outsider, { token: 'none' }].map(connect)),
    ).toEqual(['ok', 'ok', '404', '404', '401']);
  });

  test('only the listed operations work without signing in', async () => {
    const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
    const open = [];
    for (const [path, operations] of Object.entries(paths)) {
      for (const method of Object.keys(operations).map((name) => name.toUpperCase())) {
        const response = await fetch(server.url + path.replace(/\{\w+\}/g, tourId), { method });
        if (response.status !== 401) open.push(`${method} ${path}`);
      }
    }
    expect(open.toSorted()).toEqual([
      'GET /health',
      'GET /server',
      'POST /auth/code',
      'POST /auth/pairings',
      'POST /auth/session',
      'POST /links/preview',
    ]);
  });
});

describe('rows', () => {
  // How many rows of the kind are read by the member whom they are for, and by another member.
  const visible = {
    tour: [1, 1],
    membership: [5, 5],
    group: [1, 1],
    place: [1, 1],
    showDate: [1, 1],
    scheduleItem: [2, 1],
    lodging: [1, 1],
    roomAssignment: [1, 0],
    contact: [1, 1],
    document: [1, 0],
    invitationRequest: [1, 0],
    notice: [1, 0],
    noticeReceipt: [1, 0],
  };

  test('each kind reaches those who may read it, and admins read all', async () => {
    const tourId = await freshTour();
    const [admin, member, other] = await Promise.all(
      ['admin', 'member', 'other'].map((name) => people[name].rows(tourId)),
    );
    expect(
      Object.fromEntries(
        kinds.map((kind) => [kind, [member.all(kind).length, other.all(kind).length]]),
      ),
    ).toEqual(visible);
    expect([...admin.values()].length).toBe(
      (await server.running.context.tours.current(tourId)).size - 1,
    );
  });

  test('a shared rooming list and a group each open what they should', async () => {
    const { admin, other } = people;
    const tourId = await freshTour();
    const rows = await admin.rows(tourId);
    const groups = rows.all('group').map(({ id }) => id);
    await admin.run(tourId, 'tour.save', { ...rows.all('tour')[0], shareRooming: true });
    await admin.run(tourId, 'document.save', {
      ...rows.all('document')[0],
      visibleTo: { everyone: false, people: [], groups },
    });
    expect((await other.rows(tourId)).all('document')).toEqual([]);
    await admin.run(tourId, 'person.save', {
      ...(await other.membership(tourId)),
      groupIds: groups,
    });
    const seen = await other.rows(tourId);
    expect([seen.all('roomAssignment').length, seen.all('document').length]).toEqual([1, 1]);
  });
});

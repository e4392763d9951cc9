import { randomUUID } from 'node:crypto';
import { registerDevice, unregisterDevice } from '@tto/model/api/account';
import { EVERYONE, only } from '@tto/model/audience';
import { afterAll, expect, test, vi } from 'vitest';
import { aDate } from '../../../packages/model/test/edits';
import { outcome, useServer } from './harness';
import { startPushServices } from './push-stand-in';

const services = await startPushServices();
afterAll(services.close);
process.env.EXPO_BASE_URL = services.url;
const server = useServer(() => ({ webPushOrigin: services.url }));

const notice = (fields = {}) => ({
  id: randomUUID(),
  title: 'Bus at nine',
  body: 'Door code 4711',
  to: EVERYONE,
  ...fields,
});
const isRegistered = async (token) =>
  (await server.query('select from devices where token = $1', [token])).length > 0;

async function onPhone(person, word = '') {
  const token = `ExponentPushToken[${word}${randomUUID()}]`;
  await person.api.call(registerDevice, { body: { token } });
  return token;
}

async function inBrowser(person) {
  const { endpoint, keys } = services.subscription();
  await person.api.call(registerDevice, { body: { token: endpoint, keys } });
  return endpoint;
}

/** Runs the queue dry, with no waiting for retries or receipts. */
function drain() {
  const left = async () => {
    await server.query(
      'update graphile_worker._private_jobs set run_at = now() where locked_at is null',
    );
    await server.query(`select pg_notify('jobs:insert', '{"count":4}')`);
    return (await server.query('select from graphile_worker.jobs')).length;
  };
  return expect.poll(left, { timeout: 40_000 }).toBe(0);
}

test('a notice reaches its recipients’ phones and browsers alone, without its body', async () => {
  const {
    tourId,
    admin,
    members: [ana, ben, cy],
  } = await server.tour('Ana', 'Ben', 'Cy');
  await drain();
  const devices = [
    await onPhone(ana),
    await inBrowser(ben),
    await onPhone(cy),
    await onPhone(admin),
  ];
  const sent = notice({
    to: only((await ana.membership(tourId)).id, (await ben.membership(tourId)).id),
  });
  await admin.run(tourId, 'notice.send', sent);
  await drain();

  const [text, url] = [
    { title: 'Autumn Run', body: 'Bus at nine' },
    `/t/${tourId}/notice/${sent.id}?read=${sent.id}`,
  ];
  const pushes = devices.map(services.pushesTo);
  expect(pushes).toMatchObject([
    [{ ...text, data: { url }, priority: 'high', channelId: 'default' }],
    [{ ...text, url }],
    [],
    [],
  ]);
  expect(JSON.stringify(pushes)).not.toContain('4711');
});

test('a cancellation leads to its day, and one who turned pushes off still has it in the inbox', async () => {
  const {
    tourId,
    admin,
    members: [ana, ben],
  } = await server.tour('Ana', 'Ben');
  const [anas, bens] = [await onPhone(ana), await onPhone(ben)];
  await ben.api.call(unregisterDevice);
  const date = aDate();
  const { version } = await admin.run(tourId, 'date.save', { date });
  await admin.run(tourId, 'date.save', { date: { ...date, version, status: 'cancelled' } });
  await drain();
  expect(services.pushesTo(anas)).toMatchObject([
    {
      body: 'Fri 12 Mar Lyon is cancelled',
      data: { url: expect.stringContaining(`/t/${tourId}/dates/${date.id}?read=`) },
    },
  ]);
  expect([services.pushesTo(bens), (await ben.rows(tourId)).all('notice').length]).toEqual([[], 1]);
});

test('an outage is logged and retried, ringing nobody twice, and dead devices are dropped', async () => {
  const { tourId, admin, members } = await server.tour(
    'Alive',
    'Dead',
    'Dead later',
    'Browser',
    'Browser gone',
  );
  const devices = [
    await onPhone(members[0]),
    await onPhone(members[1], 'dead'),
    await onPhone(members[2], 'later'),
    await inBrowser(members[3]),
    await inBrowser(members[4]),
  ];
  services.expire(devices[4]);
  const warn = vi.spyOn(server.running.context.log, 'warn').mockImplementation(() => {});
  services.outages = 2;
  await admin.run(tourId, 'notice.send', notice());
  await drain();

  expect(devices.map((device) => services.pushesTo(device).length)).toEqual([1, 0, 1, 1, 0]);
  expect(await Promise.all(devices.map(isRegistered))).toEqual([true, false, false, true, false]);
  expect(JSON.stringify(warn.mock.calls)).toMatch(
    /Failed task.*DeviceNotRegistered|DeviceNotRegistered.*Failed task/,
  );
});

test('a company of more than a hundred phones is sent in parts', async () => {
  const {
    tourId,
    admin,
    members: [ana],
  } = await server.tour('Ana');
  const tokens = await server.query(
    `with added as (insert into sessions select gen_random_uuid(), $1, '', now(), 'infinity' from generate_series(1, 130) returning id)
     insert into devices (token, "sessionId") select 'ExponentPushToken[' || id || ']', id from added returning token`,
    [ana.userId],
  );
  await admin.run(tourId, 'notice.send', notice());
  await drain();
  expect(tokens.map(({ token }) => services.pushesTo(token).length)).toEqual(Array(130).fill(1));
});

test('only known push services are accepted', async () => {
  const ana = await server.person('Ana');
  const { keys } = services.subscription();
  for (const body of [
    { token: 'https://fcm.googleapis.com.example.org/x', keys },
    { token: `${server.url}/health`, keys },
    { token: 'anything' },
  ]) {
    expect(await outcome(ana.api.call(registerDevice, { body }))).toBe('unknownPushService');
  }
});

/**
 * The guarantee: after any mix of commands, concurrent writers, access changes and dropped
 * connections, each member's cache equals a fresh filtered read of Postgres.
 */
import { canSee, viewerOf } from '@tto/model/access';
import { commandNames } from '@tto/model/commands';
import { kinds } from '@tto/model/rows';
import { RowSet } from '@tto/model/tour-rows';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readSince } from '../src/db/row-store';
import { TestDevice } from './device';
import { commandInputs, furnish } from './furnished-tour';
import { outcome, TestServer, useServer } from './harness';

const server = useServer();
const secondServer = new TestServer();
let people;

beforeAll(async () => {
  await secondServer.start({ databaseUrl: server.databaseUrl });
  people = [];
  for (const name of ['Founder', 'Ana', 'Ben', 'Cy']) people.push(await server.person(name));
});
afterAll(() => secondServer.stop());

const byId = (rows) => Object.fromEntries([...rows].map((row) => [row.id, row]));

async function stored(tourId) {
  const { entries } = await readSince(server.running.context.database.pool, tourId, 0);
  return new RowSet(entries.flatMap(({ row }) => row ?? []));
}

class Member {
  constructor(person, home, tourId) {
    Object.assign(this, { person, home, tourId, device: new TestDevice(home) });
  }

  async start() {
    this.home.now = server.now += 3_600_000;
    await this.device.signIn(this.person.email);
    await this.open();
    return this;
  }

  async open() {
    this.tour = this.device.session.tour(this.tourId);
    // Small pages, so that pulls stop inside a version while others go on writing.
    this.tour.puller.pageSize = 40;
    this.tour.watch();
    await this.tour.refresh();
  }

  async rejoin() {
    if ((await outcome(this.person.rows(this.tourId))) === 'ok' && this.tour.state.phase !== 'gone')
      return;
    await outcome(this.person.join(people[0], this.tourId));
    await this.device.launch();
    await this.open();
  }
}

const faults = {
  goOffline: ({ device }) => device.setOffline(true),
  comeOnline: ({ device }) => device.setOffline(false),
  cutSocket: ({ device }) => device.sockets.forEach((socket) => socket.terminate()),
  loseNextFrame: ({ device }) =>
    (device.dropsFrame = () => ((device.dropsFrame = () => false), true)),
  loseNextReply: ({ device }) => {
    device.intercept = async (url, init) => {
      device.intercept = fetch;
      await fetch(url, init);
      throw new TypeError('Network request failed');
    };
  },
  restartApp: async (member) => (await member.device.launch(), member.open()),
  rejoin: (member) => member.rejoin(),
};

const step = fc.record({
  action: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...commandNames) },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(faults)) },
  ),
  actor: fc.nat(5),
  choices: fc.array(fc.nat(999), { minLength: 12, maxLength: 12 }),
});

async function take({ action, actor, choices }, members, rows) {
  const member = members[actor % members.length];
  if (action in faults) return faults[action](member);
  let turn = 0;
  const input = commandInputs(rows, (options) => choices[turn++ % choices.length] % options)[
    action
  ]();
  const founderStays = action === 'tour.leave' && member === members[0];
  if (founderStays) return;
  // A member's refused command is part of the mix; the founder then sends it, so that it happens.
  let result = await outcome(member.tour.run(action, input));
  if (result === 'notAllowed') result = await outcome(people[0].run(member.tourId, action, input));
  expect(result).not.toBe('serverFault');
}

async function expectLevel(members, tourId) {
  const rows = await stored(tourId);
  for (const { person, tour } of members) {
    const viewer = viewerOf(rows, person.userId);
    const expected = byId([...rows.values()].filter((row) => viewer && canSee(viewer, row)));
    await expect
      .poll(() => byId(tour.rows.values()), { timeout: 25_000, interval: 20 })
      .toEqual(expected);
  }
}

async function withTour(run) {
  const [founder, ...others] = people;
  const tourId = await founder.createTour();
  for (const person of others) await person.join(founder, tourId);
  const members = [];
  for (const [n, person] of people.entries()) {
    members.push(await new Member(person, n % 2 ? secondServer : server, tourId).start());
  }
  try {
    await furnish(tourId, founder, others[0]);
    await run(members, tourId);
  } finally {
    for (const { device } of members) await device.quit();
  }
}

test('every kind of row is in the mix, and reaches caches by the socket alone', () =>
  withTour(async (members, tourId) => {
    await expectLevel(members, tourId);
    expect(kinds.filter((kind) => members[1].tour.rows.all(kind).length === 0)).toEqual([]);
  }));

test('caches converge, in memory and on disk', { timeout: 300_000 }, async () => {
  const rounds = fc.array(
    fc.uniqueArray(step, { minLength: 1, maxLength: 3, selector: ({ actor }) => actor % 4 }),
    { minLength: 25, maxLength: 40 },
  );
  await fc.assert(
    fc.asyncProperty(rounds, (steps) =>
      withTour(async (members, tourId) => {
        for (const together of steps) {
          const rows = await people[0].rows(tourId);
          await Promise.all(together.map((one) => take(one, members, rows)));
        }
        // A last write stands in for the heartbeat, which would show a lost frame twenty seconds on.
        for (const { device } of members) {
          Object.assign(device, { dropsFrame: () => false, intercept: fetch });
          if (device.offline) device.setOffline(false);
        }
        await people[0].run(tourId, 'tour.newInviteCode', {});
        await expectLevel(members, tourId);

        for (const member of members) {
          member.device.setOffline(true);
          await faults.restartApp(member);
        }
        await expectLevel(members, tourId);
      }),
    ),
    {
      seed: Number(process.env.SEED ?? 2027),
      numRuns: Number(process.env.RUNS ?? 10),
      endOnFailure: true,
    },
  );
});

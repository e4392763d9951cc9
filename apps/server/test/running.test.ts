/** The built program, as real processes. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { openToWifi } from '../src/cli/wifi';
import { startCluster } from '../src/db/cluster/cluster';
import { embeddedFolder } from '../src/db/cluster/programs';
import { AS_NOBODY, findDisguise } from '../src/db/cluster/unprivileged';
import { parseSettings } from '../src/settings';
import { createDatabase } from './harness';

/** Under a folder of mode 0700, with spaces, and too long for a Unix socket's path. */
function newDataDir() {
  const parent = mkdtempSync(join(tmpdir(), 'tto-run-'));
  onTestFinished(() => rmSync(parent, { recursive: true, force: true }));
  return join(parent, 'my tours '.repeat(12).trim());
}

async function tto(env, ...args) {
  const PORT = env.PORT ?? String(await getPort());
  const child = spawn(process.execPath, ['apps/server/dist/tto.js', ...args], {
    env: { PATH: process.env.PATH, PORT, ...env },
  });
  const exited = once(child, 'close');
  onTestFinished(async () => void (child.kill(), await exited));
  const run = { child, exited, out: '', err: '', url: `http://127.0.0.1:${PORT}` };
  child.stdout.on('data', (text) => (run.out += text));
  child.stderr.on('data', (text) => (run.err += text));
  await Promise.race([exited, once(child.stdout, 'data')]);
  return run;
}

const postmaster = (dataDir) =>
  readFileSync(join(dataDir, 'postgres/postmaster.pid'), 'utf8').split('\n');
const health = (url) => fetch(`${url}/health`).then((response) => response.status);

async function query(url, text) {
  const client = new pg.Client({ connectionString: url });
  await client.connect();
  return client
    .query(text)
    .then(({ rows }) => rows)
    .finally(() => client.end());
}

test('prints one address, keeps others out, survives kill -9 of either process, and stops cleanly', async () => {
  const DATA_DIR = newDataDir();
  const first = await tto({ DATA_DIR });
  expect(first.out).toBe(`Touring Team Organiser is running at ${first.url}\n`);
  const [pid, , , port] = postmaster(DATA_DIR);
  await expect(
    query(`postgres://tto:guess@127.0.0.1:${port}/postgres`, 'select 1'),
  ).rejects.toThrow(/password/);
  expect((await tto({ DATA_DIR })).err).toBe(`Another server is already using ${DATA_DIR}.\n`);
  expect(await health(first.url)).toBe(200);

  first.child.kill('SIGKILL');
  await first.exited;
  const second = await tto({ DATA_DIR });
  expect([await health(second.url), postmaster(DATA_DIR)[0]]).toEqual([200, pid]);

  process.kill(Number(pid), 'SIGKILL');
  await expect.poll(() => postmaster(DATA_DIR)[0], { timeout: 40_000 }).not.toBe(pid);
  await expect.poll(() => health(second.url), { timeout: 40_000 }).toBe(200);

  second.child.kill('SIGINT');
  expect(await second.exited).toEqual([0, null]);
  expect(existsSync(join(DATA_DIR, 'postgres/postmaster.pid'))).toBe(false);
}, 120_000);

test('uses DATABASE_URL in place of a cluster of its own', async () => {
  const DATA_DIR = newDataDir();
  const { url } = await tto({ DATA_DIR, DATABASE_URL: await createDatabase() });
  expect([await health(url), existsSync(join(DATA_DIR, 'postgres'))]).toEqual([200, false]);
});

test.each([
  ['the embedded programs', () => [embeddedFolder(), findDisguise()]],
  [
    'root without user namespaces, or else this user',
    () => [null, process.getuid() === 0 ? AS_NOBODY : findDisguise()],
  ],
])('a cluster with %s syncs to disk and keeps its data', async (_, how) => {
  const dataDir = newDataDir();
  const first = await startCluster(dataDir, ...how());
  await query(first.url, `create table kept as select 'é東' as text`).finally(() => first.stop());
  const second = await startCluster(dataDir);
  const rows = await query(
    second.url,
    `select text, current_setting('fsync') as fsync from kept`,
  ).finally(() => second.stop());
  expect(rows).toEqual([{ text: 'é東', fsync: 'on' }]);
});

test('each mistake gets one plain sentence', async () => {
  const busy = createServer().listen(0, '127.0.0.1');
  await once(busy, 'listening');
  onTestFinished(() => void busy.close());
  const ancient = newDataDir();
  mkdirSync(join(ancient, 'postgres'), { recursive: true });
  writeFileSync(join(ancient, 'postgres/PG_VERSION'), '11\n');

  for (const [env, args, sentence] of [
    [{ PORT: String(busy.address().port) }, [], /^Port \d+ is in use/],
    [{ PORT: 'eighty' }, [], /^PORT must be a number/],
    [
      { SMTP_URL: 'mail.example.org:secret' },
      [],
      /^SMTP_URL must be an address such as smtps:[^ ]+org\.$/m,
    ],
    [
      { DATABASE_URL: `postgres://127.0.0.1:${await getPort()}/x` },
      [],
      /^The database at DATABASE_URL cannot be reached/,
    ],
    [{ DATA_DIR: ancient }, [], /^Postgres 11, which made this data, was not found/],
    [{}, ['--wify'], /^Unknown option '--wify'; see tto --help/],
  ]) {
    const run = await tto({ DATA_DIR: newDataDir(), ...env }, ...args);
    expect(await run.exited).toEqual([1, null]);
    expect(run.err).toMatch(sentence);
    expect(run.err.trim().split('\n')).toHaveLength(1);
  }
}, 120_000);

test('--wifi advertises the address of a real network, not of a container bridge', () => {
  const ip = (address, internal = false) => [{ address, family: 'IPv4', internal }];
  const interfaces = {
    lo: ip('127.0.0.1', true),
    docker0: ip('198.51.100.1'),
    wlan0: ip('192.0.2.7'),
  };
  expect(openToWifi(parseSettings({}), interfaces)).toMatchObject({
    host: '0.0.0.0',
    publicUrl: 'http://192.0.2.7:3000',
  });
});

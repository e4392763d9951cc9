/** A real server on a database of its own, and people who use it over HTTP. */
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Api, ApiError } from '@tto/client/api';
import { requestCode, saveProfile, signIn } from '@tto/model/api/account';
import pg from 'pg';
import { afterAll, beforeAll, inject } from 'vitest';
import { startServer, type RunningServer } from '../src/server';
import type { Settings } from '../src/settings';
import { Person } from './person';

export const START = Date.parse('2027-02-01T12:00:00Z');

export async function createDatabase() {
  const url = new URL(inject('postgresUrl'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client({ connectionString: url.href });
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  url.pathname = `/${name}`;
  return url.href;
}

export class TestServer {
  now = START;
  printed: string[] = [];
  url = '';
  databaseUrl = '';
  dataDir = '';
  running!: RunningServer;

  async start(settings: Partial<Settings> = {}) {
    this.databaseUrl ||= settings.databaseUrl ?? (await createDatabase());
    this.dataDir ||= await mkdtemp(join(tmpdir(), 'tto-test-'));
    this.running = await startServer({
      databaseUrl: this.databaseUrl,
      now: () => this.now,
      print: (line) => this.printed.push(line),
      settings: {
        port: this.running?.port ?? 0,
        host: '127.0.0.1',
        publicUrl: null,
        dataDir: this.dataDir,
        databaseUrl: this.databaseUrl,
        postgresBin: null,
        smtpUrl: null,
        mailFrom: 'tours@example.org',
        photonUrl: null,
        mapStyleUrl: null,
        expoAccessToken: null,
        webPushOrigin: null,
        trustedProxies: [],
        ...settings,
      },
    });
    this.url = `http://127.0.0.1:${this.running.port}`;
    return this;
  }

  async stop() {
    await this.running.close();
    await rm(this.dataDir, { recursive: true, force: true });
  }

  async query(text: string, values: unknown[] = []) {
    return (await this.running.context.database.pool.query(text, values)).rows;
  }

  api(token: string | null = null) {
    return new Api({
      serverUrl: this.url,
      token,
      userId: null,
      usesCookie: false,
      timeoutMs: 50_000,
    });
  }

  async codeFor(email: string) {
    await this.api().call(requestCode, { body: { email } });
    return this.printed.findLast((line) => line.includes(` ${email}: `))!.slice(-6);
  }

  async person(name: string, email = `${randomUUID()}@example.org`) {
    const code = await this.codeFor(email);
    const { token, user } = await this.api().call(signIn, {
      body: { provider: 'email', email, code },
    });
    const person = new Person(this, token!, user.id, email);
    await person.api.call(saveProfile, { body: { displayName: name } });
    return person;
  }

  /** A tour with an admin, and a member for each name. */
  async tour(...names: string[]) {
    const admin = await this.person('Manager');
    const tourId = await admin.createTour();
    const members: Person[] = [];
    for (const name of names) members.push(await (await this.person(name)).join(admin, tourId));
    return { tourId, admin, members };
  }
}

/** One server for the tests of a file. */
export function useServer(settings: () => Partial<Settings> = () => ({})) {
  const server = new TestServer();
  beforeAll(async () => void (await server.start(settings())));
  afterAll(() => server.stop());
  return server;
}

/** The problem code with which a call is refused, or 'ok'. */
export function outcome(call: Promise<unknown>) {
  return call.then(
    () => 'ok',
    (error) => (error instanceof ApiError ? error.code : Promise.reject(error)),
  );
}

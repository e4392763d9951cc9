import { join } from 'node:path';
import { pino } from 'pino';
import { FileStore } from './adapters/file-store';
import { createMailer } from './adapters/mail';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { loadKeys } from './features/auth/keys';
import { buildApp } from './http/app';
import { startJobs } from './jobs/runner';
import type { Settings } from './settings';
import { keepLevel } from './sync/keep-level';
import { connectPeers } from './sync/peers';
import { Sockets } from './sync/sockets';
import { TourStore } from './sync/tour-store';

export interface ServerOptions {
  settings: Settings;
  databaseUrl: string;
  now?: () => number;
  print?: (line: string) => void;
}

export interface RunningServer {
  port: number;
  context: Context;
  close(): Promise<void>;
}

/** Migrates the database, starts the jobs and listens. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, databaseUrl, now = Date.now, print = console.log } = options;
  const log = pino({ level: 'warn' }, process.stderr);
  const stops: (() => unknown)[] = [];
  const close = async (): Promise<void> => {
    while (stops.length > 0) await stops.pop()?.();
  };

  try {
    const database = await openDatabase(databaseUrl, (error) => log.warn(error.message));
    stops.push(() => database.pool.end());
    const peers = connectPeers(databaseUrl, log);
    stops.push(peers.close);
    const sockets = new Sockets(peers.tell);
    const tours = new TourStore(database, now, (state) => sockets.tourCommitted(state));
    const keys = await loadKeys(database.sql);
    const mailer = createMailer(settings);
    const files = new FileStore(join(settings.dataDir, 'files'));
    const context = { settings, database, tours, sockets, keys, files, mailer, log, now, print };

    stops.push(await startJobs(context), keepLevel(context, peers));
    const app = await buildApp(context);
    stops.push(() => app.close());
    const address = await app.listen({ port: settings.port, host: settings.host });
    return { port: settings.port || Number(new URL(address).port), context, close };
  } catch (error) {
    await close();
    throw error;
  }
}

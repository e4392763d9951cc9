import { once } from 'node:events';
import { accessSync, constants, mkdirSync } from 'node:fs';
import { createServer, isIPv6 } from 'node:net';
import pg from 'pg';
import { renderANSI } from 'uqr';
import { startCluster } from '../db/cluster/cluster';
import { hasCode, PlainError } from '../plain-error';
import { startServer } from '../server';
import type { Settings } from '../settings';
import { openToWifi } from './wifi';

/** Before Postgres is started, so that the commonest mistake is reported at once. */
async function checkPort({ port, host }: Settings): Promise<void> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  } catch (error) {
    if (hasCode(error, 'EADDRINUSE')) {
      throw new PlainError(
        `Port ${port} is in use: stop what is using it, or set PORT to another.`,
      );
    }
    if (hasCode(error, 'EACCES')) {
      throw new PlainError(`This user may not listen on port ${port}: set PORT to 1024 or above.`);
    }
    throw new PlainError(`HOST must be an address of this computer, and ${host} is not.`);
  }
}

function checkDataDir(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch {
    throw new PlainError(
      `DATA_DIR must be a folder that this user can write, and ${dataDir} is not.`,
    );
  }
}

async function checkDatabase(connectionString: string): Promise<void> {
  try {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
    await client.connect().finally(() => client.end());
  } catch (error) {
    const reason = (error instanceof Error && error.message) || 'no answer';
    throw new PlainError(`The database at DATABASE_URL cannot be reached: ${reason}.`);
  }
}

function addressOf({ publicUrl, host, port }: Settings): string {
  const shown = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  return publicUrl ?? `http://${isIPv6(shown) ? `[${shown}]` : shown}:${port}`;
}

/** Runs until it is told to stop. */
export async function serve(given: Settings, wifi: boolean): Promise<void> {
  const settings = wifi ? openToWifi(given) : given;
  // Kept for good, because npm passes on a Ctrl-C that the terminal has already delivered.
  const stopAsked = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });

  await checkPort(settings);
  checkDataDir(settings.dataDir);
  if (settings.databaseUrl) await checkDatabase(settings.databaseUrl);
  const database = settings.databaseUrl
    ? { url: settings.databaseUrl, stop: async () => undefined }
    : await startCluster(settings.dataDir, settings.postgresBin);
  try {
    const server = await startServer({ settings, databaseUrl: database.url });
    if (wifi)
      console.log(`${renderANSI(addressOf(settings))}\nScan this with a phone on the same wifi.`);
    console.log(`Touring Team Organiser is running at ${addressOf(settings)}`);
    await stopAsked;
    await server.close();
  } finally {
    await database.stop();
  }
}

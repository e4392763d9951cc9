/** Servers that share a database tell each other, through it, what to look at again. */
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';

const CHANNEL = 'tto';
const GATHER_MS = 10;
const RECONNECT_MS = 1000;

export interface Peers {
  /** Names a tour that changed; null stands for anything else, such as a sign-out. */
  tell(tourId: string | null): void;
  /** `onNews` also gets null after each reconnection, since Postgres replays nothing. */
  listen(onNews: (tourId: string | null) => void): void;
  close(): Promise<void>;
}

export function connectPeers(databaseUrl: string, log: Logger): Peers {
  const self = randomUUID();
  const untold = new Set<string>();
  let client: pg.Client | undefined;
  let gathering: NodeJS.Timeout | undefined;
  let reconnecting: NodeJS.Timeout | undefined;
  let closed = false;

  // Sent after the commit and not within it: NOTIFY takes a lock that makes all commits queue.
  // A message that is lost this way only delays a frame until the next heartbeat.
  function flush(): void {
    gathering = undefined;
    const messages = [...untold];
    untold.clear();
    client
      ?.query('select pg_notify($1, unnest($2::text[]))', [CHANNEL, messages])
      .catch((error: unknown) => closed || log.warn(error, 'Could not notify other servers'));
  }

  function listen(onNews: (tourId: string | null) => void): void {
    const own = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client = own;
    own.on('error', (error) => log.warn(error, 'Lost the connection that hears other servers'));
    own.on('notification', ({ payload = '' }) => {
      const [sender, tourId] = payload.split(' ');
      if (sender !== self) onNews(tourId || null);
    });
    own.once('end', () => {
      if (!closed) reconnecting = setTimeout(() => listen(onNews), RECONNECT_MS);
    });
    own
      .connect()
      .then(() => own.query(`listen ${CHANNEL}`))
      .then(
        () => onNews(null),
        () => own.end(),
      );
  }

  return {
    listen,
    tell(tourId) {
      untold.add(`${self} ${tourId ?? ''}`);
      gathering ??= setTimeout(flush, GATHER_MS);
    },
    async close() {
      closed = true;
      clearTimeout(gathering);
      clearTimeout(reconnecting);
      await client?.end();
    },
  };
}

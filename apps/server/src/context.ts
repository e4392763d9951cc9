import type { Logger } from 'pino';
import type { FileStore } from './adapters/file-store';
import type { Mailer } from './adapters/mail';
import type { Database } from './db/database';
import type { Keys } from './features/auth/keys';
import type { Settings } from './settings';
import type { Sockets } from './sync/sockets';
import type { TourStore } from './sync/tour-store';

/** What features are given to work with. */
export interface Context {
  settings: Settings;
  database: Database;
  tours: TourStore;
  sockets: Sockets;
  keys: Keys;
  files: FileStore;
  /** Null without SMTP_URL. */
  mailer: Mailer | null;
  log: Logger;
  now: () => number;
  /** Writes a line on the operator's terminal. */
  print: (line: string) => void;
}

export interface Caller {
  userId: string;
  sessionId: string;
}

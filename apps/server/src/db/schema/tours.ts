/** What the server keeps about a tour besides its rows. None of it is synced. */
import type { Row } from '@tto/model/rows';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';

/** The row that each write locks. Its version is the tour's counter. */
export const tourHeads = pgTable('tour_heads', {
  tourId: uuid().primaryKey(),
  version: integer().notNull().default(0),
  epoch: uuid().notNull().defaultRandom(),
  inviteCode: text().notNull().unique(),
});

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
export const tourIdColumn = () =>
  uuid()
    .notNull()
    .references(() => tourHeads.tourId, { onDelete: 'cascade' });

export const deletions = pgTable(
  'deletions',
  { tourId: tourIdColumn(), id: uuid().notNull(), version: integer().notNull() },
  (table) => [primaryKey({ columns: [table.tourId, table.id, table.version] })],
);

export interface RowChange {
  before: Row | null;
  after: Row | null;
}

export const history = pgTable(
  'history',
  {
    tourId: tourIdColumn(),
    version: integer().notNull(),
    command: text().notNull(),
    actorId: uuid(),
    at: timestamp({ withTimezone: true }).notNull(),
    changes: jsonb().$type<RowChange[]>().notNull(),
    /** A hash of the user and their Idempotency-Key. */
    keyHash: text(),
    inputHash: text(),
  },
  (table) => [
    primaryKey({ columns: [table.tourId, table.version] }),
    uniqueIndex()
      .on(table.tourId, table.keyHash)
      .where(sql`${table.keyHash} is not null`),
  ],
);

export const personalLinks = pgTable(
  'personal_links',
  {
    secretHash: text().primaryKey(),
    tourId: tourIdColumn(),
    membershipId: uuid().notNull(),
    issuedBy: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.tourId)],
);

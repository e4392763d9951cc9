import { index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

const zoned = { withTimezone: true } as const;

/** Generated on first start, so that no installation shares a key with another. */
export const keys = pgTable('keys', { name: text().primaryKey(), value: text().notNull() });

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  signInEmail: text().unique(),
  displayName: text().notNull(),
  phone: text().notNull(),
  email: text().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    device: text().notNull(),
    createdAt: timestamp(zoned).notNull(),
    expiresAt: timestamp(zoned).notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** A push token hangs on a sign-in, so it goes with that and passes to the phone's next user. */
export const devices = pgTable('devices', {
  token: text().primaryKey(),
  /** A browser's, for Web Push. Null for a phone. */
  keys: jsonb().$type<{ p256dh: string; auth: string }>(),
  sessionId: uuid()
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});

export const emailCodes = pgTable('email_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: timestamp(zoned).notNull(),
});

export const pairings = pgTable('pairings', {
  secretHash: text().primaryKey(),
  codeHash: text().notNull().unique(),
  device: text().notNull(),
  confirmedBy: uuid().references(() => sessions.id, { onDelete: 'cascade' }),
  expiresAt: timestamp(zoned).notNull(),
});

/** Counted here and not in memory, so that limits hold across servers and restarts. */
export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamp(zoned).notNull(),
});

import { randomUUID } from 'node:crypto';
import type { User } from '@tto/model/api/account';
import { eq } from 'drizzle-orm';
import type { Sql, Transaction } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/entities';
import { refuse } from '../../refusal';

export async function findUser(sql: Sql, id: string): Promise<User> {
  const [user] = await sql.select().from(users).where(eq(users.id, id));
  return user ?? refuse('signedOut');
}

/** Holds off profile changes, joins and the account's deletion until the transaction ends. */
export async function lockUser(tx: Transaction, id: string): Promise<User> {
  const [user] = await tx.sql.select().from(users).where(eq(users.id, id)).for('no key update');
  return user ?? refuse('signedOut');
}

/** The account that signs in with this proven address, made now if there is none. */
export async function userWithAddress(sql: Sql, signInEmail: string): Promise<User> {
  const [user] = await sql
    .insert(users)
    .values({ id: randomUUID(), signInEmail, displayName: '', phone: '', email: signInEmail })
    .onConflictDoUpdate({ target: users.signInEmail, set: { signInEmail } })
    .returning();
  return user ?? refuse('serverFault');
}

/** In the order in which they are to be locked. */
export async function tourIdsOf(sql: Sql, userId: string): Promise<string[]> {
  const rows = await sql
    .select({ tourId: memberships.tourId })
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.tourId);
  return rows.map(({ tourId }) => tourId);
}

import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tto/model/calendar';
import { and, eq, gt, sql } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import type { Caller, Context } from '../../context';
import { sessions } from '../../db/schema/accounts';

/** From the last use. Long, because a company may not open the app between two seasons. */
export const SESSION_MS = 365 * DAY_MS;

/** The token has no expiry of its own: its row decides, so that it can be renewed and revoked. */
export async function startSession(
  { database, keys, now }: Context,
  userId: string,
  device: string,
): Promise<string> {
  const id = randomUUID();
  const times = { createdAt: new Date(now()), expiresAt: new Date(now() + SESSION_MS) };
  await database.sql.insert(sessions).values({ id, userId, device, ...times });
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setJti(id)
    .setIssuedAt(times.createdAt)
    .sign(keys.tokens);
}

export async function verifyToken(
  { database, keys, now }: Context,
  token: string,
): Promise<Caller | undefined> {
  const verified = await jwtVerify(token, keys.tokens, { algorithms: ['HS256'] }).catch(() => null);
  const { sub: userId, jti: sessionId } = verified?.payload ?? {};
  if (!userId || !sessionId) return undefined;

  const { rows } = await database.pool.query<{ expiresAt: Date }>({
    name: 'session',
    text: 'select "expiresAt" from sessions where id = $1',
    values: [sessionId],
  });
  const left = (rows[0]?.expiresAt.getTime() ?? 0) - now();
  if (left <= 0) return undefined;
  if (left < SESSION_MS - DAY_MS) {
    const expiresAt = new Date(now() + SESSION_MS);
    await database.sql.update(sessions).set({ expiresAt }).where(eq(sessions.id, sessionId));
  }
  return { userId, sessionId };
}

export async function endSession({ database, sockets }: Context, id: string): Promise<void> {
  await database.sql.delete(sessions).where(eq(sessions.id, id));
  sockets.sessionsEnded([id]);
}

export async function liveSessionIds(
  { database, now }: Context,
  ids: string[],
): Promise<Set<string>> {
  const live = await database.sql
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(sql`${sessions.id} = any(${sql.param(ids)})`, gt(sessions.expiresAt, new Date(now()))),
    );
  return new Set(live.map(({ id }) => id));
}

import { membershipOf } from '@tto/model/access';
import {
  deleteAccount,
  endSignIn,
  getAccount,
  listSignIns,
  saveProfile,
  setSignInAddress,
  type User,
} from '@tto/model/api/account';
import type { Parsed } from '@tto/model/api/route';
import { and, desc, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import { sessions, users } from '../../db/schema/accounts';
import type { Api } from '../../http/api';
import { clearSessionCookie, cookieToken, setSessionCookie } from '../../http/caller';
import { refuse } from '../../refusal';
import { proveAddress } from '../auth/email-code';
import { endSession } from '../auth/sessions';
import { eraseAccount } from './erase';
import { findUser, lockUser, tourIdsOf } from './users';

export function accountRoutes(api: Api): void {
  const { context } = api;
  const { sql } = context.database;

  api.handle(getAccount, async ({ caller, request, reply }) => {
    // The app asks at each start, which renews the cookie along with its sign-in.
    const cookie = cookieToken(context, request);
    if (cookie) setSessionCookie(context, reply, cookie);
    return findUser(sql, caller.userId);
  });

  api.handle(saveProfile, ({ caller, body }) => changeProfile(context, caller.userId, body));

  api.handle(setSignInAddress, async ({ caller, body: { email, code } }) => {
    await proveAddress(context, email, code);
    const other = and(eq(users.signInEmail, email), ne(users.id, caller.userId));
    if (await sql.$count(users, other)) refuse('addressTaken', { field: 'email' });
    await sql.update(users).set({ signInEmail: email }).where(eq(users.id, caller.userId));
    return findUser(sql, caller.userId);
  });

  api.handle(deleteAccount, async ({ caller, reply }) => {
    await eraseAccount(context, caller.userId);
    clearSessionCookie(context, reply);
    return {};
  });

  api.handle(listSignIns, async ({ caller }) => {
    const own = await sql
      .select()
      .from(sessions)
      .where(eq(sessions.userId, caller.userId))
      .orderBy(desc(sessions.createdAt));
    return own.map(({ id, device, createdAt }) => ({
      id,
      device,
      createdAt: createdAt.toISOString(),
      current: id === caller.sessionId,
    }));
  });

  api.handle(endSignIn, async ({ caller, params }) => {
    const own = and(eq(sessions.id, params.id), eq(sessions.userId, caller.userId));
    if (!(await sql.$count(sessions, own))) refuse('notFound');
    await endSession(context, params.id);
    return {};
  });
}

function changeProfile(
  { database, tours }: Context,
  userId: string,
  change: Parsed<typeof saveProfile.body>,
): Promise<User> {
  return database.transaction(async (tx) => {
    const before = await lockUser(tx, userId);
    const user = { ...before, ...change };
    await tx.sql.update(users).set(user).where(eq(users.id, userId));
    for (const tourId of await tourIdsOf(tx.sql, userId)) {
      const tour = await tours.lock(tx, tourId);
      const person = tour && membershipOf(tour.draft, userId);
      if (!person) continue;
      // A number that an admin entered stays until its owner has given one of their own.
      tour.draft.update(person, {
        name: user.displayName || person.name,
        phone: before.phone || user.phone ? user.phone : person.phone,
        email: before.email || user.email ? user.email : person.email,
      });
      await tour.commit({ command: 'profile.save', actorId: person.id });
    }
    return user;
  });
}

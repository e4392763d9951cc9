/** A personal link hands one membership to whoever taps it first. It opens no existing account. */
import { randomUUID } from 'node:crypto';
import { joinedAdmins, membershipOf, viewerOf } from '@tto/model/access';
import type { User } from '@tto/model/api/account';
import { DAY_MS } from '@tto/model/calendar';
import { attachedTo } from '@tto/model/team';
import { MINUTE_MS } from '@tto/model/time';
import { and, eq, gt, notInArray, or } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Sql, Transaction } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/entities';
import { personalLinks } from '../../db/schema/tours';
import { refuse } from '../../refusal';
import { digest, randomSecret, uuidOf } from '../../secrets';
import type { Draft } from '../../sync/draft';
import { findUser, lockUser } from '../account/users';
import { tellAdminsOfJoin } from './joining';

const LINK_MS = 14 * DAY_MS;
const RETRY_MS = 30 * MINUTE_MS;

export function makeLink(
  context: Context,
  link: { tourId: string; membershipId: string; issuedBy: string },
): Promise<{ secret: string; expiresAt: string }> {
  return context.database.transaction(async (tx) => {
    const { draft } = (await context.tours.lock(tx, link.tourId)) ?? refuse('notFound');
    const viewer = viewerOf(draft, link.issuedBy) ?? refuse('notFound');
    if (viewer.role !== 'admin') refuse('notAllowed');
    if (draft.existing('membership', { id: link.membershipId }).userId) refuse('alreadyJoined');

    const secret = randomSecret();
    const expiresAt = new Date(context.now() + LINK_MS);
    const { tourId, membershipId } = personalLinks;
    await tx.sql
      .delete(personalLinks)
      .where(and(eq(tourId, link.tourId), eq(membershipId, link.membershipId)));
    await tx.sql.insert(personalLinks).values({ ...link, secretHash: digest(secret), expiresAt });
    return { secret, expiresAt: expiresAt.toISOString() };
  });
}

/** Call after a change to the team: a link needs an admin behind it and a free place ahead. */
export async function withdrawDeadLinks(tx: Transaction, draft: Draft): Promise<void> {
  const admins = joinedAdmins(draft).flatMap(({ userId }) => userId ?? []);
  const free = draft.all('membership').flatMap(({ id, userId }) => (userId ? [] : id));
  const { tourId, issuedBy, membershipId } = personalLinks;
  const dead = or(notInArray(issuedBy, admins), notInArray(membershipId, free));
  await tx.sql.delete(personalLinks).where(and(eq(tourId, draft.stamp.tourId), dead));
}

async function findLink(
  sql: Sql,
  secret: string,
  now: number,
): Promise<{ tourId: string; membershipId: string }> {
  const { secretHash, expiresAt } = personalLinks;
  const [link] = await sql
    .select()
    .from(personalLinks)
    .where(and(eq(secretHash, digest(secret)), gt(expiresAt, new Date(now))));
  return link ?? refuse('linkNotFound');
}

export async function describeLink(
  { database, tours, now }: Context,
  secret: string,
): Promise<{ tourName: string; personName: string }> {
  const { tourId, membershipId } = await findLink(database.sql, secret, now());
  const rows = (await tours.current(tourId))?.rows;
  const tour = rows?.get('tour', tourId) ?? refuse('linkNotFound');
  const person = rows?.get('membership', membershipId) ?? refuse('linkNotFound');
  return { tourName: tour.name, personName: person.name };
}

/**
 * Makes a new account for the link. Its id follows from the sender's Idempotency-Key, so that one
 * whose answer was lost in a tunnel can ask again, and nobody else can.
 */
export async function signInByLink(
  context: Context,
  secret: string,
  idempotencyKey: string = randomUUID(),
): Promise<{ user: User; tourId: string }> {
  const { database, keys, now } = context;
  const newUserId = uuidOf(keys.keyedHash(`link ${secret} ${idempotencyKey}`));
  const [made] = await database.sql
    .select()
    .from(memberships)
    .where(eq(memberships.userId, newUserId))
    .orderBy(memberships.joinedAt);
  if (made?.joinedAt && made.joinedAt.getTime() > now() - RETRY_MS) {
    return { user: await findUser(database.sql, newUserId), tourId: made.tourId };
  }
  return spendLink(context, secret, { newUserId });
}

/** Attaches the link's membership to a user who is signed in, or to a new one. */
export function spendLink(
  context: Context,
  secret: string,
  owner: { userId: string } | { newUserId: string },
): Promise<{ user: User; tourId: string }> {
  return context.database.transaction(async (tx) => {
    const known = 'userId' in owner ? await lockUser(tx, owner.userId) : undefined;
    const { tourId } = await findLink(tx.sql, secret, context.now());
    const { draft, commit } = (await context.tours.lock(tx, tourId)) ?? refuse('linkNotFound');
    // Again under the lock, since a second tap or a demotion may have come first.
    const { membershipId } = await findLink(tx.sql, secret, context.now());
    if (known && membershipOf(draft, known.id)) refuse('alreadyInTour');

    const person = draft.existing('membership', { id: membershipId });
    const { name, phone, email } = person;
    const id = 'userId' in owner ? owner.userId : owner.newUserId;
    const user = known ?? { id, signInEmail: null, displayName: name, phone, email };
    if (!known) await tx.sql.insert(users).values(user);
    const joinedAt = draft.stamp.updatedAt;
    const account = { ...user, userId: user.id, name: user.displayName, joinedAt };
    await tellAdminsOfJoin(context, tx, draft, draft.replace(attachedTo(person, account)));
    await withdrawDeadLinks(tx, draft);
    await commit({ command: 'tour.joinByLink', actorId: person.id });
    return { user, tourId };
  });
}

import { randomUUID } from 'node:crypto';
import { isSoleMember, viewerOf } from '@tto/model/access';
import { createTour, deleteTour, listTours, type TourSummary } from '@tto/model/api/tours';
import type { Row } from '@tto/model/rows';
import { and, eq, max, min } from 'drizzle-orm';
import type { Context } from '../context';
import type { Sql, Transaction } from '../db/database';
import { memberships, showDates, tours } from '../db/schema/entities';
import { tourHeads } from '../db/schema/tours';
import type { Api } from '../http/api';
import { enqueue } from '../jobs/queue';
import { refuse } from '../refusal';
import type { Draft } from '../sync/draft';
import type { HandlersOf } from '../sync/run-command';
import { lockUser } from './account/users';
import { replaceInviteCode, unusedInviteCode } from './team/invite-code';
import { newMember } from './team/joining';
import { withdrawDeadLinks } from './team/personal-links';

export const tourHandlers: HandlersOf<'tour'> = {
  'tour.save': ({ draft }, { version, ...fields }) =>
    draft.update(draft.existing('tour', { id: draft.stamp.tourId, version }), fields),

  'tour.newInviteCode': ({ tx, draft }) => replaceInviteCode(tx, draft.stamp.tourId),

  'tour.leave': ({ tx, draft, viewer }) => {
    draft.delete(draft.existing('membership', viewer));
    return withdrawDeadLinks(tx, draft);
  },
};

export function tourRoutes(api: Api): void {
  const { context } = api;

  api.handle(listTours, ({ caller }) => summariesOf(context.database.sql, caller.userId));

  api.handle(createTour, ({ caller, body }) =>
    foundTour(context, caller.userId, { ...body, sample: false }),
  );

  api.handle(deleteTour, ({ caller: { userId }, params }) =>
    context.database.transaction(async (tx) => {
      const { draft } = (await context.tours.lock(tx, params.id)) ?? refuse('notFound');
      const viewer = viewerOf(draft, userId) ?? refuse('notFound');
      if (viewer.role !== 'admin') refuse('notAllowed');
      if (!isSoleMember(draft, userId)) refuse('notSoleMember');
      await dropTour(context, tx, params.id);
      return {};
    }),
  );
}

function summariesOf(sql: Sql, userId: string, tourId?: string): Promise<TourSummary[]> {
  return sql
    .select({
      id: tours.id,
      name: tours.name,
      role: memberships.role,
      sample: tours.sample,
      startDate: min(showDates.date),
      endDate: max(showDates.date),
    })
    .from(memberships)
    .innerJoin(tours, eq(tours.tourId, memberships.tourId))
    .leftJoin(showDates, eq(showDates.tourId, memberships.tourId))
    .where(and(eq(memberships.userId, userId), tourId ? eq(tours.id, tourId) : undefined))
    .groupBy(tours.id, tours.name, tours.sample, memberships.role)
    .orderBy(tours.name);
}

export async function summaryOf(
  { database }: Context,
  userId: string,
  tourId: string,
): Promise<TourSummary> {
  const [summary] = await summariesOf(database.sql, userId, tourId);
  return summary ?? refuse('notFound');
}

/** The client makes the id, so a retry finds its tour and makes no second one. */
export async function foundTour(
  context: Context,
  userId: string,
  { id, name, sample }: { id: string; name: string; sample: boolean },
  fill?: (draft: Draft, founder: Row<'membership'>) => unknown,
): Promise<TourSummary> {
  await context.database.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    await tx.sql
      .insert(tourHeads)
      .values({ tourId: id, inviteCode: await unusedInviteCode(tx) })
      .onConflictDoNothing({ target: tourHeads.tourId });
    const { draft, commit } = (await context.tours.lock(tx, id)) ?? refuse('conflict');
    if (viewerOf(draft, userId)) return;

    draft.add('tour', id, { name, sample, shareRooming: false, createdBy: userId });
    const founder = draft.add('membership', randomUUID(), newMember(draft, user, 'admin'));
    await fill?.(draft, founder);
    await commit({ command: 'tour.create', actorId: founder.id });
  });
  return summaryOf(context, userId, id);
}

export async function dropTour(context: Context, tx: Transaction, tourId: string): Promise<void> {
  await tx.sql.delete(tourHeads).where(eq(tourHeads.tourId, tourId));
  await enqueue(tx, 'deleteFiles', { key: `tours/${tourId}` });
  tx.afterCommit(() => context.sockets.tourDeleted(tourId));
}

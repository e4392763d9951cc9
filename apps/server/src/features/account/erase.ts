import { isSoleMember, membershipOf } from '@tto/model/access';
import type { Row } from '@tto/model/rows';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { emailCodes, sessions, users } from '../../db/schema/accounts';
import { history } from '../../db/schema/tours';
import { dropTour } from '../tours';
import { lockUser, tourIdsOf } from './users';

/** Refused while the user is the last admin of a tour that others have joined. */
export function eraseAccount(context: Context, userId: string): Promise<void> {
  return context.database.transaction(async (tx) => {
    const { signInEmail } = await lockUser(tx, userId);
    for (const tourId of await tourIdsOf(tx.sql, userId)) {
      const tour = await context.tours.lock(tx, tourId);
      const person = tour && membershipOf(tour.draft, userId);
      if (!person) continue;
      if (isSoleMember(tour.draft, userId)) {
        await dropTour(context, tx, tourId);
      } else {
        tour.draft.delete(person);
        await tour.commit({ command: 'account.delete', actorId: person.id });
      }
    }
    await eraseFromHistory(tx, userId);
    if (signInEmail) await tx.sql.delete(emailCodes).where(eq(emailCodes.email, signInEmail));
    const ended = await tx.sql.delete(sessions).where(eq(sessions.userId, userId)).returning();
    await tx.sql.delete(users).where(eq(users.id, userId));
    tx.afterCommit(() => context.sockets.sessionsEnded(ended.map(({ id }) => id)));
  });
}

function mentions(fields: Partial<Row<'membership'>>): SQL | undefined {
  const sides = [{ before: fields }, { after: fields }];
  return or(...sides.map((side) => sql`${history.changes} @> ${JSON.stringify([side])}`));
}

/** Covers tours that they left earlier, and what an admin had entered before they joined. */
async function eraseFromHistory(tx: Transaction, userId: string): Promise<void> {
  const linked = await tx.sql.select().from(history).where(mentions({ userId }));
  const people = linked
    .flatMap(({ changes }) => changes.flatMap(({ before, after }) => [before, after]))
    .flatMap((row) => (row?.kind === 'membership' && row.userId === userId ? row : []));

  for (const { tourId, id } of new Map(people.map((row) => [row.tourId + row.id, row])).values()) {
    const erased = (row: Row | null): Row | null =>
      row?.kind === 'membership' && row.id === id && [null, userId].includes(row.userId)
        ? { ...row, userId: null, name: '', phone: '', email: '' }
        : row;
    const inTour = eq(history.tourId, tourId);
    const entries = await tx.sql
      .select()
      .from(history)
      .where(and(inTour, mentions({ id })))
      .for('update');
    for (const { version, changes } of entries) {
      const kept = changes.map(({ before, after }) => ({
        before: erased(before),
        after: erased(after),
      }));
      await tx.sql
        .update(history)
        .set({ changes: kept })
        .where(and(inTour, eq(history.version, version)));
    }
  }
}

import { randomUUID } from 'node:crypto';
import { joinedAdmins, membershipOf } from '@tto/model/access';
import type { User } from '@tto/model/api/account';
import type { Role } from '@tto/model/entity';
import type { Fields, Row } from '@tto/model/rows';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { enqueue } from '../../jobs/queue';
import { refuse } from '../../refusal';
import type { Draft } from '../../sync/draft';
import { lockUser } from '../account/users';
import { sendNotice } from '../notices';
import { inviteCodeOf, tourWithCode } from './invite-code';

export function newMember(draft: Draft, user: User, role: Role): Fields<'membership'> {
  return {
    userId: user.id,
    role,
    // The app asks for a name first; a program that uses the API may not have.
    name: user.displayName || (user.signInEmail ?? user.id).replace(/@.*/, '').slice(0, 80),
    phone: user.phone,
    email: user.email,
    jobTitle: '',
    groupIds: [],
    joinedAt: draft.stamp.updatedAt,
  };
}

export async function tellAdminsOfJoin(
  { mailer }: Context,
  tx: Transaction,
  draft: Draft,
  newcomer: Row<'membership'>,
): Promise<void> {
  const admins = joinedAdmins(draft).filter(({ id }) => id !== newcomer.id);
  await sendNotice({ draft, tx }, admins, { type: 'joined', fromId: newcomer.id });
  if (!mailer) return;
  for (const adminUserId of admins.flatMap(({ userId }) => userId ?? [])) {
    await enqueue(tx, 'mailJoin', {
      tourId: newcomer.tourId,
      newcomerId: newcomer.id,
      adminUserId,
    });
  }
}

/** Returns the tour's id. Joining again changes nothing. */
export function joinWithCode(context: Context, userId: string, code: string): Promise<string> {
  return context.database.transaction(async (tx) => {
    const notFound = (): never => refuse('codeNotFound', { field: 'code' });
    const user = await lockUser(tx, userId);
    const tourId = (await tourWithCode(tx.sql, code)) ?? notFound();
    const { draft, commit } = (await context.tours.lock(tx, tourId)) ?? notFound();
    // A removal may have replaced the code while this waited for the lock.
    if ((await inviteCodeOf(tx.sql, tourId)) !== code) notFound();
    if (membershipOf(draft, userId)) return tourId;

    const newcomer = draft.add('membership', randomUUID(), newMember(draft, user, 'member'));
    await tellAdminsOfJoin(context, tx, draft, newcomer);
    await commit({ command: 'tour.join', actorId: newcomer.id });
    return tourId;
  });
}

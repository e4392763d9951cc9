import { randomUUID } from 'node:crypto';
import { isIn } from '@tto/model/audience';
import type { Fields, Row } from '@tto/model/rows';
import { enqueue } from '../jobs/queue';
import { refuse } from '../refusal';
import type { Draft } from '../sync/draft';
import type { HandlersOf, Work } from '../sync/run-command';

export const noticeHandlers: HandlersOf<'notice'> = {
  'notice.send': (work, { to, ...message }) => {
    const { draft, viewer } = work;
    const team = draft.all('membership');
    const known =
      to.people.every((id) => draft.get('membership', id)) &&
      to.groups.every((id) => draft.get('group', id));
    if (!known) refuse('unknownReference', { field: 'to' });
    const recipients = team.filter((person) => person.id !== viewer.id && isIn(person, to));
    if (recipients.length === 0) refuse('noRecipients', { field: 'to' });
    return sendNotice(work, recipients, { ...message, type: 'message', fromId: viewer.id });
  },

  'notice.mark': ({ draft, viewer }, { noticeIds, as }) => {
    const now = draft.stamp.updatedAt;
    for (const receipt of draft.all('noticeReceipt')) {
      if (receipt.recipientId !== viewer.id || !noticeIds.includes(receipt.noticeId)) continue;
      draft.update(receipt, {
        readAt: receipt.readAt ?? now,
        acknowledgedAt: receipt.acknowledgedAt ?? (as === 'acknowledged' ? now : null),
      });
    }
  },
};

type Content = Pick<Fields<'notice'>, 'type' | 'fromId'> &
  Partial<Pick<Row<'notice'>, 'id' | 'title' | 'body' | 'showDateId' | 'requestId'>>;

/** The inbox rows and the job that pushes them are written with their cause. */
export async function sendNotice(
  { draft, tx }: Pick<Work, 'draft' | 'tx'>,
  recipients: Row<'membership'>[],
  content: Content,
): Promise<void> {
  if (recipients.length === 0) return;
  const noticeId = addNotice(draft, recipients, content);
  await enqueue(tx, 'pushNotice', { tourId: draft.stamp.tourId, noticeId });
}

export function addNotice(
  draft: Draft,
  recipients: Row<'membership'>[],
  { id = randomUUID(), ...content }: Content,
): string {
  draft.add('notice', id, {
    title: '',
    body: '',
    showDateId: null,
    requestId: null,
    ...content,
    recipients: recipients.map((person) => person.id),
    sentAt: draft.stamp.updatedAt,
  });
  for (const person of recipients) {
    const unread = { readAt: null, acknowledgedAt: null };
    draft.add('noticeReceipt', randomUUID(), { noticeId: id, recipientId: person.id, ...unread });
  }
  return id;
}

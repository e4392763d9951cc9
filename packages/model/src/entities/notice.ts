import * as v from 'valibot';
import { defineEntity } from '../entity';
import { id, ids, instant, notes, text } from '../fields';

/** Only a `message` has words of its own; the app words the other types for each reader. */
export const notice = defineEntity(
  v.object({
    type: v.picklist(['message', 'joined', 'cancelled', 'guestRequest', 'guestDecision']),
    title: text(120),
    body: notes,
    /** The writer of a message, or the person who joined. */
    fromId: v.nullable(id),
    showDateId: v.nullable(id),
    requestId: v.nullable(id),
    recipients: ids,
    sentAt: instant,
  }),
  {
    references: {
      fromId: { to: 'membership', onDelete: 'clear' },
      showDateId: { to: 'showDate', onDelete: 'clear' },
      requestId: { to: 'invitationRequest', onDelete: 'cascade' },
      recipients: { to: 'membership', onDelete: 'clear' },
    },
    readBy: (viewer, row) => row.recipients.includes(viewer.id),
  },
);

export const noticeReceipt = defineEntity(
  v.object({
    noticeId: id,
    recipientId: id,
    readAt: v.nullable(instant),
    acknowledgedAt: v.nullable(instant),
  }),
  {
    references: {
      noticeId: { to: 'notice', onDelete: 'cascade' },
      recipientId: { to: 'membership', onDelete: 'cascade' },
    },
    readBy: (viewer, receipt) => receipt.recipientId === viewer.id,
  },
);

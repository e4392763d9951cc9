import * as v from 'valibot';
import { defineEntity } from '../entity';
import { id, instant, requiredText, text } from '../fields';

export const invitationRequest = defineEntity(
  v.object({
    showDateId: id,
    /** The performance, on a day with several. */
    showId: v.nullable(id),
    requesterId: v.nullable(id),
    guestName: requiredText(120),
    places: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(10)),
    note: text(1000),
    status: v.picklist(['pending', 'approved', 'declined', 'cancelled']),
    reply: text(1000),
    decidedAt: v.nullable(instant),
  }),
  {
    references: {
      showDateId: { to: 'showDate', onDelete: 'cascade' },
      showId: { to: 'scheduleItem', onDelete: 'clear' },
      // Guests who were promised a seat stay on the list when their host leaves.
      requesterId: { to: 'membership', onDelete: 'clear' },
    },
    readBy: (viewer, request) => request.requesterId === viewer.id,
  },
);

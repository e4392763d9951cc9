import * as v from 'valibot';
import { audience } from '../audience';
import { defineEntity, everyMember } from '../entity';
import { date, id, ids, notes, text, timeZone, wallTime } from '../fields';

/** A stay. It belongs to no date, so it outlives a show that moves. */
export const lodging = defineEntity(
  v.object({
    placeId: id,
    checkInDate: date,
    checkInTime: v.nullable(wallTime),
    checkOutDate: date,
    checkOutTime: v.nullable(wallTime),
    timeZone,
    /** Who stays here. Everyone reads this; who has which room is in the rooms. */
    guests: audience,
    notes,
  }),
  {
    references: { placeId: { to: 'place', onDelete: 'cascade' }, guests: 'audience' },
    readBy: everyMember,
  },
);

export const roomAssignment = defineEntity(
  v.object({ lodgingId: id, roomType: text(40), roomNumber: text(20), occupants: ids }),
  {
    references: {
      lodgingId: { to: 'lodging', onDelete: 'cascade' },
      occupants: { to: 'membership', onDelete: 'clear' },
    },
    readBy: (viewer, room) => viewer.shareRooming || room.occupants.includes(viewer.id),
  },
);

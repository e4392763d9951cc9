import * as v from 'valibot';
import { audience, isIn } from '../audience';
import { defineEntity } from '../entity';
import { id, notes, requiredText, wallTime } from '../fields';

/** Times are wall times in the zone of the item's date. An end before the start is next day. */
export const scheduleItem = defineEntity(
  v.object({
    showDateId: id,
    title: requiredText(120),
    start: v.nullable(wallTime),
    end: v.nullable(wallTime),
    /** 1 when the item starts after midnight, on the morning after its date. */
    dayOffset: v.picklist([0, 1]),
    tbc: v.boolean(),
    private: v.boolean(),
    show: v.boolean(),
    placeId: v.nullable(id),
    assignees: audience,
    notes,
  }),
  {
    references: {
      showDateId: { to: 'showDate', onDelete: 'cascade' },
      placeId: { to: 'place', onDelete: 'clear' },
      assignees: 'audience',
    },
    readBy: (viewer, item) => !item.private || isIn(viewer, item.assignees),
  },
);

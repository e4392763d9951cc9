import * as v from 'valibot';
import { defineEntity, everyMember } from '../entity';
import { email, id, ids, instant, phone, requiredText, text } from '../fields';

export const role = v.picklist(['admin', 'member']);

/** A person in the party. `userId` is empty until they join. */
export const membership = defineEntity(
  v.object({
    userId: v.nullable(id),
    role,
    name: requiredText(80),
    phone,
    email,
    jobTitle: text(80),
    groupIds: ids,
    joinedAt: v.nullable(instant),
  }),
  { references: { groupIds: { to: 'group', onDelete: 'clear' } }, readBy: everyMember },
);

export const group = defineEntity(v.object({ name: requiredText(40) }), {
  references: {},
  readBy: everyMember,
});

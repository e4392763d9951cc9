import * as v from 'valibot';
import { defineEntity, everyMember } from '../entity';
import { email, ids, phone, requiredText, text } from '../fields';

/** Someone outside the party, such as a promoter. */
export const contact = defineEntity(
  v.object({
    name: requiredText(80),
    company: text(120),
    role: text(80),
    phone,
    email,
    showDateIds: ids,
  }),
  { references: { showDateIds: { to: 'showDate', onDelete: 'clear' } }, readBy: everyMember },
);

import * as v from 'valibot';
import { defineEntity, everyMember } from '../entity';
import { id, requiredText } from '../fields';

export const tour = defineEntity(
  v.object({
    name: requiredText(80),
    shareRooming: v.boolean(),
    sample: v.boolean(),
    createdBy: v.nullable(id),
  }),
  { references: {}, readBy: everyMember },
);

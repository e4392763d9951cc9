import * as v from 'valibot';
import { defineEntity, everyMember } from '../entity';
import { country, date, id, notes, text, timeZone } from '../fields';

export const dateStatuses = ['confirmed', 'option', 'cancelled', 'dayOff', 'travel'] as const;

export type DateStatus = (typeof dateStatuses)[number];

export const showDate = defineEntity(
  v.object({
    date,
    status: v.picklist(dateStatuses),
    title: text(120),
    city: text(120),
    country: v.nullable(country),
    timeZone,
    venueId: v.nullable(id),
    notes,
  }),
  { references: { venueId: { to: 'place', onDelete: 'clear' } }, readBy: everyMember },
);

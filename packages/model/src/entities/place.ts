import * as v from 'valibot';
import { defineEntity, everyMember } from '../entity';
import { country, notes, phone, requiredText, text, timeZone } from '../fields';

export const place = defineEntity(
  v.object({
    name: requiredText(160),
    address: text(400),
    city: text(120),
    country: v.nullable(country),
    timeZone: v.nullable(timeZone),
    lat: v.nullable(v.pipe(v.number(), v.minValue(-90), v.maxValue(90))),
    lng: v.nullable(v.pipe(v.number(), v.minValue(-180), v.maxValue(180))),
    /** `city` coordinates are good for a pin on the map, never for navigating. */
    precision: v.nullable(v.picklist(['exact', 'city'])),
    accessInfo: notes,
    phone,
  }),
  { references: {}, readBy: everyMember },
);

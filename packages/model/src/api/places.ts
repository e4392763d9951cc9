import * as v from 'valibot';
import { country, requiredText, timeZone } from '../fields';
import { placeResult } from '../place-search';
import { route } from './route';

export const searchPlaces = route({
  method: 'POST',
  path: '/tours/:id/places/search',
  summary: 'Up to five places (admins). Only `online` asks a third party',
  body: v.object({
    text: requiredText(200),
    among: v.optional(v.picklist(['places', 'cities', 'online']), 'places'),
  }),
  reply: v.array(placeResult),
});

export const point = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});

export const locatePin = route({
  method: 'POST',
  path: '/tours/:id/places/locate',
  summary: 'The city, country and zone at a position (admins)',
  body: point,
  reply: v.object({
    city: v.string(),
    country: v.nullable(country),
    timeZone: v.nullable(timeZone),
  }),
});

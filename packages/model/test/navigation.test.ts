import { expect, test } from 'vitest';
import { destinationOf, mapsUrl } from '../src/navigation';
import { aPlace } from './edits';

const club = destinationOf(aPlace({ name: 'Rock & Roll (B)', lat: 48.85, lng: 2.35 }));

test.each([
  ['android', 'geo:0,0?q=48.85,2.35(Rock%20%26%20Roll%20%28B%29)'],
  ['apple', 'https://maps.apple.com/?ll=48.85,2.35&q=Rock%20%26%20Roll%20%28B%29'],
  ['google', 'https://www.google.com/maps/dir/?api=1&destination=48.85,2.35'],
  ['waze', 'https://waze.com/ul?ll=48.85,2.35&navigate=yes'],
])('%s', (app, url) => expect(mapsUrl(app, club)).toBe(url));

const unpinned = { lat: null, lng: null, precision: null };

test.each([
  ['on the equator', { lat: 0 }, { name: 'La Soierie', lat: 0, lng: 4.83 }],
  [
    'known only by its city',
    { precision: 'city' },
    { query: 'La Soierie, 21 quai des Fileuses, Lyon' },
  ],
  ['with a typed address', unpinned, { query: '21 quai des Fileuses, Lyon' }],
  ['with neither pin nor address', { ...unpinned, address: '' }, null],
  ['that is just a city', { name: 'Lyon', address: '', precision: 'city' }, null],
])('a place %s', (_, fields, destination) =>
  expect(destinationOf(aPlace(fields))).toEqual(destination),
);

import { locatePin, searchPlaces } from '@tto/model/api/places';
import { distanceKm } from '@tto/model/geo';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { aPlace } from '../../../packages/model/test/edits';
import { loadGazetteer } from '../src/features/places/gazetteer';
import { venues } from '../src/features/places/venues';
import { outcome, useServer } from './harness';
import { startPhoton } from './photon-stand-in';

const photon = await startPhoton();
afterAll(photon.close);
const server = useServer(() => ({ photonUrl: photon.url }));
let tourId, admin;
beforeAll(async () => void ({ tourId, admin } = await server.tour()));

const search = (text, among) =>
  admin.api.call(searchPlaces, { params: { id: tourId }, body: { text, among } });

test.each([
  ['zurich', { name: 'Zürich', timeZone: 'Europe/Zurich', precision: 'city' }],
  ['Munchen', { name: 'Munich' }],
  ['Londra', { name: 'London', country: 'GB' }],
  ['Portland, ME', { region: 'Maine' }],
  ['Birmingham, UK', { region: 'England' }],
  ['Shreveport, LA', { region: 'Louisiana' }],
  ['London Ontario Canada', { country: 'CA' }],
  ['st etienne', { name: 'Saint-Étienne' }],
  ['marsei', { name: 'Marseille' }],
  ['CDG', { source: 'airport', country: 'FR', precision: 'exact' }],
  [
    'olympia paris',
    { source: 'venue', address: expect.stringContaining('Capucines'), timeZone: 'Europe/Paris' },
  ],
])('%s', async (text, first) => {
  const results = await search(text);
  expect(results[0]).toMatchObject(first);
  expect(results.length).toBeLessThanOrEqual(5);
  expect(photon.asked).toEqual([]);
});

test('each bundled hall lies in its city', async () => {
  const gazetteer = await loadGazetteer();
  const astray = venues.filter((venue) => {
    const city = gazetteer.townsNamed(venue.city, [venue.country])[0];
    return !(distanceKm(city, venue) < 15 && gazetteer.townAt(venue).timeZone === city.timeZone);
  });
  expect([venues.length, astray]).toEqual([51, []]);
});

test('own places come first, then those of tours that I run, and none of a tour where I am a member', async () => {
  const elsewhere = await server.tour();
  await admin.join(elsewhere.admin, elsewhere.tourId);
  await elsewhere.admin.run(elsewhere.tourId, 'place.save', {
    place: aPlace({ name: 'Genève Nord' }),
  });
  await admin.run(await admin.createTour(), 'place.save', {
    place: aPlace({ name: 'Genève Sud', accessInfo: 'Code 1234' }),
  });
  const own = aPlace({ name: 'Hôtel Genève' });
  await admin.run(tourId, 'place.save', { place: own });
  expect((await search('GENEVE')).slice(0, 3)).toMatchObject([
    { name: 'Hôtel Genève', placeId: own.id },
    { name: 'Genève Sud', placeId: null, accessInfo: '' },
    { country: 'CH', source: 'city' },
  ]);
});

test('online results get an address and a zone, and a town is not taken for an exact place', async () => {
  expect(await search('a & b', 'online')).toMatchObject([
    {
      address: '21 quai des Fileuses, 69001 Lyon',
      lat: 45.77,
      timeZone: 'Europe/Paris',
      precision: 'exact',
    },
    { city: 'Glendale', timeZone: 'America/Phoenix', precision: 'city' },
  ]);
  expect(photon.asked).toEqual(['a & b']);
  expect(await outcome(search('fail', 'online'))).toBe('searchFailed');
});

test.each([
  [48.8702, 2.3283, 'Paris', 'Europe/Paris'],
  [51.5009, -0.1774, 'London', 'Europe/London'],
  [42.047, -8.645, 'Tui', 'Europe/Madrid'],
  [0, -30, '', null],
])('the pin %f, %f is in %s', async (lat, lng, city, timeZone) => {
  expect(
    await admin.api.call(locatePin, { params: { id: tourId }, body: { lat, lng } }),
  ).toMatchObject({ city, timeZone });
});

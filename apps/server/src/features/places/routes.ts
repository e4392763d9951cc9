import { locatePin, searchPlaces } from '@tto/model/api/places';
import {
  MAX_PLACE_RESULTS,
  matchPlaces,
  ownPlaceResults,
  type PlaceResult,
} from '@tto/model/place-search';
import { fold } from '@tto/model/search-text';
import { and, desc, eq, getTableColumns, ne } from 'drizzle-orm';
import { searchPhoton } from '../../adapters/photon';
import type { Context } from '../../context';
import { memberships, places, tours } from '../../db/schema/entities';
import type { Api } from '../../http/api';
import { refuse } from '../../refusal';
import { bundledResults, cityResults } from './bundled';
import { loadGazetteer } from './gazetteer';
import { zoneAt } from './zone-at';

export function placeRoutes(api: Api): void {
  const { context } = api;

  api.handle(searchPlaces, async ({ caller, params, body: { text, among } }) => {
    const { rows } = await context.tours.readAsAdmin(params.id, caller.userId);
    if (among === 'online') return onlineResults(context, text);
    const gazetteer = await loadGazetteer();
    if (among === 'cities') return cityResults(gazetteer, text);

    const saved = [
      ...ownPlaceResults(rows.all('place'), text),
      ...matchPlaces(await placesElsewhere(context, caller.userId, params.id), text),
    ];
    const seen = new Set<string>();
    const isNew = ({ name, city, region, source }: PlaceResult): boolean =>
      seen.size < seen.add(fold(`${name} ${city} ${region}`)).size || source === 'tour';
    return [...saved, ...bundledResults(gazetteer, text)].filter(isNew).slice(0, MAX_PLACE_RESULTS);
  });

  api.handle(locatePin, async ({ caller, params, body }) => {
    await context.tours.readAsAdmin(params.id, caller.userId);
    const town = (await loadGazetteer()).townAt(body);
    const timeZone = (await zoneAt(body)) ?? town?.timeZone ?? null;
    return { city: town?.name ?? '', country: town?.country ?? null, timeZone };
  });
}

/** The places of the user's other real tours, where they are an admin. */
async function placesElsewhere(
  { database }: Context,
  userId: string,
  exceptTourId: string,
): Promise<PlaceResult[]> {
  const { tourId, id, version, updatedAt, accessInfo, ...fields } = getTableColumns(places);
  const found = await database.sql
    .select(fields)
    .from(places)
    .innerJoin(tours, and(eq(tours.tourId, tourId), eq(tours.sample, false)))
    .innerJoin(memberships, and(eq(memberships.tourId, tourId), eq(memberships.role, 'admin')))
    .where(and(eq(memberships.userId, userId), ne(tourId, exceptTourId)))
    .orderBy(desc(updatedAt));
  // Access notes may hold another party's door code, so they stay with their tour.
  return found.map((place) => ({
    ...place,
    accessInfo: '',
    source: 'otherTour',
    region: '',
    placeId: null,
  }));
}

async function onlineResults({ settings, log }: Context, text: string): Promise<PlaceResult[]> {
  const results = await searchPhoton(settings.photonUrl ?? refuse('searchFailed'), text).catch(
    (error: Error) => {
      log.warn(`Online search failed: ${error.name}`);
      return refuse('searchFailed');
    },
  );
  return Promise.all(
    results.slice(0, MAX_PLACE_RESULTS).map(async (result) => {
      const { lat, lng } = result;
      return {
        ...result,
        timeZone: lat === null || lng === null ? null : await zoneAt({ lat, lng }),
      };
    }),
  );
}

import * as v from 'valibot';
import { place } from './entities/place';
import type { Row } from './rows';
import { fold, matcher } from './search-text';

export const MAX_PLACE_RESULTS = 5;

export const placeResult = v.object({
  ...place.schema.entries,
  source: v.picklist(['tour', 'otherTour', 'venue', 'airport', 'city', 'online']),
  /** Tells one Portland from the other. */
  region: v.string(),
  /** Set for a place that is in this tour already. */
  placeId: v.nullable(v.string()),
});

export type PlaceResult = v.InferOutput<typeof placeResult>;

export interface PlaceSearch {
  search(text: string): Promise<PlaceResult[]>;
}

/** What a result from outside the user's tours does not know. */
export const UNSAVED = { address: '', region: '', accessInfo: '', phone: '', placeId: null };

/** Matches by name come before those by address or city. */
export function matchPlaces<Place extends Pick<Row<'place'>, 'name' | 'address' | 'city'>>(
  places: readonly Place[],
  text: string,
): Place[] {
  if (!fold(text)) return [];
  const matches = matcher(text);
  return places
    .filter(({ name, address, city }) => matches(name, address, city))
    .sort((a, b) => Number(matches(b.name)) - Number(matches(a.name)));
}

export function ownPlaceResults(places: readonly Row<'place'>[], text: string): PlaceResult[] {
  return matchPlaces(places, text)
    .slice(0, MAX_PLACE_RESULTS)
    .map((row) => v.parse(placeResult, { ...row, source: 'tour', region: '', placeId: row.id }));
}

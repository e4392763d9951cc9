import { locatePin, searchPlaces } from '@tto/model/api/places';
import type { Point } from '@tto/model/geo';
import type { PlaceResult, PlaceSearch } from '@tto/model/place-search';
import { useSession } from '@/data/account';
import { useTour } from '@/data/tour';
import { useFetched, type Fetched } from '@/data/use-fetched';
import { countryName } from '@/i18n/countries';
import { joinParts } from '@/i18n/format';

type Among = 'places' | 'cities' | 'online';

const TYPING_PAUSE_MS = 150;

function usePlaceSearch(among: Among): PlaceSearch {
  const { api } = useSession();
  const { id } = useTour().tour;
  return {
    search: (text) =>
      api.call(searchPlaces, { params: { id }, body: { text: text.slice(0, 200), among } }),
  };
}

/** Searches as the text changes. With no text it asks nothing. */
export function usePlaceResults(among: Among, text: string): Fetched<PlaceResult[]> {
  const places = usePlaceSearch(among);
  return useFetched(text.trim() || null, () => places.search(text), TYPING_PAUSE_MS);
}

export function useLocate(): (
  point: Point,
) => Promise<Pick<PlaceResult, 'city' | 'country' | 'timeZone'>> {
  const { api } = useSession();
  const { id } = useTour().tour;
  // The pin is good without its city, which the admin can still choose.
  return (body) =>
    api
      .call(locatePin, { params: { id }, body })
      .catch(() => ({ city: '', country: null, timeZone: null }));
}

export function regionText({
  region,
  country,
}: {
  region: string;
  country: string | null;
}): string {
  return joinParts(region, countryName(country));
}

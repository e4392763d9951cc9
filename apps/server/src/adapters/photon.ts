import { place } from '@tto/model/entities/place';
import { MAX_PLACE_RESULTS, UNSAVED, type PlaceResult } from '@tto/model/place-search';
import { ofetch } from 'ofetch';
import * as v from 'valibot';

/** Under the app's own eight seconds, so that it hears why the search failed. */
const TIMEOUT_MS = 6000;
/** Photon's kinds of result that are an area, whose centre is no place to drive to. */
const AREAS = ['district', 'locality', 'city', 'county', 'state', 'country', 'street'];
const NUMBER_BEFORE_STREET = ['US', 'CA', 'GB', 'IE', 'FR', 'LU', 'AU', 'NZ', 'ZA'];

const word = v.optional(v.string(), '');

const answer = v.object({
  features: v.array(
    v.object({
      geometry: v.object({ coordinates: v.tuple([v.number(), v.number()]) }),
      properties: v.object({
        name: word,
        housenumber: word,
        street: word,
        postcode: word,
        city: word,
        state: word,
        countrycode: word,
        type: word,
      }),
    }),
  ),
});

/** Results come without a zone. Throws when Photon fails or answers something else. */
export async function searchPhoton(baseUrl: string, text: string): Promise<PlaceResult[]> {
  const reply: unknown = await ofetch(`${baseUrl}/api`, {
    query: { q: text, limit: MAX_PLACE_RESULTS },
    headers: { 'user-agent': 'touring-team-organiser' },
    signal: AbortSignal.timeout(TIMEOUT_MS),
    retry: false,
  });
  return v.parse(answer, reply).features.flatMap(({ geometry, properties }) => {
    const { name, housenumber, street, postcode, state, type } = properties;
    const country = properties.countrycode.toUpperCase();
    const city = properties.city || (type === 'city' ? name : '');
    const line = NUMBER_BEFORE_STREET.includes(country)
      ? [housenumber, street]
      : [street, housenumber];
    const address = [line, [postcode, city]]
      .map((part) => part.join(' ').trim())
      .filter(Boolean)
      .join(', ');
    const [lng, lat] = geometry.coordinates;
    const parsed = v.safeParse(place.schema, {
      ...UNSAVED,
      ...{
        name: name || address,
        address,
        city,
        lat,
        lng,
        country: country || null,
        timeZone: null,
      },
      precision: AREAS.includes(type) ? 'city' : 'exact',
    });
    return parsed.success ? { ...UNSAVED, ...parsed.output, region: state, source: 'online' } : [];
  });
}

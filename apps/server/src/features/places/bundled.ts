import { MAX_PLACE_RESULTS, matchPlaces, UNSAVED, type PlaceResult } from '@tto/model/place-search';
import { fold, matcher } from '@tto/model/search-text';
import type { Gazetteer } from './gazetteer';
import { venues } from './venues';

export function cityResults(gazetteer: Gazetteer, text: string): PlaceResult[] {
  return gazetteer
    .townsStarting(text)
    .slice(0, MAX_PLACE_RESULTS)
    .map(({ name, region, country, timeZone, lat, lng }) => ({
      ...UNSAVED,
      ...{ name, city: name, region, country, timeZone, lat, lng },
      precision: 'city',
      source: 'city',
    }));
}

function venueResults(gazetteer: Gazetteer, text: string): PlaceResult[] {
  return matchPlaces(venues, text)
    .slice(0, MAX_PLACE_RESULTS)
    .map((venue) => {
      const timeZone = gazetteer.townAt(venue)?.timeZone ?? null;
      return { ...UNSAVED, ...venue, timeZone, precision: 'exact', source: 'venue' };
    });
}

function airportResults(
  gazetteer: Gazetteer,
  text: string,
): { byCode: PlaceResult[]; byName: PlaceResult[] } {
  const { airports } = gazetteer;
  const [first = '', matches] = [fold(text).split(' ')[0], matcher(text)];
  const results = (found: typeof airports): PlaceResult[] =>
    found.slice(0, MAX_PLACE_RESULTS).map(([iata, name, country, timeZone, lat, lng]) => ({
      ...UNSAVED,
      ...{ name: `${name} (${iata})`, country, timeZone, lat, lng },
      city: gazetteer.townAt({ lat, lng })?.name ?? '',
      precision: 'exact',
      source: 'airport',
    }));
  return {
    byCode: results(airports.filter(([iata]) => iata === text.toUpperCase())),
    byName: results(airports.filter(({ words }) => words.includes(first) && matches(words))),
  };
}

/** The likeliest city leads, unless the text names a hall or is an airport's code in capitals. */
export function bundledResults(gazetteer: Gazetteer, text: string): PlaceResult[] {
  if (!fold(text)) return [];
  const cities = cityResults(gazetteer, text);
  const halls = venueResults(gazetteer, text);
  const { byCode, byName } = airportResults(gazetteer, text);
  const matches = matcher(text);
  const named = halls.filter(({ name, city }) => matches(name) && !matches(city));
  const inCapitals = text === text.toUpperCase() ? byCode : [];
  const ranked = [
    inCapitals,
    named,
    cities.slice(0, 1),
    byCode,
    halls.slice(0, 2),
    cities.slice(1, 2),
    byName.slice(0, 1),
    cities,
    halls,
    byName,
  ];
  return [...new Set(ranked.flat())];
}

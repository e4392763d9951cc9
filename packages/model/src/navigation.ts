/** Where "Navigate" leads, and how each maps app is told. */
import type { Point } from './geo';
import type { Fields } from './rows';
import { fold } from './search-text';

export type Destination = (Point & { name: string }) | { query: string };

export type MapsApp = 'apple' | 'android' | 'google' | 'waze';

type Place = Pick<Fields<'place'>, 'name' | 'address' | 'city' | 'lat' | 'lng' | 'precision'>;

export function fullAddress({ address, city }: Pick<Place, 'address' | 'city'>): string {
  return fold(address).includes(fold(city)) ? address : [address, city].filter(Boolean).join(', ');
}

/** Null when there is nothing to go by. It is never the centre of a city. */
export function destinationOf(place: Place): Destination | null {
  const { name, address, city, lat, lng, precision } = place;
  if (precision === 'exact' && lat !== null && lng !== null) return { name, lat, lng };
  if (precision !== 'city') return address ? { query: fullAddress(place) } : null;
  return fold(name) === fold(city) && !address ? null : { query: `${name}, ${fullAddress(place)}` };
}

// Android takes brackets for the ends of the label, and encodeURIComponent leaves them alone.
function encode(text: string): string {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}

const LINKS: Record<MapsApp, { pin(at: string, name: string): string; search: string }> = {
  apple: {
    pin: (at, name) => `https://maps.apple.com/?ll=${at}&q=${name}`,
    search: 'https://maps.apple.com/?address=',
  },
  android: { pin: (at, name) => `geo:0,0?q=${at}(${name})`, search: 'geo:0,0?q=' },
  google: {
    pin: (at) => `https://www.google.com/maps/dir/?api=1&destination=${at}`,
    search: 'https://www.google.com/maps/dir/?api=1&destination=',
  },
  waze: {
    pin: (at) => `https://waze.com/ul?ll=${at}&navigate=yes`,
    search: 'https://waze.com/ul?q=',
  },
};

export function mapsUrl(app: MapsApp, destination: Destination): string {
  if ('query' in destination) return LINKS[app].search + encode(destination.query);
  const at = [destination.lat, destination.lng].map((degrees) => Number(degrees.toFixed(6)));
  return LINKS[app].pin(at.join(), encode(destination.name));
}

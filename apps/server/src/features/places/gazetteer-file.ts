export type Airport = [
  iata: string,
  name: string,
  country: string,
  timeZone: string,
  lat: number,
  lng: number,
];

/** Long strings, since 200,000 towns as objects take several times the memory and the time. */
export interface GazetteerFile {
  /** Lines of name, country, region code, region, zone, latitude, longitude and population. */
  towns: string;
  /** Sorted lines of a folded name or a cell, the offset of its town, and "other" for an alias. */
  index: string;
  /** The largest first. */
  airports: Airport[];
}

/** A square of half a degree. */
export function cellKey(lat: number, lng: number): string {
  return `#${Math.floor(lat * 2)},${(Math.floor(lng * 2) + 720) % 720}`;
}

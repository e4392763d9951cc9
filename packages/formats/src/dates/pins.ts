import { distanceKm, type Point } from '@tto/model/geo';
import type { Report } from '../problems';
import { CITY_RADIUS_KM } from './towns';

const SAME_VENUE_KM = 2;
/** Enough rows to see where most of them agree. */
const VOTERS = 50;

/** The position on which most of a venue's rows agree. Those that differ are reported. */
export function venuePin(
  rows: { line: number; point: Point | null }[],
  town: Point,
  report: Report,
): Point | null {
  const given = rows.flatMap(({ line, point }) => (point ? { line, ...point } : []));
  const inTown = given.filter((point) => distanceKm(point, town) < CITY_RADIUS_KM).slice(0, VOTERS);
  const agree = (a: Point, b: Point): boolean => distanceKm(a, b) < SAME_VENUE_KM;
  const pin = inTown.find(
    (point) => 2 * inTown.filter((other) => agree(point, other)).length > inTown.length,
  );
  for (const point of given) {
    if (!pin || !agree(point, pin))
      report('farCoordinates', point.line, `${point.lat}, ${point.lng}`);
  }
  return pin ? { lat: pin.lat, lng: pin.lng } : null;
}

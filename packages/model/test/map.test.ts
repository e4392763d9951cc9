import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cluster, fit, project, toScreen } from '../src/camera';
import { tourMap } from '../src/map-pins';
import { RowSet } from '../src/tour-rows';
import { aDate, aPlace, asRow } from './edits';

function mapOf(today, ...stops) {
  const rows = stops.flatMap(([lat, lng, status = 'confirmed'], n) => {
    const place = aPlace({ lat, lng });
    return [
      asRow('place', place),
      asRow('showDate', aDate({ date: `2027-03-1${n}`, venueId: place.id, status })),
    ];
  });
  return tourMap(new RowSet(rows), today);
}

test('a tour through Auckland and Honolulu crosses the date line the short way', () => {
  const { route, pins } = mapOf('2027-03-10', [-36.85, 174.76], [21.3, -157.86]);
  expect(route[1].lng - route[0].lng).toBeCloseTo(27.38);
  expect(fit(pins, { width: 390, height: 700 }, 9).x).toBeCloseTo(
    project({ lat: 0, lng: 188.45 }).x,
  );
});

test('latitude 0 has a pin, no coordinates have none, and the route passes a cancelled date by', () => {
  const { pins, route } = mapOf(
    '2027-03-12',
    [0, 32.6],
    [null, null],
    [1, 30],
    [2, 31, 'cancelled'],
  );
  expect(pins.map(({ lat, when }) => [lat, when])).toEqual([
    [0, 'past'],
    [1, 'today'],
    [2, 'coming'],
  ]);
  expect(route.map(({ lat }) => lat)).toEqual([0, 1]);
});

test('a fitted view holds every pin once, and no two markers overlap', () => {
  const point = fc.record({
    lat: fc.integer({ min: -60, max: 70 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const size = { width: 390, height: 700 };
  fc.assert(
    fc.property(fc.array(point, { minLength: 1, maxLength: 60 }), (pins) => {
      const camera = fit(pins, size, 9);
      const groups = cluster(pins, camera.zoom, 44);
      const markers = groups.map(([first]) => toScreen(project(first), camera, size));
      expect(groups.flat()).toHaveLength(pins.length);
      expect(
        markers.filter(({ x, y }) => x < 0 || y < 0 || x > size.width || y > size.height),
      ).toEqual([]);
      const overlap = (a, b) => a !== b && Math.abs(a.x - b.x) < 43.9 && Math.abs(a.y - b.y) < 43.9;
      expect(markers.filter((a) => markers.some((b) => overlap(a, b)))).toEqual([]);
    }),
    { seed: 7 },
  );
});

/** The bundled world, which needs no signal. Natural Earth, in the public domain. */
import { worldWidth, type Camera, type Size } from '@tto/model/camera';
import { geoMercator, geoPath } from 'd3-geo';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { feature } from 'topojson-client';
import world from 'world-atlas/countries-50m.json';
import { useColors } from '@/ui/theme';

/** The width of the world in the paths' own units. */
const UNITS = 8192;

interface Country {
  bounds: [[number, number], [number, number]];
  draw(): string;
}

let countries: Country[] | undefined;

function projectCountries(): Country[] {
  const path = geoPath(
    geoMercator()
      .scale(UNITS / (2 * Math.PI))
      .translate([UNITS / 2, UNITS / 2])
      .precision(0),
  ).digits(1);
  return feature(world, world.objects.countries).features.map((shape) => {
    let drawn: string | undefined;
    return { bounds: path.bounds(shape), draw: () => (drawn ??= path(shape) ?? '') };
  });
}

function allCountries(): Country[] {
  return (countries ??= projectCountries());
}

export function Outline({ camera, size }: { camera: Camera; size: Size }): ReactNode {
  const { line, outline } = useColors();
  const scale = worldWidth(camera.zoom) / UNITS;
  const [width, height] = [size.width / scale, size.height / scale];
  const [left, top] = [camera.x * UNITS - width / 2, camera.y * UNITS - height / 2];
  const all = allCountries();
  const first = Math.floor(left / UNITS);
  // The world repeats sideways, for tours that cross the date line.
  return Array.from({ length: Math.floor((left + width) / UNITS) - first + 1 }, (_, n) => {
    const x = left - (first + n) * UNITS;
    return (
      <G
        key={first + n}
        transform={`scale(${scale}) translate(${-x} ${-top})`}
        fill={line}
        fillOpacity={0.8}
        stroke={outline}
        strokeOpacity={0.45}
        strokeWidth={0.7 / scale}
        strokeLinejoin="round"
      >
        {all.map(({ bounds: [[west, north], [east, south]], draw }, index) =>
          east > x && west < x + width && south > top && north < top + height ? (
            <Path key={index} d={draw()} />
          ) : null,
        )}
      </G>
    );
  });
}

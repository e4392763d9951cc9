/** Web Mercator as MapLibre counts it, so that one camera serves the outline and the streets. */
import type { Point } from './geo';

export interface Xy {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are its centre, in a world that is one unit wide. */
export interface Camera extends Xy {
  zoom: number;
}

export const MAX_ZOOM = 17;
const MIN_ZOOM = -1;
const MAX_LATITUDE = 85;

export function worldWidth(zoom: number): number {
  return 512 * 2 ** zoom;
}

export function project({ lat, lng }: Point): Xy {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export function centreOf({ x, y }: Xy): Point {
  return {
    lng: (x - 0.5) * 360,
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
  };
}

export function toScreen({ x, y }: Xy, camera: Camera, { width, height }: Size): Xy {
  const scale = worldWidth(camera.zoom);
  return { x: (x - camera.x) * scale + width / 2, y: (y - camera.y) * scale + height / 2 };
}

/** Shows all the points, clear of the controls at the edges. */
export function fit(points: Point[], { width, height }: Size, closest: number): Camera {
  const projected = points.map(project);
  const span = (axis: keyof Xy, room: number): { middle: number; zoom: number } => {
    const values = projected.map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return {
      middle: (low + high) / 2,
      zoom: Math.log2(Math.max(room, 60) / worldWidth(0) / (high - low)),
    };
  };
  const [across, down] = [span('x', width - 110), span('y', height - 220)];
  return {
    x: across.middle,
    y: down.middle,
    zoom: Math.max(MIN_ZOOM, Math.min(closest, across.zoom, down.zoom)),
  };
}

/** What was under `from` comes to lie under `to`. Both are offsets from the middle of the view. */
export function moved(camera: Camera, from: Xy, to: Xy, zoomBy: number): Camera {
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, camera.zoom + zoomBy));
  const along = (axis: keyof Xy): number =>
    camera[axis] + from[axis] / worldWidth(camera.zoom) - to[axis] / worldWidth(zoom);
  return { x: along('x'), y: Math.max(0, Math.min(1, along('y'))), zoom };
}

/** Groups what would be drawn closer than `gap` points. Each group sits on its first member. */
export function cluster<Pin extends Point>(
  pins: Pin[],
  zoom: number,
  gap: number,
): [Pin, ...Pin[]][] {
  const cellWidth = gap / worldWidth(zoom);
  const cells = new Map<string, { at: Xy; members: [Pin, ...Pin[]] }[]>();
  const groups: [Pin, ...Pin[]][] = [];
  for (const pin of pins) {
    const at = project(pin);
    const cell = (right: number, down: number): string =>
      `${Math.floor(at.x / cellWidth) + right} ${Math.floor(at.y / cellWidth) + down}`;
    const near = [-1, 0, 1]
      .flatMap((right) => [-1, 0, 1].flatMap((down) => cells.get(cell(right, down)) ?? []))
      .find(
        (group) => Math.max(Math.abs(group.at.x - at.x), Math.abs(group.at.y - at.y)) < cellWidth,
      );
    if (near) {
      near.members.push(pin);
    } else {
      const members: [Pin, ...Pin[]] = [pin];
      groups.push(members);
      cells.set(cell(0, 0), [...(cells.get(cell(0, 0)) ?? []), { at, members }]);
    }
  }
  return groups;
}

import type { Town } from '@tto/model/api/imports';
import type { Point } from '@tto/model/geo';

/** `weight` is how likely the name means this town: its population, less for a foreign name. */
export type NamedTown = Town & { weight: number };

/** What the importer needs to know of the world. */
export interface Atlas {
  /** Likeliest first. `within` holds regions and countries, as people write them. */
  townsNamed(name: string, within: string[]): NamedTown[];
  townAt(point: Point): Town | undefined;
}

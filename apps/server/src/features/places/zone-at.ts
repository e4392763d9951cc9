import type { Point } from '@tto/model/geo';
import { isTimeZone } from '@tto/model/time';
import { LRUCache } from 'lru-cache';

const shapes = new LRUCache<string, object>({ max: 50 });

/** By the zones' real borders, which the nearest town gets wrong. Null at sea. */
export async function zoneAt({ lat, lng }: Point): Promise<string | null> {
  const { find, setCache } = await import('geo-tz/all');
  setCache({ store: shapes });
  return find(lat, lng).find((zone) => !zone.startsWith('Etc/') && isTimeZone(zone)) ?? null;
}

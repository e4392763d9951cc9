/** What this device's owner prefers. It stays through signing out. */
import { Observable } from '@tto/client/observable';
import * as v from 'valibot';
import { device } from '@/platform/device';
import { useObserved } from './account';

const NAME = 'preferences';

const schema = v.object({
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  mapsApp: v.fallback(v.picklist(['system', 'apple', 'google', 'waze']), 'system'),
  notifications: v.fallback(v.boolean(), true),
});

export type Preferences = v.InferOutput<typeof schema>;

class StoredPreferences extends Observable<Preferences> {
  /** Never rejects: without a disk, the defaults stand. */
  readonly loaded = device.journal
    .read(NAME)
    .then(({ entries }) => this.set(v.parse(schema, JSON.parse(entries.at(-1) ?? '{}'))))
    .catch(() => undefined);

  change(change: Partial<Preferences>): void {
    this.set(change);
    device.journal.replace(NAME, JSON.stringify(this.state)).catch(() => undefined);
  }
}

export const preferences = new StoredPreferences(v.parse(schema, {}));

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useObserved(preferences, (state) => state[name]);
}

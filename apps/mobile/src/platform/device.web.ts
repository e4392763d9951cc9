import { v4 } from 'uuid';
import type { DeviceParts } from './capabilities';
import { files } from './files';
import { indexedDbJournal } from './indexed-db-journal';
import { openSocket } from './socket';

function firstOf(...names: [pattern: string, name?: string][]): string {
  const [pattern = '', name = pattern] =
    names.find(([text]) => navigator.userAgent.includes(text)) ?? [];
  return name;
}

const browser = firstOf(['Firefox'], ['Edg', 'Edge'], ['Chrome'], ['CriOS', 'Chrome'], ['Safari']);
const system = firstOf(['Android'], ['iPhone'], ['iPad'], ['Mac'], ['Windows'], ['Linux']);

export const device: DeviceParts = {
  name: [browser, system].filter(Boolean).join(', '),
  defaultServer: location.origin,
  // A page on plain HTTP has no crypto.randomUUID.
  newId: () => v4(),
  openSocket,
  files,
  journal: indexedDbJournal(),
  tokenStore: null,
};

// Nor has it a service worker, and so it cannot reload offline.
if (!__DEV__ && 'serviceWorker' in navigator) {
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}

import type { OnWake } from './capabilities';

export const onWake: OnWake = (listener) => {
  const stop = new AbortController();
  for (const event of ['online', 'offline', 'visibilitychange']) {
    window.addEventListener(event, () => document.hidden || listener(), { signal: stop.signal });
  }
  return () => stop.abort();
};

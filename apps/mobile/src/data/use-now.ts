import { MINUTE_MS } from '@tto/model/time';
import { useSyncExternalStore } from 'react';
import { onWake } from '@/platform/wake';

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, 5000);
  const stopWaking = onWake(listener);
  return () => {
    clearInterval(timer);
    stopWaking();
  };
}

/** The start of the current minute. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, thisMinute);
}

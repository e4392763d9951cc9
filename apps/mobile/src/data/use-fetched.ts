import { useEffect, useEffectEvent, useState } from 'react';
import { problemText } from '@/i18n/problem-text';

export interface Fetched<Value> {
  /** The latest answer, which stays while the next is on its way. */
  value: Value | undefined;
  error: string | undefined;
  loading: boolean;
  reload(): void;
}

/** For the few things that are not in the cache. It asks again when `key` changes; null asks nothing. */
export function useFetched<Value>(
  key: string | null,
  load: () => Promise<Value>,
  delayMs = 0,
): Fetched<Value> {
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState<{ to?: string; value?: Value; error?: string }>({});
  const request = key === null ? undefined : `${tries} ${key}`;
  const ask = useEffectEvent(load);

  useEffect(() => {
    if (!request) return;
    let wanted = true;
    const timer = setTimeout(() => {
      ask().then(
        (value) => wanted && setAnswer({ to: request, value }),
        (error: unknown) => wanted && setAnswer({ to: request, error: problemText(error) }),
      );
    }, delayMs);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [request, delayMs]);

  const loading = request !== undefined && answer.to !== request;
  return {
    value: request ? answer.value : undefined,
    error: request && !loading ? answer.error : undefined,
    loading,
    reload: () => setTries(tries + 1),
  };
}

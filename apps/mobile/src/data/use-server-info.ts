import { serverInfo } from '@tto/model/api/account';
import type { Parsed } from '@tto/model/api/route';
import { useReach, useSession } from './account';
import { useFetched } from './use-fetched';

/** Undefined until the server has answered, and while it cannot. */
export function useServerInfo(): Parsed<typeof serverInfo.reply> | undefined {
  const { api } = useSession();
  return useFetched(useReach() === 'online' ? 'server' : null, () => api.call(serverInfo)).value;
}

import { serverInfo } from '@tto/model/api/account';
import { useSession } from '@/data/account';
import { useFetched } from '@/data/use-fetched';

/** The address at which other people reach this server. */
export function usePublicUrl(): { url: string; loopbackOnly: boolean } {
  const { api } = useSession();
  const { serverUrl } = api.connection;
  const info = useFetched('server', () => api.call(serverInfo)).value;
  const url = info?.publicUrl ?? serverUrl;
  // Behind a proxy the server listens on loopback too, but then this page's address is not local.
  return { url, loopbackOnly: /^https?:\/\/(127\.|\[::1\]|localhost\b)/.test(url) };
}

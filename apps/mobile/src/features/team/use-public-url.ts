import { useSession } from '@/data/account';
import { useServerInfo } from '@/data/use-server-info';

/** The address at which other people reach this server. */
export function usePublicUrl(): { url: string; loopbackOnly: boolean } {
  const { serverUrl } = useSession().api.connection;
  const url = useServerInfo()?.publicUrl ?? serverUrl;
  // Behind a proxy the server listens on loopback too, but then this page's address is not local.
  return { url, loopbackOnly: /^https?:\/\/(127\.|\[::1\]|localhost\b)/.test(url) };
}

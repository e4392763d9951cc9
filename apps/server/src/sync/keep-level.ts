/** Keeps this server's sockets level with what other servers wrote or revoked. */
import { HEARTBEAT_MS } from '@tto/model/protocol';
import type { Context } from '../context';
import { liveSessionIds } from '../features/auth/sessions';
import type { Peers } from './peers';

export async function levelTour({ tours, sockets }: Context, tourId: string): Promise<void> {
  if (!sockets.has(tourId)) return;
  const state = await tours.current(tourId);
  if (state) sockets.publish(state);
  else sockets.closeTour(tourId);
}

async function levelAll(context: Context): Promise<void> {
  const { sockets } = context;
  const held = sockets.sessionIds();
  if (held.length === 0) return;
  const live = await liveSessionIds(context, held);
  sockets.closeSessions(new Set(held.filter((id) => !live.has(id))));
  for (const tourId of sockets.tourIds()) await levelTour(context, tourId);
}

/** Returns the function that stops it. */
export function keepLevel(context: Context, peers: Peers): () => void {
  const failed = (error: unknown): void => context.log.warn(error, 'Could not update sockets');
  peers.listen((tourId) => {
    (tourId ? levelTour(context, tourId) : levelAll(context)).catch(failed);
  });
  // A heartbeat says "you are level", so it goes out only once Postgres has confirmed that.
  const timer = setInterval(() => {
    levelAll(context).then(() => context.sockets.heartbeat(), failed);
  }, HEARTBEAT_MS);
  return () => clearInterval(timer);
}

import { viewerOf } from '@tto/model/access';
import { CLOSE_NO_ACCESS, type Checkpoint } from '@tto/model/protocol';
import type { WebSocket } from 'ws';
import type { Caller } from '../context';
import { atFrame, checkpointOf, nextFrame } from './changes';
import type { TourState } from './tour-state';

/** A reader that lets this much pile up is cut off. It pulls when it comes back. */
const MAX_BUFFERED_BYTES = 2_000_000;

interface Subscriber extends Caller {
  socket: WebSocket;
  /** The checkpoint of the last frame sent. */
  at?: Checkpoint;
}

/** The sockets that this server holds, by tour. */
export class Sockets {
  private readonly byTour = new Map<string, Set<Subscriber>>();

  /** `tellPeers` asks the other servers to look again at a tour, or at their sign-ins. */
  constructor(private readonly tellPeers: (tourId: string | null) => void) {}

  add(tourId: string, caller: Caller, socket: WebSocket): void {
    const subscriber = { ...caller, socket };
    const subscribers = this.byTour.get(tourId) ?? new Set();
    this.byTour.set(tourId, subscribers.add(subscriber));
    socket.once('close', () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) this.byTour.delete(tourId);
    });
  }

  tourIds(): string[] {
    return [...this.byTour.keys()];
  }

  has(tourId: string): boolean {
    return this.byTour.has(tourId);
  }

  sessionIds(): string[] {
    return [...new Set(this.subscribers().map(({ sessionId }) => sessionId))];
  }

  /** Brings each socket of the tour up to this state. Access is worked out anew for each frame. */
  publish(state: TourState): void {
    for (const subscriber of this.byTour.get(state.tourId) ?? []) {
      const { at, userId, socket } = subscriber;
      if (at?.epoch === state.epoch && at.version >= state.version) continue;
      const viewer = viewerOf(state.rows, userId);
      if (!viewer) {
        socket.close(CLOSE_NO_ACCESS);
        continue;
      }
      const to = checkpointOf(state, viewer);
      subscriber.at = to;
      send(socket, at ? nextFrame(state, viewer, at, to) : atFrame(to));
    }
  }

  heartbeat(): void {
    for (const { socket, at } of this.subscribers()) if (at) send(socket, atFrame(at));
  }

  closeTour(tourId: string): void {
    for (const { socket } of this.byTour.get(tourId) ?? []) socket.close(CLOSE_NO_ACCESS);
  }

  closeSessions(sessionIds: ReadonlySet<string>): void {
    for (const { socket, sessionId } of this.subscribers()) {
      if (sessionIds.has(sessionId)) socket.close(CLOSE_NO_ACCESS);
    }
  }

  tourCommitted(state: TourState): void {
    this.publish(state);
    this.tellPeers(state.tourId);
  }

  tourDeleted(tourId: string): void {
    this.closeTour(tourId);
    this.tellPeers(tourId);
  }

  sessionsEnded(sessionIds: string[]): void {
    this.closeSessions(new Set(sessionIds));
    this.tellPeers(null);
  }

  private subscribers(): Subscriber[] {
    return [...this.byTour.values()].flatMap((subscribers) => [...subscribers]);
  }
}

function send(socket: WebSocket, frame: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame);
}

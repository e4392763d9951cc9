import { getAccount, type User } from '@tto/model/api/account';
import { listTours, type TourSummary } from '@tto/model/api/tours';
import { addDays, dateAtUtc } from '@tto/model/calendar';
import type { Api } from './api';
import { Backoff } from './backoff';
import { Cache } from './cache';
import type { Device } from './device';
import { LiveTour } from './live-tour';
import { journalPrefix } from './names';
import { Observable } from './observable';

export interface SessionState {
  user: User;
  /** Null until the server has first listed them. */
  tours: TourSummary[] | null;
  /** False while the disk refuses writes: what is shown would not be there offline. */
  stored: boolean;
}

/** One user, signed in to one server. */
export class Session extends Observable<SessionState> {
  private readonly live = new Map<string, LiveTour>();
  private readonly backoff = new Backoff(() => void this.refresh());
  private closed = false;
  /** Counts local changes to the user and the list, so that an older answer cannot undo one. */
  private edits = 0;

  private constructor(
    readonly api: Api,
    private readonly cache: Cache,
    private readonly device: Device,
    known: Omit<SessionState, 'stored'>,
  ) {
    super({ ...known, stored: true });
    // Whichever call found the server out of reach, something must find out when it is back.
    api.subscribe(() => api.state.reach !== 'online' && !this.closed && this.backoff.failed());
  }

  static async open(
    api: Api,
    device: Device,
    known: Omit<SessionState, 'stored'>,
  ): Promise<Session> {
    const cache = await Cache.open({
      journal: device.journal,
      prefix: `${journalPrefix(api.connection)}rows `,
      onWrite: (stored) => stored !== session.state.stored && session.set({ stored }),
    });
    const session: Session = new Session(api, cache, device, known);
    return session;
  }

  tour(id: string): LiveTour {
    const known = this.live.get(id);
    if (known) return known;
    const tour = new LiveTour(id, this.api, this.cache, this.device);
    this.live.set(id, tour);
    tour.subscribe(() => tour.state.phase === 'gone' && this.unlist(id));
    return tour;
  }

  /** Fetches the account and its tours, so that each is readable offline before it is opened. */
  async refresh(): Promise<void> {
    const { edits } = this;
    try {
      const [user, tours] = await Promise.all([
        this.api.call(getAccount),
        this.api.call(listTours),
      ]);
      if (this.closed) return;
      if (edits !== this.edits) return await this.refresh();
      this.backoff.reset();
      const lost = (this.state.tours ?? []).filter(
        ({ id }) => !tours.some((tour) => tour.id === id),
      );
      this.set({ user, tours });
      const lately = addDays(dateAtUtc(this.device.now()), -7);
      const current = tours.filter(({ endDate }) => endDate === null || endDate >= lately);
      // Pulling a lost tour is what makes it drop itself.
      for (const { id } of [...lost, ...current]) await this.revived(id).refresh();
    } catch {
      if (!this.closed) this.backoff.failed();
    }
  }

  /** For when the app returns to the foreground, or the signal does. */
  wake(): void {
    this.backoff.reset();
    for (const tour of this.live.values()) tour.wake();
    void this.refresh();
  }

  setUser(user: User): void {
    this.edits += 1;
    this.set({ user });
  }

  /** Lists a tour that was just created or joined. */
  addTour(summary: TourSummary): void {
    this.edits += 1;
    this.revived(summary.id);
    const others = (this.state.tours ?? []).filter(({ id }) => id !== summary.id);
    this.set({ tours: [...others, summary] });
  }

  async close(): Promise<void> {
    this.closed = true;
    this.backoff.reset();
    await Promise.all([...this.live.values()].map((tour) => tour.close()));
    await this.cache.close();
  }

  /** A tour that was gone is opened anew, since one can be let back in. */
  private revived(id: string): LiveTour {
    if (this.closed) throw new Error('The session is closed');
    if (this.live.get(id)?.state.phase === 'gone') this.live.delete(id);
    return this.tour(id);
  }

  private unlist(tourId: string): void {
    this.edits += 1;
    this.set({ tours: this.state.tours?.filter(({ id }) => id !== tourId) ?? null });
  }
}

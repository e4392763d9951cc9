/** The one way to read or change a tour. */
import { viewerOf } from '@tto/model/access';
import type { Viewer } from '@tto/model/entity';
import { LRUCache } from 'lru-cache';
import type { Database, Queryable, Transaction } from '../db/database';
import { lockHead, readHead, readSince, writeCommit, type Head } from '../db/row-store';
import { refuse } from '../refusal';
import { Draft } from './draft';
import { TourState } from './tour-state';

const CACHED_ROWS = 150_000;

export interface Cause {
  command: string;
  /** The membership that acted, or null for the system. */
  actorId: string | null;
  keyHash?: string;
  inputHash?: string;
}

/** A tour whose head this transaction holds. It can be committed once. */
export interface LockedTour {
  draft: Draft;
  commit(cause: Cause): Promise<number>;
}

export class TourStore {
  private readonly states = new LRUCache<string, TourState>({ maxSize: CACHED_ROWS });
  private readonly loading = new Map<string, Promise<TourState | undefined>>();

  constructor(
    private readonly database: Database,
    private readonly now: () => number,
    private readonly onCommit: (state: TourState) => void,
  ) {}

  /** The tour with every row, as it now is. Whoever sends rows on must filter them by `canSee`. */
  async current(tourId: string): Promise<TourState | undefined> {
    const head = await readHead(this.database.pool, tourId);
    if (!head) {
      this.states.delete(tourId);
      return undefined;
    }
    // After a restart a whole crew asks at once, and one load serves them all.
    await this.loading.get(tourId)?.catch(() => undefined);
    const load = this.level(this.database.pool, tourId, head);
    this.loading.set(tourId, load);
    return load.finally(() => this.loading.delete(tourId));
  }

  /** To anyone outside it, a tour does not exist. */
  async read(tourId: string, userId: string): Promise<{ state: TourState; viewer: Viewer }> {
    const state = (await this.current(tourId)) ?? refuse('notFound');
    return { state, viewer: viewerOf(state.rows, userId) ?? refuse('notFound') };
  }

  async readAsAdmin(tourId: string, userId: string): Promise<TourState> {
    const { state, viewer } = await this.read(tourId, userId);
    return viewer.role === 'admin' ? state : refuse('notAllowed');
  }

  /** Lock a user before their tours, and several tours in the order of their ids. */
  async lock(tx: Transaction, tourId: string): Promise<LockedTour | undefined> {
    const head = await lockHead(tx.client, tourId);
    if (!head) return undefined;
    // Under the lock nothing can be ahead of the head, unless the database was wound back.
    if ((this.states.get(tourId)?.version ?? 0) > head.version) this.states.delete(tourId);
    const state = await this.level(tx.client, tourId, head);
    if (!state) return undefined;

    const version = head.version + 1;
    const at = new Date(this.now()).toISOString();
    const draft = new Draft(state.rows, { tourId, version, updatedAt: at });
    const commit = async (cause: Cause): Promise<number> => {
      const changes = draft.finish();
      const record = { keyHash: null, inputHash: null, ...cause, tourId, version, at, changes };
      await writeCommit(tx.client, record);
      const entries = changes.flatMap(({ before, after }) => {
        const id = (after ?? before)?.id;
        return id ? { id, version, row: after } : [];
      });
      tx.afterCommit(() => {
        state.advance(version, entries);
        this.keep(state);
        this.onCommit(state);
      });
      return version;
    };
    return { draft, commit };
  }

  private async level(db: Queryable, tourId: string, head: Head): Promise<TourState | undefined> {
    const cached = this.states.get(tourId);
    const state = cached?.epoch === head.epoch ? cached : new TourState(tourId, head.epoch);
    if (state.version >= head.version) return state;
    const delta = await readSince(db, tourId, state.version);
    if (delta?.epoch !== state.epoch) return undefined;
    state.advance(delta.version, delta.entries);
    this.keep(state);
    return state;
  }

  private keep(state: TourState): void {
    // Setting the same object again would keep its old size.
    this.states.delete(state.tourId);
    this.states.set(state.tourId, state, { size: Math.min(state.size + 1, CACHED_ROWS) });
  }
}

/** One pull-only RxDB collection that holds every kind of row of one user's tours. */
import type { Checkpoint } from '@tto/model/protocol';
import type { Row } from '@tto/model/rows';
import { createRxDatabase, type RxCollection, type RxJsonSchema } from 'rxdb/plugins/core';
import { replicateRxCollection } from 'rxdb/plugins/replication';
import { filter, firstValueFrom, Subject } from 'rxjs';
import { shelvedStorage, type Disk, type Shelves } from './storage/rx-storage';

/** How far a tour's rows go. It is written with them, so the two can never disagree. */
export interface Mark {
  checkpoint: Checkpoint;
  syncedAt: number;
}

export interface Batch {
  rows: Row[];
  gone: string[];
  mark: Mark | null;
}

interface Doc {
  id: string;
  row?: Row;
  mark?: Mark;
}

const schema: RxJsonSchema<Doc> = {
  version: 0,
  primaryKey: 'id',
  type: 'object',
  properties: {
    id: { type: 'string', maxLength: 80 },
    row: { type: 'object' },
    mark: { type: 'object' },
  },
  required: ['id'],
};

let opened = 0;

export class Cache {
  private readonly stream = new Subject<{
    documents: (Doc & { _deleted: boolean })[];
    checkpoint: object;
  }>();
  private replicating: Promise<void> | undefined;

  private constructor(private readonly collection: RxCollection<Doc>) {}

  static async open(disk: Omit<Disk, 'collection'>): Promise<Cache> {
    const database = await createRxDatabase<{ rows: RxCollection<Doc> }>({
      name: `tours${(opened += 1)}`,
      storage: shelvedStorage({ ...disk, collection: 'rows' }),
      multiInstance: false,
      // Hermes and pages on plain HTTP have no crypto.subtle, and RxDB only needs distinct names.
      hashFunction: async (input) => String(input).replace(/\W/g, ''),
    });
    const { rows } = await database.addCollections({
      rows: {
        schema,
        // The server always wins, and comparing rows deeply would only slow a large pull.
        conflictHandler: { isEqual: () => false, resolve: async (input) => input.realMasterState },
      },
    });
    return new Cache(rows);
  }

  private get shelves(): Shelves<Doc> {
    const { open, drop } = this.collection.storageInstance.internals;
    return { open, drop };
  }

  /** Gives what is stored of a tour, and then each change to it. */
  async follow(tourId: string, listener: (batch: Batch) => void): Promise<() => void> {
    const { docs } = await this.shelves.open(tourId);
    listener(batchOf([...docs.values()]));
    const subscription = this.collection.eventBulks$.subscribe(({ events }) => {
      const own = events.filter((event) => event.documentId.startsWith(tourId));
      if (own.length > 0) listener(batchOf(own.map((event) => event.documentData)));
    });
    return () => subscription.unsubscribe();
  }

  /** Ends once the tour's followers have been told. */
  async apply(tourId: string, { rows, gone, mark }: Batch & { mark: Mark }): Promise<void> {
    await (this.replicating ??= this.replicate());
    const markId = `${tourId}:mark`;
    const applied = this.collection.eventBulks$.pipe(
      filter(({ events }) => events.some((event) => event.documentId === markId)),
    );
    const done = firstValueFrom(applied, { defaultValue: null });
    this.stream.next({
      checkpoint: {},
      documents: [
        ...rows.map((row) => ({ id: `${tourId}:${row.id}`, row, _deleted: false })),
        ...gone.map((id) => ({ id: `${tourId}:${id}`, _deleted: true })),
        { id: markId, mark, _deleted: false },
      ],
    });
    await done;
  }

  drop(tourId: string): Promise<void> {
    return this.shelves.drop(tourId);
  }

  async close(): Promise<void> {
    await this.replicating;
    await this.collection.database.close();
  }

  // Pulls enter by the stream too. RxDB's own loop would store them page by page, and a tour must
  // be swapped in whole.
  private replicate(): Promise<void> {
    return replicateRxCollection<Doc, object>({
      collection: this.collection,
      replicationIdentifier: 'server',
      waitForLeadership: false,
      toggleOnDocumentVisible: false,
      pull: { stream$: this.stream, handler: async () => ({ documents: [], checkpoint: {} }) },
    }).awaitInitialReplication();
  }
}

function batchOf(docs: (Doc & { _deleted: boolean })[]): Batch {
  const batch: Batch = { rows: [], gone: [], mark: null };
  for (const { id, row, mark, _deleted } of docs) {
    if (_deleted) batch.gone.push(id.slice(id.indexOf(':') + 1));
    else if (row) batch.rows.push(row);
    else if (mark) batch.mark = mark;
  }
  return batch;
}

/**
 * An RxStorage over shelves. A document's id begins with its shelf and a colon, so opening one
 * tour reads none of the others.
 */
import { groupBy } from '@tto/model/tour-rows';
import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  RXDB_VERSION,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxStorage,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  type StringKeys,
} from 'rxdb/plugins/core';
import { Subject, type Observable } from 'rxjs';
import type { Journal } from './journal';
import { Shelf } from './shelf';

export interface Disk {
  journal: Journal;
  /** Only this collection is kept. RxDB's own bookkeeping is remade at each start. */
  collection: string;
  /** Put before each shelf's name in the journal. */
  prefix: string;
  onWrite(ok: boolean): void;
}

export interface Shelves<Doc> {
  open(name: string): Promise<Shelf<RxDocumentData<Doc>>>;
  /** Forgets a shelf, on the disk too. */
  drop(name: string): Promise<void>;
}

type Changes<Doc> = EventBulk<RxStorageChangeEvent<Doc>, RxStorageDefaultCheckpoint>;

class ShelvedInstance<Doc> implements RxStorageInstance<Doc, Shelves<Doc>, object> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: RxStorageInstanceCreationParams<Doc, object>['schema'];
  readonly options = {};
  readonly internals: Shelves<Doc> = {
    open: (name) => this.open(name),
    drop: (name) => this.drop(name),
  };
  private readonly primaryPath: StringKeys<RxDocumentData<Doc>>;
  private readonly shelves = new Map<string, Promise<Shelf<RxDocumentData<Doc>>>>();
  private readonly changes = new Subject<Changes<Doc>>();
  private closed = false;

  constructor(
    params: RxStorageInstanceCreationParams<Doc, object>,
    private readonly disk: Disk | null,
  ) {
    this.databaseName = params.databaseName;
    this.collectionName = params.collectionName;
    this.schema = params.schema;
    this.primaryPath = getPrimaryFieldOfPrimaryKey(params.schema.primaryKey);
  }

  async bulkWrite(
    writes: BulkWriteRow<RxDocumentData<Doc>>[],
    context: string,
  ): Promise<RxStorageBulkWriteResponse<Doc>> {
    const error: RxStorageBulkWriteResponse<Doc>['error'] = [];
    for (const [name, rows] of groupBy(writes, (row) => this.shelfOf(this.idOf(row.document)))) {
      const shelf = await this.open(name);
      if (this.closed) break;
      const result = categorizeBulkWriteRows<RxDocumentData<Doc>>(
        this,
        this.primaryPath,
        shelf.docs,
        rows,
        context,
      );
      const written = [...result.bulkInsertDocs, ...result.bulkUpdateDocs];
      error.push(...result.errors);
      if (!result.newestRow) continue;
      const stored = shelf.write(written.map((row) => row.document));
      const { document } = result.newestRow;
      const checkpoint = { id: this.idOf(document), lwt: document._meta.lwt };
      this.changes.next({ ...result.eventBulk, checkpoint });
      await stored;
    }
    return { error };
  }

  async findDocumentsById(ids: string[], withDeleted: boolean): Promise<RxDocumentData<Doc>[]> {
    const found: RxDocumentData<Doc>[][] = [];
    for (const [name, own] of groupBy(ids, (id) => this.shelfOf(id))) {
      const { docs } = await this.open(name);
      found.push(own.flatMap((id) => docs.get(id) ?? []));
    }
    return found.flat().filter((doc) => withDeleted || !doc._deleted);
  }

  async query({ query }: PreparedQuery<Doc>): Promise<RxStorageQueryResult<Doc>> {
    const shelves = await Promise.all((await this.names()).map((name) => this.open(name)));
    const { skip = 0, limit = Infinity } = query;
    const documents = shelves
      .flatMap((shelf) => [...shelf.docs.values()])
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query));
    return { documents: documents.slice(skip, skip + limit) };
  }

  async count(query: PreparedQuery<Doc>): Promise<RxStorageCountResult> {
    return { count: (await this.query(query)).documents.length, mode: 'fast' };
  }

  getAttachmentData(): Promise<never> {
    return Promise.reject(new Error('This storage keeps no attachments'));
  }

  changeStream(): Observable<Changes<Doc>> {
    return this.changes.asObservable();
  }

  /** Deleted documents never reach the disk, so there is nothing to clean. */
  async cleanup(): Promise<boolean> {
    return true;
  }

  async close(): Promise<void> {
    this.closed = true;
    this.changes.complete();
    for (const shelf of this.shelves.values()) await (await shelf).settled();
  }

  async remove(): Promise<void> {
    await this.close();
    for (const name of await this.names()) await this.drop(name);
  }

  private idOf(doc: RxDocumentData<Doc>): string {
    return String(doc[this.primaryPath]);
  }

  private shelfOf(id: string): string {
    return this.disk ? id.slice(0, id.indexOf(':')) : '';
  }

  private async names(): Promise<string[]> {
    const { journal, prefix = '' } = this.disk ?? {};
    const stored = ((await journal?.names()) ?? []).filter((name) => name.startsWith(prefix));
    return [
      ...new Set([...this.shelves.keys(), ...stored.map((name) => name.slice(prefix.length))]),
    ];
  }

  private open(name: string): Promise<Shelf<RxDocumentData<Doc>>> {
    const disk = this.disk && { ...this.disk, name: this.disk.prefix + name };
    const shelf =
      this.shelves.get(name) ??
      new Shelf<RxDocumentData<Doc>>((doc) => this.idOf(doc), disk).load();
    this.shelves.set(name, shelf);
    return shelf;
  }

  private async drop(name: string): Promise<void> {
    await (await this.shelves.get(name))?.settled();
    await this.disk?.journal.remove(this.disk.prefix + name);
    this.shelves.delete(name);
  }
}

export function shelvedStorage(disk: Disk): RxStorage<unknown, object> {
  return {
    name: 'shelved',
    rxdbVersion: RXDB_VERSION,
    createStorageInstance: async (params) =>
      new ShelvedInstance(params, params.collectionName === disk.collection ? disk : null),
  };
}

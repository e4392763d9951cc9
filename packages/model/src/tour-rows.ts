import type { Kind } from './entity';
import { isOfKind, type Row } from './rows';

/** One tour's rows, as rules read them: all of them on the server, one's own share on a device. */
export interface TourRows {
  get<K extends Kind>(kind: K, id: string | null | undefined): Row<K> | undefined;
  /** The same array until a row of that kind changes, so it can key a memo. */
  all<K extends Kind>(kind: K): readonly Row<K>[];
}

export class RowSet implements TourRows {
  private readonly byId = new Map<string, Row>();
  private readonly byKind = new Map<Kind, Map<string, Row>>();
  private readonly lists = new Map<Kind, readonly Row[]>();

  constructor(rows: Iterable<Row> = []) {
    for (const row of rows) this.put(row);
  }

  find(id: string): Row | undefined {
    return this.byId.get(id);
  }

  get<K extends Kind>(kind: K, id: string | null | undefined): Row<K> | undefined {
    const row = id ? this.byId.get(id) : undefined;
    return row && isOfKind(row, kind) ? row : undefined;
  }

  all<K extends Kind>(kind: K): readonly Row<K>[];
  all(kind: Kind): readonly Row[] {
    const list = this.lists.get(kind) ?? [...(this.byKind.get(kind)?.values() ?? [])];
    this.lists.set(kind, list);
    return list;
  }

  values(): IterableIterator<Row> {
    return this.byId.values();
  }

  put(row: Row): void {
    if (this.byId.get(row.id)?.kind !== row.kind) this.delete(row.id);
    this.byId.set(row.id, row);
    this.byKind.set(row.kind, (this.byKind.get(row.kind) ?? new Map()).set(row.id, row));
    this.lists.delete(row.kind);
  }

  delete(id: string): void {
    const row = this.byId.get(id);
    if (!row) return;
    this.byId.delete(id);
    this.byKind.get(row.kind)?.delete(id);
    this.lists.delete(row.kind);
  }
}

/** Computes a view of a list once, and again only when the list is another one. */
export function derived<Item, View>(
  compute: (list: readonly Item[]) => View,
): (list: readonly Item[]) => View {
  const views = new WeakMap<object, View>();
  return (list) => {
    const view = views.get(list) ?? compute(list);
    views.set(list, view);
    return view;
  };
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

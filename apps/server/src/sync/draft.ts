import { isDeepStrictEqual } from 'node:util';
import { joinedAdmins } from '@tto/model/access';
import type { Kind } from '@tto/model/entity';
import { falloutOf, linksOf } from '@tto/model/references';
import { isOfKind, type Fields, type Row, type RowStamp } from '@tto/model/rows';
import type { RowSet, TourRows } from '@tto/model/tour-rows';
import type { RowChange } from '../db/schema/tours';
import { refuse } from '../refusal';

export type Edit<K extends Kind> = Fields<K> & { id: string; version: number | null };

/** A tour as one command is changing it. Nothing is stored until the command has returned. */
export class Draft implements TourRows {
  private readonly touched = new Map<string, Row | null>();

  constructor(
    private readonly base: RowSet,
    readonly stamp: Omit<RowStamp, 'id'>,
  ) {}

  get<K extends Kind>(kind: K, id: string | null | undefined): Row<K> | undefined {
    const row = id ? this.find(id) : null;
    return row && isOfKind(row, kind) ? row : undefined;
  }

  all<K extends Kind>(kind: K): readonly Row<K>[] {
    if (this.touched.size === 0) return this.base.all(kind);
    return [
      ...this.base.all(kind).filter((row) => !this.touched.has(row.id)),
      ...[...this.touched.keys()].flatMap((id) => this.get(kind, id) ?? []),
    ];
  }

  /** The row, refused as a conflict if it is no longer at the version that the sender saw. */
  existing<K extends Kind>(kind: K, { id, version }: { id: string; version?: number }): Row<K> {
    const row = this.get(kind, id) ?? refuse('notFound');
    const current = this.base.find(id);
    if (version !== undefined && row.version !== version) refuse('conflict', { current });
    return row;
  }

  add<K extends Kind>(kind: K, id: string, fields: Fields<K>): Row<K> {
    if (this.base.find(id) || this.touched.has(id)) refuse('conflict');
    const row = { ...fields, kind, id, ...this.stamp };
    this.put(row);
    return row;
  }

  update<K extends Kind>(row: Row<K>, fields: Partial<Fields<K>>): Row<K> {
    return this.replace({ ...(this.get(row.kind, row.id) ?? row), ...fields });
  }

  /** Adds the row when the edit has no version, and otherwise changes it from that version. */
  save<K extends Kind>(kind: K, edit: Edit<K>): Row<K> {
    const { id, version } = edit;
    if (version === null) return this.add(kind, id, edit);
    return this.replace({ ...this.existing(kind, { id, version }), ...edit, version });
  }

  /** A row that is saved as it was keeps its version, and so troubles nobody. */
  replace<K extends Kind>(row: Row<K>): Row<K> {
    if (isDeepStrictEqual(row, this.find(row.id))) return row;
    const stamped = { ...row, ...this.stamp };
    this.put(stamped);
    return stamped;
  }

  /** Deletes the row, with all that its entity's references say goes along. */
  delete(row: Row): void {
    const { deleted, cleared } = falloutOf(this, row);
    for (const { id } of deleted) this.touched.set(id, null);
    for (const kept of cleared) this.replace(kept);
  }

  /** The changes, once they are known to leave the tour whole. */
  finish(): RowChange[] {
    const changes = [...this.touched]
      .map(([id, after]) => ({ before: this.base.find(id) ?? null, after }))
      .filter(({ before, after }) => before ?? after);
    for (const { field, to, id } of changes.flatMap(({ after }) => (after ? linksOf(after) : []))) {
      if (!this.get(to, id)) refuse('unknownReference', { field });
    }
    const teamChanged = changes.some(({ before }) => before?.kind === 'membership');
    if (teamChanged && joinedAdmins(this).length === 0) refuse('lastAdmin');
    return changes;
  }

  private find(id: string): Row | null | undefined {
    return this.touched.has(id) ? this.touched.get(id) : this.base.find(id);
  }

  private put<K extends Kind>(row: Row<K>): void;
  private put(row: Row): void {
    this.touched.set(row.id, row);
  }
}

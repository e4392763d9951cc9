/** Follows the references that entities declare, so that no entity needs cascade code. */
import type { Audience } from './audience';
import type { Kind, Reference } from './entity';
import { entities, kinds, type Row } from './rows';
import type { TourRows } from './tour-rows';

type Pointer = string | null | string[] | Audience;

export interface Link {
  field: string;
  to: Kind;
  id: string;
  cascades: boolean;
}

function referencesOf(kind: Kind): [string, Reference][] {
  return Object.entries(entities[kind].references);
}

export function linksOf(row: Row): Link[] {
  return referencesOf(row.kind).flatMap(([field, reference]) => {
    const links = (to: Kind, ids: string[], cascades = false): Link[] =>
      ids.map((id) => ({ field, to, id, cascades }));
    if (reference === 'audience') {
      const { people, groups }: Audience = Reflect.get(row, field);
      return [...links('membership', people), ...links('group', groups)];
    }
    const value: string | null | string[] = Reflect.get(row, field);
    return links(reference.to, [value ?? []].flat(), reference.onDelete === 'cascade');
  });
}

function canPointAt(from: Kind, target: Kind): boolean {
  return referencesOf(from).some(([, reference]) =>
    reference === 'audience' ? ['membership', 'group'].includes(target) : reference.to === target,
  );
}

export function rowsPointingAt(rows: TourRows, target: Row): Row[] {
  return kinds
    .filter((kind) => canPointAt(kind, target.kind))
    .flatMap((kind) => rows.all(kind))
    .filter((row) => linksOf(row).some((link) => link.id === target.id));
}

function repointed(value: Pointer, from: string, to: string | null): Pointer {
  const inList = (ids: string[]): string[] => [
    ...new Set(ids.flatMap((id) => (id === from ? (to ?? []) : id))),
  ];
  if (value === null || typeof value === 'string') return value === from ? to : value;
  if (Array.isArray(value)) return inList(value);
  return { ...value, people: inList(value.people), groups: inList(value.groups) };
}

/** The row with each mention of one id turned into another, or taken out. */
export function repoint(row: Row, from: string, to: string | null): Row {
  const fields = referencesOf(row.kind).map(([field]) => [
    field,
    repointed(Reflect.get(row, field), from, to),
  ]);
  return { ...row, ...Object.fromEntries(fields) };
}

export interface Fallout {
  /** The target first, then all that goes with it. */
  deleted: Row[];
  /** Rows that stay, as they will be without their mentions of the deleted ones. */
  cleared: Row[];
}

/** What deleting a row does. The server carries it out; the app says it beforehand. */
export function falloutOf(rows: TourRows, target: Row): Fallout {
  const deleted = new Map([[target.id, target]]);
  const cleared = new Map<string, Row>();
  for (const gone of deleted.values()) {
    for (const row of rowsPointingAt(rows, gone)) {
      if (linksOf(row).some((link) => link.id === gone.id && link.cascades)) {
        deleted.set(row.id, row);
      } else {
        cleared.set(row.id, repoint(cleared.get(row.id) ?? row, gone.id, null));
      }
    }
  }
  return {
    deleted: [...deleted.values()],
    cleared: [...cleared.values()].filter((row) => !deleted.has(row.id)),
  };
}

import type { Kind } from '@tto/model/entity';
import { entities, type Fields } from '@tto/model/rows';
import {
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  timestamp,
  uuid,
  type ExtraConfigColumn,
  type PgColumnBuilderBase,
  type PgTable,
  type PgTableExtraConfigValue,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { tourIdColumn } from './schema/tours';

type TourTable = PgTable & { tourId: PgColumn; id: PgColumn };

const tables = new Map<Kind, TourTable>();

export function tableOf(kind: Kind): TourTable {
  const table = tables.get(kind);
  if (!table) throw new Error(`The entity ${kind} has no table in db/schema/entities.ts`);
  return table;
}

/** Each single reference that the entity declares becomes a key that cannot leave the tour. */
function foreignKeys(
  kind: Kind,
  columns: Record<string, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return Object.entries(entities[kind].references).flatMap(([field, reference]) => {
    const { tourId, [field]: column } = columns;
    if (reference === 'audience' || !tourId || column?.columnType !== 'PgUUID') return [];
    const target = tableOf(reference.to);
    return [
      foreignKey({
        name: `${kind}_${field}_fk`,
        columns: [tourId, column],
        foreignColumns: [target.tourId, target.id],
      }),
      index().on(tourId, column),
    ];
  });
}

/** An entity's table. Columns bear the names of its fields, so rows need no mapping. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
export function tourTable<
  K extends Kind,
  Columns extends Record<keyof Fields<K>, PgColumnBuilderBase>,
>(kind: K, name: string, columns: Columns) {
  const stamp = {
    tourId: tourIdColumn(),
    id: uuid().notNull(),
    version: integer().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  };
  const table = pgTable(name, { ...stamp, ...columns }, (own) => [
    primaryKey({ columns: [own.tourId, own.id] }),
    ...foreignKeys(kind, own),
  ]);
  tables.set(kind, table);
  return table;
}

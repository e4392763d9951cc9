/** Reads and writes the rows of every entity, with SQL that is made from their tables. */
import type { Kind } from '@tto/model/entity';
import { kinds, type Row } from '@tto/model/rows';
import { groupBy } from '@tto/model/tour-rows';
import { getTableConfig } from 'drizzle-orm/pg-core';
import type { Queryable } from './database';
import './schema/entities';
import type { RowChange } from './schema/tours';
import { tableOf } from './tour-table';

export interface Head {
  version: number;
  epoch: string;
}

/** A row as it stands, or its deletion. */
export interface Entry {
  id: string;
  version: number;
  row: Row | null;
}

export interface Commit {
  tourId: string;
  version: number;
  command: string;
  actorId: string | null;
  at: string;
  changes: RowChange[];
  keyHash: string | null;
  inputHash: string | null;
}

function selectChanged(kind: Kind): string {
  const { name, columns } = getTableConfig(tableOf(kind));
  const fields = columns.map((column) =>
    column.columnType === 'PgTimestamp'
      ? `to_char("${column.name}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${column.name}"`
      : `"${column.name}"`,
  );
  return `select id, version, to_json(r) from (
    select '${kind}' as kind, ${fields.join(', ')} from "${name}" where "tourId" = $1 and version > $2
  ) r`;
}

// One statement, so that the head and the rows come from one snapshot. The head sorts first.
const READ_SINCE = `
  select epoch as id, version, null::json as row, true as head from tour_heads where "tourId" = $1
  union all select *, false from (
    select id, version, null::json from deletions where "tourId" = $1 and version > $2
    union all ${kinds.map(selectChanged).join(' union all ')}
  ) changed order by head desc`;

export async function readSince(
  db: Queryable,
  tourId: string,
  since: number,
): Promise<(Head & { entries: Entry[] }) | undefined> {
  const values = [tourId, since];
  const { rows } = await db.query<Entry>({ name: 'read-since', text: READ_SINCE, values });
  const [head, ...entries] = rows;
  return head && { version: head.version, epoch: head.id, entries };
}

const READ_HEAD = 'select version, epoch from tour_heads where "tourId" = $1';

export async function readHead(db: Queryable, tourId: string): Promise<Head | undefined> {
  return (await db.query<Head>({ name: 'head', text: READ_HEAD, values: [tourId] })).rows[0];
}

export async function lockHead(db: Queryable, tourId: string): Promise<Head | undefined> {
  const text = `${READ_HEAD} for no key update`;
  return (await db.query<Head>({ name: 'lock-head', text, values: [tourId] })).rows[0];
}

function upsert(kind: Kind, rows: string): string {
  const { name, columns } = getTableConfig(tableOf(kind));
  const updates = columns.map((column) => `"${column.name}" = excluded."${column.name}"`);
  return `insert into "${name}" select * from jsonb_populate_recordset(null::"${name}", ${rows})
    on conflict ("tourId", id) do update set ${updates.join(', ')}`;
}

function remove(kind: Kind, ids: string): string {
  const { name } = getTableConfig(tableOf(kind));
  return `delete from "${name}" where "tourId" = $1 and id = any(${ids})`;
}

const statements = new Map<string, { name: string; text: string }>();

// One statement, because foreign keys are checked at its end: rows need no particular order.
function commitStatement(saved: Kind[], deleted: Kind[]): { name: string; text: string } {
  const shape = `${saved.join()} ${deleted.join()}`;
  const known = statements.get(shape);
  if (known) return known;
  const steps = [
    'update tour_heads set version = $2 where "tourId" = $1',
    'insert into deletions ("tourId", id, version) select $1, unnest($9::uuid[]), $2',
    ...saved.map((kind, n) => upsert(kind, `$${10 + n}`)),
    ...deleted.map((kind) => remove(kind, '$9')),
  ];
  const text = `with ${steps.map((step, n) => `step${n} as (${step})`).join(', ')}
    insert into history ("tourId", version, command, "actorId", at, changes, "keyHash", "inputHash")
    values ($1, $2, $3, $4, $5, $6, $7, $8)`;
  const statement = { name: `commit-${statements.size}`, text };
  statements.set(shape, statement);
  return statement;
}

/** Writes the rows, raises the counter and records the history. The head must be locked. */
export async function writeCommit(db: Queryable, commit: Commit): Promise<void> {
  const { tourId, version, command, actorId, at, changes, keyHash, inputHash } = commit;
  const saved = groupBy(
    changes.flatMap(({ after }) => after ?? []),
    (row) => row.kind,
  );
  const deleted = changes.flatMap(({ before, after }) => (before && !after ? before : []));
  const savedKinds = kinds.filter((kind) => saved.has(kind));
  const deletedKinds = kinds.filter((kind) => deleted.some((row) => row.kind === kind));
  await db.query({
    ...commitStatement(savedKinds, deletedKinds),
    values: [
      ...[tourId, version, command, actorId, at, JSON.stringify(changes), keyHash, inputHash],
      deleted.map((row) => row.id),
      ...savedKinds.map((kind) => JSON.stringify(saved.get(kind))),
    ],
  });
}

import type { Journal } from './journal';

/** Runs one statement and returns its rows. */
export type RunSql = <Result>(sql: string, values: (string | number)[]) => Promise<Result[]>;

const LAST = 'select coalesce(max(position), 0) from journal where name = ?';

export function sqliteJournal(runSql: RunSql): Journal {
  let prepared: Promise<unknown> | undefined;

  async function prepare(): Promise<void> {
    // What a member may no longer see must not linger in free pages.
    await runSql('pragma secure_delete = on', []);
    await runSql(
      `create table if not exists journal (
        name text not null, position integer not null, entry text not null,
        primary key (name, position))`,
      [],
    );
  }

  async function run<Result>(sql: string, ...values: (string | number)[]): Promise<Result[]> {
    await (prepared ??= prepare());
    return runSql<Result>(sql, values);
  }

  return {
    async read(name) {
      const rows = await run<{ entry: string; position: number }>(
        'select entry, position from journal where name = ? order by position',
        name,
      );
      return { entries: rows.map((row) => row.entry), position: rows.at(-1)?.position ?? 0 };
    },

    async append(name, entry, after) {
      const sql = `insert into journal select ?, ?, ? where (${LAST}) = ? returning position`;
      return (await run(sql, name, after + 1, entry, name, after)).length > 0;
    },

    async replace(name, entry) {
      const sql = `insert into journal values (?, (${LAST}) + 1, ?) returning position`;
      const [{ position } = { position: 0 }] = await run<{ position: number }>(
        sql,
        name,
        name,
        entry,
      );
      await run('delete from journal where name = ? and position < ?', name, position);
      return position;
    },

    async remove(name) {
      await run('delete from journal where name = ?', name);
    },

    async names() {
      return (await run<{ name: string }>('select distinct name from journal')).map(
        (row) => row.name,
      );
    },
  };
}

import Database from 'better-sqlite3';
import { sqliteJournal } from '../src/storage/sqlite-journal';

/** The phone's journal, on the SQLite that Node has. */
export function memoryJournal(file = ':memory:') {
  const database = new Database(file);
  return sqliteJournal(async (sql, values) => {
    const statement = database.prepare(sql);
    return (statement.reader ? statement.all(values) : (statement.run(values), [])) as never[];
  });
}

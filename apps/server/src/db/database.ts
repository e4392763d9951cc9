import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { packageFile } from '../package-files';

export type Sql = NodePgDatabase;

export type Queryable = Pick<pg.Pool, 'query'>;

export interface Transaction {
  sql: Sql;
  client: Queryable;
  afterCommit(action: () => void): void;
}

export interface Database {
  sql: Sql;
  pool: pg.Pool;
  /** Inside, use only the transaction: waiting for a second connection can exhaust the pool. */
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
}

const MIGRATION_LOCK = 0x74746f;

async function runMigrations(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), { migrationsFolder: packageFile('apps/server/migrations') });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

export async function openDatabase(
  url: string,
  onError: (error: Error) => void,
): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, max: 16, connectionTimeoutMillis: 10_000 });
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  await runMigrations(pool).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });

  const builders = new WeakMap<pg.PoolClient, Sql>();

  async function transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    const sql = builders.get(client) ?? drizzle({ client });
    builders.set(client, sql);
    const actions: (() => void)[] = [];
    let result: T;
    try {
      await client.query('begin');
      result = await work({ sql, client, afterCommit: (action) => actions.push(action) });
      await client.query('commit');
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        () => client.release(true),
      );
      throw error;
    }
    client.release();
    for (const action of actions) action();
    return result;
  }

  return { sql: drizzle({ client: pool }), pool, transaction };
}

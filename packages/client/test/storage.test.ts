import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { createRxDatabase } from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { expect, onTestFinished, test } from 'vitest';
import { shelvedStorage } from '../src/storage/rx-storage';
import { memoryJournal } from './sqlite';

const schema = {
  version: 0,
  primaryKey: 'id',
  type: 'object',
  properties: { id: { type: 'string', maxLength: 20 }, value: { type: 'number' } },
  required: ['id'],
};
let databases = 0;

async function open(storage) {
  const database = await createRxDatabase({
    name: `test${databases++}`,
    storage,
    multiInstance: false,
  });
  const { rows } = await database.addCollections({ rows: { schema } });
  return rows;
}

const onDisk = (journal, onWrite = () => {}) =>
  open(shelvedStorage({ journal, collection: 'rows', prefix: 'user ', onWrite }));
const found = async (rows, query = {}) =>
  (await rows.find(query).exec()).map((doc) => doc.toJSON());

async function reopened(journal) {
  const rows = await onDisk(journal);
  const docs = await found(rows);
  await rows.database.close();
  return docs;
}

const id = fc.constantFrom('a:1', 'a:2', 'a:3', 'b:1', 'b:2');
const docs = fc.uniqueArray(fc.record({ id, value: fc.nat(9) }, { noNullPrototype: true }), {
  selector: (doc) => doc.id,
});
const operation = fc.tuple(fc.constantFrom('bulkInsert', 'bulkUpsert', 'bulkRemove'), docs);

test('behaves as RxDB’s memory storage does, and reopens as it was', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { maxLength: 12 }), async (operations) => {
      const journal = memoryJournal();
      const [ours, theirs] = [await onDisk(journal), await open(getRxStorageMemory())];
      for (const [n, [method, batch]] of operations.entries()) {
        const query = {
          selector: { value: { $gte: n % 5 } },
          sort: [{ value: 'desc' }],
          skip: n % 2,
          limit: 3,
        };
        const apply = async (rows) => {
          const { error } = await rows[method](
            method === 'bulkRemove' ? batch.map((doc) => doc.id) : batch,
          );
          return [error.map((one) => one.documentId).toSorted(), await found(rows, query)];
        };
        expect(await apply(ours)).toEqual(await apply(theirs));
      }
      await ours.database.close();
      expect(await reopened(journal)).toEqual(await found(theirs));
      await theirs.database.close();
    }),
    { seed: 3, numRuns: 40 },
  );
});

test('two tabs leave on the disk what one of them holds, never a mix', async () => {
  const journal = memoryJournal();
  const first = await onDisk(journal);
  await first.upsert({ id: 'a:1', value: 0 });
  const second = await onDisk(journal);
  await second.upsert({ id: 'a:1', value: 1 });
  await first.upsert({ id: 'a:2', value: 2 });
  expect(await reopened(journal)).toEqual(await found(first));
  await Promise.all([first.database.close(), second.database.close()]);
});

test('a full disk is reported, and the next write makes the copy whole again', async () => {
  const journal = memoryJournal();
  const reports = [];
  let full = false;
  const append = (...entry) =>
    full ? Promise.reject(new Error('Full')) : journal.append(...entry);
  const rows = await onDisk({ ...journal, append }, (ok) => reports.push(ok));
  for (const n of [1, 2, 3]) {
    full = n === 2;
    await rows.upsert({ id: `a:${n}`, value: n });
  }
  await rows.database.close();
  expect(reports).toEqual([true, false, true]);
  expect(await reopened(journal)).toHaveLength(3);
});

test('a damaged journal opens empty', async () => {
  const journal = memoryJournal();
  await journal.replace('user a', '{"whole":tr');
  expect(await reopened(journal)).toEqual([]);
});

test('a removed document leaves the SQLite file', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'tto-sqlite-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'cache.db');
  const rows = await onDisk(memoryJournal(file));
  await rows.bulkInsert([{ id: 'a:kept' }, { id: 'a:secret' }]);
  await rows.bulkRemove(['a:secret']);
  await rows.database.close();
  expect(readFileSync(file, 'latin1')).not.toContain('secret');
  expect(await reopened(memoryJournal(file))).toEqual([{ id: 'a:kept' }]);
});

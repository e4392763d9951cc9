import type { Journal } from '@tto/client/storage/journal';
import type { IDBPObjectStore } from 'idb';
import { openDatabase, type Schema } from './indexed-db';

const entriesOf = (name: string): IDBKeyRange => IDBKeyRange.bound([name, 0], [name, Infinity]);

export function indexedDbJournal(): Journal {
  async function within<Mode extends IDBTransactionMode, Result>(
    name: string,
    mode: Mode,
    work: (
      store: IDBPObjectStore<Schema, ['journal'], 'journal', Mode>,
      last: number,
    ) => Promise<Result>,
  ): Promise<Result> {
    const { store, done } = (await openDatabase()).transaction('journal', mode);
    const last = await store.openKeyCursor(entriesOf(name), 'prev');
    const [result] = await Promise.all([work(store, last?.key[1] ?? 0), done]);
    return result;
  }

  return {
    read: (name) =>
      within(name, 'readonly', async (store, position) => ({
        position,
        entries: await store.getAll(entriesOf(name)),
      })),

    append: (name, entry, after) =>
      within(name, 'readwrite', async (store, last) => {
        if (last === after) await store.add(entry, [name, last + 1]);
        return last === after;
      }),

    replace: (name, entry) =>
      within(name, 'readwrite', async (store, last) => {
        await store.delete(entriesOf(name));
        await store.add(entry, [name, last + 1]);
        return last + 1;
      }),

    remove: async (name) => (await openDatabase()).delete('journal', entriesOf(name)),

    names: async () => [
      ...new Set((await (await openDatabase()).getAllKeys('journal')).map(([name]) => name)),
    ],
  };
}

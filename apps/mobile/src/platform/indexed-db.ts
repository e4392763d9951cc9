import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

export interface Schema extends DBSchema {
  journal: { key: [name: string, position: number]; value: string };
  files: { key: string; value: Uint8Array<ArrayBuffer> };
}

let database: Promise<IDBPDatabase<Schema>> | undefined;

export function openDatabase(): Promise<IDBPDatabase<Schema>> {
  return (database ??= openDB<Schema>('touring-team-organiser', 1, {
    upgrade(created) {
      created.createObjectStore('journal');
      created.createObjectStore('files');
    },
    // Safari drops the connection of a tab that slept.
    terminated: () => (database = undefined),
  }));
}

import type { FileShelf } from '@tto/client/device';
import { openDatabase } from './indexed-db';

export const files: FileShelf = {
  names: async () => (await openDatabase()).getAllKeys('files'),
  read: async (name) => (await openDatabase()).get('files', name),
  write: async (name, bytes) => void (await (await openDatabase()).put('files', bytes, name)),
  remove: async (name) => (await openDatabase()).delete('files', name),
};

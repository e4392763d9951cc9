import type { FileShelf } from '@tto/client/device';
import { Directory, File, Paths } from 'expo-file-system';

// Looked up each time, because the app's folder moves between installs.
export function folder(parent: 'document' | 'cache', name: string): Directory {
  const directory = new Directory(Paths[parent], name);
  directory.create({ idempotent: true });
  return directory;
}

const kept = (name: string): File => new File(folder('document', 'files'), name);

export const files: FileShelf = {
  names: async () =>
    folder('document', 'files')
      .list()
      .map(({ name }) => name),
  read: async (name) => (kept(name).exists ? kept(name).bytes() : undefined),

  async write(name, bytes) {
    // Aside first, so that a file cut short by a crash is never taken for the document.
    const aside = new File(folder('cache', 'copies'), name);
    aside.write(bytes);
    await aside.move(kept(name), { overwrite: true });
  },

  async remove(name) {
    if (kept(name).exists) kept(name).delete();
    folder('cache', 'copies').delete();
  },
};

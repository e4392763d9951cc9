/** Files on the server's disk. Keys are made of ids alone, never of a name that a user gave. */
import { createWriteStream } from 'node:fs';
import { copyFile, link, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { hasCode } from '../plain-error';

async function unlessMissing<T>(attempt: Promise<T>): Promise<T | undefined> {
  return attempt.catch((error: unknown) =>
    hasCode(error, 'ENOENT') ? undefined : Promise.reject(error),
  );
}

async function flush(path: string): Promise<void> {
  // Windows cannot open a folder, and needs no flush of one.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export class FileStore {
  private readonly uploads: string;

  constructor(private readonly root: string) {
    this.uploads = join(root, 'uploads');
  }

  /** Keeps the bytes aside for `publish`. Until they are all on the disk, they have another name. */
  async receive(
    key: string,
    bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  ): Promise<void> {
    const partial = `${this.aside(key)}.partial`;
    await mkdir(this.uploads, { recursive: true, mode: 0o700 });
    try {
      await pipeline(bytes, createWriteStream(partial, { mode: 0o600, flush: true }));
      await rename(partial, this.aside(key));
    } finally {
      await rm(partial, { force: true });
    }
  }

  /** Returns the size, or undefined if nothing was received. The upload stays, for a retry. */
  async publish(key: string): Promise<number | undefined> {
    const [from, to] = [this.aside(key), join(this.root, key)];
    const size = (await unlessMissing(stat(from)))?.size;
    if (size === undefined) return undefined;
    await mkdir(dirname(to), { recursive: true, mode: 0o700 });
    await link(from, to).catch((error: unknown) =>
      hasCode(error, 'EEXIST') ? undefined : copyFile(from, to),
    );
    for (let path = to; relative(this.root, path) !== '..'; path = dirname(path)) await flush(path);
    return size;
  }

  async read(key: string): Promise<Readable | undefined> {
    return (await unlessMissing(open(join(this.root, key))))?.createReadStream();
  }

  /** The file with this key, or all that lie under it. */
  async remove(key: string): Promise<void> {
    await rm(join(this.root, key), { recursive: true, force: true });
    await this.dropUploads(async (path) => path.startsWith(this.aside(key)));
  }

  dropUploadsBefore(instant: number): Promise<void> {
    return this.dropUploads(
      async (path) => ((await unlessMissing(stat(path)))?.mtimeMs ?? 0) < instant,
    );
  }

  private async dropUploads(chosen: (path: string) => Promise<boolean>): Promise<void> {
    for (const name of (await unlessMissing(readdir(this.uploads))) ?? []) {
      const path = this.uploads + sep + name;
      if (await chosen(path)) await rm(path, { force: true });
    }
  }

  private aside(key: string): string {
    return join(this.uploads, key.replaceAll('/', '_'));
  }
}

/**
 * The port under the cache: named lists of text on the device's disk. Long strings, because a few
 * of them load many times faster than a record per row, from SQLite and IndexedDB alike.
 */
export interface Journal {
  /** `position` is that of the last entry, and 0 when there is none. */
  read(name: string): Promise<{ entries: string[]; position: number }>;
  /** Adds an entry at `after + 1`. False when another tab has written since `after`. */
  append(name: string, entry: string, after: number): Promise<boolean>;
  /** Adds an entry, drops all earlier ones, and returns its position. */
  replace(name: string, entry: string): Promise<number>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

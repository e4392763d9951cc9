import type { Row } from '@tto/model/rows';
import { compareText } from '@tto/model/tour-days';
import { RowSet } from '@tto/model/tour-rows';
import type { Entry } from '../db/row-store';

export type Position = Pick<Entry, 'version' | 'id'>;

/** Sorts after every id, so that a position with it lies at the end of its version. */
export const LAST_ID = 'g';

function compare(a: Position, b: Position): number {
  return a.version - b.version || compareText(a.id, b.id);
}

/**
 * A tour as Postgres held it at one version. It only ever takes what has been committed, and is
 * checked against the tour's head before each use, so it can be dropped at any time.
 */
export class TourState {
  readonly rows = new RowSet();
  version = 0;
  private readonly latest = new Map<string, Entry>();
  /** In the order of change. Entries that were overtaken stay until the next compaction. */
  private log: Entry[] = [];

  constructor(
    readonly tourId: string,
    readonly epoch: string,
  ) {}

  get size(): number {
    return this.latest.size;
  }

  /** `entries` must cover all that happened from this state's version, or earlier, to `version`. */
  advance(version: number, entries: Entry[]): void {
    if (version <= this.version) return;
    for (const entry of entries.filter((one) => one.version > this.version).sort(compare)) {
      this.latest.set(entry.id, entry);
      this.log.push(entry);
      if (entry.row) this.rows.put(entry.row);
      else this.rows.delete(entry.id);
    }
    this.version = version;
    if (this.log.length > 2 * this.size) this.log = this.log.filter((one) => this.isLatest(one));
  }

  *entriesAfter(position: Position): Generator<Entry> {
    let low = 0;
    for (let high = this.log.length; low < high;) {
      const middle = (low + high) >> 1;
      if (compare(this.log[middle] ?? position, position) <= 0) low = middle + 1;
      else high = middle;
    }
    for (const entry of this.log.slice(low)) if (this.isLatest(entry)) yield entry;
  }

  private isLatest(entry: Entry): boolean {
    return this.latest.get(entry.id) === entry;
  }
}

const texts = new WeakMap<Row, string>();

/** Rows never change in place, so each is serialised once for all of its readers. */
export function jsonOf(row: Row): string {
  const text = texts.get(row) ?? JSON.stringify(row);
  texts.set(row, text);
  return text;
}

import type { Journal } from './journal';

const ENTRIES_BEFORE_COMPACTING = 200;

interface Entry<Doc> {
  /** It holds every document, so what came before it no longer counts. */
  whole: boolean;
  docs: Doc[];
}

/**
 * Documents in memory, with a copy in one journal. Each write reaches the disk whole or not at all,
 * so the copy is always a state that memory once held.
 */
export class Shelf<Doc extends { _deleted: boolean }> {
  readonly docs = new Map<string, Doc>();
  private entries = 0;
  /** Null when the journal is not known to match memory, and so has to be written anew. */
  private position: number | null = null;
  private writing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly idOf: (doc: Doc) => string,
    private readonly disk: { journal: Journal; name: string; onWrite(ok: boolean): void } | null,
  ) {}

  async load(): Promise<this> {
    if (!this.disk) return this;
    try {
      const { entries, position } = await this.disk.journal.read(this.disk.name);
      for (const text of entries) {
        const { whole, docs }: Entry<Doc> = JSON.parse(text);
        if (whole) this.docs.clear();
        for (const doc of docs) this.docs.set(this.idOf(doc), doc);
      }
      this.entries = entries.length;
      this.position = position;
    } catch {
      // The cache is disposable: the server has it all.
      this.docs.clear();
    }
    return this;
  }

  /** Memory changes at once. The promise ends when the disk has followed, or has failed to. */
  write(docs: Doc[]): Promise<unknown> {
    for (const doc of docs) this.docs.set(this.idOf(doc), doc);
    const { disk } = this;
    if (!disk) return this.writing;
    const snapshot = docs.some((doc) => doc._deleted);
    return (this.writing = this.writing
      .then(() => this.store(disk.journal, disk.name, snapshot ? null : docs))
      .then(
        () => disk.onWrite(true),
        () => disk.onWrite(false),
      ));
  }

  settled(): Promise<unknown> {
    return this.writing;
  }

  /** A deletion rewrites the journal (`added` is null), so that no earlier entry keeps the row. */
  private async store(journal: Journal, name: string, added: Doc[] | null): Promise<void> {
    const after = this.position;
    this.position = null;
    const entry = (whole: boolean, docs: Doc[]): string => JSON.stringify({ whole, docs });
    if (added && after && this.entries < ENTRIES_BEFORE_COMPACTING) {
      if (await journal.append(name, entry(false, added), after)) {
        this.entries += 1;
        this.position = after + 1;
        return;
      }
    }
    const live = [...this.docs.values()].filter((doc) => !doc._deleted);
    this.position = await journal.replace(name, entry(true, live));
    this.entries = 1;
  }
}

import { pullChanges } from '@tto/model/api/tours';
import type { Checkpoint } from '@tto/model/protocol';
import type { Row } from '@tto/model/rows';
import { failedWith, type Api } from './api';

const FULL_PAGE = 10_000;
const SMALLEST_PAGE = 100;

export interface Pulled {
  rows: Row[];
  gone: string[];
  /** The rows are the whole tour. */
  reset: boolean;
  checkpoint: Checkpoint;
}

interface Progress {
  /** Null for a row that is gone. */
  changes: Map<string, Row | null>;
  reset: boolean;
  checkpoint: Checkpoint | undefined;
  after: string | undefined;
}

/** Gathers a pull's pages. On a bad signal it asks for smaller ones, and resumes where it was. */
export class Puller {
  pageSize = FULL_PAGE;
  private unfinished: { from: Checkpoint | undefined; progress: Progress } | undefined;

  constructor(
    private readonly api: Api,
    private readonly tourId: string,
  ) {}

  async pull(from: Checkpoint | undefined): Promise<Pulled> {
    const resumed = this.unfinished?.from === from ? this.unfinished?.progress : undefined;
    const progress = resumed ?? {
      changes: new Map(),
      reset: false,
      checkpoint: from,
      after: undefined,
    };
    this.unfinished = { from, progress };
    try {
      const checkpoint = await this.gather(progress);
      this.unfinished = undefined;
      const changes = [...progress.changes];
      const rows = changes.flatMap(([, row]) => row ?? []);
      const gone = changes.flatMap(([id, row]) => (row ? [] : id));
      return { rows, gone, reset: progress.reset, checkpoint };
    } catch (error) {
      if (failedWith(error, 'slow')) this.pageSize = Math.max(this.pageSize >> 2, SMALLEST_PAGE);
      throw error;
    }
  }

  private async gather(progress: Progress): Promise<Checkpoint> {
    for (;;) {
      const { checkpoint, after } = progress;
      const page = await this.api.call(pullChanges, {
        params: { id: this.tourId },
        query: {
          ...checkpoint,
          version: checkpoint?.version.toString(),
          after,
          limit: String(this.pageSize),
        },
      });
      if (page.reset) progress.changes.clear();
      for (const row of page.rows) progress.changes.set(row.id, row);
      for (const id of page.gone) progress.changes.set(id, null);
      progress.reset ||= page.reset;
      progress.checkpoint = page.checkpoint;
      progress.after = page.next ?? undefined;
      if (!page.next) return page.checkpoint;
    }
  }
}

import { commandRoute } from '@tto/model/api/tours';
import type { Api } from './api';
import { journalPrefix } from './names';
import { Observable } from './observable';
import type { Journal } from './storage/journal';

const AT_ONCE = 1000;

/** The one write that may wait for a signal: which notices have been read. */
export class ReceiptQueue extends Observable<{ waiting: readonly string[] }> {
  private readonly name: string;
  private disk: Promise<unknown>;
  private sending = false;
  private closed = false;

  constructor(
    private readonly tour: { id: string; refresh(): Promise<void> },
    private readonly api: Api,
    private readonly journal: Journal,
  ) {
    super({ waiting: [] });
    this.name = `${journalPrefix(api.connection)}receipts ${tour.id}`;
    this.disk = journal.read(this.name).then(
      ({ entries }) => this.set({ waiting: entries.at(-1)?.split(' ').filter(Boolean) ?? [] }),
      () => undefined,
    );
  }

  async markRead(noticeIds: string[]): Promise<void> {
    await this.change((waiting) => [...new Set([...waiting, ...noticeIds])]);
    await this.send();
  }

  /** Does nothing if it fails: the next pull that gets through calls it again. */
  async send(): Promise<void> {
    await this.disk;
    if (this.sending) return;
    this.sending = true;
    try {
      while (this.state.waiting.length > 0 && !this.closed) {
        const noticeIds = this.state.waiting.slice(0, AT_ONCE);
        await this.api.call(commandRoute('notice.mark'), {
          params: { id: this.tour.id },
          body: { noticeIds, as: 'read' },
        });
        // They stay in the queue until the rows say the same, or they would flash up as unread.
        await this.tour.refresh();
        await this.change((waiting) => waiting.filter((id) => !noticeIds.includes(id)));
      }
    } catch {
      // They wait.
    }
    this.sending = false;
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.disk;
  }

  drop(): Promise<void> {
    return this.journal.remove(this.name);
  }

  private change(next: (waiting: readonly string[]) => string[]): Promise<unknown> {
    return (this.disk = this.disk
      .then(async () => {
        if (this.closed) return;
        this.set({ waiting: next(this.state.waiting) });
        await this.journal.replace(this.name, this.state.waiting.join(' '));
      })
      .catch(() => undefined));
  }
}

import { commandRoute } from '@tto/model/api/tours';
import type { CommandInputs, CommandName } from '@tto/model/commands';
import { sameCheckpoint, type Frame } from '@tto/model/protocol';
import { MINUTE_MS } from '@tto/model/time';
import { RowSet } from '@tto/model/tour-rows';
import { ApiError, failedWith, type Api } from './api';
import { Backoff } from './backoff';
import type { Batch, Cache, Mark } from './cache';
import type { Device } from './device';
import { Observable } from './observable';
import { Puller, type Pulled } from './pull';
import { ReceiptQueue } from './receipt-queue';
import { TourFiles } from './tour-files';
import { TourSocket } from './tour-socket';

export interface TourStatus {
  /** `missing`: nothing is cached yet. `gone`: the tour was deleted, or this user is not in it. */
  phase: 'opening' | 'missing' | 'ready' | 'gone';
  /** When the device was last known to be level with the server. */
  syncedAt: number | null;
  /** Changes whenever the rows may have. */
  checkpoint?: string;
}

/** This device's copy of one tour. Only the server's rows enter it, never a form's. */
export class LiveTour extends Observable<TourStatus> {
  readonly rows = new RowSet();
  readonly puller: Puller;
  readonly files: TourFiles;
  readonly receipts: ReceiptQueue;
  private mark: Mark | undefined;
  /** Frames and pulls take turns, so each starts from the checkpoint that the last one left. */
  private turn: Promise<unknown>;
  private waitingPull: Promise<void> | undefined;
  private socket: TourSocket | undefined;
  private watchers = 0;
  private closed = false;
  private unfollow: (() => void) | undefined;
  private unanswered: { request: string; key: string } | undefined;
  private readonly backoff = new Backoff(() => void this.refresh());

  constructor(
    readonly id: string,
    private readonly api: Api,
    private readonly cache: Cache,
    private readonly device: Device,
  ) {
    super({ phase: 'opening', syncedAt: null });
    this.puller = new Puller(api, id);
    this.files = new TourFiles(this, api, device);
    this.receipts = new ReceiptQueue(this, api, device.journal);
    this.turn = cache
      .follow(id, (batch) => this.received(batch))
      .then((unfollow) => (this.unfollow = unfollow));
  }

  /** Keeps the tour live until the returned function is called. */
  watch(): () => void {
    this.watchers += 1;
    if (!this.closed) {
      this.socket ??= new TourSocket(this.device, this.api.connection, this.id, {
        onFrame: (frame) => void this.inTurn(() => this.takeFrame(frame)),
        onDoubt: () => void this.refresh(),
      });
    }
    void this.refresh();
    return () => {
      this.watchers -= 1;
      if (this.watchers === 0) this.disconnect();
    };
  }

  /** For when the app returns to the foreground, or the signal does. */
  wake(): void {
    if (!this.socket) return;
    this.backoff.reset();
    this.socket.reconnect();
    void this.refresh();
  }

  /** Pulls. It never rejects: a failure shows in the API's reach, and is tried again. */
  refresh(): Promise<void> {
    return (this.waitingPull ??= this.inTurn(() => {
      this.waitingPull = undefined;
      return this.pull();
    }));
  }

  /** Ends once the change is in `rows`, or else on its way there. */
  async run<Name extends CommandName>(name: Name, input: CommandInputs[Name]): Promise<void> {
    // The same request again is a retry, and gets the first one's answer if that got through.
    const request = JSON.stringify([name, input]);
    if (this.unanswered?.request !== request)
      this.unanswered = { request, key: this.device.newId() };
    const options = { params: { id: this.id }, body: input, idempotencyKey: this.unanswered.key };
    try {
      const { version } = await this.api.call(commandRoute<CommandName>(name), options);
      this.unanswered = undefined;
      await this.inTurn(async () => {
        if ((this.mark?.checkpoint.version ?? 0) < version) await this.pull();
      });
    } catch (error) {
      const refreshed = this.refresh();
      // After a refusal the form shows what the server now holds.
      if (error instanceof ApiError && !failedWith(error, 'offline', 'slow')) await refreshed;
      throw error;
    }
  }

  /** Ends once nothing more will be written to the device. */
  async close(): Promise<void> {
    this.closed = true;
    this.disconnect();
    this.unfollow?.();
    await Promise.all([this.files.close(), this.receipts.close()]);
  }

  private disconnect(): void {
    this.socket?.close();
    this.socket = undefined;
    this.backoff.reset();
  }

  private inTurn(step: () => Promise<void>): Promise<void> {
    const done = this.turn.then(() => (this.closed ? undefined : step()));
    this.turn = done.catch(() => undefined);
    return done;
  }

  private async pull(): Promise<void> {
    try {
      await this.apply(await this.puller.pull(this.mark?.checkpoint));
      this.backoff.reset();
      // The server can be reached, so this is the moment for what has been waiting.
      void this.files.tend();
      void this.receipts.send();
    } catch (error) {
      if (failedWith(error, 'notFound')) await this.forget();
      else if (this.socket) this.backoff.failed();
    }
  }

  private async takeFrame(frame: Frame): Promise<void> {
    const { to } = frame;
    const at = this.mark?.checkpoint;
    if (!at || !sameCheckpoint({ ...at, version: to.version }, to)) return this.pull();
    if (to.version < at.version) return;
    if (to.version === at.version)
      return this.apply({ rows: [], gone: [], checkpoint: to, reset: false });
    if (frame.type === 'at' || frame.from > at.version) return this.pull();
    return this.apply({ ...frame, checkpoint: to, reset: false });
  }

  private async apply({ rows, gone, reset, checkpoint }: Pulled): Promise<void> {
    if (this.closed) return;
    const syncedAt = this.device.now();
    const minute = (instant = 0): number => Math.floor(instant / MINUTE_MS);
    const isNews = reset || !sameCheckpoint(this.mark?.checkpoint, checkpoint);
    // "Last synced" shows minutes, so a heartbeat within the same one is not worth a write.
    if (!isNews && minute(syncedAt) === minute(this.mark?.syncedAt)) return;

    const kept = new Set(rows.map((row) => row.id));
    const dropped = reset ? [...this.rows.values()].map((row) => row.id) : gone;
    await this.cache.apply(this.id, {
      rows,
      gone: dropped.filter((id) => !kept.has(id) && this.rows.find(id)),
      mark: { checkpoint, syncedAt },
    });
  }

  private received({ rows, gone, mark }: Batch): void {
    for (const id of gone) this.rows.delete(id);
    for (const row of rows) this.rows.put(row);
    this.mark = mark ?? this.mark;
    if (this.mark) void this.files.tend();
    this.set({
      phase: this.mark ? 'ready' : 'missing',
      syncedAt: this.mark?.syncedAt ?? null,
      checkpoint: JSON.stringify(this.mark?.checkpoint),
    });
  }

  private async forget(): Promise<void> {
    await this.close();
    await Promise.all([this.cache.drop(this.id), this.files.drop(), this.receipts.drop()]);
    for (const { id } of [...this.rows.values()]) this.rows.delete(id);
    this.set({ phase: 'gone', syncedAt: null });
  }
}

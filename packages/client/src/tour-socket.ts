import { frame, HEARTBEAT_MS, type Frame } from '@tto/model/protocol';
import * as v from 'valibot';
import type { Connection } from './api';
import { Backoff } from './backoff';
import type { Device } from './device';

const frameText = v.pipe(v.string(), v.parseJson(), frame);

/** Keeps one tour's socket open, for as long as it is not closed. */
export class TourSocket {
  private socket: { close(): void } | undefined;
  private silence: ReturnType<typeof setTimeout> | undefined;
  private readonly backoff = new Backoff(() => this.connect());

  /** `onDoubt` is called whenever frames may have been missed. */
  constructor(
    private readonly device: Device,
    private readonly connection: Connection,
    private readonly tourId: string,
    private readonly events: { onFrame(frame: Frame): void; onDoubt(): void },
  ) {
    this.connect();
  }

  /** A socket that slept with its phone may look open and be dead. */
  reconnect(): void {
    this.close();
    this.connect();
  }

  close(): void {
    this.backoff.reset();
    this.hangUp();
  }

  private connect(): void {
    const { serverUrl, token, userId } = this.connection;
    const url = `${serverUrl.replace(/^http/, 'ws')}/tours/${this.tourId}/socket?user=${userId}`;
    const socket = this.device.openSocket(url, token, {
      onMessage: (text) => this.socket === socket && this.heard(text),
      onClose: () => this.socket === socket && this.lost(),
    });
    this.socket = socket;
    this.expectHeartbeat();
  }

  private heard(text: string): void {
    this.backoff.reset();
    this.expectHeartbeat();
    const parsed = v.safeParse(frameText, text);
    if (parsed.success) this.events.onFrame(parsed.output);
    else this.events.onDoubt();
  }

  private lost(): void {
    this.hangUp();
    this.backoff.failed();
    this.events.onDoubt();
  }

  private expectHeartbeat(): void {
    clearTimeout(this.silence);
    this.silence = setTimeout(() => this.lost(), 2 * HEARTBEAT_MS);
  }

  private hangUp(): void {
    const { socket } = this;
    this.socket = undefined;
    clearTimeout(this.silence);
    socket?.close();
  }
}

/** A phone, as far as Node can be one: the real client on real SQLite, with a network to break. */
import { randomUUID } from 'node:crypto';
import { Account } from '@tto/client/account';
import type { Device } from '@tto/client/device';
import { memoryJournal } from '../../../packages/client/test/sqlite';
import { WebSocket } from 'ws';
import type { TestServer } from './harness';

export class TestDevice implements Device {
  name = 'Test phone';
  journal = memoryJournal();
  kept = new Map<string, Uint8Array<ArrayBuffer>>();
  files: Device['files'] = {
    names: async () => [...this.kept.keys()],
    read: async (name) => this.kept.get(name),
    write: async (name, bytes) => void this.kept.set(name, bytes),
    remove: async (name) => void this.kept.delete(name),
  };
  token: string | null = null;
  timeoutMs = 50_000;
  offline = false;
  /** Every frame and reply that reached the device, as text. */
  heard: string[] = [];
  sockets = new Set<WebSocket>();
  /** Stands between the client and the network. */
  intercept: typeof fetch = (url, init) => fetch(url, init);
  dropsFrame: (text: string) => boolean = () => false;
  account!: Account;

  constructor(private readonly server: TestServer) {}

  tokenStore = {
    read: async () => this.token,
    write: async (token: string | null) => void (this.token = token),
  };
  newId = () => randomUUID();
  now = () => this.server.now;

  fetch: typeof fetch = async (url, init) => {
    if (this.offline) throw new TypeError('Network request failed');
    const response = await this.intercept(url, init);
    this.heard.push(await response.clone().text());
    return response;
  };

  openSocket: Device['openSocket'] = (url, token, { onMessage, onClose }) => {
    if (this.offline) {
      queueMicrotask(onClose);
      return { close() {} };
    }
    const socket = new WebSocket(url, { headers: { authorization: `Bearer ${token}` } });
    this.sockets.add(socket);
    socket.on('error', () => {});
    socket.on('close', () => (this.sockets.delete(socket), onClose()));
    socket.on('message', (data) => {
      const text = String(data);
      this.heard.push(text);
      if (!this.dropsFrame(text)) onMessage(text);
    });
    return { close: () => socket.terminate() };
  };

  get session() {
    return this.account.state.session!;
  }

  /** Starts the app; a second time, it is killed first and has only its disk. */
  async launch() {
    await this.quit();
    this.account = new Account(this, this.server.url);
    await this.account.start();
    return this;
  }

  async quit() {
    await this.account?.state.session?.close();
  }

  async signIn(email: string) {
    if (!this.account) await this.launch();
    await this.account.signIn({ provider: 'email', email, code: await this.server.codeFor(email) });
    return this;
  }

  async open(tourId: string) {
    const tour = this.session.tour(tourId);
    tour.watch();
    await tour.refresh();
    return tour;
  }

  setOffline(offline: boolean) {
    this.offline = offline;
    if (offline) for (const socket of this.sockets) socket.terminate();
    else this.account.wake();
  }

  async disk() {
    const names = await this.journal.names();
    const journals = await Promise.all(names.map((name) => this.journal.read(name)));
    return journals.flatMap(({ entries }) => entries).join('\n');
  }
}

import type { Journal } from './storage/journal';

export interface SocketEvents {
  onMessage(text: string): void;
  onClose(): void;
}

/** Whole files, by names that hold only letters, digits, dashes and underscores. */
export interface FileShelf {
  names(): Promise<string[]>;
  read(name: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(name: string): Promise<void>;
}

/** What the client needs from the phone or browser that it runs on. */
export interface Device {
  /** "Chrome on Android": shown in the list of sign-ins. */
  name: string;
  journal: Journal;
  files: FileShelf;
  /** Null in a browser, where the server keeps the token in a cookie. */
  tokenStore: { read(): Promise<string | null>; write(token: string | null): Promise<void> } | null;
  openSocket(url: string, token: string | null, events: SocketEvents): { close(): void };
  newId(): string;
  now(): number;
  fetch?: typeof fetch;
  timeoutMs?: number;
}

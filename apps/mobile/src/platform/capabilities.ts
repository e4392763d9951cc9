/** The types that each phone module shares with its `.web` twin. */
import type { Device } from '@tto/client/device';

/** False when the device would not take the text. */
export type CopyText = (text: string) => Promise<boolean>;

export type OnWake = (listener: () => void) => () => void;

export type DeviceParts = Pick<
  Device,
  'name' | 'journal' | 'files' | 'tokenStore' | 'openSocket' | 'newId'
> & {
  /** Empty when a phone's build names none. */
  defaultServer: string;
};

/** Null where the device has no share sheet. */
export type ShareLink = ((url: string) => Promise<void>) | null;

export interface PickedFile {
  name: string;
  size: number;
  mimeType: string;
  /** What this platform's XMLHttpRequest takes to send the file. */
  body: Blob | { uri: string };
  base64(): Promise<string>;
}

/** Null on cancel. A browser may never report a cancel, so nothing should wait on this. */
export type PickFile = () => Promise<PickedFile | null>;

/**
 * Has the browser ask before the page is closed, and turns its Back button into a call to `onBack`.
 * Returns the function that stops both.
 */
export type GuardPage = (onBack: () => void) => () => void;

export type SetPageTitle = (title: string) => void;

export type Way = 'call' | 'sms' | 'email';

export type Dial = Record<Way, (to: string) => Promise<unknown>> & {
  abilities(): Promise<Record<Way, boolean>>;
};

export type ShareFile = (file: {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}) => Promise<void>;

/** `unavailable`: this device, browser or address cannot take pushes at all. */
export type PushPermission = 'granted' | 'denied' | 'unasked' | 'unavailable';

export interface Push {
  permission(): Promise<PushPermission>;
  /** Must follow a tap, or iOS refuses. */
  ask(): Promise<void>;
  subscribe(
    webPushKey: string,
  ): Promise<{ token: string; keys?: { p256dh: string; auth: string } }>;
  /** Takes effect with no signal, where telling the server would not. */
  unsubscribe(): Promise<void>;
  /** Calls back with the page of each push that is tapped. */
  onOpen(listener: (url: string) => void): () => void;
  /** Null in a browser, which lets no page open its settings. */
  openSettings: (() => Promise<void>) | null;
}

export interface StreetsProps {
  styleUrl: string;
  centre: { lat: number; lng: number };
  zoom: number;
  onReady(): void;
  onFail(): void;
}

/** Calls back with a step of zoom, and the pointer's offset from the middle of the view. */
export type OnWheel = (
  view: unknown,
  listener: (zoomBy: number, at: { x: number; y: number }) => void,
) => () => void;

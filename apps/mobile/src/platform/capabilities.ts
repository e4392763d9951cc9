/** The types that each phone module shares with its `.web` twin. */
import type { Device } from '@tto/client/device';

/** False when the device would not take the text. */
export type CopyText = (text: string) => Promise<boolean>;

export type OnWake = (listener: () => void) => () => void;

export type DeviceParts = Pick<
  Device,
  'name' | 'journal' | 'tokenStore' | 'openSocket' | 'newId'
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
  uri: string;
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

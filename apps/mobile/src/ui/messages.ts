/** Toasts and questions, which any code can raise. `Overlays` shows them. */
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Messages {
  toast: string | null;
  question: (Question & { answer(yes: boolean): void }) | null;
  /** The last is on top, and is the one that shows them. */
  hosts: string[];
}

const TOAST_MS = 4000;

let messages: Messages = { toast: null, question: null, hosts: [] };
let toastTimer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function set(change: Partial<Messages>): void {
  messages = { ...messages, ...change };
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useMessages(): Messages {
  return useSyncExternalStore(subscribe, () => messages);
}

export function addHost(id: string): () => void {
  set({ hosts: [...messages.hosts, id] });
  return () => set({ hosts: messages.hosts.filter((host) => host !== id) });
}

export function toast(text: string): void {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => set({ toast: null }), TOAST_MS);
  set({ toast: text });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Our own, because Alert.alert does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  messages.question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      set({ question: null });
      resolve(yes);
    };
    set({ question: { ...question, answer } });
  });
}

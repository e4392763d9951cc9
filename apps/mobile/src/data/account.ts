import { Account, type AccountState } from '@tto/client/account';
import type { Reach } from '@tto/client/api';
import type { Observable } from '@tto/client/observable';
import type { Session } from '@tto/client/session';
import type { User } from '@tto/model/api/account';
import { createContext, use, useSyncExternalStore } from 'react';
import { device } from '@/platform/device';

export const account = new Account({ ...device, now: () => Date.now() }, device.defaultServer);

// At once, so that the cache opens while the first page is still loading.
void account.start();

export const { newId } = device;

/** `pick` must return part of the state, and nothing newly made. */
export function useObserved<State extends object, Part>(
  source: Observable<State>,
  pick: (state: State) => Part,
): Part {
  return useSyncExternalStore(source.subscribe, () => pick(source.state));
}

export function useAccount(): AccountState {
  return useObserved(account, (state) => state);
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen must be under the signed-in layout');
  return session;
}

export function useUser(): User {
  return useObserved(useSession(), (state) => state.user);
}

export function useReach(): Reach {
  return useObserved(useSession().api, (state) => state.reach);
}

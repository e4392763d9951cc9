/** The React edge of the open tour. */
import type { LiveTour } from '@tto/client/live-tour';
import { mayRun } from '@tto/model/access';
import type { CommandName } from '@tto/model/commands';
import type { Kind } from '@tto/model/entity';
import type { Row } from '@tto/model/rows';
import type { TourRows } from '@tto/model/tour-rows';
import { createContext, use, useSyncExternalStore } from 'react';
import { useObserved } from './account';

export interface OpenTour {
  live: LiveTour;
  tour: Row<'tour'>;
  me: Row<'membership'>;
  /** The address of one of the tour's pages. */
  to(page: string): string;
}

export const TourContext = createContext<OpenTour | null>(null);

export function useTour(): OpenTour {
  const open = use(TourContext);
  if (!open) throw new Error('This screen must be under a tour’s layout');
  return open;
}

export function useRows<K extends Kind>(kind: K): readonly Row<K>[] {
  const { live } = useTour();
  return useSyncExternalStore(live.subscribe, () => live.rows.all(kind));
}

export function useRow<K extends Kind>(kind: K, id: string | null | undefined): Row<K> | undefined {
  const { live } = useTour();
  return useSyncExternalStore(live.subscribe, () => live.rows.get(kind, id));
}

/** For rules that read several kinds. It renders again whenever the tour's version moves. */
export function useTourRows(): TourRows {
  const { live } = useTour();
  useObserved(live, (state) => state.checkpoint);
  return live.rows;
}

export function useMay(command: CommandName): boolean {
  return mayRun(useTour().me, command);
}

export function useSyncStatus(): { syncedAt: number | null } {
  return { syncedAt: useObserved(useTour().live, (state) => state.syncedAt) };
}

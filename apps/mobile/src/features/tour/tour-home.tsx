import type { LiveTour } from '@tto/client/live-tour';
import { todayOf } from '@tto/model/tour-days';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useObserved } from '@/data/account';
import { useTour } from '@/data/tour';
import { useNow } from '@/data/use-now';

/** Leads to today's day while the tour is under way, and otherwise to its dates. */
export function ToToday({ live }: { live: LiveTour }): ReactNode {
  const phase = useObserved(live, (state) => state.phase);
  const today = todayOf(live.rows.all('showDate'), useNow());
  if (phase === 'opening') return null;
  const page = today?.onTour ? `dates/${today.nearest.id}` : 'dates';
  return <Redirect href={`/t/${live.id}/${phase === 'ready' ? page : ''}`} />;
}

export function TourHome(): ReactNode {
  return <ToToday live={useTour().live} />;
}

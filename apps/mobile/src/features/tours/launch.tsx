import { addDays, dateAtUtc } from '@tto/model/calendar';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useObserved, useReach, useSession } from '@/data/account';
import { useNow } from '@/data/use-now';
import { ToToday } from '@/features/tour/tour-home';
import { Waiting } from '@/ui/empty-state';

/** During a tour the app opens on it, with no tap. */
export function Launch(): ReactNode {
  const today = dateAtUtc(useNow());
  const session = useSession();
  const tours = useObserved(session, (state) => state.tours);
  // Just after signing in, the list is still on its way.
  if (useReach() === 'online' && !tours) return <Waiting />;
  // A day's slack at each end, since only the tour itself knows its zones.
  const underWay = (tours ?? []).filter(
    ({ startDate, endDate }) =>
      startDate && endDate && startDate <= addDays(today, 1) && addDays(today, -1) <= endDate,
  );
  const [tour, another] = underWay.some(({ sample }) => !sample)
    ? underWay.filter(({ sample }) => !sample)
    : underWay;
  return tour && !another ? (
    <ToToday live={session.tour(tour.id)} />
  ) : (
    <Redirect href="/my-tours" />
  );
}

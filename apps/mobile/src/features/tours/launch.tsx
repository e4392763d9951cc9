import { addDays, dateAtUtc } from '@tto/model/calendar';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useObserved, useReach, useSession } from '@/data/account';
import { useNow } from '@/data/use-now';
import { Waiting } from '@/ui/empty-state';

/** During a tour the app opens on it, with no tap. */
export function Launch(): ReactNode {
  const today = dateAtUtc(useNow());
  const tours = useObserved(useSession(), (state) => state.tours);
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
  return <Redirect href={tour && !another ? `/t/${tour.id}` : '/my-tours'} />;
}

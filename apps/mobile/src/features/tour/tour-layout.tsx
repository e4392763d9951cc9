import { t } from '@lingui/core/macro';
import type { LiveTour } from '@tto/client/live-tour';
import { membershipOf } from '@tto/model/access';
import { Stack, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useObserved, useReach, useSession, useUser } from '@/data/account';
import { TourContext } from '@/data/tour';
import { ReadOnArrival } from '@/features/notifications/unread';
import { Button } from '@/ui/button';
import { EmptyState, Waiting } from '@/ui/empty-state';
import { InfoIcon, WifiOffIcon } from '@/ui/icons';
import { Column, Line } from '@/ui/layout';
import { useWide } from '@/ui/theme';
import { TourRail } from './tour-navigation';

export function TourLayout(): ReactNode {
  const session = useSession();
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const live = useMemo(() => session.tour(tourId), [session, tourId]);
  const userId = useUser().id;
  const tour = useObserved(live, () => live.rows.get('tour', tourId));
  const me = useObserved(live, () => membershipOf(live.rows, userId));
  const wide = useWide();
  useEffect(() => live.watch(), [live]);
  const open = useMemo(
    () => tour && me && { live, tour, me, to: (page: string) => `/t/${live.id}/${page}` },
    [live, tour, me],
  );

  if (!open) return <Unopened live={live} />;
  return (
    <TourContext value={open}>
      <ReadOnArrival />
      <Line grow gap={0} style={{ alignItems: 'stretch' }}>
        {wide && <TourRail />}
        <Column grow role="main">
          <Stack screenOptions={{ headerShown: false }} />
        </Column>
      </Line>
    </TourContext>
  );
}

function Unopened({ live }: { live: LiveTour }): ReactNode {
  const phase = useObserved(live, (state) => state.phase);
  const online = useReach() === 'online';
  if (phase === 'opening') return null;
  if (phase !== 'gone' && online) return <Waiting label={t`Fetching the tour…`} />;
  const state =
    phase === 'gone'
      ? {
          icon: InfoIcon,
          title: t`You are not in this tour`,
          message: t`It was deleted, or you are no longer part of it. Nothing of it is left on this device.`,
        }
      : {
          icon: WifiOffIcon,
          title: t`This tour is not on this device yet`,
          message: t`It will open as soon as there is a signal.`,
        };
  return (
    <EmptyState {...state}>
      <Button label={t`My tours`} variant="primary" href="/my-tours" />
    </EmptyState>
  );
}

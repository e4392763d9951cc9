import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTour } from '@/data/tour';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { ListIcon } from '@/ui/icons';
import { Row } from '@/ui/row';
import { Screen, type ScreenProps } from '@/ui/screen';
import { useWide } from '@/ui/theme';
import { usePages } from './pages';

export function MoreScreen(): ReactNode {
  const { tour, to } = useTour();
  return (
    <Screen title={t`More`} subtitle={tour.name}>
      <Card>
        {usePages().rest.map(({ path, label, icon, count }) => (
          <Row
            key={path}
            href={to(path)}
            title={label}
            icon={icon}
            trailing={count ? <Badge label={String(count)} tone="accent" /> : undefined}
          />
        ))}
      </Card>
      <Card>
        <Row
          href="/my-tours"
          onPress={() => router.dismissTo('/my-tours')}
          title={t`My tours`}
          icon={ListIcon}
        />
      </Card>
    </Screen>
  );
}

/** A page that a phone reaches from More, and a wide screen from its rail. */
export function MorePage(props: ScreenProps): ReactNode {
  const { to } = useTour();
  return (
    <Screen
      {...props}
      back={useWide() ? undefined : { label: t`More`, onPress: () => router.navigate(to('more')) }}
    />
  );
}

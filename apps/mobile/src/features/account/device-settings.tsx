import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { preferences, usePreference, type Preferences } from '@/data/preferences';
import { PushBanner } from '@/features/notifications/push-banner';
import { usePush } from '@/features/notifications/push-state';
import { Card, Padded, Section } from '@/ui/card';
import { Choice, Switch } from '@/ui/choices';

export function DeviceSettings(): ReactNode {
  const { status, turn } = usePush();
  const blocked = status === 'denied' || status === 'unavailable';
  return (
    <Section title={t`This device`}>
      {(blocked || status === 'failed') && <PushBanner />}
      <Card>
        <Padded>
          <Switch
            label={t`Notifications`}
            hint={t`The inbox works either way.`}
            value={status === 'on'}
            disabled={blocked}
            onChange={turn}
          />
        </Padded>
        <Padded>
          <Choice<Preferences['mapsApp']>
            label={t`Navigate with`}
            value={usePreference('mapsApp')}
            options={[
              { value: 'system', label: t`Default` },
              { value: 'apple', label: t`Apple Maps` },
              { value: 'google', label: t`Google Maps` },
              { value: 'waze', label: t`Waze` },
            ]}
            onChange={(mapsApp) => preferences.change({ mapsApp })}
          />
        </Padded>
        <Padded>
          <Choice<Preferences['theme']>
            label={t`Theme`}
            value={usePreference('theme')}
            options={[
              { value: 'system', label: t`As the system` },
              { value: 'light', label: t`Light` },
              { value: 'dark', label: t`Dark` },
            ]}
            onChange={(theme) => preferences.change({ theme })}
          />
        </Padded>
      </Card>
    </Section>
  );
}

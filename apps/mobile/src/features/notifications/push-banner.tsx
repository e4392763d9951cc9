import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { push } from '@/platform/push';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { BellIcon, BellOffIcon } from '@/ui/icons';
import { usePush } from './push-state';

/** Says why this device will not ring, and what to do about it. */
export function PushBanner(): ReactNode {
  const { status, turn } = usePush();
  const { openSettings } = push;
  switch (status) {
    case 'unasked':
      return (
        <Banner icon={BellIcon} text={t`Hear of notices and cancellations when the app is closed.`}>
          <Button label={t`Turn on notifications`} variant="quiet" onPress={() => turn(true)} />
        </Banner>
      );
    case 'denied':
      return (
        <Banner
          kind="warning"
          icon={BellOffIcon}
          text={
            openSettings
              ? t`Notifications are blocked. Allow them for this app in your phone’s settings. The inbox still works.`
              : t`Notifications are blocked. Allow them in this site’s settings, beside the browser’s address bar. The inbox still works.`
          }
        >
          {openSettings && <Button label={t`Open settings`} onPress={openSettings} />}
        </Banner>
      );
    case 'unavailable':
      return (
        <Banner
          icon={BellOffIcon}
          text={
            openSettings
              ? t`This build of the app cannot get pushes. The inbox still works.`
              : t`This browser cannot get pushes here. They need an https address and, on an iPhone, the app on the Home Screen. The inbox still works.`
          }
        />
      );
    case 'failed':
      return (
        <Banner
          kind="warning"
          icon={BellOffIcon}
          text={t`This device could not be registered for pushes. The inbox still works.`}
        >
          <Button label={t`Try again`} onPress={() => turn(true)} />
        </Banner>
      );
    default:
      return null;
  }
}

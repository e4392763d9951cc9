import { t } from '@lingui/core/macro';
import { destinationOf } from '@tto/model/navigation';
import type { Row } from '@tto/model/rows';
import type { ReactNode } from 'react';
import { preferences } from '@/data/preferences';
import { openMaps } from '@/platform/navigate';
import { Button, type ButtonProps } from '@/ui/button';
import { NavigationIcon } from '@/ui/icons';
import { toast } from '@/ui/messages';

/** Hidden for a place with nothing to navigate by. */
export function NavigateButton({
  place,
  ...look
}: { place: Row<'place'> } & Pick<ButtonProps, 'variant' | 'iconOnly' | 'grow'>): ReactNode {
  const destination = destinationOf(place);
  if (!destination) return null;
  const { name } = place;
  return (
    <Button
      {...look}
      label={t`Navigate`}
      spoken={t`Navigate to ${name}`}
      icon={NavigationIcon}
      onPress={async () =>
        (await openMaps(destination, preferences.state.mapsApp)) ||
        toast(t`No maps app would open. Press and hold the address to copy it.`)
      }
    />
  );
}

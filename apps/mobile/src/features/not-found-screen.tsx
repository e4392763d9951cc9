import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Welcome } from '@/features/sign-in/welcome';
import { Button } from '@/ui/button';

export function NotFoundScreen(): ReactNode {
  return (
    <Welcome title={t`There is no such page`} message={t`The address may have been cut short.`}>
      <Button label={t`My tours`} variant="primary" href="/my-tours" />
    </Welcome>
  );
}

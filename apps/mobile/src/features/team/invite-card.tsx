import { t } from '@lingui/core/macro';
import { getInviteCode } from '@tto/model/api/tours';
import { joinLink } from '@tto/model/links';
import { useState, type ReactNode } from 'react';
import { useObserved, useReach, useSession } from '@/data/account';
import { useTour } from '@/data/tour';
import { useFetched } from '@/data/use-fetched';
import { Button, IconButton } from '@/ui/button';
import { Card, Padded } from '@/ui/card';
import { copy } from '@/ui/copyable-text';
import { CopyIcon, QrCodeIcon, RefreshCwIcon } from '@/ui/icons';
import { Column, Line } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { FieldNote } from '@/ui/text-field';
import { LoopbackBanner, SharedLink } from './shared-link';
import { useNewInviteCode } from './use-new-invite-code';
import { usePublicUrl } from './use-public-url';

export function InviteCard(): ReactNode {
  const { api } = useSession();
  const { live } = useTour();
  const replace = useNewInviteCode();
  const { url, loopbackOnly } = usePublicUrl();
  const [showing, setShowing] = useState(false);
  // The code is no row, and any command may have replaced it.
  const moment = `${useObserved(live, (state) => state.checkpoint)} ${useReach() === 'online'}`;
  const invite = useFetched(moment, () => api.call(getInviteCode, { params: { id: live.id } }));
  const code = invite.value?.code;

  return (
    <>
      {loopbackOnly && <LoopbackBanner />}
      <Card>
        <Padded>
          <Column gap={2} role="group" aria-label={t`Invite code`}>
            <Text variant="label" tone="muted">{t`Invite code`}</Text>
            <Text variant="display" selectable style={{ letterSpacing: 4 }}>
              {code ?? '······'}
            </Text>
            <FieldNote hint={t`Anyone who has it can join as a member.`} error={invite.error} />
          </Column>
          <Line wrap>
            <Button
              label={t`QR code`}
              icon={QrCodeIcon}
              disabled={!code}
              onPress={() => setShowing(true)}
            />
            <Button
              label={t`Copy link`}
              icon={CopyIcon}
              disabled={!code}
              onPress={() => code && copy(joinLink(url, code))}
            />
            <IconButton
              label={t`New code`}
              icon={RefreshCwIcon}
              disabled={!code}
              onPress={replace}
            />
          </Line>
        </Padded>
      </Card>
      {showing && code && (
        <Sheet title={t`Scan to join`} onClose={() => setShowing(false)}>
          <SharedLink url={joinLink(url, code)} />
        </Sheet>
      )}
    </>
  );
}

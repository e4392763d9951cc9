import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { useReach } from '@/data/account';
import { useRow, useTour } from '@/data/tour';
import { useTask } from '@/data/use-task';
import { joinParts } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Line } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { placesText, requestLook } from './words';

export function DecisionSheet({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const { live } = useTour();
  const request = useRow('invitationRequest', id);
  const offline = useReach() === 'offline';
  const [reply, setReply] = useState('');
  const task = useTask();
  if (!request) return null;
  const decide = (status: 'approved' | 'declined') => () =>
    task.run(() => live.run('invitation.decide', { id, status, reply }).then(onClose));
  const disabled = offline || task.busy || request.status !== 'pending';
  return (
    <Sheet
      title={request.guestName}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            label={t`Decline`}
            variant="danger"
            disabled={disabled}
            onPress={decide('declined')}
          />
          <Button
            grow
            label={t`Approve`}
            variant="primary"
            disabled={disabled}
            onPress={decide('approved')}
          />
        </>
      }
    >
      <Line>
        <Badge {...requestLook(request.status)} />
        <Text tone="muted">{joinParts(placesText(request.places), request.note)}</Text>
      </Line>
      <TextField
        label={t`Reply (optional)`}
        multiline
        value={reply}
        onChangeText={setReply}
        error={offline ? t`You're offline` : task.error}
      />
    </Sheet>
  );
}

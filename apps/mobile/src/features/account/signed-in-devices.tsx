import { t } from '@lingui/core/macro';
import { endSignIn, listSignIns } from '@tto/model/api/account';
import type { ReactNode } from 'react';
import { useReach, useSession } from '@/data/account';
import { useFetched } from '@/data/use-fetched';
import { useTask } from '@/data/use-task';
import { formatDate } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card, Section } from '@/ui/card';
import { SmartphoneIcon } from '@/ui/icons';
import { confirm } from '@/ui/messages';
import { Row } from '@/ui/row';
import { FieldNote } from '@/ui/text-field';

export function SignedInDevices(): ReactNode {
  const { api } = useSession();
  const signIns = useFetched(useReach(), () => api.call(listSignIns));
  const task = useTask();

  async function end(id: string, name: string): Promise<void> {
    const question = {
      title: t`Sign out ${name}?`,
      message: t`It drops your tours and files as soon as it has a signal.`,
      confirmLabel: t`Sign it out`,
      danger: true,
    };
    if (await confirm(question))
      await task.run(() => api.call(endSignIn, { params: { id } }).then(signIns.reload));
  }

  return (
    <Section title={t`Signed-in devices`}>
      <Card>
        {signIns.value?.map(({ id, device, createdAt, current }) => {
          const [name, since] = [device || t`Unnamed device`, formatDate(createdAt.slice(0, 10))];
          return (
            <Row
              key={id}
              icon={SmartphoneIcon}
              title={name}
              subtitle={t`Since ${since}`}
              trailing={current && <Badge label={t`This device`} />}
              actions={
                !current && (
                  <Button
                    label={t`Sign out`}
                    spoken={t`Sign out ${name}`}
                    onPress={() => end(id, name)}
                  />
                )
              }
            />
          );
        })}
      </Card>
      <FieldNote error={signIns.error ?? task.error} />
    </Section>
  );
}

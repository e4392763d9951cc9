import { t } from '@lingui/core/macro';
import type { Row as TourRow } from '@tto/model/rows';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useMay, useRow, useTour, useTourRows } from '@/data/tour';
import { useNow } from '@/data/use-now';
import { ContactRow, teamCard } from '@/features/contacts/contact-row';
import { Missing } from '@/features/forms/editor-route';
import { byName } from '@/features/team/names';
import { formatMoment, joinParts } from '@/i18n/format';
import { Card, Padded, Section } from '@/ui/card';
import { CopyableText } from '@/ui/copyable-text';
import { CheckIcon } from '@/ui/icons';
import { Progress } from '@/ui/progress';
import { Row } from '@/ui/row';
import { goBack, Screen } from '@/ui/screen';
import { noticeLook } from './words';

export function NoticeScreen(): ReactNode {
  const { to } = useTour();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [notice, rows, now, seesReceipts] = [
    useRow('notice', id),
    useTourRows(),
    useNow(),
    useMay('notice.send'),
  ];

  if (!notice) return <Missing />;
  const { title, detail } = noticeLook(rows, notice);
  return (
    <Screen
      title={title}
      subtitle={joinParts(detail, formatMoment(Date.parse(notice.sentAt), now))}
      back={{ label: t`Notifications`, onPress: () => goBack(to('notifications')) }}
    >
      {notice.body !== '' && (
        <Card>
          <Padded>
            <CopyableText>{notice.body}</CopyableText>
          </Padded>
        </Card>
      )}
      {seesReceipts && <Readers notice={notice} />}
    </Screen>
  );
}

function Readers({ notice }: { notice: TourRow<'notice'> }): ReactNode {
  const [rows, now] = [useTourRows(), useNow()];
  const people = byName(
    rows.all('noticeReceipt').flatMap(({ noticeId, recipientId, readAt }) => {
      const person = noticeId === notice.id && rows.get('membership', recipientId);
      return person ? { ...person, readAt } : [];
    }),
  );
  const waiting = people.filter(({ readAt }) => !readAt);
  const [read, all] = [people.length - waiting.length, people.length];
  return (
    <>
      <Progress label={t`Read by ${read} of ${all}`} share={read / (all || 1)} tone="good" />
      {waiting.length > 0 && (
        <Section title={t`Not read yet`}>
          <Card>
            {waiting.map((person) => (
              <ContactRow key={person.id} card={teamCard(person)} />
            ))}
          </Card>
        </Section>
      )}
      {read > 0 && (
        <Section title={t`Read`}>
          <Card>
            {people.map(
              ({ id, name, readAt }) =>
                readAt && (
                  <Row
                    key={id}
                    icon={CheckIcon}
                    title={name}
                    subtitle={formatMoment(Date.parse(readAt), now)}
                  />
                ),
            )}
          </Card>
        </Section>
      )}
    </>
  );
}

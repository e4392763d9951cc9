import { t } from '@lingui/core/macro';
import { takesRequests } from '@tto/model/invitations';
import type { Row as TourRow } from '@tto/model/rows';
import { hasPassed, inDateOrder } from '@tto/model/tour-days';
import { groupBy } from '@tto/model/tour-rows';
import { useState, type ReactNode } from 'react';
import { useMay, useRow, useRows, useTour } from '@/data/tour';
import { useNow } from '@/data/use-now';
import { useCommand } from '@/data/use-task';
import { dateLine } from '@/features/dates/words';
import { MorePage } from '@/features/tour/more-screen';
import { formatTime, joinParts } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { CardList } from '@/ui/card-list';
import { EmptyState } from '@/ui/empty-state';
import { PlusIcon, TicketIcon } from '@/ui/icons';
import { Column, Line } from '@/ui/layout';
import { confirm } from '@/ui/messages';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { DecisionSheet } from './decision-sheet';
import { placesText, requestLook } from './words';

type Request = TourRow<'invitationRequest'>;

export function InvitationsScreen(): ReactNode {
  const { to } = useTour();
  const now = useNow();
  const dates = inDateOrder(useRows('showDate'));
  const byDate = groupBy(useRows('invitationRequest'), ({ showDateId }) => showDateId);
  const [answering, setAnswering] = useState<string>();
  const open = dates.some((showDate) => takesRequests(showDate, now));
  const add = open && (
    <Button label={t`Request places`} icon={PlusIcon} variant="primary" href={to('request')} />
  );

  const comingFirst = [
    ...dates.filter((date) => !hasPassed(date, now)),
    ...dates.filter((date) => hasPassed(date, now)).reverse(),
  ];
  const sections = comingFirst.flatMap((showDate) => {
    const items = [...(byDate.get(showDate.id) ?? [])].sort((a, b) =>
      a.guestName.localeCompare(b.guestName),
    );
    const approved = items.reduce(
      (sum, { status, places }) => sum + (status === 'approved' ? places : 0),
      0,
    );
    return items.length > 0
      ? { title: joinParts(dateLine(showDate), approved > 0 && t`${approved} on the list`), items }
      : [];
  });

  return (
    <MorePage fixed title={t`Invitations`} actions={sections.length > 0 && add}>
      {sections.length === 0 ? (
        <EmptyState
          icon={TicketIcon}
          title={t`No guest requests yet`}
          message={
            open
              ? t`Ask for places for friends and family, and see the answer here.`
              : t`Requests open once the tour has a date to come.`
          }
        >
          {add}
        </EmptyState>
      ) : (
        <CardList
          sections={sections}
          renderItem={(request) => (
            <RequestRow request={request} onAnswer={() => setAnswering(request.id)} />
          )}
        />
      )}
      {answering && <DecisionSheet id={answering} onClose={() => setAnswering(undefined)} />}
    </MorePage>
  );
}

function RequestRow({ request, onAnswer }: { request: Request; onAnswer(): void }): ReactNode {
  const { me } = useTour();
  const run = useCommand();
  const mayDecide = useMay('invitation.decide');
  const { id, guestName, places, note, reply, status, requesterId } = request;
  const requester = useRow('membership', requesterId)?.name;
  const start = useRow('scheduleItem', request.showId)?.start;
  const mine = requesterId === me.id;

  async function cancel(): Promise<void> {
    const question = {
      title: t`Cancel this request?`,
      message: joinParts(guestName, placesText(places)),
      confirmLabel: t`Cancel request`,
      cancelLabel: t`Keep it`,
      danger: true,
    };
    if (await confirm(question)) await run('invitation.cancel', { id });
  }

  return (
    <Row
      title={guestName}
      subtitle={joinParts(
        placesText(places),
        start && formatTime(start),
        !mine && requester && t`asked by ${requester}`,
      )}
      trailing={<Badge {...requestLook(status)} />}
    >
      {note || reply || status === 'pending' ? (
        <Column gap={8} style={{ padding: 14, paddingTop: 0 }}>
          {note !== '' && (
            <Text variant="small" tone="muted">
              {note}
            </Text>
          )}
          {reply !== '' && <Text variant="small">{t`Reply: ${reply}`}</Text>}
          {status === 'pending' && (
            <Line wrap>
              {mayDecide && (
                <Button label={t`Answer`} spoken={t`Answer: ${guestName}`} onPress={onAnswer} />
              )}
              {mine && <Button label={t`Cancel request`} onPress={cancel} />}
            </Line>
          )}
        </Column>
      ) : null}
    </Row>
  );
}

import { t } from '@lingui/core/macro';
import type { Row as TourRow } from '@tto/model/rows';
import { scheduleOf } from '@tto/model/schedule';
import { memo, type ReactNode } from 'react';
import { useObserved } from '@/data/account';
import { useRow, useTour } from '@/data/tour';
import { formatTime, formatWeekday, joinParts } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { dateName, dateTitle, statusLook } from './words';

export function DayStamp({ date }: { date: string }): ReactNode {
  return (
    <Column gap={0} style={{ minWidth: 38, alignItems: 'center' }}>
      <Text variant="tiny" tone="muted">
        {formatWeekday(date).toUpperCase()}
      </Text>
      <Text variant="heading" figures>
        {Number(date.slice(8))}
      </Text>
    </Column>
  );
}

interface Props {
  showDate: TourRow<'showDate'>;
  today: boolean;
  highlighted: boolean;
  onOpen(id: string): void;
}

export const DateCard = memo(function DateCard({
  showDate,
  today,
  highlighted,
  onOpen,
}: Props): ReactNode {
  const { live, to } = useTour();
  const { id, date, status } = showDate;
  const venue = useRow('place', showDate.venueId);
  const showTimes = useObserved(live, () =>
    scheduleOf(live.rows.all('scheduleItem'), id)
      .flatMap(({ show, start }) => (show && start ? formatTime(start) : []))
      .join(', '),
  );
  return (
    <Row
      href={to(`dates/${id}`)}
      onPress={() => onOpen(id)}
      aria-current={today ? 'date' : undefined}
      leading={<DayStamp date={date} />}
      title={dateName(showDate)}
      subtitle={joinParts(dateTitle(showDate), venue?.name, showTimes)}
      struck={status === 'cancelled'}
      tone={status === 'cancelled' ? 'muted' : undefined}
      highlighted={highlighted}
      trailing={
        <Column gap={4} style={{ alignItems: 'flex-end' }}>
          {today && <Badge label={t`Today`} tone="accent" />}
          {!(today && status === 'confirmed') && <Badge {...statusLook(status)} />}
        </Column>
      }
    />
  );
});

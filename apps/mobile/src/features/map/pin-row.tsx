import { t } from '@lingui/core/macro';
import type { MapPin } from '@tto/model/map-pins';
import { fullAddress } from '@tto/model/navigation';
import type { ReactNode } from 'react';
import { useTour } from '@/data/tour';
import { DayStamp } from '@/features/dates/date-card';
import { statusLook } from '@/features/dates/words';
import { NavigateButton } from '@/features/places/navigate-button';
import { formatDayAndMonth, joinParts } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Line } from '@/ui/layout';
import { Row, type RowProps } from '@/ui/row';

export type Stop = Pick<MapPin, 'id' | 'kind' | 'place' | 'showDate' | 'date'>;

function look({ kind, place, date, showDate }: Stop): RowProps {
  const cancelled = kind === 'venue' && showDate?.status === 'cancelled';
  const subtitle = joinParts(
    formatDayAndMonth(date),
    kind === 'lodging' && t`Lodging`,
    cancelled && statusLook('cancelled').label,
    fullAddress(place),
  );
  return { leading: <DayStamp date={date} />, title: place.name, subtitle };
}

export function StopRow({ stop }: { stop: Stop }): ReactNode {
  const { to } = useTour();
  return (
    <Row
      {...look(stop)}
      href={stop.showDate && to(`dates/${stop.showDate.id}`)}
      actions={<NavigateButton place={stop.place} iconOnly />}
    />
  );
}

export function Callout({ stop, actions }: { stop: Stop; actions: ReactNode }): ReactNode {
  const { to } = useTour();
  return (
    <Row {...look(stop)} actions={actions}>
      <Line wrap style={{ padding: 12, paddingTop: 0 }}>
        {stop.showDate && (
          <Button grow label={t`Open day`} href={to(`dates/${stop.showDate.id}`)} />
        )}
        <NavigateButton grow place={stop.place} variant="primary" />
      </Line>
    </Row>
  );
}

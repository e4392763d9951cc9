import { t } from '@lingui/core/macro';
import { roomsOf, type Stay } from '@tto/model/personal-day';
import { instantOf, zoneLabel } from '@tto/model/time';
import type { ReactNode } from 'react';
import { useMay, useTour, useTourRows } from '@/data/tour';
import { NavigateButton } from '@/features/places/navigate-button';
import { Address, PlaceDetails } from '@/features/places/place-row';
import { audienceText, peopleText } from '@/features/team/names';
import { formatTime, formatWeekday, joinParts } from '@/i18n/format';
import { Card } from '@/ui/card';
import { CopyableText } from '@/ui/copyable-text';
import { Fold } from '@/ui/fold';
import { BedDoubleIcon } from '@/ui/icons';
import { Column, Line } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';

function stayLine({ lodging, night, nights }: Stay, dayZone: string): string {
  const { checkInDate, checkInTime, checkOutDate, checkOutTime, timeZone } = lodging;
  const timeAt = (date: string, time: string | null): string => {
    if (!time) return '';
    return timeZone === dayZone
      ? formatTime(time)
      : `${formatTime(time)} ${zoneLabel(instantOf(date, time, timeZone), timeZone)}`;
  };
  const [arrive, leave] = [timeAt(checkInDate, checkInTime), timeAt(checkOutDate, checkOutTime)];
  const checkIn = night === 1 && arrive && t`in from ${arrive}`;
  if (night > nights)
    return joinParts(
      nights === 0 && t`Day room`,
      checkIn,
      leave ? t`Check out by ${leave}` : t`Check out today`,
    );
  const out = `${formatWeekday(checkOutDate)} ${leave}`.trim();
  return joinParts(t`Night ${night} of ${nights}`, checkIn, t`out ${out}`);
}

export function StayCard({ stay, dayZone }: { stay: Stay; dayZone: string }): ReactNode {
  const { me, to } = useTour();
  const rows = useTourRows();
  const mayEdit = useMay('lodging.save');
  const { lodging, place, room } = stay;
  if (!place) return null;
  const { roomNumber = '' } = room ?? {};
  const mates = peopleText(rows, room?.occupants.filter((id) => id !== me.id) ?? []);
  const rooms = [...roomsOf(rows, lodging.id)].sort((a, b) =>
    a.roomNumber.localeCompare(b.roomNumber, undefined, { numeric: true }),
  );
  return (
    <Card>
      <Row
        href={mayEdit ? to(`stay/${lodging.id}`) : undefined}
        icon={BedDoubleIcon}
        title={place.name}
        subtitle={joinParts(
          stayLine(stay, dayZone),
          room?.roomType,
          mates && t`with ${mates}`,
          !stay.mine && audienceText(rows, lodging.guests),
        )}
        trailing={
          room &&
          (roomNumber ? (
            <Text variant="heading" style={{ maxWidth: '45%' }}>{t`Room ${roomNumber}`}</Text>
          ) : (
            <Text variant="small" tone="muted">{t`Room to come`}</Text>
          ))
        }
      />
      <Column gap={0}>
        <Line style={{ paddingLeft: 46, paddingRight: 12, paddingVertical: 10 }}>
          <Column grow gap={4}>
            <Address place={place} />
            {lodging.notes !== '' && <CopyableText variant="small">{lodging.notes}</CopyableText>}
          </Column>
          <NavigateButton place={place} />
        </Line>
        <PlaceDetails place={place} />
      </Column>
      {(stay.night <= stay.nights || stay.nights === 0) &&
        rooms.some((other) => other !== room) && (
          <Column style={{ paddingHorizontal: 14 }}>
            <Fold label={t`Rooming list`}>
              <Column gap={8} style={{ paddingBottom: 12 }}>
                {rooms.map(({ id, roomNumber: number, roomType, occupants }) => (
                  <Line key={id} top gap={12}>
                    <Text variant="label" figures style={{ minWidth: 44 }}>
                      {number || '–'}
                    </Text>
                    <Text variant="small">
                      {joinParts(peopleText(rows, occupants) || t`Nobody yet`, roomType)}
                    </Text>
                  </Line>
                ))}
              </Column>
            </Fold>
          </Column>
        )}
    </Card>
  );
}

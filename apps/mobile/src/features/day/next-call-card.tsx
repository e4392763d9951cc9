import { t } from '@lingui/core/macro';
import { DAY_MS } from '@tto/model/calendar';
import type { TimedCall } from '@tto/model/personal-day';
import { MINUTE_MS, wallClockAt, zoneLabel } from '@tto/model/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRow } from '@/data/tour';
import { NavigateButton } from '@/features/places/navigate-button';
import { formatDay, formatDuration, formatTime, joinParts } from '@/i18n/format';
import { Column, Line } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, useColors } from '@/ui/theme';

/** `onDate` is the day that is open. A call on another one says its date and zone. */
export function NextCallCard({
  call,
  now,
  onDate,
}: {
  call: TimedCall;
  now: number;
  onDate: string;
}): ReactNode {
  const { item, showDate, startsAt } = call;
  const venue = useRow('place', showDate.venueId);
  const place = call.place ?? venue;
  const wall = wallClockAt(startsAt, showDate.timeZone);
  const wait = formatDuration(Math.round((startsAt - now) / MINUTE_MS));
  const countdown = startsAt === now ? t`now` : startsAt - now < DAY_MS && t`in ${wait}`;
  const elsewhen =
    showDate.date !== onDate &&
    `${formatDay(wall.date)} (${zoneLabel(startsAt, showDate.timeZone)})`;
  return (
    <Column
      gap={2}
      role="region"
      aria-label={t`Your next call`}
      style={[styles.card, { backgroundColor: useColors().accentFill }]}
    >
      <Text variant="label" tone="onAccent">
        {joinParts(t`Your next call`, countdown)}
      </Text>
      <Line wrap style={styles.middle}>
        <Text variant="display" tone="onAccent" figures>
          {formatTime(wall.time)}
        </Text>
        {place && <NavigateButton place={place} variant="onAccent" />}
      </Line>
      <Text tone="onAccent">
        {joinParts(item.title, item.tbc && t`TBC`, elsewhen, place?.name)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingVertical: 14, borderRadius: RADIUS.card + 2 },
  middle: { justifyContent: 'space-between' },
});

import { t } from '@lingui/core/macro';
import { addDays, midnightUtc } from '@tto/model/calendar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRows } from '@/data/tour';
import { formatFullDay, formatMonth, formatWeekday, weekStart } from '@/i18n/format';
import { IconButton } from '@/ui/button';
import { ChevronLeftIcon, ChevronRightIcon } from '@/ui/icons';
import { Column, Line } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { RADIUS, TARGET, useColors } from '@/ui/theme';

const firstOfMonth = (date: string): string => `${date.slice(0, 8)}01`;

/** Days on which the tour has a date carry a dot. */
export function MonthCalendar({
  start,
  chosen,
  onPick,
}: {
  start: string;
  chosen: string | null;
  onPick(date: string): void;
}): ReactNode {
  const colors = useColors();
  const taken = new Set(useRows('showDate').map(({ date }) => date));
  const [month, setMonth] = useState(firstOfMonth(start));
  const lead = (new Date(midnightUtc(month)).getUTCDay() - weekStart + 7) % 7;
  const days = Array.from({ length: 42 }, (_, n) => addDays(month, n - lead));
  return (
    <Column gap={8}>
      <Line>
        <IconButton
          label={t`Previous month`}
          icon={ChevronLeftIcon}
          onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
        />
        <Column grow>
          <Text variant="strong" centred aria-live="polite">
            {formatMonth(month)}
          </Text>
        </Column>
        <IconButton
          label={t`Next month`}
          icon={ChevronRightIcon}
          onPress={() => setMonth(firstOfMonth(addDays(month, 31)))}
        />
      </Line>
      <Line gap={0} aria-hidden>
        {days.slice(0, 7).map((date) => (
          <Text key={date} variant="tiny" tone="muted" centred style={styles.column}>
            {formatWeekday(date)}
          </Text>
        ))}
      </Line>
      <Line gap={0} wrap>
        {days.map((date) =>
          firstOfMonth(date) === month ? (
            <Tappable
              key={date}
              aria-label={formatFullDay(date)}
              aria-current={date === chosen ? 'date' : undefined}
              onPress={() => onPick(date)}
              style={[
                styles.column,
                styles.day,
                date === chosen && { backgroundColor: colors.accentFill },
              ]}
            >
              <Text figures tone={date === chosen ? 'onAccent' : 'text'}>
                {Number(date.slice(8))}
              </Text>
              <View
                style={[
                  styles.dot,
                  taken.has(date) && {
                    backgroundColor: date === chosen ? colors.onAccent : colors.accent,
                  },
                ]}
              />
            </Tappable>
          ) : (
            <View key={date} style={[styles.column, styles.day]} />
          ),
        )}
      </Line>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { width: '14.28%' },
  day: {
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  dot: { width: 5, height: 5, borderRadius: 3 },
});

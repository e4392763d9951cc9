import { todayOf } from '@tto/model/tour-days';
import { Stack, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRows } from '@/data/tour';
import { useNow } from '@/data/use-now';
import { Column, Line } from '@/ui/layout';
import { useColors, useWide } from '@/ui/theme';
import { DatesList } from './dates-list';

/** A phone shows the list or a day. A wide screen shows them side by side. */
export function DatesLayout(): ReactNode {
  const { line } = useColors();
  const { dateId } = useGlobalSearchParams<{ dateId?: string }>();
  const today = todayOf(useRows('showDate'), useNow());
  const beside = useWide() && today !== undefined;
  return (
    <Line grow gap={0} style={{ alignItems: 'stretch' }}>
      {beside && (
        <Column grow style={{ borderRightWidth: 1, borderColor: line }}>
          <DatesList openId={dateId ?? today.nearest.id} />
        </Column>
      )}
      <Column grow style={beside && { maxWidth: 560 }}>
        <Stack screenOptions={{ headerShown: false }} />
      </Column>
    </Line>
  );
}

import { todayOf } from '@tto/model/tour-days';
import type { ReactNode } from 'react';
import { useRows } from '@/data/tour';
import { useNow } from '@/data/use-now';
import { Day } from '@/features/day/day-screen';
import { useWide } from '@/ui/theme';
import { DatesList } from './dates-list';

/** On a wide screen the layout already shows the list, so this is the day beside it. */
export function DatesHome(): ReactNode {
  const today = todayOf(useRows('showDate'), useNow());
  return useWide() && today ? <Day showDate={today.nearest} /> : <DatesList />;
}

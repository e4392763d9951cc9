import { todayOf } from '@tto/model/tour-days';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useRows, useTour } from '@/data/tour';
import { useNow } from '@/data/use-now';

export function TourHome(): ReactNode {
  const today = todayOf(useRows('showDate'), useNow());
  return <Redirect href={useTour().to(today?.onTour ? `dates/${today.nearest.id}` : 'dates')} />;
}

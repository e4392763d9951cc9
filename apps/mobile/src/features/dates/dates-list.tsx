import { plural, t } from '@lingui/core/macro';
import { inDateOrder, todayOf } from '@tto/model/tour-days';
import { groupBy } from '@tto/model/tour-rows';
import { router } from 'expo-router';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useMay, useRows, useTour } from '@/data/tour';
import { useNow } from '@/data/use-now';
import { useSyncedText } from '@/features/tour/use-synced-text';
import { formatMonth, joinParts } from '@/i18n/format';
import { Button } from '@/ui/button';
import { CardList } from '@/ui/card-list';
import { EmptyState } from '@/ui/empty-state';
import { CalendarDaysIcon, PlusIcon, UploadIcon } from '@/ui/icons';
import { Screen } from '@/ui/screen';
import { useWide } from '@/ui/theme';
import { DateCard } from './date-card';

/** `openId` is the date that is shown beside the list. */
export function DatesList({ openId }: { openId?: string }): ReactNode {
  const { tour, to } = useTour();
  const wide = useWide();
  const mayAdd = useMay('date.save');
  const dates = useRows('showDate');
  const today = todayOf(dates, useNow());
  const synced = useSyncedText();
  const months = useMemo(
    () =>
      [...groupBy(inDateOrder(dates), ({ date }) => date.slice(0, 7))].map(([month, items]) => ({
        title: formatMonth(`${month}-01`),
        items,
      })),
    [dates],
  );
  const open = useCallback(
    (id: string) => router[wide ? 'replace' : 'push'](to(`dates/${id}`)),
    [to, wide],
  );
  const add = (
    <Button label={t`Add date`} icon={PlusIcon} variant="primary" href={to('date/new')} />
  );
  const title = wide ? t`Dates` : tour.name;

  if (!today) {
    return (
      <Screen title={title} subtitle={synced}>
        <EmptyState
          icon={CalendarDaysIcon}
          title={t`No dates yet`}
          message={
            mayAdd
              ? t`Add the first one, or bring in the routing sheet that you already have.`
              : t`They appear here as soon as your tour manager adds them.`
          }
        >
          {mayAdd && add}
          {mayAdd && <Button label={t`Import a CSV file`} icon={UploadIcon} href={to('import')} />}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      fixed
      title={title}
      subtitle={joinParts(plural(dates.length, { one: '# date', other: '# dates' }), synced)}
      actions={
        mayAdd && (
          <>
            {wide && <Button label={t`Import`} icon={UploadIcon} href={to('import')} />}
            {add}
          </>
        )
      }
    >
      <CardList
        sections={months}
        startAt={openId ?? today.nearest.id}
        renderItem={(showDate) => {
          const isToday = showDate.date === today.date;
          return (
            <DateCard
              showDate={showDate}
              today={isToday}
              highlighted={openId ? showDate.id === openId : isToday}
              onOpen={open}
            />
          );
        }}
      />
    </Screen>
  );
}

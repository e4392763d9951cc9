import { t } from '@lingui/core/macro';
import { nextCall, personalDay } from '@tto/model/personal-day';
import type { Row as TourRow } from '@tto/model/rows';
import { inDateOrder, todayOf } from '@tto/model/tour-days';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useMay, useRow, useTour, useTourRows } from '@/data/tour';
import { useNow } from '@/data/use-now';
import { dateName, dateTitle, statusLook } from '@/features/dates/words';
import { Missing } from '@/features/forms/editor-route';
import { StayCard } from '@/features/lodging/stay-card';
import { PlaceRow } from '@/features/places/place-row';
import { useSyncedText } from '@/features/tour/use-synced-text';
import { formatDay, formatFullDay, joinParts } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { IconButton } from '@/ui/button';
import { Card, Padded, Section } from '@/ui/card';
import { CopyableText } from '@/ui/copyable-text';
import { ChevronLeftIcon, ChevronRightIcon, PencilIcon, PlusIcon } from '@/ui/icons';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Swipe } from '@/ui/swipe';
import { useWide } from '@/ui/theme';
import { DayExtras, InboxBell } from './day-extras';
import { NextCallCard } from './next-call-card';
import { Schedule } from './schedule';

export function DayScreen(): ReactNode {
  const showDate = useRow('showDate', useLocalSearchParams<{ dateId: string }>().dateId);
  return showDate ? <Day showDate={showDate} /> : <Missing />;
}

export function Day({ showDate }: { showDate: TourRow<'showDate'> }): ReactNode {
  const { tour, me, to } = useTour();
  const rows = useTourRows();
  const [now, wide, synced, mayEdit] = [useNow(), useWide(), useSyncedText(), useMay('date.save')];
  // Admins plan for everyone, and must see what they have just added for someone else.
  const [showAll, setShowAll] = useState(mayEdit);
  const routed = Boolean(useLocalSearchParams<{ dateId?: string }>().dateId);

  const { id, date, status, notes } = showDate;
  const day = personalDay(rows, me, showDate);
  const dates = inDateOrder(rows.all('showDate'));
  const today = todayOf(dates, now);
  const next = nextCall(rows, me, now);
  const leadsWithNext =
    next && today?.onTour && [today.nearest.date, next.showDate.date].includes(date);
  const stays = day.stays.filter(({ mine }) => mine || showAll);

  const neighbour = (step: number): string | undefined => dates[dates.indexOf(showDate) + step]?.id;
  function go(step: number): void {
    const dateId = neighbour(step);
    if (dateId && routed) router.setParams({ dateId });
    else if (dateId) router.replace(to(`dates/${dateId}`));
  }

  const dayText =
    date.slice(0, 4) === today?.date.slice(0, 4) ? formatDay(date) : formatFullDay(date);
  const edit = mayEdit && (
    <IconButton
      label={t`Edit date`}
      icon={PencilIcon}
      variant={wide ? 'secondary' : 'plain'}
      href={to(`date/${id}`)}
    />
  );
  return (
    <Swipe onSwipe={go}>
      <Screen
        title={dateName(showDate)}
        struck={status === 'cancelled'}
        subtitle={joinParts(
          date === today?.date ? t`Today, ${dayText}` : dayText,
          !['confirmed', 'cancelled'].includes(status) && statusLook(status).label,
          dateTitle(showDate),
          day.venue?.name,
        )}
        back={
          wide
            ? undefined
            : {
                label: tour.name,
                note: synced,
                onPress: () => router.dismissTo(to('dates')),
                actions: (
                  <>
                    {edit}
                    <InboxBell />
                  </>
                ),
              }
        }
        actions={
          <>
            <IconButton
              label={t`Previous day`}
              icon={ChevronLeftIcon}
              disabled={!neighbour(-1)}
              onPress={() => go(-1)}
            />
            <IconButton
              label={t`Next day`}
              icon={ChevronRightIcon}
              disabled={!neighbour(1)}
              onPress={() => go(1)}
            />
            {wide && edit}
          </>
        }
      >
        {status === 'cancelled' && <Banner kind="bad" text={t`This date is cancelled.`} />}
        {leadsWithNext && <NextCallCard call={next} now={now} onDate={date} />}
        <Schedule
          day={day}
          now={now}
          nextId={leadsWithNext ? next.item.id : undefined}
          showAll={showAll}
          onShowAll={setShowAll}
        />
        {day.venue && (
          <Card>
            <PlaceRow place={day.venue} />
          </Card>
        )}
        {stays.map((stay) => (
          <StayCard key={stay.lodging.id} stay={stay} dayZone={showDate.timeZone} />
        ))}
        {mayEdit && !stays.some(({ night, nights }) => night <= nights) && (
          <Card>
            <Row
              icon={PlusIcon}
              tone="accent"
              title={t`Add lodging`}
              href={to(`stay/new?date=${id}`)}
              trailing={false}
            />
          </Card>
        )}
        {notes !== '' && (
          <Section title={t`Notes`}>
            <Card>
              <Padded>
                <CopyableText>{notes}</CopyableText>
              </Padded>
            </Card>
          </Section>
        )}
        <DayExtras day={day} now={now} />
      </Screen>
    </Swipe>
  );
}

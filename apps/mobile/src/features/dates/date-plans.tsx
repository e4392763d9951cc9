import { t } from '@lingui/core/macro';
import { personalDay } from '@tto/model/personal-day';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTour, useTourRows } from '@/data/tour';
import type { EditorState } from '@/features/forms/use-editor';
import { audienceText } from '@/features/team/names';
import { formatRange, formatTime, joinParts } from '@/i18n/format';
import { Card, Section } from '@/ui/card';
import { BedDoubleIcon, ClockIcon, PlusIcon } from '@/ui/icons';
import { Row } from '@/ui/row';

/** The schedule and lodging inside the date editor. Opening one saves the date first. */
export function DatePlans({ dateId, editor }: { dateId: string; editor: EditorState }): ReactNode {
  const { me, to } = useTour();
  const rows = useTourRows();
  const showDate = rows.get('showDate', dateId);
  const { calls = [], stays = [] } = showDate ? personalDay(rows, me, showDate) : {};
  const open = (page: string) => async () => {
    if ((showDate && !editor.dirty) || (await editor.submit())) router.push(to(page));
  };
  return (
    <>
      <Section title={t`Schedule`}>
        <Card>
          {calls.map(({ item }) => (
            <Row
              key={item.id}
              icon={ClockIcon}
              title={item.title}
              subtitle={joinParts(
                item.start && formatTime(item.start),
                audienceText(rows, item.assignees),
              )}
              onPress={open(`item/${item.id}`)}
            />
          ))}
          <Row
            icon={PlusIcon}
            tone="accent"
            title={t`Add item`}
            onPress={open(`item/new?date=${dateId}`)}
          />
        </Card>
      </Section>
      <Section title={t`Lodging`}>
        <Card>
          {stays.map(({ lodging, place }) => (
            <Row
              key={lodging.id}
              icon={BedDoubleIcon}
              title={place?.name ?? ''}
              subtitle={formatRange(lodging.checkInDate, lodging.checkOutDate)}
              onPress={open(`stay/${lodging.id}`)}
            />
          ))}
          <Row
            icon={PlusIcon}
            tone="accent"
            title={t`Add lodging`}
            onPress={open(`stay/new?date=${dateId}`)}
          />
        </Card>
      </Section>
    </>
  );
}

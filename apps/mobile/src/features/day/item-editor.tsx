import { t } from '@lingui/core/macro';
import { EVERYONE } from '@tto/model/audience';
import { addDays } from '@tto/model/calendar';
import { commands, type CommandInputs } from '@tto/model/commands';
import type { ItemEdit } from '@tto/model/edits';
import type { Row } from '@tto/model/rows';
import { instantOf, proposedDayOffset, zoneLabel } from '@tto/model/time';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRow, useTour } from '@/data/tour';
import { dateLine } from '@/features/dates/words';
import { editorRoute, Missing } from '@/features/forms/editor-route';
import { EditorScreen } from '@/features/forms/editor-screen';
import { Input, OneOf, Toggle } from '@/features/forms/fields';
import { AudienceChoice } from '@/features/forms/people-choice';
import { isTime, TimeInput } from '@/features/forms/time-input';
import { useDeletion } from '@/features/forms/use-deletion';
import { useEditor } from '@/features/forms/use-editor';
import { zoneCity } from '@/i18n/zone-city';
import { newPlaceToSave, PlaceField } from '@/features/places/place-field';
import { formatDay } from '@/i18n/format';
import { Fold } from '@/ui/fold';
import { Column, Line } from '@/ui/layout';

const BLANK: Omit<ItemEdit, 'id' | 'showDateId'> = {
  version: null,
  title: '',
  start: null,
  end: null,
  dayOffset: 0,
  tbc: false,
  private: false,
  show: false,
  placeId: null,
  assignees: EVERYONE,
  notes: '',
};

function ItemForm({ id, showDate }: { id: string; showDate: Row<'showDate'> }): ReactNode {
  const { live, to } = useTour();
  const saved = useRow('scheduleItem', id);
  const remove = useDeletion();
  const editor = useEditor<CommandInputs['item.save']>({
    schema: commands['item.save'].input,
    read: () => ({
      item: live.rows.get('scheduleItem', id) ?? { ...BLANK, id, showDateId: showDate.id },
      place: undefined,
    }),
    save: ({ item, place }) =>
      live.run('item.save', { item, place: newPlaceToSave(live.rows, place, showDate) }),
  });
  const { field, flags } = editor;
  const { start, dayOffset } = editor.values.item;
  // Once the admin has said which morning it is, another early time keeps that answer.
  const [morning, setMorning] = useState(
    saved?.start && proposedDayOffset(saved.start) === 1 ? saved.dayOffset : undefined,
  );

  function setStart(time: string | null): void {
    field('item.start').onChange(time);
    field('item.dayOffset').onChange(
      isTime(time) && proposedDayOffset(time) === 1 ? (morning ?? 1) : 0,
    );
  }

  const { date, timeZone } = showDate;
  const city = showDate.city || zoneCity(timeZone);
  const zone = zoneLabel(
    instantOf(addDays(date, dayOffset), isTime(start) ? start : '12:00', timeZone),
    timeZone,
  );
  const [thisDay, nextDay] = [formatDay(date), formatDay(addDays(date, 1))];
  return (
    <EditorScreen
      editor={editor}
      title={saved ? t`Edit item` : t`Add item`}
      subtitle={t`${city} time (${zone})`}
      parent={{ label: dateLine(showDate), href: to(`dates/${showDate.id}`) }}
      remove={
        saved && { label: t`Delete item`, run: () => remove('item.delete', saved, saved.title) }
      }
    >
      <Input
        label={t`Title`}
        placeholder={t`Load-in, soundcheck, show…`}
        autoFocus={!saved}
        field={field('item.title')}
      />
      <Line top gap={12}>
        <Column grow>
          <TimeInput
            label={t`Start`}
            example="16:30"
            field={{ ...field('item.start'), onChange: setStart }}
          />
        </Column>
        <Column grow>
          <TimeInput label={t`End (optional)`} example="17:30" field={field('item.end')} />
        </Column>
      </Line>
      {isTime(start) && (dayOffset === 1 || proposedDayOffset(start) === 1) && (
        <OneOf<0 | 1>
          label={t`Which night?`}
          field={{
            ...field('item.dayOffset'),
            onChange(offset) {
              setMorning(offset);
              field('item.dayOffset').onChange(offset);
            },
          }}
          options={[
            { value: 1, label: t`After this day, on ${nextDay} (+1)` },
            { value: 0, label: t`Early on ${thisDay}` },
          ]}
        />
      )}
      <AudienceChoice
        label={t`Who`}
        field={field('item.assignees')}
        whenEmpty={t`With nobody chosen, it is in nobody’s day.`}
      />
      <Column gap={4}>
        <Toggle label={t`This is a show`} field={field('item.show')} />
        <Toggle label={t`To be confirmed`} field={field('item.tbc')} />
        <Toggle
          label={t`Private`}
          hint={t`Only the people chosen and admins can see it.`}
          field={field('item.private')}
        />
      </Column>
      <Fold
        label={t`Place and notes`}
        reveal={
          Boolean(saved?.placeId || saved?.notes) || flags('item.placeId', 'item.notes', 'place')
        }
      >
        <PlaceField
          label={t`Place, if not the venue`}
          editor={editor}
          placeId={field('item.placeId')}
        />
        <Input label={t`Notes`} multiline field={field('item.notes')} />
      </Fold>
    </EditorScreen>
  );
}

function ItemOnItsDate({ id }: { id: string }): ReactNode {
  const { rows } = useTour().live;
  const params = useLocalSearchParams<{ date?: string }>();
  const [opened] = useState(() =>
    rows.get('showDate', rows.get('scheduleItem', id)?.showDateId ?? params.date),
  );
  const showDate = useRow('showDate', opened?.id) ?? opened;
  return showDate ? <ItemForm id={id} showDate={showDate} /> : <Missing />;
}

export const ItemEditor = editorRoute('scheduleItem', 'item.save', ItemOnItsDate);

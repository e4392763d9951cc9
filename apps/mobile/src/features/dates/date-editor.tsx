import { t } from '@lingui/core/macro';
import { addDays, dateAtUtc } from '@tto/model/calendar';
import { commands, type CommandInputs } from '@tto/model/commands';
import type { DateEdit } from '@tto/model/edits';
import { dateStatuses } from '@tto/model/entities/show-date';
import { inDateOrder } from '@tto/model/tour-days';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRow, useTour } from '@/data/tour';
import { DateInput } from '@/features/forms/date-input';
import { editorRoute } from '@/features/forms/editor-route';
import { EditorScreen } from '@/features/forms/editor-screen';
import { Input, OneOf } from '@/features/forms/fields';
import { useDeletion } from '@/features/forms/use-deletion';
import { useEditor } from '@/features/forms/use-editor';
import { ZoneSelect } from '@/features/forms/zone-select';
import { CityInput, type Whereabouts } from '@/features/places/city-input';
import { newPlaceToSave, PlaceField } from '@/features/places/place-field';
import { Fold } from '@/ui/fold';
import { FieldNote } from '@/ui/text-field';
import { DatePlans } from './date-plans';
import { dateLine, statusLook } from './words';

const BLANK: Omit<DateEdit, 'id'> = {
  version: null,
  date: '',
  status: 'confirmed',
  title: '',
  city: '',
  country: null,
  timeZone: '',
  venueId: null,
  notes: '',
};

function DateForm({ id }: { id: string }): ReactNode {
  const { live, to } = useTour();
  const saved = useRow('showDate', id);
  const remove = useDeletion();
  const [wasNew] = useState(!saved);
  const [near] = useState(() => {
    const last = inDateOrder(live.rows.all('showDate')).at(-1);
    return saved?.date ?? (last ? addDays(last.date, 1) : dateAtUtc(Date.now()));
  });
  const editor = useEditor<CommandInputs['date.save']>({
    schema: commands['date.save'].input,
    read: () => ({ date: live.rows.get('showDate', id) ?? { ...BLANK, id }, place: undefined }),
    save: ({ date, place }) =>
      live.run('date.save', { date, place: newPlaceToSave(live.rows, place, date) }),
  });
  const { field, values } = editor;

  function propose({ city, country, timeZone }: Whereabouts): void {
    if (city) field('date.city').onChange(city);
    if (country) field('date.country').onChange(country);
    if (timeZone) field('date.timeZone').onChange(timeZone);
  }

  return (
    <EditorScreen
      editor={editor}
      title={saved ? t`Edit date` : t`Add date`}
      parent={
        saved && !wasNew
          ? { label: dateLine(saved), href: to(`dates/${id}`) }
          : { label: t`Dates`, href: to('dates') }
      }
      onSaved={wasNew ? () => router.dismissTo(to(`dates/${id}`)) : undefined}
      remove={
        saved && {
          label: t`Delete date`,
          run: () => remove('date.delete', saved, dateLine(saved)),
          next: () => router.dismissTo(to('dates')),
        }
      }
    >
      <DateInput label={t`Date`} field={field('date.date')} near={near} />
      <OneOf
        label={t`Status`}
        field={field('date.status')}
        options={dateStatuses.map((value) => ({ value, label: statusLook(value).label }))}
      />
      {saved && saved.status !== 'cancelled' && values.date.status === 'cancelled' && (
        <FieldNote hint={t`Saving tells everyone in the tour that this date is cancelled.`} />
      )}
      <PlaceField
        label={t`Venue`}
        editor={editor}
        placeId={field('date.venueId')}
        onFound={propose}
        withoutCity
      />
      <CityInput field={field('date.city')} onFound={propose} />
      <ZoneSelect
        field={field('date.timeZone')}
        date={values.date.date}
        country={values.date.country}
      />
      <Fold
        label={t`Title and notes`}
        reveal={Boolean(saved?.title || saved?.notes) || editor.flags('date.title', 'date.notes')}
      >
        <Input
          label={t`Title`}
          placeholder={t`Residency, Geneva to Milan…`}
          field={field('date.title')}
        />
        <Input label={t`Notes`} multiline field={field('date.notes')} />
      </Fold>
      <DatePlans dateId={id} editor={editor} />
    </EditorScreen>
  );
}

export const DateEditor = editorRoute('showDate', 'date.save', DateForm);

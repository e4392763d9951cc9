import { t } from '@lingui/core/macro';
import { commands, type CommandInputs } from '@tto/model/commands';
import { takesRequests } from '@tto/model/invitations';
import { scheduleOf } from '@tto/model/schedule';
import { inDateOrder } from '@tto/model/tour-days';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { newId } from '@/data/account';
import { useRows, useTour } from '@/data/tour';
import { useNow } from '@/data/use-now';
import { DateSelect } from '@/features/dates/date-select';
import { EditorScreen } from '@/features/forms/editor-screen';
import { Input, OneOf } from '@/features/forms/fields';
import { useEditor } from '@/features/forms/use-editor';
import { formatTime, joinParts } from '@/i18n/format';

const PLACES = Array.from({ length: 10 }, (_, n) => ({ value: n + 1, label: String(n + 1) }));

export function RequestScreen(): ReactNode {
  const { live, to } = useTour();
  const now = useNow();
  const items = useRows('scheduleItem');
  const dates = inDateOrder(useRows('showDate')).filter((date) => takesRequests(date, now));
  const params = useLocalSearchParams<{ date?: string }>();
  const [id] = useState(newId);
  const showsOn = (showDateId: string): typeof items =>
    scheduleOf(items, showDateId).filter(({ show }) => show);
  const firstShow = (showDateId: string): string | null =>
    (showsOn(showDateId).length > 1 && showsOn(showDateId)[0]?.id) || null;

  const editor = useEditor<CommandInputs['invitation.request']>({
    schema: commands['invitation.request'].input,
    read: () => {
      const showDateId = (dates.find((date) => date.id === params.date) ?? dates[0])?.id ?? '';
      return { id, showDateId, showId: firstShow(showDateId), guestName: '', places: 1, note: '' };
    },
    // If it is there already, an earlier try got through and only its reply was lost.
    save: async (input) =>
      live.rows.get('invitationRequest', id) ?? live.run('invitation.request', input),
  });
  const { field } = editor;
  const shows = showsOn(editor.values.showDateId);

  function setDate(showDateId: string | null): void {
    field('showDateId').onChange(showDateId ?? '');
    field('showId').onChange(firstShow(showDateId ?? ''));
  }

  return (
    <EditorScreen
      editor={editor}
      title={t`Request places`}
      label={t`Send request`}
      parent={{ label: t`Back`, href: to('invitations') }}
      onSaved={() => router.dismissTo(to('invitations'))}
    >
      <DateSelect label={t`Date`} dates={dates} {...field('showDateId')} onChange={setDate} />
      {shows.length > 1 && (
        <OneOf<string | null>
          label={t`Performance`}
          field={field('showId')}
          options={shows.map(({ id: value, start, title }) => ({
            value,
            label: joinParts(start && formatTime(start), title),
          }))}
        />
      )}
      <Input
        label={t`Guest name`}
        autoCapitalize="words"
        autoComplete="off"
        field={field('guestName')}
      />
      <OneOf label={t`Places`} field={field('places')} options={PLACES} />
      <Input label={t`Note (optional)`} multiline field={field('note')} />
    </EditorScreen>
  );
}

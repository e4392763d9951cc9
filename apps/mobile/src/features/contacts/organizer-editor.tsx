import { t } from '@lingui/core/macro';
import { commands, type CommandInputs } from '@tto/model/commands';
import { inDateOrder } from '@tto/model/tour-days';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRow, useRows, useTour } from '@/data/tour';
import { DateSelect } from '@/features/dates/date-select';
import { dateLine } from '@/features/dates/words';
import { editorRoute } from '@/features/forms/editor-route';
import { EditorScreen } from '@/features/forms/editor-screen';
import { EMAIL_KEYS, Input, WithClash } from '@/features/forms/fields';
import { ManyOf } from '@/features/forms/people-choice';
import { PhoneInput } from '@/features/forms/phone-input';
import { useDeletion } from '@/features/forms/use-deletion';
import { useEditor } from '@/features/forms/use-editor';

const BLANK = { version: null, name: '', company: '', role: '', phone: '', email: '' };

function OrganizerForm({ id }: { id: string }): ReactNode {
  const { live, to } = useTour();
  const saved = useRow('contact', id);
  const from = useRow('showDate', useLocalSearchParams<{ date?: string }>().date);
  const dates = inDateOrder(useRows('showDate'));
  const remove = useDeletion();
  const editor = useEditor<CommandInputs['contact.save']>({
    schema: commands['contact.save'].input,
    read: () =>
      live.rows.get('contact', id) ?? { ...BLANK, id, showDateIds: from ? [from.id] : [] },
    save: (input) => live.run('contact.save', input),
  });
  const links = editor.field('showDateIds');
  const among = (ids: string[]): { id: string; name: string }[] =>
    dates
      .filter((date) => ids.includes(date.id))
      .map((date) => ({ id: date.id, name: dateLine(date) }));
  const linked = among(links.value).map((date) => date.id);
  return (
    <EditorScreen
      editor={editor}
      title={saved ? t`Edit organizer` : t`Add organizer`}
      parent={{ label: t`Back`, href: to('contacts') }}
      remove={
        saved && {
          label: t`Delete organizer`,
          run: () => remove('contact.delete', saved, saved.name),
        }
      }
    >
      <Input
        label={t`Name`}
        autoFocus={!saved}
        autoCapitalize="words"
        autoComplete="off"
        field={editor.field('name')}
      />
      <Input
        label={t`Role`}
        placeholder={t`Promoter, stage manager…`}
        field={editor.field('role')}
      />
      <Input label={t`Company`} autoComplete="off" field={editor.field('company')} />
      <PhoneInput field={editor.field('phone')} near={from?.country} />
      <Input label={t`Email`} {...EMAIL_KEYS} autoComplete="off" field={editor.field('email')} />
      <WithClash
        field={links}
        describe={(ids) =>
          among(ids)
            .map(({ name }) => name)
            .join(', ')
        }
      >
        <DateSelect
          label={t`Link a date`}
          hint={t`They show on those days.`}
          value={null}
          dates={dates.filter((date) => !linked.includes(date.id))}
          onChange={(dateId) => dateId && links.onChange([...linked, dateId])}
        />
        <ManyOf
          label={t`Linked dates`}
          options={among(linked)}
          value={linked}
          onChange={links.onChange}
        />
      </WithClash>
    </EditorScreen>
  );
}

export const OrganizerEditor = editorRoute('contact', 'contact.save', OrganizerForm);

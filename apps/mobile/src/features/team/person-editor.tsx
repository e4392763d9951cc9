import { t } from '@lingui/core/macro';
import { commands, type CommandInputs } from '@tto/model/commands';
import { rowsPointingAt } from '@tto/model/references';
import type { Row } from '@tto/model/rows';
import type { ReactNode } from 'react';
import { useRow, useRows, useTour } from '@/data/tour';
import { useCommand } from '@/data/use-task';
import { editorRoute } from '@/features/forms/editor-route';
import { EditorScreen } from '@/features/forms/editor-screen';
import { EMAIL_KEYS, Input } from '@/features/forms/fields';
import { ManyOf } from '@/features/forms/people-choice';
import { PhoneInput } from '@/features/forms/phone-input';
import { countsOf } from '@/features/forms/use-deletion';
import { useEditor } from '@/features/forms/use-editor';
import { Section } from '@/ui/card';
import { confirm } from '@/ui/messages';
import { byName } from './names';
import { PersonAccess } from './person-access';

const BLANK = { version: null, name: '', phone: '', email: '', jobTitle: '', groupIds: [] };

function PersonForm({ id }: { id: string }): ReactNode {
  const { live, me, to } = useTour();
  const saved = useRow('membership', id);
  const groups = byName(useRows('group'));
  const run = useCommand();
  const editor = useEditor<CommandInputs['person.save']>({
    schema: commands['person.save'].input,
    read: () => live.rows.get('membership', id) ?? { ...BLANK, id },
    save: (input) => live.run('person.save', input),
  });

  async function remove(person: Row<'membership'>): Promise<boolean> {
    const { name } = person;
    const plans = countsOf(rowsPointingAt(live.rows, person));
    const sentences = [
      person.userId
        ? t`The tour leaves their devices, and the invite code changes.`
        : t`Their personal link stops working.`,
      plans && t`They are taken off: ${plans}.`,
    ];
    const question = {
      title: t`Remove ${name}?`,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t`Remove`,
      danger: true,
    };
    return (await confirm(question)) && run('person.remove', { id });
  }

  return (
    <EditorScreen
      editor={editor}
      title={saved?.name ?? t`Add person`}
      subtitle={
        saved?.userId
          ? t`They keep their own name, phone and email.`
          : t`You can plan for someone long before they join.`
      }
      parent={{ label: t`Team`, href: to('team') }}
      remove={
        saved && id !== me.id ? { label: t`Remove from tour`, run: () => remove(saved) } : undefined
      }
    >
      {!saved?.userId && (
        <Input
          label={t`Name`}
          autoFocus={!saved}
          autoCapitalize="words"
          autoComplete="off"
          field={editor.field('name')}
        />
      )}
      <Input
        label={t`Role`}
        placeholder={t`Drums, lighting, driver…`}
        field={editor.field('jobTitle')}
      />
      {!saved?.userId && <PhoneInput field={editor.field('phone')} />}
      {!saved?.userId && (
        <Input label={t`Email`} {...EMAIL_KEYS} autoComplete="off" field={editor.field('email')} />
      )}
      {groups.length > 0 && (
        <Section title={t`Groups`}>
          <ManyOf label={t`Groups`} options={groups} {...editor.field('groupIds')} />
        </Section>
      )}
      {saved && <PersonAccess person={saved} />}
    </EditorScreen>
  );
}

export const PersonEditor = editorRoute('membership', 'person.save', PersonForm);

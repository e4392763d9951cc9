import { t } from '@lingui/core/macro';
import { EVERYONE } from '@tto/model/audience';
import { commands, type CommandInputs } from '@tto/model/commands';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { newId } from '@/data/account';
import { useTour } from '@/data/tour';
import { Allowed } from '@/features/forms/editor-route';
import { EditorScreen } from '@/features/forms/editor-screen';
import { Input } from '@/features/forms/fields';
import { AudienceChoice } from '@/features/forms/people-choice';
import { useEditor } from '@/features/forms/use-editor';

export function ComposeScreen(): ReactNode {
  const { live, to } = useTour();
  const [id] = useState(newId);
  const editor = useEditor<CommandInputs['notice.send']>({
    schema: commands['notice.send'].input,
    read: () => ({ id, title: '', body: '', to: EVERYONE }),
    save: (input) => live.run('notice.send', input),
  });
  return (
    <Allowed command="notice.send">
      <EditorScreen
        editor={editor}
        title={t`New notice`}
        label={t`Send`}
        parent={{ label: t`Notifications`, href: to('notifications') }}
        onSaved={() => router.replace(to(`notice/${id}`))}
      >
        <Input
          label={t`Title`}
          hint={t`This shows on locked screens. Put door codes and room numbers in the message.`}
          autoFocus
          field={editor.field('title')}
        />
        <Input label={t`Message`} multiline field={editor.field('body')} />
        <AudienceChoice
          label={t`To`}
          field={editor.field('to')}
          whenEmpty={t`Choose at least one person.`}
        />
      </EditorScreen>
    </Allowed>
  );
}

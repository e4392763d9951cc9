import { t } from '@lingui/core/macro';
import { commands, type CommandInputs } from '@tto/model/commands';
import type { ReactNode } from 'react';
import { useRow, useTour } from '@/data/tour';
import { editorRoute } from '@/features/forms/editor-route';
import { EditorScreen } from '@/features/forms/editor-screen';
import { Input } from '@/features/forms/fields';
import { PhoneInput } from '@/features/forms/phone-input';
import { useDeletion } from '@/features/forms/use-deletion';
import { useEditor } from '@/features/forms/use-editor';
import { BLANK_PLACE } from './blank-place';
import { PlaceInputs } from './place-inputs';

function PlaceForm({ id }: { id: string }): ReactNode {
  const { live, to } = useTour();
  const saved = useRow('place', id);
  const remove = useDeletion();
  const editor = useEditor<CommandInputs['place.save']>({
    schema: commands['place.save'].input,
    read: () => ({ place: live.rows.get('place', id) ?? { ...BLANK_PLACE, id, version: null } }),
    save: (input) => live.run('place.save', input),
  });
  const { place } = editor.values;
  return (
    <EditorScreen
      editor={editor}
      title={saved ? t`Edit place` : t`Add place`}
      subtitle={saved && t`The change shows wherever this place is used.`}
      parent={{ label: t`Back`, href: to('places') }}
      remove={
        saved && { label: t`Delete place`, run: () => remove('place.delete', saved, saved.name) }
      }
    >
      <PlaceInputs key={place.version} editor={editor} place={place} />
      <Input
        label={t`Getting in`}
        placeholder={t`Stage door, parking, loading…`}
        multiline
        field={editor.field('place.accessInfo')}
      />
      <PhoneInput field={editor.field('place.phone')} near={place.country} />
    </EditorScreen>
  );
}

export const PlaceEditor = editorRoute('place', 'place.save', PlaceForm);

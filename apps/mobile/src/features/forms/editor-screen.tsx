import { t } from '@lingui/core/macro';
import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, type ReactNode } from 'react';
import { useReach } from '@/data/account';
import { guardPage } from '@/platform/page';
import { Button, IconButton } from '@/ui/button';
import { TrashIcon } from '@/ui/icons';
import { Column } from '@/ui/layout';
import { confirm } from '@/ui/messages';
import { goBack, Screen } from '@/ui/screen';
import { FieldNote } from '@/ui/text-field';
import type { EditorState } from './use-editor';

interface SaveProps {
  editor: EditorState;
  label?: string;
  onSaved?(): unknown;
}

/** Offline it is blocked, and what was typed waits. */
export function SaveButton({ editor, label = t`Save`, onSaved }: SaveProps): ReactNode {
  const offline = useReach() === 'offline';
  return (
    <Column gap={8} style={{ flexGrow: 1 }}>
      <FieldNote
        error={
          offline ? t`You're offline. What you typed is kept until you can save.` : editor.message
        }
      />
      <Button
        label={label}
        variant="primary"
        busy={editor.busy}
        disabled={offline}
        onPress={async () => (await editor.submit()) && onSaved?.()}
      />
    </Column>
  );
}

interface Props extends SaveProps {
  title: string;
  subtitle?: string;
  /** Where Back leads when the editor was opened by its address. */
  parent: { label: string; href: string };
  /** `run` asks first, and says whether the row is gone. */
  remove?: { label: string; run(): Promise<boolean>; next?(): void };
  children: ReactNode;
}

export function EditorScreen({
  title,
  subtitle,
  parent,
  remove,
  children,
  editor,
  label,
  onSaved,
}: Props): ReactNode {
  const navigation = useNavigation();
  const finished = useRef(false);
  const leave = (): void => goBack(parent.href);
  const finish = (next: () => unknown = leave): void => {
    finished.current = true;
    next();
  };

  const guarded = useIsFocused() && editor.dirty;
  useEffect(
    () => (guarded ? guardPage(() => goBack(parent.href)) : undefined),
    [guarded, parent.href],
  );
  usePreventRemove(editor.dirty, async ({ data }) => {
    const question = {
      title: t`Discard your changes?`,
      message: t`What you typed here has not been saved.`,
      confirmLabel: t`Discard`,
      danger: true,
    };
    if (finished.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      back={{ label: parent.label, onPress: leave }}
      actions={
        remove && (
          <IconButton
            label={remove.label}
            icon={TrashIcon}
            variant="danger"
            onPress={async () => (await remove.run()) && finish(remove.next)}
          />
        )
      }
      footer={<SaveButton editor={editor} label={label} onSaved={() => finish(onSaved)} />}
    >
      <Column gap={16}>{children}</Column>
    </Screen>
  );
}

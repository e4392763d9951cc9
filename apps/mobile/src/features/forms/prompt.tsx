import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useTask } from '@/data/use-task';
import { problemText } from '@/i18n/problem-text';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { TextField, type TextFieldProps } from '@/ui/text-field';

export interface PromptProps extends TextFieldProps {
  action: string;
  schema: v.GenericSchema<string>;
  initial?: string;
  submit(value: string): Promise<unknown>;
}

export const CODE_KEYS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

/** A form of one field. */
export function Prompt({ action, schema, initial = '', submit, ...field }: PromptProps): ReactNode {
  const [text, setText] = useState(initial);
  const [invalid, setInvalid] = useState<string>();
  const task = useTask();
  function send(): void {
    const result = v.safeParse(schema, text, { abortPipeEarly: true });
    setInvalid(result.issues && problemText(result.issues[0].message));
    if (result.success && !task.busy) void task.run(() => submit(result.output));
  }
  return (
    <Column>
      <TextField
        autoFocus
        enterKeyHint="go"
        {...field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={send}
        error={invalid ?? task.error}
      />
      <Button label={action} variant="primary" busy={task.busy} onPress={send} />
    </Column>
  );
}

export function PromptSheet({
  title,
  onClose,
  submit,
  ...prompt
}: PromptProps & { title: string; onClose(): void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Prompt {...prompt} submit={(value) => submit(value).then(onClose)} />
    </Sheet>
  );
}

/** The design system's controls, tied to a form's fields. */
import { t } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Choice, Switch } from '@/ui/choices';
import { Column } from '@/ui/layout';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import type { Bound } from './use-editor';

interface ClashProps<Value> {
  field: Bound<Value>;
  describe(value: Value): string;
  children: ReactNode;
}

/** After a conflict, shows the other person's value under one's own. */
export function WithClash<Value>({
  field: { clash, value, onChange },
  describe,
  children,
}: ClashProps<Value>): ReactNode {
  const theirs = (clash && describe(clash.theirs)) || t`nothing`;
  return (
    <Column gap={6}>
      {children}
      {clash && !equal(clash.theirs, value) && (
        <Banner kind="warning" text={t`They saved: ${theirs}`}>
          <Button label={t`Use theirs`} onPress={() => onChange(clash.theirs)} />
        </Banner>
      )}
    </Column>
  );
}

export function Input({ field, ...props }: TextFieldProps & { field: Bound<string> }): ReactNode {
  return (
    <WithClash field={field} describe={String}>
      <TextField {...props} value={field.value} onChangeText={field.onChange} error={field.error} />
    </WithClash>
  );
}

export const EMAIL_KEYS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface TypedProps<Value> extends TextFieldProps {
  field: Bound<Value>;
  /** Text that it cannot read becomes a value that the schema will refuse. */
  parse(text: string): Value;
  /** Null for such a value. */
  format(value: Value): string | null;
}

/** Holds a value that people type in many ways, and tidies it when they leave the field. */
export function TypedInput<Value>({
  field,
  parse,
  format,
  ...props
}: TypedProps<Value>): ReactNode {
  const [typed, setTyped] = useState<{ text: string; value: Value }>();
  const tidy = format(field.value);
  return (
    <WithClash field={field} describe={(value) => format(value) ?? ''}>
      <TextField
        {...props}
        autoCorrect={false}
        autoCapitalize="none"
        selectTextOnFocus
        error={field.error}
        value={typed?.value === field.value ? typed.text : (tidy ?? '')}
        onBlur={() => tidy !== null && setTyped(undefined)}
        onChangeText={(text) => {
          const value = parse(text);
          setTyped({ text, value });
          field.onChange(value);
        }}
      />
    </WithClash>
  );
}

export function Toggle({
  field,
  ...props
}: {
  field: Bound<boolean>;
  label: string;
  hint?: string;
}): ReactNode {
  return <Switch {...props} value={field.value} onChange={field.onChange} />;
}

export function OneOf<Value>({
  field,
  label,
  options,
}: {
  field: Bound<Value>;
  label: string;
  options: { value: Value; label: string }[];
}): ReactNode {
  return (
    <WithClash
      field={field}
      describe={(value) => options.find((option) => option.value === value)?.label ?? ''}
    >
      <Choice label={label} options={options} value={field.value} onChange={field.onChange} />
    </WithClash>
  );
}

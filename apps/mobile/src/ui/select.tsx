import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { Card } from './card';
import { CheckIcon, ChevronsUpDownIcon, SearchIcon } from './icons';
import { Column } from './layout';
import { Row } from './row';
import { Sheet } from './sheet';
import { Tappable } from './tappable';
import { Text } from './text';
import {
  FieldNote,
  fieldStyles,
  TextField,
  type FieldFrame,
  type TextFieldProps,
} from './text-field';
import { useColors } from './theme';

export interface Option {
  value: string;
  label: string;
  detail?: string;
}

const SHOWN = 40;

/** Looks like a field, and opens something in which to choose. */
export function PickerField({
  label,
  hint,
  error,
  text,
  placeholder,
  onPress,
}: FieldFrame & { text: string; placeholder?: string; onPress(): void }): ReactNode {
  const colors = useColors();
  return (
    <Column gap={6}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Tappable
        aria-label={`${label}: ${text || (placeholder ?? t`Choose`)}`}
        onPress={onPress}
        style={[
          fieldStyles.box,
          {
            paddingRight: 12,
            paddingVertical: 8,
            backgroundColor: colors.card,
            borderColor: error ? colors.bad : colors.outline,
          },
        ]}
      >
        <Column grow>
          <Text tone={text ? 'text' : 'muted'}>{text || (placeholder ?? t`Choose`)}</Text>
        </Column>
        <ChevronsUpDownIcon size={18} color={colors.muted} />
      </Tappable>
      <FieldNote hint={hint} error={error} />
    </Column>
  );
}

export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      hideLabel
      icon={SearchIcon}
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      {...props}
    />
  );
}

interface Props extends FieldFrame {
  value: string | null;
  /** How the chosen value reads. */
  text: string;
  /** The options for what was typed, best first. Asked only while the list is open. */
  find(typed: string): Option[];
  onChange(value: string): void;
}

export function Select({ value, find, onChange, ...field }: Props): ReactNode {
  const { accent } = useColors();
  const [typed, setTyped] = useState<string | null>(null);
  const options = typed === null ? [] : find(typed);
  const choose = (option: Option | undefined): void => {
    if (!option) return;
    setTyped(null);
    onChange(option.value);
  };
  return (
    <>
      <PickerField {...field} onPress={() => setTyped('')} />
      {typed !== null && (
        <Sheet tall title={field.label} onClose={() => setTyped(null)}>
          <SearchField
            autoFocus
            label={t`Search`}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => choose(options[0])}
          />
          <Card>
            {options.slice(0, SHOWN).map((option) => (
              <Row
                key={option.value}
                title={option.label}
                subtitle={option.detail}
                trailing={option.value === value && <CheckIcon size={18} color={accent} />}
                onPress={() => choose(option)}
              />
            ))}
          </Card>
          {options.length === 0 && <FieldNote hint={t`Nothing matches. Try fewer letters.`} />}
          {options.length > SHOWN && <FieldNote hint={t`Type to find the others.`} />}
        </Sheet>
      )}
    </>
  );
}

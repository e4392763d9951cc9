import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import type { Icon } from './icons';
import { Column } from './layout';
import { Text } from './text';
import { FONT, RADIUS, useColors } from './theme';

export interface FieldFrame {
  label: string;
  /** For a search box, whose placeholder says the same. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export interface TextFieldProps extends FieldFrame, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: Icon;
  trailing?: ReactNode;
}

export function FieldNote({
  id,
  hint,
  error,
}: { id?: string } & Pick<FieldFrame, 'hint' | 'error'>): ReactNode {
  if (!error && !hint) return null;
  return (
    <Text id={id} role={error ? 'alert' : undefined} variant="small" tone={error ? 'bad' : 'muted'}>
      {error || hint}
    </Text>
  );
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon: Glyph,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const border = colors[error ? 'bad' : focused ? 'accent' : 'outline'];
  return (
    <Column gap={6}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          fieldStyles.box,
          { backgroundColor: colors.card, borderColor: border },
          focused && { boxShadow: `0 0 0 1px ${border}` },
        ]}
      >
        {Glyph && <Glyph size={18} color={colors.muted} />}
        <TextInput
          {...input}
          {...{
            'aria-invalid': Boolean(error),
            'aria-describedby': error || hint ? noteId : undefined,
          }}
          aria-label={label}
          placeholderTextColor={colors.muted}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, { color: colors.text }]}
        />
        {trailing}
      </View>
      <FieldNote id={noteId} hint={hint} error={error} />
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 2,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: FONT,
    fontSize: 16,
    paddingVertical: 11,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

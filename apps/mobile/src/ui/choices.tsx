import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckIcon } from './icons';
import { Column, Line } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { RADIUS, TARGET, useColors } from './theme';

interface Toggle {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Switch({
  label,
  hint,
  value,
  onChange,
  compact,
  disabled,
}: Toggle & { hint?: string; compact?: boolean; disabled?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.switch}
    >
      <Column gap={0} grow={!compact}>
        <Text variant={compact ? 'small' : 'body'} tone={compact ? 'muted' : 'text'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? colors.accentFill : colors.line },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.muted }]} />
      </View>
    </Tappable>
  );
}

export function Chip({
  label,
  value,
  onChange,
  role = 'checkbox',
}: Toggle & { role?: 'checkbox' | 'radio' }): ReactNode {
  const colors = useColors();
  const look = value
    ? { backgroundColor: colors.accentWash, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.chip, look]}
    >
      {value && <CheckIcon size={16} color={colors.accent} />}
      <Text variant="label" tone={value ? 'accent' : 'text'}>
        {label}
      </Text>
    </Tappable>
  );
}

interface OneOf<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function Choice<Value>({ label, options, value, onChange }: OneOf<Value>): ReactNode {
  return (
    <Column gap={6} role="radiogroup" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Line wrap>
        {options.map((option, n) => (
          <Chip
            key={n}
            role="radio"
            label={option.label}
            value={option.value === value}
            onChange={() => onChange(option.value)}
          />
        ))}
      </Line>
    </Column>
  );
}

const styles = StyleSheet.create({
  switch: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  track: { width: 42, padding: 3, borderRadius: 13 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10 },
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    justifyContent: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});

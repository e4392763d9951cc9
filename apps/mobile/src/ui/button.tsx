import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Icon } from './icons';
import { Tappable, type Action } from './tappable';
import { Text } from './text';
import { RADIUS, TARGET, useColors, type Tone } from './theme';

const variants = {
  primary: { fill: 'accentFill', ink: 'onAccent' },
  secondary: { fill: 'raised', ink: 'text' },
  floating: { fill: 'card', ink: 'text' },
  quiet: { fill: null, ink: 'accent' },
  plain: { fill: null, ink: 'muted' },
  danger: { fill: 'raised', ink: 'bad' },
  onAccent: { fill: 'onAccent', ink: 'inverse' },
} satisfies Record<string, { fill: Tone | null; ink: Tone }>;

export interface ButtonProps extends Action {
  label: string;
  /** For a screen reader, where the label alone does not say what it acts on. */
  spoken?: string;
  icon?: Icon;
  iconOnly?: boolean;
  variant?: keyof typeof variants;
  busy?: boolean;
  disabled?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  spoken,
  icon: Glyph,
  iconOnly,
  variant = 'secondary',
  busy,
  disabled,
  grow,
  ...action
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, ink } = variants[variant];
  return (
    <Tappable
      {...action}
      onPress={busy ? () => undefined : action.onPress}
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={disabled}
      activeColor={fill ? undefined : colors.raised}
      style={[
        styles.button,
        !iconOnly && styles.labelled,
        grow && styles.grow,
        variant === 'floating' && { borderWidth: 1, borderColor: colors.line },
        fill && { backgroundColor: colors[fill] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[ink]} />
      ) : (
        Glyph && <Glyph size={iconOnly ? 20 : 18} color={colors[ink]} />
      )}
      {!iconOnly && (
        <Text variant="strong" tone={ink} centred style={styles.label}>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

export function IconButton(props: ButtonProps & { icon: Icon }): ReactNode {
  return <Button {...props} iconOnly />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  labelled: { paddingHorizontal: 14, paddingVertical: 8 },
  label: { fontSize: 15 },
  grow: { flexGrow: 1, flexBasis: 120 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useColors, type Tone } from './theme';

export function Badge({ label, tone = 'muted' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.badge, { borderColor: useColors()[tone] }]}>
      <Text variant="tiny" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

/** Marks the corner of an icon behind which something waits. Its control's label says what. */
export function Dot({ inset }: { inset: number }): ReactNode {
  const { accentFill, card } = useColors();
  return (
    <View
      style={[
        styles.dot,
        { top: inset, right: inset, backgroundColor: accentFill, borderColor: card },
      ]}
    />
  );
}

export function Avatar({ name }: { name: string }): ReactNode {
  const initials = name.split(/\s+/, 2).map(([first = '']) => first.toUpperCase());
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: useColors().raised }]}>
      <Text variant="label" tone="muted" maxFontSizeMultiplier={1.2}>
        {initials.join('')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderWidth: 1, borderRadius: 99, paddingHorizontal: 9, paddingVertical: 3 },
  dot: {
    position: 'absolute',
    width: 13,
    height: 13,
    borderRadius: 7,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  avatar: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

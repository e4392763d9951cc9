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
  avatar: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

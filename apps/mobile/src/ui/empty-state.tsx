import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Icon } from './icons';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';

/** Its children are the buttons that lead on. */
export function EmptyState({
  icon: Glyph,
  title,
  message,
  children,
}: {
  icon: Icon;
  title: string;
  message: string;
  children?: ReactNode;
}): ReactNode {
  const colors = useColors();
  return (
    <Column gap={8} style={styles.empty}>
      <View style={[styles.disc, { backgroundColor: colors.accentWash }]}>
        <Glyph size={28} color={colors.accent} />
      </View>
      <Text variant="heading" centred>
        {title}
      </Text>
      <Text tone="muted" centred>
        {message}
      </Text>
      <Column gap={8} style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

export function Waiting({ label = t`Loading…` }: { label?: string }): ReactNode {
  return (
    <Column style={styles.empty}>
      <ActivityIndicator aria-label={label} color={useColors().muted} />
      <Text variant="small" tone="muted" centred>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 380,
    paddingVertical: 40,
    paddingHorizontal: 16,
  },
  disc: { padding: 18, borderRadius: 32, marginBottom: 8 },
  actions: { alignSelf: 'stretch', marginTop: 12 },
});

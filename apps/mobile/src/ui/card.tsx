import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Line } from './layout';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

/** One row's share of a card, for lists that draw their rows one at a time. */
export function CardSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  const { card, line } = useColors();
  return (
    <View
      style={[
        styles.slice,
        { backgroundColor: card, borderColor: line },
        first && styles.first,
        last && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** Its children are rows, with a line between them. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  const { card, line } = useColors();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View
      style={[
        styles.slice,
        styles.first,
        styles.last,
        { backgroundColor: card, borderColor: line },
      ]}
    >
      {Children.map(rows, (row, n) => (
        <View style={n > 0 && { borderTopWidth: 1, borderColor: line }}>{row}</View>
      ))}
    </View>
  );
}

export function Padded({ children }: { children: ReactNode }): ReactNode {
  return <Column style={styles.padded}>{children}</Column>;
}

export function SectionTitle({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <Line wrap gap={0} style={styles.title}>
      <Text role="heading" aria-level={2} variant="label" tone="muted">
        {title}
      </Text>
      {action}
    </Line>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap={action ? 0 : 8} style={!action && styles.section}>
      <SectionTitle title={title} action={action} />
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  slice: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  padded: { padding: 14 },
  title: { justifyContent: 'space-between' },
  section: { marginTop: 8 },
});

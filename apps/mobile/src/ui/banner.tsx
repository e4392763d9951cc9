import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CircleAlertIcon, InfoIcon, TriangleAlertIcon, type Icon } from './icons';
import { Column, Line } from './layout';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

const kinds = {
  info: { icon: InfoIcon, fill: 'raised', ink: 'muted' },
  warning: { icon: TriangleAlertIcon, fill: 'accentWash', ink: 'accent' },
  bad: { icon: CircleAlertIcon, fill: 'raised', ink: 'bad' },
} as const;

interface Props {
  kind?: keyof typeof kinds;
  text: string;
  icon?: Icon;
  /** From edge to edge, across the top of the app. */
  strip?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function Banner({ kind = 'info', text, icon, strip, children }: Props): ReactNode {
  const colors = useColors();
  const { fill, ink, icon: usual } = kinds[kind];
  const Glyph = icon ?? usual;
  return (
    <Column
      gap={8}
      role={kind === 'bad' ? 'alert' : 'status'}
      style={[strip ? styles.strip : styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Line gap={10} top>
        <Column style={styles.icon}>
          <Glyph size={18} color={colors[ink]} />
        </Column>
        <Text variant="small" tone={kind === 'bad' ? 'bad' : 'text'}>
          {text}
        </Text>
      </Line>
      {children ? <Line wrap>{children}</Line> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, borderRadius: RADIUS.control },
  strip: { paddingHorizontal: 16, paddingVertical: 7, alignItems: 'center' },
  icon: { paddingTop: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon, type Icon } from './icons';
import { Column, Line } from './layout';
import { Tappable, type Props as TappableProps } from './tappable';
import { Text } from './text';
import { useColors, type Tone } from './theme';

export interface RowProps extends Omit<TappableProps, 'children' | 'style'> {
  title: string;
  subtitle?: ReactNode;
  icon?: Icon;
  leading?: ReactNode;
  /** Part of what is tapped. A link that has none gets a chevron. */
  trailing?: ReactNode;
  /** Controls of their own, beside what is tapped. */
  actions?: ReactNode;
  tone?: Tone;
  struck?: boolean;
  highlighted?: boolean;
  /** Goes under the row. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  icon: Glyph,
  leading,
  trailing,
  actions,
  tone,
  struck,
  highlighted,
  children,
  ...tap
}: RowProps): ReactNode {
  const colors = useColors();
  const content = (
    <>
      {Glyph ? <Glyph size={20} color={colors[tone ?? 'muted']} /> : leading}
      <Column gap={0} grow>
        <Text variant="strong" tone={tone} struck={struck}>
          {title}
        </Text>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <Text variant="small" tone="muted" struck={struck}>
                {subtitle}
              </Text>
            )
          : subtitle}
      </Column>
      {trailing ?? (tap.href && !actions && <ChevronRightIcon size={18} color={colors.muted} />)}
    </>
  );
  return (
    <View style={highlighted && { backgroundColor: colors.accentWash }}>
      <Line gap={0}>
        {tap.href || tap.onPress ? (
          <Tappable
            {...tap}
            style={styles.main}
            activeColor={highlighted || actions || children ? undefined : colors.raised}
          >
            {content}
          </Tappable>
        ) : (
          <View style={styles.main}>{content}</View>
        )}
        {actions ? <Line style={styles.actions}>{actions}</Line> : null}
      </Line>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  actions: { paddingRight: 12, paddingVertical: 8, maxWidth: '60%' },
});

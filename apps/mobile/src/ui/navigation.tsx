import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, Dot } from './badge';
import type { Icon } from './icons';
import { Column, Line } from './layout';
import { Tappable, type Action } from './tappable';
import { Text } from './text';
import { RADIUS, TARGET, useColors } from './theme';

export interface Destination extends Action {
  label: string;
  icon: Icon;
  current: boolean;
  /** How many things wait there. */
  count?: number;
}

export function TabBar({ tabs }: { tabs: Destination[] }): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Line
      role="navigation"
      gap={0}
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.line, paddingBottom: bottom },
      ]}
    >
      {tabs.map(({ label, icon: Glyph, current, count, ...action }) => (
        <Tappable
          key={label}
          {...action}
          aria-label={count ? `${label} (${count})` : label}
          aria-current={current ? 'page' : undefined}
          style={styles.tab}
        >
          <View>
            <Glyph size={22} color={current ? colors.accent : colors.muted} />
            {count ? <Dot inset={-5} /> : null}
          </View>
          <Text
            variant="tiny"
            tone={current ? 'accent' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.tabLabel}
          >
            {label}
          </Text>
        </Tappable>
      ))}
    </Line>
  );
}

export function SideRail({ top, links }: { top: ReactNode; links: Destination[] }): ReactNode {
  const colors = useColors();
  return (
    <View role="navigation" style={[styles.rail, { borderColor: colors.line }]}>
      <ScrollView contentContainerStyle={styles.links}>
        {top}
        {links.map(({ label, icon: Glyph, current, count, ...action }) => (
          <Tappable
            key={label}
            {...action}
            aria-current={current ? 'page' : undefined}
            activeColor={colors.raised}
            style={[railStyles.link, current && { backgroundColor: colors.raised }]}
          >
            <Glyph size={18} color={current ? colors.text : colors.muted} />
            <Column grow>
              <Text variant={current ? 'strong' : 'body'} tone={current ? 'text' : 'muted'}>
                {label}
              </Text>
            </Column>
            {count ? <Badge label={String(count)} tone="accent" /> : null}
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

export const railStyles = StyleSheet.create({
  link: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
  },
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 3 },
  tabLabel: { fontSize: 11 },
  rail: { width: 224, borderRightWidth: 1 },
  links: { padding: 12, paddingTop: 16, gap: 2 },
});

import { t } from '@lingui/core/macro';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setPageTitle } from '@/platform/page';
import { IconButton } from './button';
import { ChevronLeftIcon } from './icons';
import { Column, Line } from './layout';
import { Text } from './text';
import { useColors } from './theme';

/** `fallback` is for a page that was opened by its address, and so has nothing behind it. */
export function goBack(fallback: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

const LONG_TITLE = 18;

export interface ScreenProps {
  title: string;
  struck?: boolean;
  subtitle?: string;
  /** The line above the title, with its back arrow. */
  back?: { label: string; note?: string; onPress(): void; actions?: ReactNode };
  actions?: ReactNode;
  /** Stays in sight above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a long list. */
  fixed?: boolean;
  narrow?: boolean;
  /** As wide as the window. */
  full?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  struck,
  subtitle,
  back,
  actions,
  footer,
  fixed,
  narrow,
  full,
  children,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  useFocusEffect(useCallback(() => setPageTitle(title), [title]));
  const column = [styles.column, narrow && styles.narrow, full && styles.full];

  const header = (
    <Line wrap style={!back && styles.top}>
      <Column gap={0} style={styles.titles}>
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          struck={struck}
          style={title.length > LONG_TITLE && styles.longTitle}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions ? (
        <Line wrap style={styles.actions}>
          {actions}
        </Line>
      ) : null}
    </Line>
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {back && (
        <Line gap={0} style={[column, styles.back]}>
          <IconButton
            label={t`Back`}
            icon={ChevronLeftIcon}
            variant="plain"
            onPress={back.onPress}
          />
          <Line grow gap={0}>
            <Text variant="small" tone="muted" numberOfLines={1}>
              {back.label}
            </Text>
            {back.note ? (
              <Text variant="small" tone="muted" style={styles.note}>{`\u00a0· ${back.note}`}</Text>
            ) : null}
          </Line>
          {back.actions}
        </Line>
      )}
      {fixed ? (
        <Column style={[styles.fill, column]}>
          {header}
          {children}
        </Column>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, { paddingBottom: 24 + bottom }]}
        >
          {header}
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            { borderColor: colors.line, backgroundColor: colors.card, paddingBottom: 12 + bottom },
          ]}
        >
          <Column gap={8} style={column}>
            {footer}
          </Column>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: 720, alignSelf: 'center', paddingHorizontal: 16 },
  full: { maxWidth: '100%' },
  narrow: { maxWidth: 460 },
  back: { paddingLeft: 4, paddingRight: 8, paddingTop: 4 },
  note: { flexShrink: 0, maxWidth: '75%' },
  longTitle: { fontSize: 22, lineHeight: 28 },
  top: { paddingTop: 20 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  actions: { maxWidth: '100%' },
  content: { gap: 12 },
  footer: { borderTopWidth: 1, paddingTop: 12 },
});

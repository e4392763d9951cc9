import { t } from '@lingui/core/macro';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { setPageTitle } from '@/platform/page';
import { Column, Line } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

/** The frame of every page that comes before one's tours. */
export function Welcome({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactNode {
  const { accentFill, onAccent } = useColors();
  useEffect(() => setPageTitle(title), [title]);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <Column gap={24} style={styles.column}>
        <Line gap={12}>
          <Svg aria-hidden width={44} height={44} viewBox="112 112 800 800">
            <Rect x={112} y={112} width={800} height={800} rx={200} fill={accentFill} />
            <Path
              d="M330 690h250a89 89 0 0 0 0-178H444a89 89 0 0 1 0-178h170"
              fill="none"
              stroke={onAccent}
              strokeWidth={60}
              strokeLinecap="round"
            />
            <Circle cx={330} cy={690} r={66} fill={onAccent} />
            <Circle cx={682} cy={334} r={62} fill="none" stroke={onAccent} strokeWidth={48} />
          </Svg>
          <Text variant="strong">{t`Touring Team Organiser`}</Text>
        </Line>
        <Column gap={8}>
          <Text role="heading" aria-level={1} variant="title">
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
        </Column>
        <Column>{children}</Column>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: 24, paddingBottom: 64 },
  column: { width: '100%', maxWidth: 400, alignSelf: 'center' },
});

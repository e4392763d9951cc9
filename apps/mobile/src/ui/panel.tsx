import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { XIcon } from './icons';
import { Column, Line } from './layout';
import { Text } from './text';
import { useColors } from './theme';

export interface PanelProps {
  title: string;
  onClose(): void;
  /** Stays in sight above the keyboard. */
  footer?: ReactNode;
  /** Keeps one height while its content changes, as a search's does. */
  tall?: boolean;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and stands in the middle of anything wider. */
export function Panel({
  title,
  onClose,
  footer,
  tall,
  children,
  above,
}: PanelProps & { above?: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const centred = useWindowDimensions().width >= 600;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, centred && styles.middle, { paddingTop: insets.top + 24 }]}
      >
        <View
          style={[
            styles.panel,
            centred && styles.dialog,
            tall && styles.tall,
            {
              backgroundColor: colors.background,
              borderColor: colors.line,
              paddingBottom: insets.bottom,
            },
          ]}
        >
          <Line style={styles.header}>
            <Column grow>
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
            </Column>
            <IconButton label={t`Close`} icon={XIcon} variant="plain" onPress={onClose} />
          </Line>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? (
            <Line wrap style={styles.footer}>
              {footer}
            </Line>
          ) : null}
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.behind]}
        />
        {above}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: '#00000099' },
  middle: { justifyContent: 'center', alignItems: 'center' },
  behind: { zIndex: 0 },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    borderWidth: 1,
  },
  dialog: { width: 480, borderRadius: 20, marginBottom: 24 },
  tall: { height: 640 },
  header: { paddingLeft: 16, paddingRight: 8, paddingTop: 10 },
  content: { padding: 16, paddingTop: 6, gap: 14 },
  footer: { padding: 16, paddingTop: 0 },
});

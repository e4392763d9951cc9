import { t } from '@lingui/core/macro';
import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { addHost, useMessages } from './messages';
import { Panel, type PanelProps } from './panel';
import { Text } from './text';
import { useColors } from './theme';

/** It is open for as long as it is rendered. */
export function Sheet(props: PanelProps): ReactNode {
  return <Panel {...props} above={<Overlays />} />;
}

/** At the root and in each sheet, since nothing outside a modal can be shown above it. */
export function Overlays(): ReactNode {
  const id = useId();
  const { toast, question, hosts } = useMessages();
  const { text } = useColors();
  useEffect(() => addHost(id), [id]);
  if (hosts.at(-1) !== id) return null;
  return (
    <>
      <View role="status" style={styles.toastArea}>
        {toast !== null && (
          <View style={[styles.toast, { backgroundColor: text }]}>
            <Text variant="label" tone="background" centred>
              {toast}
            </Text>
          </View>
        )}
      </View>
      {question && (
        <Panel
          title={question.title}
          onClose={() => question.answer(false)}
          footer={
            <>
              <Button
                grow
                label={question.cancelLabel ?? t`Cancel`}
                onPress={() => question.answer(false)}
              />
              <Button
                grow
                label={question.confirmLabel}
                variant={question.danger ? 'danger' : 'primary'}
                onPress={() => question.answer(true)}
              />
            </>
          }
        >
          <Text>{question.message}</Text>
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toastArea: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: 104,
    zIndex: 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { maxWidth: 480, borderRadius: 20, paddingHorizontal: 18, paddingVertical: 10 },
});

import { t } from '@lingui/core/macro';
import { useRef, type ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';
import { copyText } from '@/platform/clipboard';
import { toast } from './messages';
import { Text, type Props as TextProps } from './text';

export async function copy(text: string): Promise<void> {
  toast((await copyText(text)) ? t`Copied` : t`This device would not let the text be copied.`);
}

/** A long press copies. So do Enter and a screen reader's own action. */
export function CopyableText({
  children: text,
  ...look
}: Omit<TextProps, 'children'> & { children: string }): ReactNode {
  const inBrowser = Platform.OS === 'web';
  const held = useRef(false);
  return (
    <Pressable
      role="button"
      aria-label={t`Copy: ${text}`}
      hitSlop={12}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => copy(text)}
      onLongPress={() => (inBrowser ? (held.current = true) : copy(text))}
      // A browser allows copying only once the finger is lifted.
      onPressOut={() => {
        if (held.current) void copy(text);
        held.current = false;
      }}
      // A click that no pointer made comes from the keyboard or a screen reader.
      onPress={(event) =>
        inBrowser && !Reflect.get(event, 'detail') ? copy(text) : toast(t`Press and hold to copy`)
      }
      style={({ pressed }) => ({
        flexShrink: 1,
        opacity: pressed ? 0.6 : 1,
        paddingVertical: 12,
        marginVertical: -12,
      })}
    >
      <Text selectable={false} {...look}>
        {text}
      </Text>
    </Pressable>
  );
}

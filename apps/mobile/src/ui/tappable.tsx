import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface Action {
  onPress?: () => unknown;
  /** Makes it a real link in a browser. Without `onPress`, a tap goes there. */
  href?: string;
}

export interface Props extends Action, Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** The background under a pointer or a finger. */
  activeColor?: string;
  'aria-current'?: 'page' | 'date';
}

const OPENS_ELSEWHERE = ['metaKey', 'ctrlKey', 'shiftKey'];

/** What every control is made of: it has a role, and shows that it is being pressed. */
export function Tappable({
  href,
  onPress,
  style,
  activeColor,
  role,
  disabled,
  ...props
}: Props): ReactNode {
  const inBrowser = Platform.OS === 'web';

  function press(event: GestureResponderEvent | undefined): void {
    if (href && inBrowser) {
      if (OPENS_ELSEWHERE.some((key) => event && Reflect.get(event, key))) return;
      event?.preventDefault();
    }
    if (onPress) onPress();
    else if (href) router.navigate(href);
  }

  // React Native Web presses only buttons with the space bar, which is the key for these roles.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || disabled || !['checkbox', 'switch', 'radio'].includes(role ?? ''))
      return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      {...props}
      {...(inBrowser && { href, onKeyDown })}
      role={role ?? (href ? 'link' : 'button')}
      disabled={disabled}
      onPress={press}
      style={({ pressed, hovered }) => [
        style,
        (pressed || hovered) &&
          (activeColor ? { backgroundColor: activeColor } : { opacity: 0.85 }),
        pressed && { opacity: 0.7 },
        disabled && { opacity: 0.45 },
      ]}
    />
  );
}

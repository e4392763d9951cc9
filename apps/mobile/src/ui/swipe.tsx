import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

const DISTANCE = 70;
/** The system's own back gesture starts here. */
const EDGE = 24;

/** Only watches the touches, so that scrolling and tapping go on as usual. */
export function Swipe({
  onSwipe,
  children,
}: {
  onSwipe(step: -1 | 1): void;
  children: ReactNode;
}): ReactNode {
  const start = useRef<{ pageX: number; pageY: number } | undefined>(undefined);
  const touchOf = ({ nativeEvent }: GestureResponderEvent): typeof start.current =>
    nativeEvent.changedTouches[0];

  function end(event: GestureResponderEvent): void {
    const [from, to] = [start.current, touchOf(event)];
    if (!from || !to || from.pageX < EDGE) return;
    const across = to.pageX - from.pageX;
    if (Math.abs(across) > Math.max(DISTANCE, 2 * Math.abs(to.pageY - from.pageY)))
      onSwipe(across < 0 ? 1 : -1);
  }

  return (
    <View
      style={{ flex: 1 }}
      onTouchStart={(event) => (start.current = touchOf(event))}
      onTouchEnd={end}
    >
      {children}
    </View>
  );
}

import type { Size, Xy } from '@tto/model/camera';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** Further than a finger slips during a tap. */
const DRAG = 6;

export type Move = (from: Xy, to: Xy, zoomBy: number) => void;

interface Grip extends Xy {
  fingers: number;
  spread: number;
}

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [a = nativeEvent, b = a] = nativeEvent.touches;
  const spread = Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY);
  return {
    x: (a.pageX + b.pageX) / 2,
    y: (a.pageY + b.pageY) / 2,
    fingers: nativeEvent.touches.length,
    spread,
  };
}

/** Drags and pinches, also those that begin on a pin. */
export class Gestures {
  private last: Grip | undefined;
  private middle: Xy = { x: 0, y: 0 };

  constructor(readonly move: Move) {}

  /** Where the view lies on the page, since touches are reported from there. */
  place({ x, y }: Xy, { width, height }: Size): void {
    this.middle = { x: x + width / 2, y: y + height / 2 };
  }

  readonly handlers: ViewProps = {
    onStartShouldSetResponderCapture: (event) => {
      this.last = gripOf(event);
      return false;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture: (event) => {
      const { x, y } = gripOf(event);
      return this.last !== undefined && Math.hypot(x - this.last.x, y - this.last.y) > DRAG;
    },
    onResponderMove: (event) => {
      const [from, to] = [this.last, gripOf(event)];
      this.last = to;
      if (from?.fingers !== to.fingers) return;
      const offset = ({ x, y }: Xy): Xy => ({ x: x - this.middle.x, y: y - this.middle.y });
      this.move(
        offset(from),
        offset(to),
        from.spread && to.spread ? Math.log2(to.spread / from.spread) : 0,
      );
    },
    onResponderRelease: () => (this.last = undefined),
  };
}

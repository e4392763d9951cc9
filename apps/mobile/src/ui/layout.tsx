import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const GROW = { flex: 1, minWidth: 0 };

export function Column({ gap = 12, grow, style, ...props }: Props): ReactNode {
  return <View {...props} style={[{ gap }, grow && GROW, style]} />;
}

export function Line({
  gap = 8,
  grow,
  wrap,
  top,
  style,
  ...props
}: Props & { wrap?: boolean; top?: boolean }): ReactNode {
  const alignItems = top ? 'flex-start' : 'center';
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return (
    <View
      {...props}
      style={[{ flexDirection: 'row', alignItems, flexWrap, gap }, grow && GROW, style]}
    />
  );
}

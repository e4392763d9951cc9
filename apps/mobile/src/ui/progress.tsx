import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { useColors, type Tone } from './theme';

export function Progress({
  label,
  share,
  tone = 'accentFill',
}: {
  label: string;
  share: number;
  tone?: Tone;
}): ReactNode {
  const colors = useColors();
  const percent = Math.round(share * 100);
  return (
    <Column
      gap={8}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text variant="label" figures>
        {label}
      </Text>
      <View style={{ height: 8, borderRadius: 4, backgroundColor: colors.line }}>
        <View
          style={{
            height: 8,
            borderRadius: 4,
            width: `${percent}%`,
            backgroundColor: colors[tone],
          }}
        />
      </View>
    </Column>
  );
}

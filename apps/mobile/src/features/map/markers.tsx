import { plural, t } from '@lingui/core/macro';
import type { Xy } from '@tto/model/camera';
import type { MapPin } from '@tto/model/map-pins';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay, joinParts } from '@/i18n/format';
import { BedDoubleIcon } from '@/ui/icons';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { TARGET, useColors } from '@/ui/theme';

export interface Marker extends Xy {
  pins: [MapPin, ...MapPin[]];
}

const LABEL = { width: 120, height: 18, letter: 7 };

function labelOf({ pins: [{ date, place }] }: Marker): string {
  return `${Number(date.slice(8))} ${place.city || place.name}`;
}

/** Each label goes below its pin or else above it, and is left out where it would cover another. */
function labelSides(markers: Marker[]): (1 | -1 | undefined)[] {
  const taken = markers.map(({ x, y }) => ({ x, y, width: 24 }));
  return markers.map((marker) => {
    const width = Math.min(LABEL.width, labelOf(marker).length * LABEL.letter);
    const boxOn = (side: number): (typeof taken)[number] => ({
      x: marker.x,
      y: marker.y + side * 24,
      width,
    });
    const isFree = ({ x, y }: Xy): boolean =>
      taken.every(
        (box) =>
          Math.abs(box.y - y) > LABEL.height || Math.abs(box.x - x) > (box.width + width) / 2,
      );
    const side = ([1, -1] as const).find((one) => isFree(boxOn(one)));
    if (side) taken.push(boxOn(side));
    return side;
  });
}

export function Markers({
  markers,
  selected,
  onPress,
}: {
  markers: Marker[];
  selected: string[];
  onPress(pins: MapPin[]): void;
}): ReactNode {
  const colors = useColors();
  const sides = labelSides(markers);
  return markers.map((marker, n) => {
    const { x, y, pins } = marker;
    const [{ id, kind, place, date, when, showDate }] = pins;
    const faded = when === 'past' || (kind === 'venue' && showDate?.status === 'cancelled');
    const chosen = pins.some((pin) => selected.includes(pin.id));
    const side = pins.length > 1 || kind === 'lodging' || when === 'today' || chosen ? 26 : 15;
    const [fill, ink] = faded
      ? ([colors.muted, 'background'] as const)
      : kind === 'lodging'
        ? ([colors.travel, 'background'] as const)
        : ([colors.accentFill, 'onAccent'] as const);
    const more =
      pins.length > 1 && plural(pins.length - 1, { one: '# more place', other: '# more places' });
    const labelSide = sides[n];
    return (
      <View key={id} style={[styles.marker, { left: x - TARGET / 2, top: y - TARGET / 2 }]}>
        <Tappable
          aria-label={joinParts(place.name, when === 'today' ? t`Today` : formatDay(date), more)}
          onPress={() => onPress(pins)}
          style={styles.target}
        >
          {when === 'today' && <View style={[styles.halo, { backgroundColor: fill }]} />}
          <View
            style={[
              styles.dot,
              {
                width: side,
                height: side,
                backgroundColor: fill,
                borderColor: chosen || when === 'today' ? colors.text : colors.background,
              },
            ]}
          >
            {pins.length > 1 ? (
              <Text variant="tiny" tone={ink} allowFontScaling={false}>
                {pins.length}
              </Text>
            ) : (
              kind === 'lodging' && <BedDoubleIcon size={14} color={colors[ink]} />
            )}
          </View>
        </Tappable>
        {labelSide && (
          <View
            aria-hidden
            style={[
              styles.label,
              { top: (TARGET - LABEL.height) / 2 + labelSide * (side / 2 + 11) },
            ]}
          >
            <Text
              variant="tiny"
              numberOfLines={1}
              selectable={false}
              allowFontScaling={false}
              style={[styles.labelText, { backgroundColor: `${colors.background}cc` }]}
            >
              {labelOf(marker)}
            </Text>
          </View>
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  target: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  dot: { borderRadius: 13, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', width: 40, height: 40, borderRadius: 20, opacity: 0.3 },
  label: {
    position: 'absolute',
    left: (TARGET - LABEL.width) / 2,
    width: LABEL.width,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  labelText: { paddingHorizontal: 4, borderRadius: 4 },
});

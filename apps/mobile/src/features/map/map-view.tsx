import { t } from '@lingui/core/macro';
import {
  centreOf,
  cluster,
  fit,
  MAX_ZOOM,
  moved,
  project,
  toScreen,
  type Camera,
  type Size,
} from '@tto/model/camera';
import type { Point } from '@tto/model/geo';
import type { MapPin, TourMap } from '@tto/model/map-pins';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { Streets } from '@/platform/streets';
import { onWheel } from '@/platform/wheel';
import { IconButton } from '@/ui/button';
import { Fallback } from '@/ui/fallback';
import { MaximizeIcon, MinusIcon, PlusIcon } from '@/ui/icons';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TARGET, useColors } from '@/ui/theme';
import { Gestures } from './gestures';
import { Markers } from './markers';
import { Outline } from './outline';

/** The app's own map. Pins, route and gestures are the same over either ground. */
export interface MapViewProps extends TourMap {
  selected: string[];
  /** The callout's handler. Several pins come at once where they share a spot. */
  onSelect(pins: MapPin[]): void;
  /** Street tiles in place of the bundled outline. */
  streets: { styleUrl: string; onFail(): void } | null;
}

const MIDDLE = { x: 0, y: 0 };
/** Beyond this the outline shows nothing but land. */
const OUTLINE_ZOOM = 5;
const PRIORITY = { today: 0, coming: 1, past: 2 };

export function MapView(props: MapViewProps): ReactNode {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function SizedMap({
  pins,
  route,
  selected,
  onSelect,
  streets,
  size,
}: MapViewProps & { size: Size }): ReactNode {
  const colors = useColors();
  const view = useRef<View>(null);
  const fitted = useMemo(() => fit(pins, size, OUTLINE_ZOOM), [pins, size]);
  // Until it is moved, the map keeps fitting itself to the tour as that changes.
  const [chosen, setChosen] = useState<Camera>();
  const [streetsShown, setStreetsShown] = useState(false);
  const camera = chosen ?? fitted;
  const gestures = useMemo(
    () =>
      new Gestures((from, to, zoomBy) =>
        setChosen((last) => moved(last ?? fitted, from, to, zoomBy)),
      ),
    [fitted],
  );
  useEffect(() => {
    view.current?.measureInWindow((x, y) => gestures.place({ x, y }, size));
    return onWheel(view.current, (zoomBy, at) => gestures.move(at, at, zoomBy));
  }, [gestures, size]);

  const groups = useMemo(() => {
    const ranked = [...pins].sort(
      (a, b) => PRIORITY[a.when] - PRIORITY[b.when] || b.kind.localeCompare(a.kind),
    );
    return cluster(ranked, camera.zoom, TARGET);
  }, [pins, camera.zoom]);
  const markers = groups
    .map((group) => ({ pins: group, ...toScreen(project(group[0]), camera, size) }))
    .filter(({ x, y }) => x > 0 && y > 0 && x < size.width && y < size.height);
  const line = (points: Point[]): string =>
    points.map((point) => Object.values(toScreen(project(point), camera, size)).join()).join(' ');
  const travelled = route.filter(({ past }) => past);

  function press(group: MapPin[]): void {
    const closer = fit(group, size, MAX_ZOOM);
    const worthZooming =
      closer.zoom < (streets ? MAX_ZOOM : OUTLINE_ZOOM + 4) && closer.zoom > camera.zoom + 0.5;
    if (worthZooming) setChosen(closer);
    else onSelect(group);
  }

  const overStreets = streets !== null && streetsShown;
  return (
    <>
      <View
        ref={view}
        role="group"
        aria-label={t`Map of the tour`}
        style={StyleSheet.absoluteFill}
        {...gestures.handlers}
      >
        {streets && (
          <Fallback onFail={streets.onFail}>
            <Streets
              {...streets}
              centre={centreOf(camera)}
              zoom={camera.zoom}
              onReady={() => setStreetsShown(true)}
            />
          </Fallback>
        )}
        <Svg aria-hidden width={size.width} height={size.height} style={styles.drawing}>
          {!overStreets && <Outline camera={camera} size={size} />}
          <Polyline points={line(travelled)} fill="none" stroke={colors.muted} strokeWidth={2} />
          <Polyline
            points={line(route.slice(Math.max(0, travelled.length - 1)))}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeDasharray={camera.zoom < 9 ? '5 5' : undefined}
          />
        </Svg>
        <Markers markers={markers} selected={selected} onPress={press} />
      </View>
      <Column gap={8} style={styles.controls}>
        <IconButton
          label={t`Fit the tour`}
          icon={MaximizeIcon}
          variant="floating"
          onPress={() => setChosen(undefined)}
        />
        <IconButton
          label={t`Zoom in`}
          icon={PlusIcon}
          variant="floating"
          onPress={() => gestures.move(MIDDLE, MIDDLE, 1)}
        />
        <IconButton
          label={t`Zoom out`}
          icon={MinusIcon}
          variant="floating"
          onPress={() => gestures.move(MIDDLE, MIDDLE, -1)}
        />
      </Column>
      {overStreets && (
        <Text
          variant="tiny"
          tone="muted"
          style={[styles.credit, { backgroundColor: colors.background }]}
        >{t`OpenFreeMap © OpenMapTiles, data © OpenStreetMap`}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  controls: { position: 'absolute', top: 16, right: 16 },
  credit: { position: 'absolute', right: 0, bottom: 0, paddingHorizontal: 4, fontWeight: '400' },
});

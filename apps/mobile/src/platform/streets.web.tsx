import type * as MapLibre from 'maplibre-gl';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import type { StreetsProps } from './capabilities';

// Served as it is and not bundled: it finds its worker by its own address, and is no use offline.
const LIBRARY = '/static/maplibre/maplibre-gl.mjs';

export function Streets({ styleUrl, centre, zoom, onReady, onFail }: StreetsProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<MapLibre.Map>(undefined);
  const report = useEffectEvent((ok: boolean) => (ok ? onReady() : onFail()));
  const view = useEffectEvent(() => ({ center: centre, zoom }));

  useEffect(() => {
    let wanted = true;
    import(/* @metro-ignore */ LIBRARY)
      .then(({ Map }: typeof MapLibre) => {
        if (!wanted || !container.current) return;
        map.current = new Map({
          ...view(),
          container: container.current,
          style: styleUrl,
          interactive: false,
          attributionControl: false,
          minZoom: -2,
          // Left to itself it would shift the view to fill the screen, away from our pins.
          transformConstrain: (center, level) => ({ center, zoom: level }),
        });
        map.current.once('load', () => report(true));
        map.current.on('error', (event) => 'tile' in event || report(false));
      })
      .catch(() => wanted && report(false));
    return () => {
      wanted = false;
      map.current?.remove();
      map.current = undefined;
    };
  }, [styleUrl]);

  useLayoutEffect(() => {
    map.current?.jumpTo({ center: centre, zoom }).redraw();
  }, [centre, zoom]);

  return (
    <div
      ref={container}
      aria-hidden
      style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}
    />
  );
}

import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StreetsProps } from './capabilities';

// On demand, because Expo Go lacks the native module and would fail at the import.
const NativeStreets = lazy(async () => {
  const { Camera, Map } = await import('@maplibre/maplibre-react-native');
  return {
    default: ({ styleUrl, centre, zoom, onReady, onFail }: StreetsProps): ReactNode => (
      <Map
        style={StyleSheet.absoluteFill}
        pointerEvents="none"
        mapStyle={styleUrl}
        logo={false}
        attribution={false}
        onDidFinishLoadingMap={onReady}
        onDidFailLoadingMap={onFail}
      >
        <Camera center={[centre.lng, centre.lat]} zoom={zoom} duration={0} />
      </Map>
    ),
  };
});

/** Only the ground. It follows the camera that it is given, and takes no touches. */
export function Streets(props: StreetsProps): ReactNode {
  return (
    <Suspense>
      <NativeStreets {...props} />
    </Suspense>
  );
}

import { mapsUrl, type Destination, type MapsApp } from '@tto/model/navigation';
import { Linking, Platform } from 'react-native';

function systemMaps(): MapsApp {
  const agent = Platform.OS === 'web' ? navigator.userAgent : '';
  if (Platform.OS === 'android' || agent.includes('Android')) return 'android';
  return Platform.OS === 'ios' || /iPhone|iPad|Macintosh/.test(agent) ? 'apple' : 'google';
}

/** False when no app would open. */
export function openMaps(destination: Destination, app: MapsApp | 'system'): Promise<boolean> {
  return Linking.openURL(mapsUrl(app === 'system' ? systemMaps() : app, destination)).then(
    () => true,
    () => false,
  );
}

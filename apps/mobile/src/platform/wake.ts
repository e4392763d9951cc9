import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { OnWake } from './capabilities';

/** The app came to the foreground, or the network changed. */
export const onWake: OnWake = (listener) => {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
    addNetworkStateListener(listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

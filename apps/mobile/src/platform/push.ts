import { t } from '@lingui/core/macro';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Push } from './capabilities';

const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;

// Asking Expo Go on Android for a token throws.
const available =
  Boolean(projectId) &&
  !(Platform.OS === 'android' && Constants.executionEnvironment === 'storeClient');

/** Android shows nothing, and asks nothing, until the channel exists. */
async function makeChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: t`Tour notices`,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const push: Push = {
  async permission() {
    if (!available) return 'unavailable';
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';
  },

  async ask() {
    await makeChannel();
    await Notifications.requestPermissionsAsync();
  },

  async subscribe() {
    await makeChannel();
    return { token: (await Notifications.getExpoPushTokenAsync({ projectId })).data };
  },

  async unsubscribe() {
    if (!available) return;
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onOpen(listener) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const open = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(String(response.notification.request.content.data?.url));
    };
    // The tap that started the app came before there was anyone to hear it.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),
};

import * as SMS from 'expo-sms';
import { Linking } from 'react-native';
import type { Dial } from './capabilities';
import { dialLinks } from './dial-links';

export const dial: Dial = {
  async abilities() {
    const can = (url: string): Promise<boolean> => Linking.canOpenURL(url).catch(() => false);
    return {
      call: await can('tel:'),
      sms: await SMS.isAvailableAsync(),
      email: await can('mailto:'),
    };
  },
  call: (phone) => Linking.openURL(dialLinks.call(phone)),
  sms: (phone) => SMS.sendSMSAsync([phone.replace(/;.*/, '')], ''),
  email: (address) => Linking.openURL(dialLinks.email(address)),
};

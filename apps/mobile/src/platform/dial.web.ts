import type { Dial } from './capabilities';
import { dialLinks } from './dial-links';

const open = (link: (to: string) => string) => async (to: string) => window.open(link(to), '_self');

export const dial: Dial = {
  // A browser cannot tell, and a laptop often hands these on to a phone.
  abilities: async () => ({ call: true, sms: true, email: true }),
  call: open(dialLinks.call),
  sms: open(dialLinks.sms),
  email: open(dialLinks.email),
};

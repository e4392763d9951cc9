import type { Push } from './capabilities';

// Not on plain HTTP, nor on iOS outside a Home Screen app. In development there is no worker.
const available =
  !__DEV__ && 'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;

export const push: Push = {
  async permission() {
    if (!available) return 'unavailable';
    const { state } = await navigator.permissions.query({ name: 'notifications' });
    return state === 'prompt' ? 'unasked' : state;
  },

  ask: async () => void (await Notification.requestPermission()),

  async subscribe(applicationServerKey) {
    const { pushManager } = await navigator.serviceWorker.ready;
    const subscribe = (): Promise<PushSubscription> =>
      pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
    // One made with another server's key, at this same address, has to go first.
    const { endpoint = '', keys } = (
      await subscribe().catch(() => push.unsubscribe().then(subscribe))
    ).toJSON();
    return { token: endpoint, keys: { p256dh: keys?.p256dh ?? '', auth: keys?.auth ?? '' } };
  },

  async unsubscribe() {
    const registration = available ? await navigator.serviceWorker.getRegistration() : undefined;
    for (const shown of (await registration?.getNotifications()) ?? []) shown.close();
    await (await registration?.pushManager.getSubscription())?.unsubscribe();
  },

  onOpen(listener) {
    if (!available) return () => undefined;
    const hear = ({ data }: MessageEvent): void => listener(String(data.open));
    navigator.serviceWorker.addEventListener('message', hear);
    return () => navigator.serviceWorker.removeEventListener('message', hear);
  },

  openSettings: null,
};

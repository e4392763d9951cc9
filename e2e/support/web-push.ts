import { expect, type Page } from '@playwright/test';

/** A browser subscribes with its maker's service, which is out of reach, so the answer is given. */
export async function allowPushes(page: Page, subscription: object) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript((given) => {
    PushManager.prototype.subscribe = async () => ({ toJSON: () => given });
  }, subscription);
}

/** Hands a push to the real service worker, and taps what that shows. Returns its text. */
export async function deliverAndTap(page: Page, push: object) {
  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(
    (data) => self.dispatchEvent(new PushEvent('push', { data })),
    JSON.stringify(push),
  );
  await expect
    .poll(() => worker.evaluate(async () => (await self.registration.getNotifications()).length))
    .toBe(1);
  return worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    return { title: notification.title, body: notification.body };
  });
}

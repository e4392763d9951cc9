// The service worker's part in Web Push. Every push must show a notification.
self.addEventListener('push', (event) => {
  const { title, body, url } = event.data.json();
  event.waitUntil(
    self.registration.showNotification(title, {
      body,
      data: { url },
      icon: '/static/icon-192.png',
    }),
  );
});

async function openPage(url) {
  const [page] = await self.clients.matchAll({ type: 'window' });
  if (!page) return self.clients.openWindow(url);
  // The open page goes there itself, and so keeps whatever is being typed in it.
  page.postMessage({ open: url });
  return page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openPage(event.notification.data.url));
});

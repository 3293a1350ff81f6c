// Part of the service worker. The entry travels in a message, so it never appears in an address.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openEntry(event.notification.data.entryId));
});

async function openEntry(entryId) {
  const [open] = await self.clients.matchAll({ type: 'window' });
  const page = open ?? (await self.clients.openWindow('/calendar'));
  page.postMessage({ openEntry: entryId });
  await page.focus();
}

// Part of the service worker: pressing a notification brings the app to the front.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients
      .matchAll({ type: 'window' })
      .then(([lastUsed]) => (lastUsed ? lastUsed.focus() : self.clients.openWindow('/'))),
  );
});

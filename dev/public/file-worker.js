// Serves the browser's file store (standIns/blobStore.ts) at /files/<store>/<path>, so that a
// picture has an address before anything has been read, with or without a network.

const resultOf = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

async function readFile(storeName, path) {
  const opening = indexedDB.open(storeName);
  // Only the page creates a store.
  opening.onupgradeneeded = () => opening.transaction.abort();
  const database = await resultOf(opening);
  try {
    const files = database.transaction('files').objectStore('files');
    const entry = await resultOf(files.get(path));
    return typeof entry === 'number' ? await resultOf(files.get(entry)) : entry;
  } finally {
    database.close();
  }
}

async function respond(storeName, path) {
  const blob = await readFile(storeName, path).catch(() => undefined);
  return new Response(blob, { status: blob ? 200 : 404 });
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  const match = origin === self.location.origin && /^\/files\/([^/]+)\/(.+)$/.exec(pathname);
  if (match) event.respondWith(respond(match[1], decodeURI(match[2])));
});

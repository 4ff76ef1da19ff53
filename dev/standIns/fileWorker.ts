// Puts the service worker that serves stored files (public/file-worker.js) in charge of the page.

const PATIENCE_MS = 5000;

async function takeCharge(workers: ServiceWorkerContainer): Promise<void> {
  // The browser looks for a newer worker by itself.
  if (workers.controller) return;
  const inCharge = new Promise((resolve) => workers.addEventListener('controllerchange', resolve));
  await workers.register('/file-worker.js');
  // A first visit or a forced reload starts without the worker, until it claims the page.
  (await workers.ready).active?.postMessage('claim');
  await inCharge;
}

/** Never fails: without the worker, everything but photos still works. */
export async function startFileWorker(): Promise<void> {
  await Promise.race([
    takeCharge(navigator.serviceWorker).catch((error: unknown) =>
      console.warn('Photos need a service worker, which this browser refused.', error),
    ),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
}

export function servedUri(storeName: string, path: string): string {
  return `${location.origin}/files/${storeName}/${encodeURI(path)}`;
}

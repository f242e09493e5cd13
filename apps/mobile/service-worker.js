/* global build */
// The web build's service worker. scripts/service-worker.mjs puts `build` in front of it.

const cacheName = `city-market-${build.id}`;
const shell = '/';
const lastingFiles = /^\/(_expo\/static|assets)\//;
/** A crowded venue has a signal that never answers more often than it has none. */
const networkPatienceMs = 3_000;

async function install() {
  const cache = await caches.open(cacheName);
  await cache.addAll([new Request(shell, { cache: 'no-cache' }), ...build.files]);
  await self.skipWaiting();
}

async function activate() {
  const others = (await caches.keys()).filter((name) => name !== cacheName);
  await Promise.all(others.map((name) => caches.delete(name)));
  await self.clients.claim();
}

function saved(request) {
  return caches.match(request, { cacheName, ignoreVary: true });
}

/** The network comes first, which is how a new build is picked up. */
async function openPage(request) {
  const network = fetch(request);
  const patience = new Promise((resolve) => setTimeout(resolve, networkPatienceMs));
  const answer = await Promise.race([network.catch(() => undefined), patience]);
  if (answer && answer.status < 500) return answer;
  return (await saved(shell)) ?? network;
}

/** These files have their content's hash in their name, so a saved copy is never out of date. */
async function loadFile(event) {
  const known = await saved(event.request);
  if (known) return known;
  const response = await fetch(event.request);
  if (response.status === 200) {
    const copy = response.clone();
    event.waitUntil(caches.open(cacheName).then((cache) => cache.put(event.request, copy)));
  }
  return response;
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { method, mode, url } = event.request;
  const { origin, pathname } = new URL(url);
  if (method !== 'GET' || origin !== self.location.origin || pathname.startsWith('/api/')) return;
  if (mode === 'navigate') event.respondWith(openPage(event.request));
  else if (lastingFiles.test(pathname)) event.respondWith(loadFile(event));
});

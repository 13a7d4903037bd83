/// <reference lib="webworker" />
import { cacheNames, clientsClaim, setCacheNameDetails } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the web build. */
declare const BUILD: { id: string; files: PrecacheEntry[] };

// Each build has its own cache, so that a tab left on the last one can still load the rest of it.
setCacheNameDetails({ prefix: 'ladewell', suffix: BUILD.id });
precacheAndRoute(BUILD.files);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
// The API and media lie outside the scope, so they match no route and enter no cache.
registerRoute(
  ({ url }) => url.href.startsWith(self.registration.scope),
  async ({ request }) => (await caches.match(request, { ignoreSearch: true })) ?? fetch(request),
);
clientsClaim();

async function dropEarlierBuilds(): Promise<void> {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  if (tabs.length > 1) return;
  const builds = (await caches.keys()).filter((name) => name.startsWith(cacheNames.prefix));
  const earlier = builds.slice(0, builds.indexOf(cacheNames.precache));
  await Promise.all(earlier.map((name) => caches.delete(name)));
}

self.addEventListener('activate', (event) => event.waitUntil(dropEarlierBuilds()));
self.addEventListener('message', ({ data }) => {
  if (data === 'takeOver') void self.skipWaiting();
});

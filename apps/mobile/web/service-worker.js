/* global self, RELEASE_FILES */
// Keeps one release of the web app's files in the browser. It never touches a call to the API.
import { addRoute, precache, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** A proxy answers 502 while the server is down, which is as good as no signal. */
const refuseServerErrors = {
  async fetchDidSucceed({ response }) {
    if (response.status >= 500) throw new Error(`The server answered ${response.status}.`);
    return response;
  },
};

// The page comes from the server when that answers in time, so she is never a release behind it.
const plugins = [refuseServerErrors, new PrecacheFallbackPlugin({ fallbackURL: 'index.html' })];
registerRoute(new NavigationRoute(new NetworkOnly({ networkTimeoutSeconds: 3, plugins })));

// A new worker takes over once it has all its files, and Workbox then removes the last release's.
precache(RELEASE_FILES);
addRoute();
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

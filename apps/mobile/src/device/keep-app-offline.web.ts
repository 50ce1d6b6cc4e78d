/** Has the browser keep the app's files. It offers that over HTTPS and on this computer only; Metro serves no worker. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // With no connection, or storage turned off, the app runs all the same, and the next start tries again.
  navigator.serviceWorker.register('/app/service-worker.js').catch(() => undefined);
}

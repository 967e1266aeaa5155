import type { Host } from './host';

const otherTabs = new BroadcastChannel('user');

export const host: Host = {
  serverUrl: location.origin,
  start() {
    // Tabs share one cookie, so none may go on showing the previous user.
    otherTabs.onmessage = () => location.reload();
    if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
  },
  announceUserChange: () => otherTabs.postMessage(null),
  setLanguage(language) {
    document.documentElement.lang = language;
  },
  openSettings: null,
};

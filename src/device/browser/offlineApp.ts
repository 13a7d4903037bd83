import type { Device } from '../Device';
import { onWake } from './page';

const UPDATE_CHECK_MS = 60 * 60 * 1000;

/** Stores the whole app in the browser, so that it starts with no signal, and looks for updates. */
export function installOfflineApp(): void {
  if (!isSecureContext) return;
  const refresh = () =>
    navigator.serviceWorker
      .register('/app/service-worker.js')
      .then((registration) => registration.update())
      // With no signal this fails, and the next wake tries again.
      .catch(() => undefined);
  window.addEventListener('load', refresh);
  onWake(refresh);
  setInterval(refresh, UPDATE_CHECK_MS);
}

function restart({ waiting }: ServiceWorkerRegistration): void {
  // Nothing waits if another tab has already taken the update.
  if (!waiting) return location.reload();
  waiting.addEventListener('statechange', () => location.reload(), { once: true });
  waiting.postMessage('takeOver');
}

const updateOf = (registration: ServiceWorkerRegistration): Promise<void> =>
  new Promise((installed) => {
    const check = () => {
      if (registration.waiting) installed();
      registration.installing?.addEventListener('statechange', check);
    };
    registration.addEventListener('updatefound', check);
    check();
  });

export const onUpdateReady: Device['onUpdateReady'] = (listener) => {
  let listening = true;
  async function watch() {
    const registration = await navigator.serviceWorker.ready;
    await updateOf(registration);
    if (listening) listener(() => restart(registration));
  }
  if (isSecureContext) void watch();
  return () => {
    listening = false;
  };
};

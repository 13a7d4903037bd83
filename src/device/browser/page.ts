import type { Device } from '../Device';

function onVisible(listener: () => void): () => void {
  const notify = () => document.hidden || listener();
  document.addEventListener('visibilitychange', notify);
  return () => document.removeEventListener('visibilitychange', notify);
}

const WAKING_EVENTS = ['visibilitychange', 'online', 'offline'];

export const onWake: Device['onWake'] = (listener) => {
  for (const name of WAKING_EVENTS) window.addEventListener(name, listener);
  return () => {
    for (const name of WAKING_EVENTS) window.removeEventListener(name, listener);
  };
};

export const keepAwake: Device['keepAwake'] = () => {
  // A browser refuses on low battery, and lets go whenever the page is hidden.
  const request = () => navigator.wakeLock?.request().catch(() => null);
  let lock = request();
  const stop = onVisible(() => (lock = request()));
  return () => {
    stop();
    void lock?.then((held) => held?.release());
  };
};

export const applyTheme: Device['applyTheme'] = ({ choice, background }) => {
  const { style } = document.documentElement;
  style.colorScheme = choice === 'system' ? 'light dark' : choice;
  style.background = background;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', background);
};

export const onShortcut: Device['onShortcut'] = (key, listener) => {
  function hear(event: KeyboardEvent) {
    const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
    if (event.key !== key || isTyping || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    listener();
  }
  document.addEventListener('keydown', hear);
  return () => document.removeEventListener('keydown', hear);
};

export const takeOverBack: Device['takeOverBack'] = (listener) => {
  function hear(event: NavigateEvent) {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    listener();
  }
  window.navigation?.addEventListener('navigate', hear);
  return () => window.navigation?.removeEventListener('navigate', hear);
};

import { findChromium } from '../../../server/printer/findChromium';
import { cameraFeedArgs } from './cameraFeed';
import { DISABLE_FEATURES_FLAG } from './chromiumFlags';

export const SIZES = {
  wide: { width: 1180, height: 820 },
  tablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

/** The system's Chromium, with `feedFile` as its camera. */
export function launchOptionsFor(feedFile) {
  const executablePath = findChromium(process.env.CHROMIUM_PATH);
  if (!executablePath)
    throw new Error('Chromium is not on the PATH. Install it or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [...cameraFeedArgs(feedFile), '--disable-gpu', DISABLE_FEATURES_FLAG],
  };
}

/** Options for a browser context in which `person` is signed in. Paths are then under /app/. */
export async function contextOptionsFor(url, person) {
  const session = person && JSON.stringify({ token: person.token, user: await person.get('/me') });
  const localStorage = session ? [{ name: 'ladewell.token', value: session }] : [];
  return {
    baseURL: `${url}/app/`,
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
  };
}

/** Goes offline once the app is precached. The context needs `serviceWorkers: 'allow'`. */
export async function goOffline(page) {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);

/** The open screen. Tabs that are not open stay in the page, and `getByText` would find them. */
export const screenOf = (page) => page.getByRole('main');

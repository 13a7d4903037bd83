import which from 'which';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export function findChromium(configured: string | undefined): string | undefined {
  const names = configured ? [configured] : USUAL_NAMES;
  return names.flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0];
}

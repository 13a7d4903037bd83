import pLimit from 'p-limit';
import type { Browser } from 'puppeteer-core';
import { problemTexts } from '../../domain/problems';
import { fallbackFonts } from './fallbackFonts';
import { findChromium } from './findChromium';
import type { Printer } from './Printer';

const IDLE_MS = 30_000;
const PRINT_TIMEOUT_MS = 5 * 60_000;

const CHROMIUM_FLAGS = [
  // The sandbox cannot start as root or in most containers. Pages run with no scripts or network.
  '--no-sandbox',
  // Hinting fits letters to a screen's pixels, which spaces them unevenly on paper.
  '--font-render-hinting=none',
  // Stops Chromium's own background requests, which a page's offline mode does not cover.
  '--host-resolver-rules=MAP * ~NOTFOUND',
  // The address bar's popups load even when headless, at about 1.5 s of CPU time.
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
];

/** Prints one document at a time, and keeps the browser only while there is work. */
export function chromiumPrinter(configuredPath: string | undefined): Printer {
  const inTurn = pLimit(1);
  let browser: Browser | undefined;
  let idle: NodeJS.Timeout | undefined;
  let failed = false;

  async function launch(): Promise<Browser> {
    const executablePath = findChromium(configuredPath);
    if (!executablePath) throw new Error(problemTexts.printerNotFound);
    // Loaded on demand: it is large, and most processes print rarely.
    const puppeteer = await import('puppeteer-core');
    return puppeteer.launch({
      executablePath,
      args: [...CHROMIUM_FLAGS],
      pipe: true,
      handleSIGINT: false,
      handleSIGTERM: false,
    });
  }

  async function print(html: string): Promise<Buffer> {
    if (!browser?.connected) browser = await launch();
    const page = await browser.newPage();
    try {
      page.setDefaultTimeout(PRINT_TIMEOUT_MS);
      await page.setJavaScriptEnabled(false);
      await page.setOfflineMode(true);
      await page.setContent(html + (await fallbackFonts(html)));
      return Buffer.from(await page.pdf({ preferCSSPageSize: true, printBackground: true }));
    } finally {
      await page.close();
    }
  }

  const close = () =>
    inTurn(async () => {
      clearTimeout(idle);
      await browser?.close();
    });

  return {
    toPdf: (html) =>
      inTurn(async () => {
        clearTimeout(idle);
        idle = setTimeout(close, IDLE_MS);
        try {
          const pdf = await print(html);
          failed = false;
          return pdf;
        } catch (error) {
          failed = true;
          throw error;
        }
      }),
    trouble() {
      if (!findChromium(configuredPath)) return problemTexts.printerNotFound;
      return failed ? problemTexts.printerFailed : null;
    },
    close,
  };
}

import pLimit from 'p-limit';
import type { Browser } from 'playwright-core';
import { problemTexts } from '../../domain/problems';
import { DISABLE_FEATURES_FLAG } from './chromiumFlags';
import { fallbackFonts } from './fallbackFonts';
import { findChromium } from './findChromium';
import type { Printer } from './Printer';

const IDLE_MS = 30_000;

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
    const { chromium } = await import('playwright-core');
    // Hinting fits letters to a screen's pixels, which spaces them unevenly on paper.
    const args = ['--font-render-hinting=none', DISABLE_FEATURES_FLAG];
    return chromium.launch({ executablePath, args, handleSIGINT: false, handleSIGTERM: false });
  }

  async function print(html: string): Promise<Buffer> {
    if (!browser?.isConnected()) browser = await launch();
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    try {
      await page.setContent(html + (await fallbackFonts(html)));
      return await page.pdf({ preferCSSPageSize: true, printBackground: true });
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

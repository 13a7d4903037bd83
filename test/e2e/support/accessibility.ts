import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const EMPTY_SCRIPT = ';';

async function findViolations(page, options = {}) {
  // Injecting axe costs more than running it, so each page gets its source once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? EMPTY_SCRIPT : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // Opens no second page, and skips only cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false, ...options })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export async function expectAccessible(page) {
  expect(await findViolations(page)).toEqual([]);
}

async function setColorScheme(page, colorScheme) {
  // The screen's heading, since a camera's has the same color in both themes.
  const heading = page.getByRole('heading').first();
  const previousColor = await heading.evaluate((element) => getComputedStyle(element).color);
  await page.emulateMedia({ colorScheme });
  await expect(heading).not.toHaveCSS('color', previousColor);
}

/** Runs in the page. Lists text that overflows its own box or the viewport's sides. */
function findOverflowingText() {
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isOffScreen = (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
      const isTallerThanBox =
        getComputedStyle(element).overflowY === 'visible' &&
        element.scrollHeight > element.clientHeight + 4;
      return isOffScreen || isTallerThanBox;
    })
    .map((element) => element.textContent);
}

/**
 * Returns a function that audits whatever `page` shows: every axe rule in one theme, contrast in
 * the other, and overflowing text. Failures are soft, so one run reports every screen's.
 */
export function createAuditor(page) {
  let colorScheme = 'light';
  return (screenName) =>
    test.step(screenName, async () => {
      await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
      const violations = await findViolations(page);
      colorScheme = colorScheme === 'light' ? 'dark' : 'light';
      await setColorScheme(page, colorScheme);
      violations.push(...(await findViolations(page, { runOnly: ['color-contrast'] })));
      expect.soft(violations, screenName).toEqual([]);
      expect.soft(await page.evaluate(findOverflowingText), screenName).toEqual([]);
    });
}

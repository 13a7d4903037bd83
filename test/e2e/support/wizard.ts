import { expect } from '@playwright/test';
import { signAs } from './evidence';

export const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

const steps = (page) => page.getByRole('region', { name: 'Steps' });
export const guide = (page) => page.getByRole('region', { name: 'Guide' });
export const inventory = (page) => page.getByRole('region', { name: 'Inventory' });
export const lastScan = (page) => page.getByRole('status', { name: 'Last scan' });
export const finishButton = (page) => page.getByRole('button', { name: 'Finish', exact: true });

/** A row of the step list. Its name goes on with its state: "Item scan, Done, 3 of 3 scanned". */
export const stepRow = (page, title) =>
  steps(page).getByRole('button', { name: new RegExp(`^${title}`) });

/** On a tablet. A phone keeps its steps behind "Step n of 7". */
export const openStep = (page, title) => stepRow(page, title).click();

/** On Item scan, as a keyboard-style scanner would. */
export async function keyIn(page, ...codes) {
  await expect(page.getByRole('button', { name: 'Type a code' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  // In one burst: `keyboard.type` waits for the page after each key, and a scanner does not.
  const browser = await page.context().newCDPSession(page);
  const timestamp = Date.now() / 1000;
  const strokes = codes
    .flatMap((code) => [...code, 'Enter'])
    .flatMap((key) => ['keyDown', 'keyUp'].map((type) => ({ type, key, timestamp })));
  await Promise.all(strokes.map((stroke) => browser.send('Input.dispatchKeyEvent', stroke)));
}

/** On Item scan: every item of the line called `name`. */
export const tickLine = (page, name) => inventory(page).getByRole('checkbox', { name }).click();

/** With the photo camera open. */
export async function takePhoto(page) {
  await press(page, 'Take photo');
  await expect(page.getByRole('dialog').getByText('1 photo', { exact: true })).toBeVisible();
  await press(page, 'Done');
}

export async function bothSign(page) {
  await signAs(page, 'customer');
  await signAs(page, 'crew');
}

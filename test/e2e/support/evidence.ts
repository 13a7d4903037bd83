import { expect } from '@playwright/test';
import { idCard } from '../../../dev/sample/pictures';

/** Answers the file chooser that pressing `button` opens. */
export async function chooseFile(page, button, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** On the Customer ID step: all that Finish needs of it. */
export async function giveId(page, name) {
  const front = page.getByRole('group', { name: 'Front of ID' });
  await chooseFile(page, front.getByRole('button', { name: 'Choose a photo' }), await idCard());
  await expect(front.getByRole('button', { name: 'Retake' })).toBeVisible();
  await page.getByLabel('Name on the ID', { exact: true }).fill(name);
  await page.keyboard.press('Enter');
}

export async function drawOnPad(page) {
  const pad = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  const moveTo = (x, y) => page.mouse.move(pad.x + pad.width * x, pad.y + pad.height * y);
  await moveTo(0.15, 0.6);
  await page.mouse.down();
  for (let turn = 1; turn <= 7; turn++) await moveTo(0.15 + turn / 10, turn % 2 ? 0.4 : 0.65);
  await page.mouse.up();
}

const OPENS_PAD = { customer: 'Hand to customer', crew: 'Sign as crew lead' };

/** On the Signatures step, as `customer` or `crew`. A pickup first needs `chooseValuation`. */
export async function signAs(page, signer) {
  await page.getByRole('button', { name: OPENS_PAD[signer] }).click();
  await page.getByRole('checkbox', { name: /sign this document electronically/ }).click();
  await drawOnPad(page);
  await page.getByRole('button', { name: 'Accept and sign' }).click();
  await expect(page.getByRole('img', { name: 'Signature pad' })).toBeHidden();
}

export const chooseValuation = (page) =>
  page.getByRole('radio', { name: /Released value/ }).click();

import { press } from './wizard';

/** Presses Print, and returns the PDF that the browser's print dialog would save. */
export async function printToPdf(page) {
  await press(page, 'Print');
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return pdf;
}

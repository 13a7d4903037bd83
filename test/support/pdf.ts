import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

const POINTS_PER_INCH = 72;
let library;

async function eachPage(pdf, read) {
  const document = await (await (library ??= PDFiumLibrary.init())).loadDocument(pdf);
  const results = [];
  for (const page of document.pages()) results.push(await read(page));
  document.destroy();
  return results;
}

export const pageTexts = (pdf) => eachPage(pdf, (page) => page.getText().replaceAll('\r', ''));

/** All of it on one line, so that it does not matter where a line wraps. */
export const pdfText = async (pdf) => (await pageTexts(pdf)).join(' ').replace(/\s+/g, ' ');

/** Each page as a grey PNG. */
export const pageImages = (pdf, dotsPerInch) =>
  eachPage(pdf, async (page) => {
    const { data, width, height } = await page.render({
      scale: dotsPerInch / POINTS_PER_INCH,
      render: 'bitmap',
    });
    return sharp(data, { raw: { width, height, channels: 4 } })
      .removeAlpha()
      .greyscale()
      .png()
      .toBuffer();
  });

/** The width in pixels of every picture in it. */
export async function pictureWidths(pdf) {
  const widths = await eachPage(pdf, (page) =>
    Promise.all(
      [...page.objects()]
        .filter(({ type }) => type === 'image')
        .map(async (image) => (await image.getImageDataRaw()).width),
    ),
  );
  return widths.flat();
}

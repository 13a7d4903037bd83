import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { pageImages } from './pdf';

/** As coarse as a thermal printer. */
export const DOTS_PER_INCH = 203;

prepareZXingModule({
  overrides: { wasmBinary: readFileSync('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm') },
});

export const rasterise = (pdf) => pageImages(pdf, DOTS_PER_INCH);

/** Every QR code in an image, with its corners in dots. */
export async function codesIn(png) {
  const found = await readBarcodes(new Uint8Array(png), { formats: ['QRCode'] });
  return found.map(({ text, position }) => ({ text, corners: Object.values(position) }));
}

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

/** As coarse as a thermal printer. */
export const DOTS_PER_INCH = 203;

prepareZXingModule({
  overrides: { wasmBinary: readFileSync('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm') },
});

/** One page, counted from 1, as a PNG. Throws if there is no such page. */
export const rasterise = (pdf, page) =>
  execFileSync(
    'pdftoppm',
    ['-png', '-gray', '-singlefile', '-r', DOTS_PER_INCH, '-f', page, '-'].map(String),
    { input: pdf, stdio: 'pipe' },
  );

/** Every QR code in an image, with its corners in dots. */
export async function codesIn(png) {
  const found = await readBarcodes(new Uint8Array(png), { formats: ['QRCode'] });
  return found.map(({ text, position }) => ({ text, corners: Object.values(position) }));
}

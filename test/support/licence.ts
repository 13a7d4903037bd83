import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

/** The text of an AAMVA barcode. Its first field shares the header's line. */
export const licenceText = (...fields) =>
  `@\n\x1e\rANSI 636035090002DL00410266ZI03070024DL${fields.join('\n')}\rZIZIAORG\r`;

/** The back of a licence, as a JPEG. */
export async function licenceBack(text) {
  const wasmBinary = await readFile('node_modules/zxing-wasm/dist/writer/zxing_writer.wasm');
  prepareZXingModule({ overrides: { wasmBinary } });
  const { image } = await writeBarcode(text, { format: 'PDF417', scale: 3 });
  return sharp({ create: { width: 856, height: 540, channels: 3, background: 'white' } })
    .composite([{ input: Buffer.from(await image.arrayBuffer()) }])
    .jpeg()
    .toBuffer();
}

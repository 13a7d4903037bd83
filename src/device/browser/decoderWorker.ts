import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type { Barcode, DecodeRequest } from './decoder';

// Left alone, the library would fetch its WebAssembly from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl }, fireImmediately: true }).then(
  () => self.postMessage(true),
  () => self.postMessage(false),
);

async function decode({ image, formats }: DecodeRequest): Promise<Barcode[]> {
  const results = await readBarcodes(image, { formats, tryInvert: false, textMode: 'Plain' });
  return results.map(({ text, format, position: { topLeft, bottomRight } }) => ({
    text,
    format,
    centre: {
      x: (topLeft.x + bottomRight.x) / 2 / image.width,
      y: (topLeft.y + bottomRight.y) / 2 / image.height,
    },
  }));
}

self.onmessage = async ({ data, ports: [reply] }: MessageEvent<DecodeRequest>) => {
  reply?.postMessage(await decode(data).catch(() => []));
};

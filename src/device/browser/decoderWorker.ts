import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type { Barcode, DecodeRequest } from './decoder';

// Left alone, the library would fetch its WebAssembly from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl }, fireImmediately: true }).then(
  () => self.postMessage(true),
  () => self.postMessage(false),
);

// One canvas serves all frames: Safari caps the memory of all canvases, and collects them late.
const canvas = new OffscreenCanvas(1, 1);

function readPixels({ bitmap, crop, size }: DecodeRequest): ImageData {
  const { width, height } = Object.assign(canvas, { width: size.width, height: size.height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, crop.x, crop.y, crop.width, crop.height, 0, 0, width, height);
  bitmap.close();
  return context.getImageData(0, 0, width, height);
}

async function decode(request: DecodeRequest): Promise<Barcode[]> {
  const { formats } = request;
  const image = readPixels(request);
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

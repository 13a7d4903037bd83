import type { ReadInputBarcodeFormat, ReadResult } from 'zxing-wasm/reader';
import type { Point } from '../geometry';

export interface DecodeRequest {
  image: ImageData;
  formats: ReadInputBarcodeFormat[];
}

export interface Barcode extends Pick<ReadResult, 'text' | 'format'> {
  /** As fractions of the image's width and height. */
  centre: Point;
}

/** Reads barcodes off the main thread, one image at a time, so that taps stay quick. */
export function openDecoder() {
  const worker = new Worker(new URL('./decoderWorker', window.location.href));
  let broken = false;
  worker.addEventListener('error', () => (broken = true));

  return {
    read: (request: DecodeRequest) =>
      new Promise<Barcode[]>((resolve, reject) => {
        const fail = () => reject(new Error('The barcode decoder did not run'));
        if (broken) return fail();
        worker.onerror = fail;
        worker.onmessage = ({ data }: MessageEvent<Barcode[] | null>) =>
          data ? resolve(data) : fail();
        worker.postMessage(request, [request.image.data.buffer]);
      }),
    close: () => worker.terminate(),
  };
}

import type { ReadInputBarcodeFormat, ReadResult } from 'zxing-wasm/reader';
import type { Point, Rect, Size } from '../geometry';

export interface DecodeRequest {
  /** Transferred to the worker, which closes it. */
  bitmap: ImageBitmap;
  crop: Rect;
  /** The size that `crop` is scaled to before decoding. */
  size: Size;
  formats: ReadInputBarcodeFormat[];
}

export interface Barcode extends Pick<ReadResult, 'text' | 'format'> {
  /** As fractions of the crop's width and height. */
  centre: Point;
}

let decoder: Promise<Worker> | null = null;

/** Decoding runs off the main thread, so that taps stay quick. A failed start is tried afresh. */
export const loadDecoder = (): Promise<Worker> =>
  (decoder ??= new Promise((resolve, reject) => {
    const worker = new Worker(new URL('./decoderWorker', window.location.href));
    const fail = () => {
      decoder = null;
      worker.terminate();
      reject(new Error('The barcode decoder did not load'));
    };
    worker.onerror = fail;
    worker.onmessage = ({ data: loaded }: MessageEvent<boolean>) =>
      loaded ? resolve(worker) : fail();
  }));

export async function decode(request: DecodeRequest): Promise<Barcode[]> {
  const worker = await loadDecoder();
  const { port1, port2 } = new MessageChannel();
  worker.postMessage(request, [port2, request.bitmap]);
  const reply = await new Promise<MessageEvent<Barcode[]>>((heard) => (port1.onmessage = heard));
  port1.close();
  return reply.data;
}

import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';

const WIDTH = 960;
const HEIGHT = 720;
const FRAMES_PER_SECOND = 10;
const CARDBOARD = '#b9b9b9';

/** Long enough for a label to be reported, and for a blank to count as the label having left. */
const DEFAULT_SECONDS = 1.6;

/** A QR code or an image in the middle of the view or, with neither, a blank. */
export interface Shot {
  qr?: string;
  /** Shrunk if it is larger than the view, which is 960 × 720. */
  image?: Buffer;
  seconds?: number;
}

async function frameOf({ qr, image }: Shot): Promise<Buffer> {
  const subject = qr ? await QRCode.toBuffer(qr, { scale: 6 }) : image;
  const view = sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: CARDBOARD },
  });
  if (subject) {
    const fitted = sharp(subject).resize(WIDTH, HEIGHT, {
      fit: 'inside',
      withoutEnlargement: true,
    });
    view.composite([{ input: await fitted.png().toBuffer() }]);
  }
  const brightness = await view.extractChannel('green').raw().toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  return Buffer.concat([Buffer.from('FRAME\n'), brightness, noColour]);
}

/** Chromium reads the file each time a page opens the camera, and plays it in a loop. */
export async function writeCameraFeed(file: string, shots: Shot[]): Promise<void> {
  const frames = await Promise.all(
    shots.map(async (shot) => {
      const length = Math.ceil((shot.seconds ?? DEFAULT_SECONDS) * FRAMES_PER_SECOND);
      return Array<Buffer>(length).fill(await frameOf(shot));
    }),
  );
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`;
  await mkdir(dirname(file), { recursive: true });
  // A camera that is open goes on reading the old file.
  await writeFile(`${file}.new`, [Buffer.from(header), ...frames.flat()]);
  await rename(`${file}.new`, file);
}

export const cameraFeedArgs = (file: string): string[] => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

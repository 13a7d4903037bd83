import type { Pictures } from '../Device';
import type { DeviceFiles } from '../DeviceStorage';
import type { Rect } from '../geometry';
import { logoSize } from '../pictureSizes';
import { drawPart, toPhoto } from './canvas';
import { chooseFile } from './chooseFile';
import { decode } from './decoder';
import { heldAt } from './heldBlobs';

type Draw<Result> = (image: ImageBitmap, whole: Rect) => Result | Promise<Result>;

/** Decoding turns the image upright by its EXIF orientation. */
async function withImage<Result>(file: Blob, draw: Draw<Result>): Promise<Result> {
  const image = await createImageBitmap(file);
  try {
    return await draw(image, { x: 0, y: 0, width: image.width, height: image.height });
  } finally {
    image.close();
  }
}

async function pickImage<Result>(draw: Draw<Result>) {
  // Naming the types makes an iPad convert its HEIC photos.
  const file = await chooseFile(['image/jpeg', 'image/png', 'image/webp']);
  return file && (await withImage(file, draw));
}

const toDataUri = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export const createPictures = (files: DeviceFiles): Pictures => ({
  pickPhoto: () => pickImage(toPhoto),
  pickLogo: () =>
    pickImage((image, whole) => drawPart(image, whole, logoSize(whole)).canvas.toDataURL()),
  async readLicenceBarcode(pictureUri) {
    const [barcode] = await withImage(heldAt(pictureUri), (bitmap, whole) =>
      decode({ bitmap, crop: whole, size: whole, formats: ['PDF417'] }),
    );
    return barcode?.text ?? null;
  },
  async dataUri(path, mimeType) {
    const file = await files.uploadPart(path, mimeType);
    return file instanceof Blob ? toDataUri(file) : null;
  },
});

import { scanFromURLAsync, type BarcodeScanningResult } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { Picture, Pictures } from '../Device';
import { pixelsBehind, type Framing, type Size } from '../geometry';
import { logoSize, PHOTO_QUALITY, photoSize } from '../pictureSizes';
import { discard, storedFile } from './files';
import { pictureIn, scratchFile } from './scratch';

/**
 * Replaces the app's temporary copy of an image. The manipulator turns it upright on loading and
 * saves pixels only, so location data stays behind.
 */
async function redraw(
  uri: string,
  format: SaveFormat,
  sizeFor: (part: Size) => Size,
  framing?: Framing,
) {
  const context = ImageManipulator.manipulate(uri);
  try {
    const upright = await context.renderAsync();
    const whole = { x: 0, y: 0, width: upright.width, height: upright.height };
    upright.release();

    const { x, y, ...size } = framing ? pixelsBehind(whole, framing) : whole;
    context.crop({ originX: x, originY: y, ...size }).resize(sizeFor(size));
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format, compress: PHOTO_QUALITY });
    image.release();

    const file = scratchFile(`picture.${format}`);
    new File(saved.uri).moveSync(file);
    return file;
  } finally {
    context.release();
    discard(new File(uri));
  }
}

export const toPhoto = async (uri: string, framing?: Framing): Promise<Picture> =>
  pictureIn(await redraw(uri, SaveFormat.JPEG, photoSize, framing));

/** On Android `data` is tidied for display, which would drop a licence's fields. */
export const textOf = ({ raw, data }: BarcodeScanningResult): string => raw ?? data;

const toDataUri = async (file: File, mimeType: string) =>
  `data:${mimeType};base64,${await file.base64()}`;

async function chooseImage(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri;
}

export const pictures: Pictures = {
  async pickPhoto() {
    const uri = await chooseImage();
    return uri ? toPhoto(uri) : null;
  },
  async pickLogo() {
    const uri = await chooseImage();
    return uri ? toDataUri(await redraw(uri, SaveFormat.PNG, logoSize), 'image/png') : null;
  },
  async readLicenceBarcode(pictureUri) {
    if (Platform.OS === 'ios') return null;
    const [barcode] = await scanFromURLAsync(pictureUri, ['pdf417']);
    return barcode ? textOf(barcode) : null;
  },
  async dataUri(path, mimeType) {
    const file = storedFile(path);
    return file.exists ? toDataUri(file, mimeType) : null;
  },
};

import { toByteArray } from 'base64-js';
import { zipSync } from 'fflate';
import { useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { LabelPage } from '../../../domain/labels/face';
import type { Stock } from '../../../domain/labels/stock';
import { useTheme } from '../../context/ThemeProvider';
import { useTranslation } from '../../context/TranslationProvider';
import type { Sharing } from '../../device/Device';
import { Caption } from '../primitives/Text';
import { LabelFace } from './LabelFace';

const DOTS_PER_INCH = 300;

type SharedFile = Parameters<Sharing['shareFile']>[0];

export interface ImageOrder {
  name: string;
  pages: LabelPage[];
  stock: Stock;
}

interface ImagePressProps extends ImageOrder {
  onMade: (file: SharedFile) => void;
  onFailure: () => void;
}

/** A share sheet takes one file, so several images travel as a zip. */
function asOneFile(name: string, images: Uint8Array[]): SharedFile {
  const [only] = images;
  if (only && images.length === 1)
    return { name: `${name}.png`, mimeType: 'image/png', content: only.slice() };
  const files = Object.fromEntries(
    images.map((image, index) => [`${name} ${index + 1}.png`, image]),
  );
  return {
    name: `${name}.zip`,
    mimeType: 'application/zip',
    content: zipSync(files, { level: 0 }).slice(),
  };
}

/** Draws each page out of sight in turn, and takes its picture. */
export default function ImagePress({ name, pages, stock, onMade, onFailure }: ImagePressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useRef<View>(null);
  const [images, setImages] = useState<Uint8Array[]>([]);
  const inch = DOTS_PER_INCH / PixelRatio.get();

  async function capture() {
    const image = toByteArray(await captureRef(sheet, { result: 'base64' }));
    if (!sheet.current) return;
    if (images.length + 1 < pages.length) setImages([...images, image]);
    else onMade(asOneFile(name, [...images, image]));
  }
  // Layout comes a frame before the page is drawn.
  const captureSoon = () =>
    requestAnimationFrame(() => void capture().catch(() => sheet.current && onFailure()));

  return (
    <>
      <Caption role="status">
        {t('labels.makingImage', { number: images.length + 1, total: pages.length })}
      </Caption>
      <View aria-hidden style={styles.outOfSight}>
        <View
          key={images.length}
          ref={sheet}
          collapsable={false}
          onLayout={captureSoon}
          style={{
            width: stock.page.width * inch,
            height: stock.page.height * inch,
            backgroundColor: colors.paper,
          }}
        >
          {pages[images.length]?.map(({ label, left, top }) => (
            <View
              key={label.code}
              style={{ position: 'absolute', left: left * inch, top: top * inch }}
            >
              <LabelFace face={label} stock={stock} pointsPerInch={inch} />
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  outOfSight: { position: 'absolute', bottom: 0, left: -10_000 },
});

import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const LIGHT = { page: '#F6F8FC', box: '#233551' };
const DARK = { page: '#0F1420', box: '#F5F7FB' };

/** `share` is the mark's part of the width. Launchers mask all but a circle of 61 to 80%. */
const ICONS = [
  { file: 'assets/icons/icon.png', size: 1024, share: 0.56, theme: LIGHT, opaque: true },
  { file: 'assets/icons/icon-dark.png', size: 1024, share: 0.56, theme: DARK, opaque: true },
  { file: 'assets/icons/adaptive.png', size: 1024, share: 0.4, theme: LIGHT, opaque: false },
  { file: 'assets/icons/splash.png', size: 1024, share: 0.56, theme: LIGHT, opaque: false },
  { file: 'assets/icons/splash-dark.png', size: 1024, share: 0.56, theme: DARK, opaque: false },
  { file: 'assets/icons/favicon.png', size: 96, share: 0.8, theme: LIGHT, opaque: true },
  { file: 'public/icons/192.png', size: 192, share: 0.54, theme: LIGHT, opaque: true },
  { file: 'public/icons/512.png', size: 512, share: 0.54, theme: LIGHT, opaque: true },
];

async function makeIcon({ file, size, share, theme, opaque }: (typeof ICONS)[number]) {
  const mark = (await readFile('assets/mark.svg', 'utf8')).replace(LIGHT.box, theme.box);
  const margin = Math.round((size * (1 - share)) / 2);
  const background = opaque ? theme.page : 'transparent';
  await sharp(Buffer.from(mark))
    .resize(size - 2 * margin)
    .flatten(opaque && { background })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background })
    .toFile(file);
}

void Promise.all(ICONS.map(makeIcon));

import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

// Latin, Vietnamese, Greek, Cyrillic and Devanagari; Chinese and Japanese; Korean; Arabic.
const FONTS = ['noto-sans', 'noto-sans-sc', 'noto-sans-kr', 'noto-sans-arabic'];

/** Each font comes in small files, which its style sheet lists with the characters in each. */
async function slicesOf(font: string) {
  const sheet = require.resolve(`@fontsource-variable/${font}/index.css`);
  const faces = (await readFile(sheet, 'utf8')).matchAll(/url\((.+?)\).+?unicode-range: (.+?);/gs);
  return [...faces].map(([, file = '', range = '']) => ({
    path: join(dirname(sheet), file),
    range,
    characters: new RegExp(`[${range.replace(/,?(?:U\+)?([0-9a-f]+)/gi, '\\u{$1}')}]`, 'gu'),
  }));
}

/**
 * A `<style>` element that supplies "Noto Sans" for the characters of a page, so that a name in any
 * of these scripts prints on a server that has no fonts of its own.
 */
export async function fallbackFonts(page: string): Promise<string> {
  let uncovered = [...new Set(page)].join('');
  const faces: string[] = [];
  for (const { path, range, characters } of (await Promise.all(FONTS.map(slicesOf))).flatMap(
    (slices) => slices.reverse(),
  )) {
    const rest = uncovered.replace(characters, '');
    if (rest === uncovered) continue;
    uncovered = rest;
    const source = `url(data:font/woff2;base64,${await readFile(path, 'base64')})`;
    faces.push(
      `@font-face { font-family: 'Noto Sans'; font-weight: 100 900; src: ${source}; unicode-range: ${range}; }`,
    );
  }
  return `<style>${faces.join('')}</style>`;
}

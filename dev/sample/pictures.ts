import sharp from 'sharp';

const svg = (width: number, height: number, body: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
    ),
  );

const box = (x: number, y: number, width: number, height: number, fill: string, round = 6) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;

const ROOM =
  box(0, 0, 800, 430, '#e9e2d6', 0) +
  box(0, 430, 800, 170, '#b08a5e', 0) +
  box(0, 418, 800, 14, '#faf7f1', 0);

/** A sofa, a coffee table and a television: the first three things in every sample home. */
const FURNITURE = [
  box(170, 240, 460, 150, '#56718f', 30) +
    box(190, 360, 420, 100, '#6a87a8', 18) +
    box(130, 320, 70, 150, '#496180', 26) +
    box(600, 320, 70, 150, '#496180', 26),
  box(220, 370, 360, 26, '#6d4526') +
    box(245, 396, 20, 110, '#57361d') +
    box(535, 396, 20, 110, '#57361d'),
  box(190, 150, 420, 245, '#1d222b', 10) +
    box(380, 395, 40, 45, '#343b47') +
    box(310, 436, 180, 14, '#343b47'),
];

export const PHOTOGRAPHED_ITEMS = FURNITURE.length;

export const photoOfItem = (index: number) =>
  svg(800, 600, ROOM + FURNITURE[index])
    .jpeg()
    .toBuffer();

export const idCard = () =>
  svg(
    856,
    540,
    box(0, 0, 856, 540, '#dfeaf2', 0) +
      box(0, 0, 856, 96, '#3b6590', 0) +
      box(48, 150, 230, 300, '#a9bccd') +
      [170, 240, 310].map((y) => box(330, y, 640 - y, 26, '#8fa5b9')).join(''),
  )
    .jpeg()
    .toBuffer();

/** A scrawl whose loops follow the letters of the name. */
export function signatureOf(name: string) {
  const loops = [...name].map((letter) => {
    const height = letter === letter.toUpperCase() ? 130 : 25 + (letter.charCodeAt(0) % 5) * 14;
    return `c 38 ${-height} -14 ${-height} 12 -6 q 6 14 16 6`;
  });
  const stroke = `<path d="M 20 130 ${loops.join(' ')}" fill="none" stroke="#1b2a44" stroke-width="3" stroke-linecap="round"/>`;
  return svg(name.length * 28 + 50, 170, stroke)
    .png()
    .toBuffer();
}

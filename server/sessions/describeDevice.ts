// The first match counts, since each browser also names those that it descends from.
const APPS = {
  Ladewell: /^Ladewell|^okhttp/,
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};

const SYSTEMS = {
  iPad: /iPad/,
  iPhone: /iPhone/,
  iOS: /CFNetwork/,
  Android: /Android|^okhttp/,
  Windows: /Windows/,
  Chromebook: /CrOS/,
  // Safari on an iPad passes itself off as a Mac.
  'iPad / Mac': /^Mozilla\/5\.0 \(Macintosh.*Version\//,
  Mac: /Macintosh/,
  Linux: /Linux/,
};

/** Enough for people to tell their devices apart. */
export const describeDevice = (userAgent: string): string =>
  [APPS, SYSTEMS]
    .flatMap((marks) => Object.entries(marks).find(([, mark]) => mark.test(userAgent))?.[0] ?? [])
    .join(' · ');

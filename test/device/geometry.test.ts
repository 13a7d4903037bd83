import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { logoSchema } from '../../domain/accounts/company';
import { boundsOf, contains, pixelsBehind } from '../../src/device/geometry';
import { logoSize, photoSize } from '../../src/device/pictureSizes';
import { fitStrokes, pointsOf } from '../../src/device/strokes';

const length = fc.integer({ min: 1, max: 5000 });
const size = fc.record({ width: length, height: length });
const point = fc.record({ x: length, y: length });

test('a frame over a portrait preview maps to the middle of a landscape image', () => {
  const framing = {
    preview: { width: 300, height: 600 },
    frame: { x: 30, y: 200, width: 240, height: 150 },
  };
  expect(pixelsBehind({ width: 4000, height: 3000 }, framing)).toEqual({
    x: 1400,
    y: 1000,
    width: 1200,
    height: 750,
  });
});

test('a crop never leaves the image', () => {
  fc.assert(
    fc.property(size, size, point, size, (image, preview, corner, extent) => {
      const crop = pixelsBehind(image, { preview, frame: { ...corner, ...extent } });
      expect(Math.min(crop.x, crop.y, crop.width - 1, crop.height - 1)).toBeGreaterThanOrEqual(0);
      expect(crop.x + crop.width).toBeLessThanOrEqual(image.width);
      expect(crop.y + crop.height).toBeLessThanOrEqual(image.height);
    }),
  );
});

test('photos shrink to 2,048 px and are never enlarged', () => {
  expect(photoSize({ width: 3000, height: 4000 })).toEqual({ width: 1536, height: 2048 });
  expect(photoSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
});

test.each([
  [3000, 3000],
  [4000, 500],
  [500, 4000],
])('a logo of %i × %i fits the limit even if it cannot be compressed', async (across, down) => {
  const { width, height } = logoSize({ width: across, height: down });
  const noise = sharp(randomBytes(width * height * 4), { raw: { width, height, channels: 4 } });
  const logo = `data:image/png;base64,${(await noise.png().toBuffer()).toString('base64')}`;
  expect(logoSchema.safeParse(logo).success).toBe(true);
});

test('a signature keeps all its ink and its proportions on a pad of any size', () => {
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), size, (points, pad) => {
      const fitted = pointsOf(fitStrokes([{ points }], pad)).flat();
      const [before, after] = [boundsOf(points), boundsOf(fitted)];
      expect(fitted.filter((dot) => contains({ x: 0, y: 0, ...pad }, dot))).toHaveLength(
        points.length,
      );
      expect(after.width * before.height).toBeCloseTo(after.height * before.width);
    }),
  );
});

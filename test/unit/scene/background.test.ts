import { describe, expect, it } from 'vitest';

import type { Background } from '@/core/editDoc';
import { convertRadiansToDegrees } from '@/core/geometry/scalar';
import { createSkiaImage, findPixels, getMaxDifference, getPixel } from '@/test/support/images';

import { createTestMask } from '../mask/support';
import {
  CENTER,
  CORNER,
  createBackground,
  exportPixels,
  services,
  SOURCE_SIZE,
  SUBJECT_RADIUS,
} from './support';

const EMPTY_MASK = createTestMask(SOURCE_SIZE, () => 0);
const GRADIENT: Partial<Background> = { kind: 'gradient', gradientStops: ['#000000', '#FFFFFF'] };

it('writes RGB 0 under every alpha of 0', async () => {
  const image = await exportPixels({});

  expect(
    findPixels(image, ([red, green, blue, alpha]) => alpha === 0 && red + green + blue > 0),
  ).toEqual([]);
});

it.each<Partial<Background>>([{ kind: 'color', color: '#2F6FED' }, GRADIENT, { kind: 'blur' }])(
  'leaves no translucent pixel over a $kind background',
  async (background) => {
    const image = await exportPixels(
      { background: createBackground(background) },
      {},
      { kind: 'custom', format: 'png', maxLongEdge: 173 },
    );

    expect(findPixels(image, (pixel) => pixel[3] < 255)).toEqual([]);
  },
);

describe('a gradient', () => {
  it('runs from top to bottom at 90 degrees', async () => {
    const image = await exportPixels({
      background: createBackground({ ...GRADIENT, gradientAngle: 90 }),
    });

    const corners = [CORNER, { x: 239, y: 0 }, { x: 0, y: 179 }, { x: 239, y: 179 }];
    expect(
      getMaxDifference(
        corners.map((corner) => getPixel(image, corner)[0]),
        [0, 0, 255, 255],
      ),
    ).toBeLessThanOrEqual(1);
  });

  it('measures 45 degrees on a 9:16 frame', async () => {
    const crop = { ratio: '9:16', x: 0, y: 0, w: 99 / 240, h: 176 / 180 } as const;

    const image = await exportPixels(
      { crop, background: createBackground({ ...GRADIENT, gradientAngle: 45 }) },
      { mask: EMPTY_MASK },
    );

    const [origin] = getPixel(image, CORNER);
    const horizontalChange = getPixel(image, { x: 98, y: 0 })[0] - origin;
    const verticalChange = getPixel(image, { x: 0, y: 98 })[0] - origin;
    expect(convertRadiansToDegrees(Math.atan2(verticalChange, horizontalChange))).toBeCloseTo(
      45,
      0,
    );
  });

  it('shows both stops after a crop', async () => {
    const crop = { ratio: 'free', x: 0.5, y: 0, w: 0.5, h: 0.2 } as const;

    const image = await exportPixels({ crop, background: createBackground(GRADIENT) });

    expect(getPixel(image, { x: 119, y: 0 })[0] - getPixel(image, CORNER)[0]).toBeGreaterThan(250);
  });
});

it('draws a background image unrotated in the orientation in which it was picked', async () => {
  const orientation = { rotation: 90, flipH: true, flipV: false } as const;
  const backgroundImage = createSkiaImage(services.skia, { width: 30, height: 40 }, (x, y) =>
    x >= 15 && y < 20 ? [255, 0, 0, 255] : [0, 0, 0, 255],
  );
  const background = createBackground({ kind: 'image', imageOrientation: orientation });

  const image = await exportPixels({ ...orientation, background }, { backgroundImage });

  expect(getPixel(image, { x: image.width - 1, y: 0 })).toEqual([255, 0, 0, 255]);
});

describe('the blur background', () => {
  const background = createBackground({ kind: 'blur', blurStrength: 100 });

  it('shows no color bleeding from a white subject on black', async () => {
    const source = createSkiaImage(services.skia, SOURCE_SIZE, (x, y) =>
      Math.hypot(x - CENTER.x, y - CENTER.y) <= SUBJECT_RADIUS
        ? [255, 255, 255, 255]
        : [0, 0, 0, 255],
    );

    const image = await exportPixels({ background }, { source });

    expect(
      getPixel(image, { x: CENTER.x + SUBJECT_RADIUS + 3, y: CENTER.y })[0],
    ).toBeLessThanOrEqual(1);
  });

  it('averages the detail of the original background', async () => {
    const source = createSkiaImage(services.skia, SOURCE_SIZE, (x) =>
      x % 8 < 4 ? [200, 0, 0, 255] : [0, 0, 0, 255],
    );

    const image = await exportPixels({ background }, { source });

    expect(
      getMaxDifference(
        [41, 45].map((x) => getPixel(image, { x, y: 20 })[0]),
        [100, 100],
      ),
    ).toBeLessThan(6);
  });
});

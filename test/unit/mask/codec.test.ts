import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createOpaqueMask } from '@/core/mask/tiles';
import { decodeMask, encodeMask } from '@/services/mask/maskOperations';
import { createGrayPng, getMaxDifference } from '@/test/support/images';

import { createTestMask, pixelWorker, readMaskValues } from './support';

const SIZE = { width: 203, height: 131 };
const PNG_COLOR_TYPE_OFFSET = 25;

const getPatternValue = (x: number, y: number) => (x * 3 + y * 5) % 256;
const PATTERN_MASK = createTestMask(SIZE, getPatternValue);

describe('encodeMask', () => {
  it('writes color type 0', async () => {
    const png = await encodeMask(pixelWorker, PATTERN_MASK);

    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(0);
  });

  it('writes the exact values, as another decoder reads them', async () => {
    const png = await encodeMask(pixelWorker, PATTERN_MASK);

    const values = await sharp(png, { ignoreIcc: true }).extractChannel(0).raw().toBuffer();
    expect(getMaxDifference(values, readMaskValues(PATTERN_MASK))).toBe(0);
  });
});

describe('decodeMask', () => {
  it('reads the exact values that another encoder wrote', async () => {
    const mask = await decodeMask(pixelWorker, await createGrayPng(SIZE, getPatternValue));

    expect(mask).toEqual(PATTERN_MASK);
  });

  it('keeps a single pixel that differs from its tile by one level', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(SIZE.width - 1),
        fc.nat(SIZE.height - 1),
        fc.constantFrom([0, 1], [255, 254]),
        async (pixelX, pixelY, [tileValue, pixelValue]) => {
          const mask = createTestMask(SIZE, (x, y) =>
            x === pixelX && y === pixelY ? pixelValue : tileValue,
          );
          expect(await decodeMask(pixelWorker, await encodeMask(pixelWorker, mask))).toEqual(mask);
        },
      ),
      { seed: 1, numRuns: 60 },
    ));

  it.each([SIZE, { width: 1, height: 1 }])(
    'stores each uniform tile of a $width x $height mask as one value',
    async (size) => {
      const mask = await decodeMask(pixelWorker, await createGrayPng(size, 255));

      expect(mask).toEqual(createOpaqueMask(size));
    },
  );

  it('rejects a truncated file', async () => {
    const png = await encodeMask(pixelWorker, PATTERN_MASK);

    await expect(decodeMask(pixelWorker, png.slice(0, -40))).rejects.toThrow('IEND');
  });
});

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { convertToSrgb, readHeifColorEncoding } from '@/dev/shared/heifColor';
import { convertToSharp, createRgbaImage, getMaxDifference } from '@/test/support/images';

const SRGB_PIXEL = [248, 175, 93, 255];

function createAvifEncoder() {
  return convertToSharp(createRgbaImage({ width: 1, height: 1 }, SRGB_PIXEL)).avif({
    lossless: true,
  });
}

describe('HEIF color conversion', () => {
  it('converts pixels with an embedded Display P3 profile to sRGB', async () => {
    const file = await createAvifEncoder().withIccProfile('p3').toBuffer();
    const pixel = await sharp(file, { ignoreIcc: true }).ensureAlpha().raw().toBuffer();

    convertToSrgb(pixel, readHeifColorEncoding(file));

    expect(getMaxDifference(pixel, SRGB_PIXEL)).toBeLessThanOrEqual(2);
  });

  it('needs no conversion for an sRGB file', async () => {
    expect(readHeifColorEncoding(await createAvifEncoder().toBuffer())).toBeNull();
  });
});

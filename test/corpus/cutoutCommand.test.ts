import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { getSamplePhotoPath } from '@/dev/node/paths';
import { runCutoutCommand } from '@/test/support/cutoutCommand';
import { getPixel } from '@/test/support/images';

const openCupPhoto = () => sharp(getSamplePhotoPath('cup'));

const PHOTOS = [
  {
    description: 'a WebP named .jpg',
    fileName: 'photo.jpg',
    image: openCupPhoto().webp(),
    expectedSize: [600, 400],
  },
  {
    description: 'a JPEG without an extension',
    fileName: 'photo',
    image: openCupPhoto(),
    expectedSize: [600, 400],
  },
  {
    description: 'a 12,000 x 1,500 panorama',
    fileName: 'photo.jpg',
    image: openCupPhoto().resize(12_000, 1500, { fit: 'fill' }),
    expectedSize: [4096, 512],
  },
  {
    description: 'a 200 MP JPEG',
    fileName: 'photo.jpg',
    image: openCupPhoto()
      .resize(16_384, 12_288, { kernel: 'linear' })
      .jpeg({ optimizeCoding: false }),
    expectedSize: [4096, 3072],
  },
];

describe('npm run cutout', () => {
  it.each(PHOTOS)('cuts out $description', async ({ fileName, image, expectedSize }) => {
    const { stderr, readOutput } = runCutoutCommand({ [fileName]: await image.toBuffer() });

    expect(stderr).toBe('');
    const cutout = await readOutput('photo.png');
    expect([cutout.width, cutout.height]).toEqual(expectedSize);
    expect(getPixel(cutout, { x: cutout.width / 2, y: cutout.height * 0.4 })[3]).toBe(255);
    expect(getPixel(cutout, { x: cutout.width - 1, y: 0 })[3]).toBe(0);
  });
});

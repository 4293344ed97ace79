import { describe, expect, it } from 'vitest';

import { loadNodeSkia } from '@/dev/node/skia';
import { renderRasterImage } from '@/render/image';
import { AlphaType, ColorType } from '@/render/skia';
import { getPixel, readSkiaImage } from '@/test/support/images';

const skia = await loadNodeSkia();
const SIZE = { width: 3, height: 2 };

describe('Skia on CanvasKit', () => {
  it('creates premultiplied surfaces', () => {
    const image = renderRasterImage(skia, SIZE, () => {});

    expect(image.getImageInfo().alphaType).toBe(AlphaType.Premul);
  });

  it('keeps a snapshot readable after its surface is disposed of', () => {
    const image = renderRasterImage(skia, SIZE, (canvas) => canvas.clear(skia.Color('red')));

    expect(getPixel(readSkiaImage(image), { x: 2, y: 1 })).toEqual([255, 0, 0, 255]);
  });

  it.each([
    ['Gray_8', { colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque }],
    ['Alpha_8', { colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul }],
  ])('reads %s pixels from an image', (_name, pixelFormat) => {
    const info = { ...SIZE, ...pixelFormat };
    const expectedPixels = Uint8Array.of(0, 1, 127, 128, 254, 255);
    const image = skia.Image.MakeImage(info, skia.Data.fromBytes(expectedPixels), SIZE.width);

    expect(image.readPixels(0, 0, info)).toEqual(expectedPixels);
  });

  it('keeps the result of makeNonTextureImage readable after the original is disposed of', () => {
    const image = renderRasterImage(skia, SIZE, (canvas) => canvas.clear(skia.Color('red')));

    const sharedImage = image.makeNonTextureImage();
    image.dispose();

    expect(getPixel(readSkiaImage(sharedImage), { x: 2, y: 1 })).toEqual([255, 0, 0, 255]);
  });

  it('reads Alpha_8 pixels from a canvas', () => {
    const canvas = skia.Surface.Make(1, 1).getCanvas();
    canvas.clear(skia.Color('#ff000080'));
    const info = { width: 1, height: 1, colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };

    expect(canvas.readPixels(0, 0, info)).toEqual(Uint8Array.of(128));
  });
});

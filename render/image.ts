'worklet';

import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry/types';

import { runInDisposalScope } from './disposal';
import type { SkiaApi } from './skia';

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Draws on a transparent CPU surface. The caller owns the returned raster image. */
export function renderRasterImage(
  skia: SkiaApi,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  return runInDisposalScope((disposeLater) => {
    const surface = skia.Surface.Make(size.width, size.height);
    if (surface === null) {
      throw new Error(`Surface.Make failed (width ${size.width}, height ${size.height})`);
    }
    disposeLater(surface);
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('transparent'));
    draw(canvas);
    return surface.makeImageSnapshot();
  });
}

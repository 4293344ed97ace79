'worklet';

import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { createRectFromSize } from '@/core/geometry/rect';
import type { Rect, Size } from '@/core/geometry/types';
import { convertRectToImage } from '@/core/mask/pixelRect';

import { runInDisposalScope } from '../disposal';
import { drawImageInRect, getImageSize, renderRasterImage } from '../image';
import type { SkiaApi } from '../skia';

/** Returns a lazy image, which decodes again whenever Skia's cache has dropped its pixels. */
export function openEncodedImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  return runInDisposalScope((disposeLater) => {
    const image = skia.Image.MakeImageFromEncoded(disposeLater(skia.Data.fromBytes(bytes)));
    if (image === null) throw new Error(`bytes (length ${bytes.length}) is not a supported image`);
    return image;
  });
}

/** Returns a raster image with its own lifetime. It shares the pixels of a raster `image`. */
export function retainRasterImage(image: SkImage): SkImage {
  const rasterImage = image.makeNonTextureImage();
  if (rasterImage === null) {
    throw new Error(`Rasterization failed (width ${image.width()}, height ${image.height()})`);
  }
  return rasterImage;
}

export function decodeRasterImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  return runInDisposalScope((disposeLater) =>
    retainRasterImage(disposeLater(openEncodedImage(skia, bytes))),
  );
}

/** Draws `image` so that its `sourceRect` fills `size`. */
export function drawImageRegion(
  canvas: SkCanvas,
  image: SkImage,
  sourceRect: Rect,
  size: Size,
): void {
  const imageRect = createRectFromSize(getImageSize(image));
  drawImageInRect(canvas, image, convertRectToImage(imageRect, sourceRect, size), null);
}

/** Returns `sourceRect` of `image` at `size`, as an image with its own lifetime. */
export function resampleImage(
  skia: SkiaApi,
  image: SkImage,
  sourceRect: Rect,
  size: Size,
): SkImage {
  const isUnchanged = [sourceRect, size].every(
    ({ width, height }) => width === image.width() && height === image.height(),
  );
  if (isUnchanged) return retainRasterImage(image);
  return renderRasterImage(skia, size, (canvas) =>
    drawImageRegion(canvas, image, sourceRect, size),
  );
}

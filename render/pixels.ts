'worklet';

import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry/types';

import { runInDisposalScope } from './disposal';
import { renderRasterImage } from './image';
import { AlphaType, ColorType, type SkiaApi } from './skia';

const PIXEL_FORMATS = {
  alpha: { colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul },
  gray: { colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque },
  rgba: { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul },
};

type PixelFormat = keyof typeof PIXEL_FORMATS;

/** `bytes` must span its whole buffer, because native Skia ignores a view's offset and length. */
export function createImageFromBytes(
  skia: SkiaApi,
  bytes: Uint8Array,
  { width, height }: Size,
  format: PixelFormat,
): SkImage {
  return runInDisposalScope((disposeLater) => {
    const data = disposeLater(skia.Data.fromBytes(bytes));
    const info = { width, height, ...PIXEL_FORMATS[format] };
    const image = skia.Image.MakeImage(info, data, bytes.length / height);
    if (image === null) {
      throw new Error(`MakeImage failed (width ${width}, height ${height}, format ${format})`);
    }
    return image;
  });
}

/** Reads from the top left corner. Where `size` exceeds `image`, the bytes are 0. */
export function readPixelBytes(
  image: SkImage,
  { width, height }: Size,
  format: PixelFormat,
): Uint8Array {
  const bytes = image.readPixels(0, 0, { width, height, ...PIXEL_FORMATS[format] });
  if (bytes === null) {
    throw new Error(`readPixels failed (width ${width}, height ${height}, format ${format})`);
  }
  return bytes as Uint8Array;
}

/** Draws on a transparent CPU surface and returns its pixels. */
export function renderPixelBytes(
  skia: SkiaApi,
  size: Size,
  format: PixelFormat,
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  return runInDisposalScope((disposeLater) =>
    readPixelBytes(disposeLater(renderRasterImage(skia, size, draw)), size, format),
  );
}

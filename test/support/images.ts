import type { SkImage } from '@shopify/react-native-skia';
import sharp, { type Sharp } from 'sharp';

import { getBoundingRect } from '@/core/geometry/rect';
import type { Point, Size } from '@/core/geometry/types';
import { AlphaType, ColorType, type SkiaApi } from '@/render/skia';

export type Rgba = readonly [red: number, green: number, blue: number, alpha: number];

/** Unpremultiplied 8-bit RGBA. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}

type Fill<Value> = Value | ((x: number, y: number) => Value);

const RGBA_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

export function createRgbaImage({ width, height }: Size, fill: Fill<Rgba>): RgbaImage {
  const data = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      data.set(typeof fill === 'function' ? fill(x, y) : fill, (y * width + x) * 4);
    }
  }
  return { width, height, data };
}

export function convertToSharp({ width, height, data }: RgbaImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Returns a plain Uint8Array, because the pixel worker rejects a Buffer. */
export async function encodeToBytes(image: Sharp): Promise<Uint8Array> {
  return new Uint8Array(await image.toBuffer());
}

export function createPng(size: Size, fill: Fill<Rgba>): Promise<Uint8Array> {
  return encodeToBytes(convertToSharp(createRgbaImage(size, fill)).png());
}

export function createJpeg(size: Size, fill: Fill<Rgba>): Promise<Uint8Array> {
  return encodeToBytes(convertToSharp(createRgbaImage(size, fill)).jpeg({ quality: 95 }));
}

/** Returns a PNG of color type 0, the format of a stored mask. */
export function createGrayPng(size: Size, fill: Fill<number>): Promise<Uint8Array> {
  const values = new Uint8Array(size.width * size.height).map((_, index) =>
    typeof fill === 'function' ? fill(index % size.width, Math.floor(index / size.width)) : fill,
  );
  return encodeToBytes(
    sharp(values, { raw: { ...size, channels: 1 } })
      .toColorspace('b-w')
      .png(),
  );
}

/** Decodes with sharp, so the result is independent of Skia and is never premultiplied. */
export async function decodeRgbaImage(bytes: Uint8Array): Promise<RgbaImage> {
  const { data, info } = await sharp(bytes)
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: new Uint8Array(data) };
}

export function createSkiaImage(skia: SkiaApi, size: Size, fill: Fill<Rgba>): SkImage {
  const { width, height, data } = createRgbaImage(size, fill);
  return skia.Image.MakeImage(
    { width, height, ...RGBA_FORMAT },
    skia.Data.fromBytes(data),
    width * 4,
  )!;
}

export function readSkiaImage(image: SkImage): RgbaImage {
  const size = { width: image.width(), height: image.height() };
  return { ...size, data: image.readPixels(0, 0, { ...size, ...RGBA_FORMAT }) as Uint8Array };
}

export function getPixel({ width, height, data }: RgbaImage, { x, y }: Point): Rgba {
  if (!(x >= 0 && x < width && y >= 0 && y < height)) {
    throw new RangeError(`Point (${x}, ${y}) is outside the image (${width} x ${height})`);
  }
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [data[offset], data[offset + 1], data[offset + 2], data[offset + 3]];
}

export function getAlphaChannel({ width, height, data }: RgbaImage): Uint8Array {
  return new Uint8Array(width * height).map((_, index) => data[index * 4 + 3]);
}

/** Returns the largest absolute difference between two pixels or two buffers of equal length. */
export function getMaxDifference(actual: ArrayLike<number>, expected: ArrayLike<number>): number {
  if (actual.length !== expected.length) {
    throw new RangeError(`Lengths differ (actual ${actual.length}, expected ${expected.length})`);
  }
  let maxDifference = 0;
  for (let index = 0; index < actual.length; index++) {
    maxDifference = Math.max(maxDifference, Math.abs(actual[index] - expected[index]));
  }
  return maxDifference;
}

export function findPixels(image: RgbaImage, predicate: (pixel: Rgba) => boolean) {
  const points: Point[] = [];
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      if (predicate(getPixel(image, { x, y }))) points.push({ x, y });
    }
  }
  return points;
}

export function findPixelBounds(image: RgbaImage, predicate: (pixel: Rgba) => boolean) {
  const rect = getBoundingRect(findPixels(image, predicate));
  return { ...rect, width: rect.width + 1, height: rect.height + 1 };
}

import type { Size } from '@/core/geometry/types';
import { readImageHeader } from '@/core/imageFile/readImageHeader';
import type { ImageHeader } from '@/core/imageFile/types';

import { convertToSrgb, readHeifColorEncoding } from './heifColor';

/** Unpremultiplied 8-bit sRGB. */
export interface RgbaPixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

export function readHeaderFromBytes(bytes: Uint8Array): Promise<ImageHeader> {
  return readImageHeader({
    byteLength: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  });
}

/** libheif applies the container's rotation, but no color conversion. */
export async function decodeHeic(bytes: Uint8Array): Promise<RgbaPixels> {
  // Loading the decoder compiles its WebAssembly, which other formats should not wait for.
  const decode: typeof import('heic-decode') = require('heic-decode');
  const pixels = await decode({ buffer: bytes });
  const colorEncoding = readHeifColorEncoding(bytes);
  if (colorEncoding !== null) convertToSrgb(pixels.data, colorEncoding);
  return pixels;
}

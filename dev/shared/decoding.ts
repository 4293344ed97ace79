import type { Size } from '@/core/geometry/types';
import { readImageHeader } from '@/core/imageFile/readImageHeader';
import type { ImageHeader } from '@/core/imageFile/types';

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

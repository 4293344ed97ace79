import decode from 'heic-decode';

import type { RgbaPixels } from './decoding';
import { convertToSrgb, readHeifColorEncoding } from './heifColor';

/** libheif applies the container's rotation, but no color conversion. */
export async function decodeHeic(bytes: Uint8Array): Promise<RgbaPixels> {
  const pixels = await decode({ buffer: bytes });
  const colorEncoding = readHeifColorEncoding(bytes);
  if (colorEncoding !== null) convertToSrgb(pixels.data, colorEncoding);
  return pixels;
}

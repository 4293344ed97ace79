import sharp, { type Sharp } from 'sharp';

import { limitLongEdge } from '@/core/geometry/rect';
import type { ImageFormat } from '@/core/settings';
import { readHeaderFromBytes, type RgbaPixels } from '@/dev/shared/decoding';
import { convertToSrgb, readHeifColorEncoding } from '@/dev/shared/heifColor';
import { transcodeWithSkia } from '@/dev/shared/transcodeWithSkia';
import type { FileStorage, PhotoCodec } from '@/services/interfaces';

import { loadNodeSkia } from './skia';

function openPixels({ data, width, height }: RgbaPixels): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function openHeic(bytes: Uint8Array): Promise<Sharp> {
  // Importing the decoder compiles its WebAssembly, which other formats should not wait for.
  const { decodeHeic } = await import('@/dev/shared/heic');
  return openPixels(await decodeHeic(bytes));
}

/** sharp applies ICC profiles, but not the color codes that HDR files carry instead. */
async function openAvif(bytes: Uint8Array): Promise<Sharp> {
  const image = sharp(bytes);
  const colorEncoding = readHeifColorEncoding(bytes);
  if (colorEncoding === null || (await image.metadata()).hasProfile) return image;
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  convertToSrgb(data, colorEncoding);
  return openPixels({ data, width: info.width, height: info.height });
}

async function openImage(bytes: Uint8Array): Promise<Sharp> {
  switch ((await readHeaderFromBytes(bytes)).type) {
    case 'heic':
    case 'heicWithAlpha':
      return openHeic(bytes);
    case 'avif':
      return openAvif(bytes);
    case 'bmp':
      return sharp(transcodeWithSkia(await loadNodeSkia(), bytes));
    default:
      // By default sharp also fails on decoder warnings, which valid phone photos can raise.
      return sharp(bytes, { autoOrient: true, failOn: 'error' });
  }
}

function encodeImage(image: Sharp, format: ImageFormat, quality: number): Promise<Uint8Array> {
  if (format === 'png') return image.png().toBuffer();
  return image.jpeg({ quality: Math.round(quality * 100), optimizeCoding: false }).toBuffer();
}

export function createSharpCodec(files: FileStorage): PhotoCodec {
  return {
    async normalizePhoto({ inputPath, outputPath, maxLongEdge, format, quality }) {
      const image = await openImage(await files.readBytes(inputPath));
      const size = limitLongEdge((await image.metadata()).autoOrient, maxLongEdge);
      image.resize({ ...size, fit: 'fill' });
      await files.writeFile(outputPath, await encodeImage(image, format, quality));
      return size;
    },
    async encodeJpeg({ inputPath, outputPath, quality }) {
      const image = await openImage(await files.readBytes(inputPath));
      await files.writeFile(outputPath, await encodeImage(image, 'jpeg', quality));
    },
    async clearImageCaches() {},
  };
}

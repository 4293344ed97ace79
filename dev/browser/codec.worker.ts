import { expose } from 'comlink';

import { limitLongEdge } from '@/core/geometry/rect';
import type { Size } from '@/core/geometry/types';
import { readHeaderFromBytes } from '@/dev/shared/decoding';
import { decodeHeic } from '@/dev/shared/heic';
import type { NormalizePhotoRequest } from '@/services/interfaces';

import { createBlob, readBlobBytes } from './blob';

async function decodeBitmap(bytes: Uint8Array): Promise<ImageBitmap> {
  const { type } = await readHeaderFromBytes(bytes);
  if (type !== 'heic' && type !== 'heicWithAlpha') return createImageBitmap(createBlob(bytes));
  const { data, width, height } = await decodeHeic(bytes);
  return createImageBitmap(new ImageData(new Uint8ClampedArray(data), width, height));
}

async function transcodePhoto(
  inputBytes: Uint8Array,
  { maxLongEdge, format, quality }: NormalizePhotoRequest,
): Promise<{ bytes: Uint8Array; size: Size }> {
  const bitmap = await decodeBitmap(inputBytes);
  const size = limitLongEdge(bitmap, maxLongEdge);
  const canvas = new OffscreenCanvas(size.width, size.height);
  // `willReadFrequently` selects the CPU rasterizer, which has no texture size limit.
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
  return { bytes: await readBlobBytes(blob), size };
}

export type TranscodePhoto = typeof transcodePhoto;

expose(transcodePhoto);

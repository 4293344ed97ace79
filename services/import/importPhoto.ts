import { getLongEdge } from '@/core/geometry/rect';
import type { Size } from '@/core/geometry/types';
import {
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  MAX_SOURCE_LONG_EDGE,
} from '@/core/imageFile/limits';
import { readImageHeader } from '@/core/imageFile/readImageHeader';
import type { ImageHeader } from '@/core/imageFile/types';

import type { FileStorage, Services, StoragePath } from '../interfaces';

import { PhotoImportError } from './errors';

const SOURCE_JPEG_QUALITY = 0.95;
/** The size of the largest source as uncompressed RGBA. */
const MAX_SOURCE_BYTES = MAX_SOURCE_LONG_EDGE ** 2 * 4;

export interface ImportedPhoto {
  path: StoragePath;
  size: Size;
  wasDownscaled: boolean;
}

export function assertFileSizeWithinLimit(byteLength: number): void {
  if (byteLength > MAX_PHOTO_MEGABYTES * 1e6) {
    throw new PhotoImportError(
      'fileTooLarge',
      `byteLength (${byteLength}) exceeds ${MAX_PHOTO_MEGABYTES} MB`,
    );
  }
}

function assertPixelCountWithinLimit({ width, height }: Size): void {
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new PhotoImportError(
      'tooManyPixels',
      `size (${width} x ${height}) exceeds ${MAX_PHOTO_MEGAPIXELS} MP`,
    );
  }
}

function convertToImportError(cause: unknown, inputPath: StoragePath): PhotoImportError {
  if (cause instanceof PhotoImportError) return cause;
  return new PhotoImportError('unreadable', `Cannot decode inputPath (${inputPath})`, { cause });
}

async function validatePhoto(files: FileStorage, inputPath: StoragePath): Promise<ImageHeader> {
  try {
    const byteLength = (await files.getFileSize(inputPath)) ?? 0;
    assertFileSizeWithinLimit(byteLength);
    const header = await readImageHeader({
      byteLength,
      readRange: (offset, length) => files.readByteRange(inputPath, offset, length),
    });
    assertPixelCountWithinLimit(header.size);
    if (!(await header.isComplete())) {
      throw new Error(`The ${header.type} file is truncated (byteLength ${byteLength})`);
    }
    return header;
  } catch (error) {
    throw convertToImportError(error, inputPath);
  }
}

/**
 * Stores a normalized copy of `inputPath`, which stays in place. A failure leaves no output file,
 * and is a `PhotoImportError` unless the disk is full.
 */
export async function importPhoto(
  { files, codec }: Pick<Services, 'files' | 'codec'>,
  inputPath: StoragePath,
  outputPathWithoutExtension: StoragePath,
): Promise<ImportedPhoto> {
  const header = await validatePhoto(files, inputPath);
  const isOpaquePhoto = header.type === 'jpeg' || header.type === 'heic';
  const outputPath = `${outputPathWithoutExtension}.${isOpaquePhoto ? 'jpg' : 'png'}`;
  try {
    const size = await codec.normalizePhoto({
      inputPath,
      outputPath,
      maxLongEdge: MAX_SOURCE_LONG_EDGE,
      format: isOpaquePhoto ? 'jpeg' : 'png',
      quality: SOURCE_JPEG_QUALITY,
    });
    const wasDownscaled = getLongEdge(header.size) > MAX_SOURCE_LONG_EDGE;
    return { path: outputPath, size, wasDownscaled };
  } catch (error) {
    await files.deletePath(outputPath);
    // Codecs report a failed write like a failed decode, so free space tells the two apart.
    if ((await files.getFreeSpaceBytes()) < MAX_SOURCE_BYTES) throw error;
    throw convertToImportError(error, inputPath);
  }
}

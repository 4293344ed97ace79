import { Image } from 'expo-image';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { Size } from '@/core/geometry/types';
import type { ImageFormat } from '@/core/settings';

import type { PhotoCodec, StoragePath } from '../interfaces';

import { applyAvifOrientation } from './avifOrientation';
import { fileStorage, moveFileFromUri } from './fileStorage';
import { getFileUri } from './fileUri';

/** Where expo-image-manipulator writes its results on both platforms. */
const MANIPULATOR_DIRECTORY = 'cache/ImageManipulator';

const SAVE_FORMATS: Record<ImageFormat, SaveFormat> = {
  png: SaveFormat.PNG,
  jpeg: SaveFormat.JPEG,
};

let pendingWriteCount = 0;

async function writeImage(
  context: ImageManipulatorContext,
  outputPath: StoragePath,
  format: ImageFormat,
  quality: number,
): Promise<Size> {
  const image = await context.renderAsync();
  pendingWriteCount += 1;
  try {
    const result = await image.saveAsync({ format: SAVE_FORMATS[format], compress: quality });
    await moveFileFromUri(result.uri, outputPath);
    return { width: result.width, height: result.height };
  } finally {
    pendingWriteCount -= 1;
    image.release();
  }
}

/** Depends on the patches to expo-image (first frame, no cache) and the manipulator (sRGB). */
export const photoCodec: PhotoCodec = {
  async normalizePhoto({ inputPath, outputPath, maxLongEdge, format, quality }) {
    // The manipulator's own loader decodes at full size, which takes 800 MB at 200 MP.
    const decodedImage = await Image.loadAsync(getFileUri(inputPath), {
      maxWidth: maxLongEdge,
      maxHeight: maxLongEdge,
    });
    const context = ImageManipulator.manipulate(decodedImage);
    try {
      // Android decodes AVIF with libavif, which does not apply the orientation.
      if (Platform.OS === 'android') await applyAvifOrientation(context, inputPath);
      return await writeImage(context, outputPath, format, quality);
    } finally {
      context.release();
      decodedImage.release();
    }
  },

  async encodeJpeg({ inputPath, outputPath, quality }) {
    const context = ImageManipulator.manipulate(getFileUri(inputPath));
    try {
      await writeImage(context, outputPath, 'jpeg', quality);
    } finally {
      context.release();
    }
  },

  async clearImageCaches() {
    await Image.clearMemoryCache();
    await Image.clearDiskCache();
    // The directory holds what a crash left behind, but also the result of a pending write.
    if (pendingWriteCount === 0) await fileStorage.deletePath(MANIPULATOR_DIRECTORY);
  },
};

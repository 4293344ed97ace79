'worklet';

import { createRectFromSize } from '@/core/geometry/rect';
import { PNG_END_MARKER } from '@/core/imageFile/pngEndMarker';
import { readMaskRect } from '@/core/mask/bitmap';
import type { Mask } from '@/core/mask/types';

import { openEncodedImage } from '../cutout/sourceImage';
import { runInDisposalScope } from '../disposal';
import { createImageFromBytes } from '../pixels';
import { EncodedImageFormat, type SkiaApi } from '../skia';
import { convertImageToMask } from './tiling';

function endsWithEndMarker(bytes: Uint8Array): boolean {
  const trailer = bytes.subarray(-PNG_END_MARKER.length);
  return PNG_END_MARKER.every((byte, index) => trailer[index] === byte);
}

/** Returns an 8-bit gray PNG (color type 0). */
export function encodeMaskPng(skia: SkiaApi, mask: Mask): Uint8Array {
  return runInDisposalScope((disposeLater) => {
    const { values } = readMaskRect(mask, createRectFromSize(mask));
    const image = disposeLater(createImageFromBytes(skia, values, mask, 'gray'));
    return image.encodeToBytes(EncodedImageFormat.PNG);
  });
}

export function decodeMaskPng(skia: SkiaApi, pngBytes: Uint8Array): Mask {
  // Skia decodes a truncated PNG without an error, which would silently erase the missing rows.
  if (!endsWithEndMarker(pngBytes)) {
    throw new Error(`pngBytes (length ${pngBytes.length}) does not end with an IEND chunk`);
  }
  return runInDisposalScope((disposeLater) =>
    convertImageToMask(skia, disposeLater(openEncodedImage(skia, pngBytes)), 'gray'),
  );
}

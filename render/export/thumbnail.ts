'worklet';

import { createRectFromSize, limitLongEdge } from '@/core/geometry/rect';
import { getOutputSize } from '@/core/geometry/scene';

import { runInDisposalScope } from '../disposal';
import { renderRasterImage } from '../image';
import { drawSceneInRect } from '../scene/drawScene';
import type { Scene } from '../scene/types';
import { EncodedImageFormat, type SkiaApi } from '../skia';

export const THUMBNAIL_LONG_EDGE = 360;

/** Draws on the CPU, because autosave also runs in the background. */
export function encodeThumbnail(skia: SkiaApi, scene: Scene): Uint8Array {
  const outputSize = getOutputSize(scene.doc, scene.images.sourceSize);
  const size = limitLongEdge(outputSize, THUMBNAIL_LONG_EDGE);
  return runInDisposalScope((disposeLater) => {
    const image = renderRasterImage(skia, size, (canvas) =>
      drawSceneInRect(skia, canvas, scene, createRectFromSize(size), {
        pixelRatio: 1,
        sampling: 'mipmapped',
      }),
    );
    return disposeLater(image).encodeToBytes(EncodedImageFormat.PNG, 100);
  });
}

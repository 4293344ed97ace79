'worklet';

import { createRectFromSize } from '@/core/geometry/rect';
import type { Size } from '@/core/geometry/types';
import type { ImageFormat } from '@/core/settings';

import { runInDisposalScope } from '../disposal';
import { renderImageOnGpu } from '../image';
import { drawSceneInRect } from '../scene/drawScene';
import type { Scene } from '../scene/types';
import { EncodedImageFormat, type SkiaApi } from '../skia';

/** Renders `scene` in one pass at `size`. A JPEG has quality 100, for the codec to compress. */
export function encodeScene(
  skia: SkiaApi,
  scene: Scene,
  size: Size,
  format: ImageFormat,
): Uint8Array {
  return runInDisposalScope((disposeLater) => {
    const image = renderImageOnGpu(skia, size, (canvas) => {
      if (format === 'jpeg') canvas.clear(skia.Color('white'));
      drawSceneInRect(skia, canvas, scene, createRectFromSize(size), {
        pixelRatio: 1,
        sampling: 'exact',
      });
    });
    const encodedFormat = format === 'jpeg' ? EncodedImageFormat.JPEG : EncodedImageFormat.PNG;
    return disposeLater(image).encodeToBytes(encodedFormat, 100);
  });
}

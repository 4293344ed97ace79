'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { getTileRuns } from '@/core/mask/bitmap';
import type { PartialMask } from '@/core/mask/types';

import { runInDisposalScope } from '../disposal';
import { createImageFromBytes } from '../pixels';
import type { BlendMode, SkiaApi } from '../skia';

/** Draws tiles in source space, in black with their values as alpha. */
export function drawTiles(
  skia: SkiaApi,
  canvas: SkCanvas,
  mask: PartialMask,
  tileIndices: readonly number[],
  blendMode: BlendMode,
): void {
  runInDisposalScope((disposeLater) => {
    const paint = disposeLater(skia.Paint());
    paint.setAntiAlias(false);
    paint.setBlendMode(blendMode);
    for (const { rect, tile } of getTileRuns(mask, tileIndices)) {
      if (typeof tile === 'number') {
        paint.setAlphaf(tile / 255);
        canvas.drawRect(rect, paint);
      } else {
        paint.setAlphaf(1);
        const image = disposeLater(createImageFromBytes(skia, tile, rect, 'alpha'));
        canvas.drawImage(image, rect.x, rect.y, paint);
      }
    }
  });
}

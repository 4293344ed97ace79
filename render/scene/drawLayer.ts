'worklet';

import type { Layer } from '@/core/editDoc';
import { getLayerToSceneMatrix, type LayerSizes } from '@/core/geometry/layer';
import { composeMatrices } from '@/core/geometry/matrix';
import { getSceneToOutputMatrix } from '@/core/geometry/scene';

import { drawTransformed } from '../image';
import type { SkiaApi } from '../skia';
import { drawCaption, measureCaption } from './caption';
import type { DrawContext } from './context';
import { drawSticker, STICKER_SIZE } from './sticker';
import type { SceneResources } from './types';

export function measureLayers(
  skia: SkiaApi,
  resources: SceneResources,
  layers: readonly Layer[],
): LayerSizes {
  return Object.fromEntries(
    layers.map((layer) => [
      layer.id,
      layer.type === 'text' ? measureCaption(skia, resources, layer) : STICKER_SIZE,
    ]),
  );
}

/** Draws `layer` on a canvas in output space. */
export function drawLayer(context: DrawContext, layer: Layer): void {
  const { skia, canvas, doc, images, resources } = context;
  const layerToOutput = composeMatrices(
    getLayerToSceneMatrix(layer, doc, images.sourceSize),
    getSceneToOutputMatrix(doc, images.sourceSize),
  );
  drawTransformed(canvas, layerToOutput, () => {
    if (layer.type === 'text') {
      drawCaption(skia, canvas, resources, layer);
      return;
    }
    const sticker = resources.catalog.stickers.find(({ id }) => id === layer.stickerId);
    if (sticker !== undefined) drawSticker(skia, canvas, sticker);
  });
}

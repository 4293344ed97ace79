'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { createRectFromSize } from '@/core/geometry/rect';
import { getOutputSize } from '@/core/geometry/scene';
import type { Rect } from '@/core/geometry/types';
import { sortLayersByDrawOrder } from '@/core/layers';

import { runInDisposalScope } from '../disposal';
import { drawTransformed, getImageToRectMatrix } from '../image';
import { ClipOp, type SkiaApi } from '../skia';
import { drawBackground } from './drawBackground';
import { drawLayer } from './drawLayer';
import { drawSubject } from './drawSubject';
import type { Scene, SceneOptions } from './types';

/** Draws `scene` in output space. The canvas, loupe, thumbnails and export all call this. */
export function drawScene(
  skia: SkiaApi,
  canvas: SkCanvas,
  scene: Scene,
  options: SceneOptions,
): void {
  const outputRect = createRectFromSize(getOutputSize(scene.doc, scene.images.sourceSize));
  const layers = sortLayersByDrawOrder(scene.doc.layers);
  runInDisposalScope((disposeLater) => {
    const context = { ...scene, ...options, skia, canvas, disposeLater };
    canvas.save();
    canvas.clipRect(outputRect, ClipOp.Intersect, false);
    drawBackground(context);
    layers.filter((layer) => layer.isBehindSubject).forEach((layer) => drawLayer(context, layer));
    drawSubject(context);
    layers.filter((layer) => !layer.isBehindSubject).forEach((layer) => drawLayer(context, layer));
    canvas.restore();
  });
}

/** Draws the whole output so that it exactly fills `rect`, whose unit is `pixelRatio` pixels. */
export function drawSceneInRect(
  skia: SkiaApi,
  canvas: SkCanvas,
  scene: Scene,
  rect: Rect,
  { pixelRatio, sampling }: { pixelRatio: number; sampling: SceneOptions['sampling'] },
): void {
  const outputSize = getOutputSize(scene.doc, scene.images.sourceSize);
  const outputToRect = getImageToRectMatrix(outputSize, rect);
  const pixelScale = outputToRect.scaleX * pixelRatio;
  drawTransformed(canvas, outputToRect, () => {
    drawScene(skia, canvas, scene, { pixelScale, sampling, includesGradient: true });
  });
}

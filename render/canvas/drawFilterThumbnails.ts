'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { createCenteredRect, getCoverScale, getRectCenter, scaleSize } from '@/core/geometry/rect';
import { getOutputSize } from '@/core/geometry/scene';
import type { Rect } from '@/core/geometry/types';

import { drawSceneInRect } from '../scene/drawScene';
import type { Scene } from '../scene/types';
import { ClipOp, type SkiaApi } from '../skia';

const CORNER_RADIUS = 8;

export interface FilterThumbnail {
  /** Null draws the scene without a filter. */
  presetId: string | null;
  rect: Rect;
  backgroundColor: string;
}

/** Draws `scene` once per thumbnail, at full filter intensity and scaled to cover its rect. */
export function drawFilterThumbnails(
  skia: SkiaApi,
  canvas: SkCanvas,
  scene: Scene,
  thumbnails: readonly FilterThumbnail[],
  pixelRatio: number,
): void {
  const outputSize = getOutputSize(scene.doc, scene.images.sourceSize);
  for (const { presetId, rect, backgroundColor } of thumbnails) {
    const doc = { ...scene.doc, filter: presetId === null ? null : { presetId, intensity: 100 } };
    const coverSize = scaleSize(outputSize, getCoverScale(outputSize, rect));
    canvas.save();
    canvas.clipRRect({ rect, rx: CORNER_RADIUS, ry: CORNER_RADIUS }, ClipOp.Intersect, true);
    canvas.drawColor(skia.Color(backgroundColor));
    drawSceneInRect(
      skia,
      canvas,
      { ...scene, doc },
      createCenteredRect(getRectCenter(rect), coverSize),
      { pixelRatio, sampling: 'mipmapped' },
    );
    canvas.restore();
  }
}

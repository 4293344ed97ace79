'worklet';

import type { EditDoc, Layer, Orientation } from '../editDoc';
import { composeMatrices, createScaleMatrix, transformRect } from './matrix';
import { getFlipMatrix, isMirrored } from './orientation';
import { createCenteredRect, getShortEdge } from './rect';
import { normalizeDegrees } from './scalar';
import { getTransformMatrix } from './scene';
import type { Matrix, Rect, Size } from './types';

/** At `layer.scale` 1, this many layer units span the short edge of the source. */
const LAYER_UNITS_PER_SHORT_EDGE = 1000;

/** The size of each layer's content in layer units, by layer id. */
export type LayerSizes = Readonly<Record<string, Size>>;

/** Layer content is centered on the origin of layer space. */
export function getLayerContentRect(contentSize: Size): Rect {
  return createCenteredRect({ x: 0, y: 0 }, contentSize);
}

/** Content with lettering is pre-flipped, so the flips of `doc` move it without mirroring it. */
export function getLayerToSceneMatrix(layer: Layer, doc: EditDoc, sourceSize: Size): Matrix {
  const unitLength = getShortEdge(sourceSize) / LAYER_UNITS_PER_SHORT_EDGE;
  return composeMatrices(
    layer.hasLettering ? getFlipMatrix(doc) : createScaleMatrix(layer.isMirrored ? -1 : 1, 1),
    createScaleMatrix(unitLength, unitLength),
    getTransformMatrix(layer, sourceSize),
  );
}

export function getLayerSceneRect(
  layer: Layer,
  contentSize: Size,
  doc: EditDoc,
  sourceSize: Size,
): Rect {
  const layerToScene = getLayerToSceneMatrix(layer, doc, sourceSize);
  return transformRect(layerToScene, getLayerContentRect(contentSize));
}

/** Returns a layer that appears under `next` as `layer` appears under `previous`. */
export function reorientLayer(layer: Layer, previous: Orientation, next: Orientation): Layer {
  const togglesMirroring = isMirrored(previous) !== isMirrored(next);
  const rotation = (previous.rotation + layer.rotation) * (togglesMirroring ? -1 : 1);
  if (layer.hasLettering) return { ...layer, rotation: normalizeDegrees(rotation - next.rotation) };

  // A vertical flip equals a horizontal flip followed by a rotation of 180 degrees.
  const flipRotation = previous.flipV === next.flipV ? 0 : 180;
  return {
    ...layer,
    rotation: normalizeDegrees(rotation + flipRotation - next.rotation),
    isMirrored: layer.isMirrored !== togglesMirroring,
  };
}

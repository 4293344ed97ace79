'worklet';

import type { EditDoc, Layer, Orientation } from '../editDoc';
import {
  composeMatrices,
  createScaleMatrix,
  invertMatrix,
  transformPoint,
  transformRect,
} from './matrix';
import { getFlipMatrix, isMirrored } from './orientation';
import { denormalizePoint, normalizePoint } from './point';
import { createCenteredRect, getShortEdge } from './rect';
import { normalizeDegrees } from './scalar';
import { getOutputSize, getSceneToOutputMatrix, getTransformMatrix } from './scene';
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

interface SizedDoc {
  doc: EditDoc;
  sourceSize: Size;
}

/** Gives `layer` the same position, size and angle in the output of `destination` as in `origin`. */
export function transferLayer(layer: Layer, origin: SizedDoc, destination: SizedDoc): Layer {
  const originOutputSize = getOutputSize(origin.doc, origin.sourceSize);
  const destinationOutputSize = getOutputSize(destination.doc, destination.sourceSize);
  const originOutputPoint = transformPoint(
    getSceneToOutputMatrix(origin.doc, origin.sourceSize),
    denormalizePoint(layer, origin.sourceSize),
  );
  const destinationScenePoint = transformPoint(
    invertMatrix(getSceneToOutputMatrix(destination.doc, destination.sourceSize)),
    denormalizePoint(normalizePoint(originOutputPoint, originOutputSize), destinationOutputSize),
  );
  const originCropScale = getShortEdge(originOutputSize) / getShortEdge(origin.sourceSize);
  const destinationCropScale =
    getShortEdge(destinationOutputSize) / getShortEdge(destination.sourceSize);
  return {
    ...reorientLayer(layer, origin.doc, destination.doc),
    ...normalizePoint(destinationScenePoint, destination.sourceSize),
    scale: (layer.scale * destinationCropScale) / originCropScale,
  };
}

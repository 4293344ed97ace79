'worklet';

import type { Layer, Orientation } from '../editDoc';
import { composeMatrices, createScaleMatrix } from './matrix';
import { getFlipMatrix } from './orientation';
import { getTransformMatrix } from './scene';
import type { Matrix, Size } from './types';

/** At `layer.scale` 1, this many layer units span the short edge of the source. */
const LAYER_UNITS_PER_SHORT_EDGE = 1000;

/**
 * Maps layer content, in layer units and centered on the origin, to the scene. Content with
 * lettering is pre-flipped, so the flips of `orientation` move it without mirroring it.
 */
export function getLayerToSceneMatrix(
  layer: Layer,
  hasLettering: boolean,
  orientation: Orientation,
  sourceSize: Size,
): Matrix {
  const unitLength = Math.min(sourceSize.width, sourceSize.height) / LAYER_UNITS_PER_SHORT_EDGE;
  return composeMatrices(
    hasLettering ? getFlipMatrix(orientation) : createScaleMatrix(layer.isMirrored ? -1 : 1, 1),
    createScaleMatrix(unitLength, unitLength),
    getTransformMatrix(layer, sourceSize),
  );
}

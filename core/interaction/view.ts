'worklet';

import type { EditDoc } from '../editDoc';
import { transformRect } from '../geometry/matrix';
import { getCropRect } from '../geometry/scene';
import type { Rect } from '../geometry/types';
import { getSceneToScreenMatrix, type CanvasView, type Viewport } from '../geometry/viewport';
import type { InteractionContext } from './types';

/** Handles stay this far from the canvas edge, outside Android's back gesture zone. In dp. */
export const HANDLE_EDGE_MARGIN = 32;

/** The crop mode displays the whole scene, so a crop can be widened again. */
export function getCanvasView(
  doc: EditDoc,
  viewport: Viewport,
  context: InteractionContext,
): CanvasView {
  const { mode, sourceSize, canvasSize } = context;
  return mode === 'crop'
    ? { doc: { ...doc, crop: null }, padding: HANDLE_EDGE_MARGIN, sourceSize, canvasSize, viewport }
    : { doc, padding: 0, sourceSize, canvasSize, viewport };
}

export function getCropScreenRect(doc: EditDoc, view: CanvasView): Rect {
  return transformRect(getSceneToScreenMatrix(view), getCropRect(doc.crop, view.sourceSize));
}

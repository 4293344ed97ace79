'worklet';

import type { EditDoc } from '../editDoc';
import { transformRect } from '../geometry/matrix';
import { getCropRect } from '../geometry/scene';
import type { Rect } from '../geometry/types';
import { getSceneToScreenMatrix, type CanvasView, type Viewport } from '../geometry/viewport';
import type { InteractionContext } from './types';

/** The crop mode displays the whole scene, so a crop can be widened again. */
export function getCanvasView(
  doc: EditDoc,
  viewport: Viewport,
  context: InteractionContext,
): CanvasView {
  const { mode, sourceSize, canvasSize } = context;
  const isCropping = mode === 'crop';
  const displayedDoc = isCropping ? { ...doc, crop: null } : doc;
  return { doc: displayedDoc, hasHandleMargin: isCropping, sourceSize, canvasSize, viewport };
}

export function getCropScreenRect(doc: EditDoc, view: CanvasView): Rect {
  return transformRect(getSceneToScreenMatrix(view), getCropRect(doc.crop, view.sourceSize));
}

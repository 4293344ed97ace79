'worklet';

import type { EditDoc } from '../editDoc';
import {
  composeMatrices,
  createScaleMatrix,
  createTranslationMatrix,
  getMatrixScale,
  invertMatrix,
  transformRect,
} from './matrix';
import {
  createRectFromSize,
  getContainScale,
  getLongEdge,
  intersectRects,
  roundRectOutward,
} from './rect';
import { clamp } from './scalar';
import { getOutputSize, getSceneToOutputMatrix, getSourceToOutputMatrix } from './scene';
import type { Matrix, Point, Rect, Size } from './types';

/** At the maximum zoom, one source pixel spans this many dp. */
const MAX_DP_PER_PIXEL = 16;
/** While zoomed in, an edge of the output can be panned this far into the canvas, in dp. */
const MAX_OVERSCROLL = 64;
/** The preview may be upscaled by this factor before a detail region is needed. */
const MAX_PREVIEW_UPSCALE = 1.05;

/** Handles stay this many dp from the canvas edges, and so out of Android's back gesture zone. */
export const HANDLE_MARGIN: Point = { x: 32, y: 18 };

export interface Viewport {
  /** 1 fits the output in the canvas. */
  zoom: number;
  /** From the center of the canvas to the center of the output, in dp. */
  offset: Point;
}

/** Everything that determines where the output appears on screen. */
export interface CanvasView {
  doc: EditDoc;
  sourceSize: Size;
  canvasSize: Size;
  /** Leaves space around the output at zoom 1 for the crop handles. */
  hasHandleMargin: boolean;
  viewport: Viewport;
}

/** The visible part of the source, and the physical pixels per source pixel (at most 1). */
export interface DetailRegion {
  sourceRect: Rect;
  scale: number;
}

export const DEFAULT_VIEWPORT: Viewport = { zoom: 1, offset: { x: 0, y: 0 } };

function getFitScale({ doc, sourceSize, canvasSize, hasHandleMargin }: CanvasView): number {
  const margin = hasHandleMargin ? HANDLE_MARGIN : { x: 0, y: 0 };
  return getContainScale(getOutputSize(doc, sourceSize), {
    width: canvasSize.width - 2 * margin.x,
    height: canvasSize.height - 2 * margin.y,
  });
}

export function getOutputToScreenMatrix(view: CanvasView): Matrix {
  const { canvasSize, viewport } = view;
  const outputSize = getOutputSize(view.doc, view.sourceSize);
  const scale = getFitScale(view) * viewport.zoom;
  return composeMatrices(
    createTranslationMatrix(-outputSize.width / 2, -outputSize.height / 2),
    createScaleMatrix(scale, scale),
    createTranslationMatrix(
      canvasSize.width / 2 + viewport.offset.x,
      canvasSize.height / 2 + viewport.offset.y,
    ),
  );
}

export function getSceneToScreenMatrix(view: CanvasView): Matrix {
  return composeMatrices(
    getSceneToOutputMatrix(view.doc, view.sourceSize),
    getOutputToScreenMatrix(view),
  );
}

export function getSourceToScreenMatrix(view: CanvasView): Matrix {
  return composeMatrices(
    getSourceToOutputMatrix(view.doc, view.sourceSize),
    getOutputToScreenMatrix(view),
  );
}

export function getOutputScreenRect(view: CanvasView): Rect {
  const outputRect = createRectFromSize(getOutputSize(view.doc, view.sourceSize));
  return transformRect(getOutputToScreenMatrix(view), outputRect);
}

/** Zooms by `scale` and pans, so that the content under `startPoint` moves to `endPoint`. */
export function moveViewport(
  view: CanvasView,
  startPoint: Point,
  endPoint: Point,
  scale: number,
): Viewport {
  const { doc, canvasSize, viewport } = view;
  const fitScale = getFitScale(view);
  const maxZoom = MAX_DP_PER_PIXEL / (fitScale * Math.min(1, doc.subjectTransform.scale));
  const zoom = clamp(viewport.zoom * scale, 1, Math.max(1, maxZoom));
  const zoomChange = zoom / viewport.zoom;

  const outputSize = getOutputSize(doc, view.sourceSize);
  const overscroll = MAX_OVERSCROLL * Math.min(1, zoom - 1);
  const maxX =
    Math.max(0, (outputSize.width * fitScale * zoom - canvasSize.width) / 2) + overscroll;
  const maxY =
    Math.max(0, (outputSize.height * fitScale * zoom - canvasSize.height) / 2) + overscroll;
  const centerX = canvasSize.width / 2;
  const centerY = canvasSize.height / 2;
  const x = endPoint.x - centerX + (centerX + viewport.offset.x - startPoint.x) * zoomChange;
  const y = endPoint.y - centerY + (centerY + viewport.offset.y - startPoint.y) * zoomChange;
  return { zoom, offset: { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) } };
}

/** Returns null while a preview with `previewLongEdge` pixels is sharp enough for `view`. */
export function getDetailRegion(
  view: CanvasView,
  pixelRatio: number,
  previewLongEdge: number,
): DetailRegion | null {
  const sourceToScreen = getSourceToScreenMatrix(view);
  const scale = Math.min(1, getMatrixScale(sourceToScreen) * pixelRatio);
  if (scale * getLongEdge(view.sourceSize) <= previewLongEdge * MAX_PREVIEW_UPSCALE) return null;

  const visibleRect = transformRect(
    invertMatrix(sourceToScreen),
    createRectFromSize(view.canvasSize),
  );
  const sourceRect = intersectRects(
    roundRectOutward(visibleRect),
    createRectFromSize(view.sourceSize),
  );
  return sourceRect === null ? null : { sourceRect, scale };
}

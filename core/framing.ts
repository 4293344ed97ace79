import { DEFAULT_DOC, type CropRatio, type EditDoc, type Layer } from './editDoc';
import { snapSizeToRatio } from './geometry/crop';
import { getLayerSceneRect, transferLayer, type LayerSizes } from './geometry/layer';
import {
  composeMatrices,
  getMatrixScale,
  invertMatrix,
  transformPoint,
  transformRect,
} from './geometry/matrix';
import { denormalizePoint, normalizePoint, roundPoint, subtractPoints } from './geometry/point';
import {
  createCenteredRect,
  createRectFromSize,
  getContainScale,
  getCoverScale,
  getRectCenter,
  getUnionRect,
  moveRectInside,
  roundRectOutward,
  scaleSize,
} from './geometry/rect';
import {
  createCropSpec,
  getCropRect,
  getOutputSize,
  getSceneToOutputMatrix,
  getSourceToOutputMatrix,
  getSourceToSceneMatrix,
  translateTransform,
} from './geometry/scene';
import { getSubjectOutputRect, includeShadow } from './geometry/subject';
import type { Point, Rect, Size } from './geometry/types';

export const DEFAULT_FILL = 0.85;

/** A subject this close to the photo's bottom edge, as a fraction of its height, touches it. */
const EDGE_CONTACT_TOLERANCE = 0.005;

/** A doc with the measurements that Fit and Trim need. */
export interface Composition {
  doc: EditDoc;
  sourceSize: Size;
  /** Convex hull of the subject in source pixels. */
  hull: readonly Point[];
  layerSizes: LayerSizes;
}

export interface FitOptions {
  /** Any size with the proportions that the output must have. */
  aspectRatio: Size;
  ratio: CropRatio;
  /** Fraction of the output's width or height that the subject spans, whichever is larger. */
  fill: number;
  /** Aligns a subject that touches the photo's bottom edge with the bottom of the output. */
  anchorsCroppedSubject: boolean;
}

function convertOutputRectToScene(outputRect: Rect, doc: EditDoc, sourceSize: Size): Rect {
  return transformRect(invertMatrix(getSceneToOutputMatrix(doc, sourceSize)), outputRect);
}

/** Moves and scales the layers of `doc` as the subject has since `previousDoc`. */
function moveLayersWithSubject(doc: EditDoc, previousDoc: EditDoc, sourceSize: Size): Layer[] {
  const subjectMotion = composeMatrices(
    invertMatrix(getSourceToSceneMatrix(previousDoc, sourceSize)),
    getSourceToSceneMatrix(doc, sourceSize),
  );
  return doc.layers.map((layer) => {
    const center = transformPoint(subjectMotion, denormalizePoint(layer, sourceSize));
    const scale = layer.scale * getMatrixScale(subjectMotion);
    return { ...layer, ...normalizePoint(center, sourceSize), scale };
  });
}

/** Downscales and moves `layer` as little as possible so that the crop does not clip it. */
export function moveLayerInsideCrop(
  layer: Layer,
  { doc, sourceSize, layerSizes }: Composition,
): Layer {
  const cropRect = getCropRect(doc.crop, sourceSize);
  const contentSize = layerSizes[layer.id];
  const maxScale = getContainScale(
    getLayerSceneRect(layer, contentSize, doc, sourceSize),
    cropRect,
  );
  const scaledLayer = { ...layer, scale: layer.scale * Math.min(1, maxScale) };
  const sceneRect = getLayerSceneRect(scaledLayer, contentSize, doc, sourceSize);
  const rectInCrop = { ...sceneRect, ...subtractPoints(sceneRect, cropRect) };
  const offset = subtractPoints(moveRectInside(rectInCrop, cropRect), rectInCrop);
  return translateTransform(scaledLayer, offset, sourceSize);
}

function moveLayersInsideCrop(composition: Composition): EditDoc {
  const { doc } = composition;
  return { ...doc, layers: doc.layers.map((layer) => moveLayerInsideCrop(layer, composition)) };
}

/**
 * Makes `sceneFrame` the output. A crop cannot leave the source, so where the frame does, the
 * subject and layers move instead, and they are downscaled when the frame exceeds the source.
 */
function applyFrame(composition: Composition, sceneFrame: Rect, ratio: CropRatio): EditDoc {
  const { doc, sourceSize } = composition;
  const maxScale = getContainScale(sceneFrame, sourceSize);
  const cropSize = snapSizeToRatio(scaleSize(sceneFrame, Math.min(1, maxScale)), ratio, sourceSize);
  const scale = Math.min(1, getContainScale(sceneFrame, cropSize));

  const frameCenter = getRectCenter(sceneFrame);
  const cropRect = moveRectInside(createCenteredRect(frameCenter, cropSize), sourceSize);
  const crop = createCropSpec({ ...cropRect, ...roundPoint(cropRect) }, ratio, sourceSize);

  const subjectCenter = denormalizePoint(doc.subjectTransform, sourceSize);
  const cropCenter = getRectCenter(getCropRect(crop, sourceSize));
  // A whole-pixel offset keeps an unscaled subject from being resampled.
  const offset = roundPoint({
    x: cropCenter.x + (subjectCenter.x - frameCenter.x) * scale - subjectCenter.x,
    y: cropCenter.y + (subjectCenter.y - frameCenter.y) * scale - subjectCenter.y,
  });
  const scaledTransform = { ...doc.subjectTransform, scale: doc.subjectTransform.scale * scale };
  const subjectTransform = translateTransform(scaledTransform, offset, sourceSize);
  const framedDoc = { ...doc, crop, subjectTransform };
  return { ...framedDoc, layers: moveLayersWithSubject(framedDoc, doc, sourceSize) };
}

/** Returns the subject to its position and size in the photo. Its rotation is kept. */
function resetSubjectScale({ doc, sourceSize }: Composition): EditDoc {
  const subjectTransform = { ...doc.subjectTransform, x: 0.5, y: 0.5, scale: 1 };
  const resetDoc = { ...doc, subjectTransform };
  return { ...resetDoc, layers: moveLayersWithSubject(resetDoc, doc, sourceSize) };
}

/** Returns the output-space frame that holds the subject at `options.fill`, and its shadow. */
function getFitFrame({ doc, sourceSize, hull }: Composition, options: FitOptions): Rect {
  const subjectRect = getSubjectOutputRect(doc, sourceSize, hull);
  const extent = includeShadow(doc, subjectRect);
  const center = getRectCenter(subjectRect);
  const halfExtentWidth = Math.max(center.x - extent.x, extent.x + extent.width - center.x);
  const halfExtentHeight = Math.max(center.y - extent.y, extent.y + extent.height - center.y);
  const scale = getCoverScale(options.aspectRatio, {
    width: Math.max(subjectRect.width / options.fill, 2 * halfExtentWidth),
    height: Math.max(subjectRect.height / options.fill, 2 * halfExtentHeight),
  });
  const frame = createCenteredRect(center, scaleSize(options.aspectRatio, scale));

  const photoRect = transformRect(
    getSourceToOutputMatrix(doc, sourceSize),
    createRectFromSize(sourceSize),
  );
  const photoBottom = photoRect.y + photoRect.height;
  const bottomGap = photoBottom - (subjectRect.y + subjectRect.height);
  const touchesBottomEdge = bottomGap <= EDGE_CONTACT_TOLERANCE * photoRect.height;
  return options.anchorsCroppedSubject && touchesBottomEdge
    ? { ...frame, y: photoBottom - frame.height }
    : frame;
}

/** Centers the whole subject at `options.fill` without upscaling it, and clips no effect or layer. */
export function fitSubject(composition: Composition, options: FitOptions): EditDoc {
  const unscaled = { ...composition, doc: resetSubjectScale(composition) };
  const outputFrame = getFitFrame(unscaled, options);
  const sceneFrame = convertOutputRectToScene(outputFrame, unscaled.doc, unscaled.sourceSize);
  const doc = applyFrame(unscaled, sceneFrame, options.ratio);
  return moveLayersInsideCrop({ ...composition, doc });
}

/** Shows the whole photo again, with the subject unmoved. Layers keep their position on screen. */
export function resetFraming(doc: EditDoc, sourceSize: Size): EditDoc {
  const resetDoc = { ...doc, crop: null, subjectTransform: DEFAULT_DOC.subjectTransform };
  const layers = doc.layers.map((layer) =>
    transferLayer(layer, { doc, sourceSize }, { doc: resetDoc, sourceSize }),
  );
  return { ...resetDoc, layers };
}

/** Returns the options that keep the proportions of the doc's output. */
export function getCurrentFrameOptions(doc: EditDoc, sourceSize: Size, fill: number): FitOptions {
  const aspectRatio = getOutputSize(doc, sourceSize);
  return { aspectRatio, ratio: doc.crop?.ratio ?? 'free', fill, anchorsCroppedSubject: false };
}

/** Crops to the subject with its outline and shadow, and to the layers. */
export function trimToSubject(composition: Composition): EditDoc {
  const { sourceSize, hull, layerSizes } = composition;
  const doc = resetSubjectScale(composition);
  const subjectExtent = includeShadow(doc, getSubjectOutputRect(doc, sourceSize, hull));
  const contentRect = getUnionRect([
    convertOutputRectToScene(subjectExtent, doc, sourceSize),
    ...doc.layers.map((layer) => getLayerSceneRect(layer, layerSizes[layer.id], doc, sourceSize)),
  ]);
  return applyFrame({ ...composition, doc }, roundRectOutward(contentRect), 'free');
}

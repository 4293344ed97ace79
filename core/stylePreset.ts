import type { Background, EditDoc, Orientation } from './editDoc';
import { fitSubject, getCurrentFrameOptions } from './framing';
import { transferLayer } from './geometry/layer';
import { composeMatrices, invertMatrix, transformVector } from './geometry/matrix';
import {
  convertMatrixToOrientation,
  convertOutputAngleToScene,
  convertSceneAngleToOutput,
  getOrientationMatrix,
} from './geometry/orientation';
import { getCoverScale } from './geometry/rect';
import { getOutputSize } from './geometry/scene';
import { getSubjectOutputRect } from './geometry/subject';
import type { Size } from './geometry/types';
import type { SubjectBounds } from './mask/types';

export interface StyleSubject {
  doc: EditDoc;
  sourceSize: Size;
  subjectBounds: SubjectBounds;
}

/** Returns a background that appears under `next` as `background` appears under `previous`. */
function reorientBackground(
  background: Background,
  previous: Orientation,
  next: Orientation,
): Background {
  const outputAngle = convertSceneAngleToOutput(background.gradientAngle, previous);
  const previousToNext = composeMatrices(
    getOrientationMatrix(previous),
    invertMatrix(getOrientationMatrix(next)),
  );
  const imageOrientation = convertMatrixToOrientation(
    composeMatrices(
      invertMatrix(previousToNext),
      getOrientationMatrix(background.imageOrientation),
    ),
  );
  const imageOffset = transformVector(previousToNext, background.imageTransform);
  return {
    ...background,
    gradientAngle: convertOutputAngleToScene(outputAngle, next),
    imageOrientation,
    imageTransform: { ...background.imageTransform, ...imageOffset },
  };
}

/** Frames `target` with the proportions and fill of `template`, if the template has a crop. */
function transferFrame(template: StyleSubject, target: StyleSubject): EditDoc {
  const { doc, sourceSize, subjectBounds } = template;
  if (doc.crop === null || subjectBounds === null || target.subjectBounds === null)
    return target.doc;
  const subjectRect = getSubjectOutputRect(doc, sourceSize, subjectBounds);
  const fill = Math.min(1, getCoverScale(getOutputSize(doc, sourceSize), subjectRect));
  return fitSubject(
    { doc: target.doc, sourceSize: target.sourceSize, hull: target.subjectBounds, layerSizes: {} },
    getCurrentFrameOptions(doc, sourceSize, fill),
  );
}

/**
 * Returns the doc of `target` with the background, colors, effects, frame and layers of `template`.
 * `target` keeps its orientation. Export the result with the template's background image.
 */
export function applyStylePreset(template: StyleSubject, target: StyleSubject): EditDoc {
  const { adjust, filter, shadow, outline, edge } = template.doc;
  const background = reorientBackground(template.doc.background, template.doc, target.doc);
  const styledDoc = {
    ...target.doc,
    background,
    adjust,
    filter,
    shadow,
    outline,
    edge,
    layers: [],
  };
  const doc = transferFrame(template, { ...target, doc: styledDoc });
  const layers = template.doc.layers.map((layer) =>
    transferLayer(layer, template, { ...target, doc }),
  );
  return { ...doc, layers };
}

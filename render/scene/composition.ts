'worklet';

import type { EditDoc } from '@/core/editDoc';
import type { Composition } from '@/core/framing';
import { getSubjectHull } from '@/core/geometry/subject';

import type { SkiaApi } from '../skia';
import { measureLayers } from './drawLayer';
import type { SceneImages, SceneResources } from './types';

/** Measures what Fit, Trim and the export presets need. */
export function measureComposition(
  skia: SkiaApi,
  resources: SceneResources,
  doc: EditDoc,
  { sourceSize, subjectBounds }: Pick<SceneImages, 'sourceSize' | 'subjectBounds'>,
): Composition {
  return {
    doc,
    sourceSize,
    hull: getSubjectHull(subjectBounds, sourceSize),
    layerSizes: measureLayers(skia, resources, doc.layers),
  };
}

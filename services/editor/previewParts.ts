import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry/types';
import type { DetailRegion } from '@/core/geometry/viewport';
import { parseStroke, type MaskEdit } from '@/core/history/entry';
import { findStrokeTiles } from '@/core/mask/strokeGeometry';
import { replaceTiles, selectTiles } from '@/core/mask/tiles';
import type { Mask, SubjectBounds } from '@/core/mask/types';
import type { Stroke } from '@/core/stroke';
import type { SubjectImages } from '@/render/cutout/types';
import type { EffectImages, SceneResources } from '@/render/scene/types';

import type { SharedResource } from './sharedResource';
import type { Preview } from './types';

export const NO_EFFECT_IMAGES: EffectImages = {
  requirements: { needsDistanceField: false, needsInpaintedBackground: false },
  distanceField: null,
  inpaintedBackground: null,
};

export interface SubjectPart {
  resource: SharedResource<SubjectImages>;
  region: DetailRegion;
  mask: Mask | null;
}

export interface EffectsPart {
  resource: SharedResource<EffectImages>;
  subject: SubjectPart;
}

export interface BackgroundPart {
  resource: SharedResource<SkImage>;
  path: string;
  previewLongEdge: number;
}

/** The rendered images, each with the inputs that it was rendered from. */
export interface PreviewParts {
  maskEdits: readonly MaskEdit[];
  subject: SubjectPart;
  subjectBounds: SubjectBounds;
  detail: SubjectPart | null;
  effects: EffectsPart | null;
  background: BackgroundPart | null;
}

export function getPartResources(parts: PreviewParts): SharedResource<unknown>[] {
  return [parts.subject, parts.detail, parts.effects, parts.background]
    .filter((part) => part !== null)
    .map((part) => part.resource);
}

function subtractEdits(edits: readonly MaskEdit[], otherEdits: readonly MaskEdit[]): MaskEdit[] {
  return edits.filter((edit, index) => edit !== otherEdits[index]);
}

function getPendingStrokes(parts: PreviewParts, maskEdits: readonly MaskEdit[]): Stroke[] {
  return subtractEdits(maskEdits, parts.maskEdits)
    .filter((edit) => edit.kind === 'stroke')
    .map(parseStroke);
}

/**
 * Returns `parts` with an equal mask that shares its unchanged tiles with `mask`, the result of
 * `maskEdits`. Redrawing compares tiles by identity, and a mask replayed from a file shares none.
 */
export function shareUnchangedTiles(
  parts: PreviewParts,
  maskEdits: readonly MaskEdit[],
  mask: Mask | null,
): PreviewParts {
  const { subject, detail } = parts;
  if (mask === null || subject.mask === null || mask === subject.mask) return parts;
  const differingEdits = [
    ...subtractEdits(parts.maskEdits, maskEdits),
    ...subtractEdits(maskEdits, parts.maskEdits),
  ];
  if (!differingEdits.every((edit) => edit.kind === 'stroke')) return parts;

  const tileIndices = differingEdits.flatMap((edit) => findStrokeTiles(mask, parseStroke(edit)));
  const equalMask = replaceTiles(mask, selectTiles(subject.mask, tileIndices).tiles);
  return {
    ...parts,
    subject: { ...subject, mask: equalMask },
    detail: detail && { ...detail, mask: equalMask },
  };
}

/** Each stroke of `maskEdits` is either painted in `parts` or pending: never both, never neither. */
export function createPreview(
  parts: PreviewParts,
  maskEdits: readonly MaskEdit[],
  sourceSize: Size,
  resources: SceneResources,
): Preview {
  return {
    resources,
    images: {
      sourceSize,
      subject: parts.subject.resource.value,
      subjectDetail: parts.detail?.resource.value ?? null,
      subjectBounds: parts.subjectBounds,
      effects: parts.effects?.resource.value ?? NO_EFFECT_IMAGES,
      backgroundImage: parts.background?.resource.value ?? null,
      pendingStrokes: getPendingStrokes(parts, maskEdits),
    },
    retain() {
      const retainedResources = getPartResources(parts).map((resource) => resource.retain());
      // Emptying the array makes a second call harmless.
      return () => retainedResources.splice(0).forEach((resource) => resource.release());
    },
  };
}

'worklet';

import type { EditDoc } from '@/core/editDoc';
import type { SubjectBounds } from '@/core/mask/types';

import type { SubjectImages } from '../cutout/types';
import type { SkiaApi } from '../skia';
import { renderDistanceField } from './distanceField';
import { inpaintBackground } from './inpaintBackground';
import type { EffectImages, EffectRequirements } from './types';

export function getRequiredEffects(doc: EditDoc): EffectRequirements {
  return {
    needsDistanceField: doc.outline.isEnabled,
    needsInpaintedBackground: doc.background.kind === 'blur',
  };
}

export function coversRequirements(images: EffectImages, required: EffectRequirements): boolean {
  return (
    (images.requirements.needsDistanceField || !required.needsDistanceField) &&
    (images.requirements.needsInpaintedBackground || !required.needsInpaintedBackground)
  );
}

export function renderEffectImages(
  skia: SkiaApi,
  subject: SubjectImages,
  subjectBounds: SubjectBounds,
  requirements: EffectRequirements,
): EffectImages {
  const hasDistanceField = requirements.needsDistanceField && subjectBounds !== null;
  return {
    requirements,
    distanceField: hasDistanceField ? renderDistanceField(skia, subject, subjectBounds) : null,
    inpaintedBackground: requirements.needsInpaintedBackground
      ? inpaintBackground(skia, subject)
      : null,
  };
}

export function disposeEffectImages(images: EffectImages): void {
  images.distanceField?.image.dispose();
  images.inpaintedBackground?.dispose();
}

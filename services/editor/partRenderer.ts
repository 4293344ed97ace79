import isEqual from 'fast-deep-equal';

import { getLongEdge, getShortEdge } from '@/core/geometry/rect';
import type { DetailRegion } from '@/core/geometry/viewport';
import type { Mask, SubjectBounds } from '@/core/mask/types';
import { getImageSize } from '@/render/image';
import { disposeEffectImages, renderEffectImages } from '@/render/scene/effectImages';
import type { EffectRequirements } from '@/render/scene/types';

import type { PixelWorker } from '../interfaces';
import { findSubjectBounds } from '../mask/subjectBounds';
import {
  createSubjectImages,
  disposeSubjectImages,
  downscaleImage,
  updateSubjectImages,
} from '../mask/subjectImages';
import type { DraftImages } from './draftImages';
import type { BackgroundPart, EffectsPart, PreviewParts, SubjectPart } from './previewParts';
import { shareResource } from './sharedResource';

/** Renders single parts of the preview in the pixel worker. The caller owns each new part. */
export interface PartRenderer {
  measureBounds(mask: Mask | null): Promise<SubjectBounds>;
  /** Redraws only what differs from `previous`, and resolves to `previous` if nothing does. */
  renderSubject(
    previous: SubjectPart | null,
    mask: Mask | null,
    region: DetailRegion,
  ): Promise<SubjectPart>;
  renderBackground(path: string, previewLongEdge: number): Promise<BackgroundPart>;
  renderEffects(parts: PreviewParts, requirements: EffectRequirements): Promise<EffectsPart>;
}

export function createPartRenderer(pixelWorker: PixelWorker, images: DraftImages): PartRenderer {
  return {
    measureBounds: (mask) =>
      images.readSource((source) => findSubjectBounds(pixelWorker, { source, mask })),

    async renderSubject(previous, mask, region) {
      const isSameRegion = previous !== null && isEqual(previous.region, region);
      if (isSameRegion && previous.mask === mask) return previous;
      const subjectImages = await images.readSource((source) =>
        isSameRegion
          ? updateSubjectImages(pixelWorker, {
              previousImages: previous.resource.value,
              previousMask: previous.mask,
              source,
              mask,
            })
          : createSubjectImages(pixelWorker, { source, mask, ...region }),
      );
      return { resource: shareResource(subjectImages, disposeSubjectImages), region, mask };
    },

    async renderBackground(path, previewLongEdge) {
      const image = await images.readImage(path, (fullSizeImage) => {
        // A background covers the output, so its short edge may span the preview's long edge.
        const size = getImageSize(fullSizeImage);
        const maxLongEdge = Math.round((previewLongEdge * getLongEdge(size)) / getShortEdge(size));
        return downscaleImage(pixelWorker, fullSizeImage, maxLongEdge);
      });
      return { resource: shareResource(image, () => image.dispose()), path, previewLongEdge };
    },

    async renderEffects({ subject, subjectBounds }, requirements) {
      const effectImages = await pixelWorker.runTask(
        renderEffectImages,
        subject.resource.value,
        subjectBounds,
        requirements,
      );
      return { resource: shareResource(effectImages, disposeEffectImages), subject };
    },
  };
}

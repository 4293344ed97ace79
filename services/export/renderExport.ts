import { createExportPlan } from '@/core/export/plan';
import type { ExportPlan, ExportTarget } from '@/core/export/types';
import { createRectFromSize } from '@/core/geometry/rect';
import { getOutputSize } from '@/core/geometry/scene';
import { encodeScene } from '@/render/export/encodeScene';
import { getImageSize } from '@/render/image';
import { measureComposition } from '@/render/scene/composition';
import { MAX_DOWNSCALE_FACTOR } from '@/render/scene/downscale';
import {
  disposeEffectImages,
  getRequiredEffects,
  renderEffectImages,
} from '@/render/scene/effectImages';
import type { EffectImages, SceneImages } from '@/render/scene/types';

import type { EditingServices } from '../appServices';
import type { DraftContent } from '../editor/types';
import { runInForeground } from '../foreground';
import { findSubjectBounds } from '../mask/subjectBounds';
import { createSubjectImages, disposeSubjectImages } from '../mask/subjectImages';

/** Plans the export of `content`, and returns the plan with the file that Skia encoded. */
export async function renderExport(
  services: EditingServices,
  { doc, source, mask, backgroundImage }: DraftContent,
  target: ExportTarget,
): Promise<{ plan: ExportPlan; bytes: Uint8Array }> {
  const { skia, pixelWorker } = services;
  const resources = await services.getSceneResources();
  const sourceSize = getImageSize(source);
  const subjectBounds = await findSubjectBounds(pixelWorker, { source, mask });
  const composition = measureComposition(skia, resources, doc, { sourceSize, subjectBounds });
  const plan = createExportPlan(composition, target);

  const outputScale = plan.size.width / getOutputSize(plan.doc, sourceSize).width;
  const scale = Math.min(1, MAX_DOWNSCALE_FACTOR * outputScale * plan.doc.subjectTransform.scale);
  const sourceRect = createRectFromSize(sourceSize);
  const subject = await createSubjectImages(pixelWorker, { source, mask, sourceRect, scale });
  let effects: EffectImages | undefined;
  try {
    effects = await pixelWorker.runTask(
      renderEffectImages,
      subject,
      subjectBounds,
      getRequiredEffects(plan.doc),
    );
    const images: SceneImages = {
      sourceSize,
      subject,
      subjectDetail: null,
      subjectBounds,
      effects,
      backgroundImage,
      pendingStrokes: [],
    };
    const scene = { doc: plan.doc, images, resources };
    const bytes = await runInForeground(services.appState, () =>
      pixelWorker.runTask(encodeScene, scene, plan.size, plan.format),
    );
    return { plan, bytes };
  } finally {
    if (effects !== undefined) disposeEffectImages(effects);
    disposeSubjectImages(subject);
  }
}

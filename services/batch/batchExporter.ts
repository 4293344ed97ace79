import type { SkImage } from '@shopify/react-native-skia';

import { getVisibleBackgroundPath } from '@/core/editDoc';
import type { ExportPreset, ExportTarget } from '@/core/export/types';
import { applyStylePreset, type StyleSubject } from '@/core/stylePreset';
import { getImageSize } from '@/render/image';

import type { AppServices } from '../appServices';
import { resolveDraftPath } from '../drafts/paths';
import type { DraftContent } from '../editor/types';
import { saveToGallery } from '../export/exportImage';
import type { PixelWorker } from '../interfaces';
import { findSubjectBounds } from '../mask/subjectBounds';
import { decodeImage } from '../mask/subjectImages';
import type { BatchOutput } from './batch';

interface StyleTemplate extends StyleSubject {
  backgroundImage: SkImage | null;
}

/** Saves drafts to the gallery without changing them. It caches one style template. */
export interface BatchExporter {
  exportDraft(draftId: string, output: BatchOutput): Promise<void>;
  dispose(): void;
}

async function measureStyleSubject(
  pixelWorker: PixelWorker,
  content: DraftContent,
): Promise<StyleSubject> {
  const subjectBounds = await findSubjectBounds(pixelWorker, content);
  return { doc: content.doc, sourceSize: getImageSize(content.source), subjectBounds };
}

async function loadStyleTemplate(
  { draftLibrary, files, pixelWorker }: AppServices,
  draftId: string,
): Promise<StyleTemplate> {
  const subject = await draftLibrary.readDraftContent(draftId, (content) =>
    measureStyleSubject(pixelWorker, content),
  );
  const imagePath = getVisibleBackgroundPath(subject.doc);
  if (imagePath === null) return { ...subject, backgroundImage: null };
  const imageBytes = await files.readBytes(resolveDraftPath(draftId, imagePath));
  return { ...subject, backgroundImage: await decodeImage(pixelWorker, imageBytes) };
}

function getExportTarget(output: BatchOutput, presets: readonly ExportPreset[]): ExportTarget {
  if (output.kind !== 'preset') return { kind: 'custom', format: output.format, maxLongEdge: null };
  const preset = presets.find(({ id }) => id === output.presetId);
  if (preset === undefined) throw new RangeError(`Unknown presetId (${output.presetId})`);
  return { kind: 'preset', preset };
}

export function createBatchExporter(
  services: AppServices,
  presets: readonly ExportPreset[],
): BatchExporter {
  let template: StyleTemplate | undefined;

  async function applyStyle(content: DraftContent, templateDraftId: string): Promise<DraftContent> {
    template ??= await loadStyleTemplate(services, templateDraftId);
    const doc = applyStylePreset(
      template,
      await measureStyleSubject(services.pixelWorker, content),
    );
    return { ...content, doc, backgroundImage: template.backgroundImage };
  }

  return {
    exportDraft: (draftId, output) =>
      services.draftLibrary.readDraftContent(draftId, async (content) => {
        const needsStyle = output.kind === 'style' && output.templateDraftId !== draftId;
        const styledContent = needsStyle
          ? await applyStyle(content, output.templateDraftId)
          : content;
        await saveToGallery(services, styledContent, getExportTarget(output, presets));
      }),
    dispose: () => template?.backgroundImage?.dispose(),
  };
}

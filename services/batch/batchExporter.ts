import type { SkImage } from '@shopify/react-native-skia';

import { getVisibleBackgroundPath } from '@/core/editDoc';
import type { ExportPreset, ExportTarget } from '@/core/export/types';
import { applyStylePreset, type StyleSubject } from '@/core/stylePreset';

import type { AppServices } from '../appServices';
import { resolveDraftPath } from '../drafts/paths';
import type { DraftContent, EditorSession } from '../editor/types';
import { saveToGallery } from '../export/exportImage';
import { decodeImage } from '../mask/subjectImages';
import type { BatchOutput } from './batch';
import { runWithSession } from './runWithSession';

interface StyleTemplate extends StyleSubject {
  backgroundImage: SkImage | null;
}

/** Saves drafts to the gallery without changing them. It caches one style template. */
export interface BatchExporter {
  exportDraft(draftId: string, output: BatchOutput): Promise<void>;
  dispose(): void;
}

async function readStyleSubject(session: EditorSession): Promise<StyleSubject> {
  await session.waitUntilIdle();
  const { doc, sourceSize, preview } = session.getSnapshot();
  return { doc, sourceSize, subjectBounds: preview.images.subjectBounds };
}

async function loadStyleTemplate(
  { draftLibrary, files, pixelWorker }: AppServices,
  draftId: string,
): Promise<StyleTemplate> {
  const subject = await runWithSession(draftLibrary, draftId, readStyleSubject);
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

  async function getContentOverrides(
    session: EditorSession,
    output: BatchOutput,
  ): Promise<Partial<DraftContent>> {
    if (output.kind !== 'style') return {};
    if (output.templateDraftId === session.getSnapshot().draftId) return {};
    template ??= await loadStyleTemplate(services, output.templateDraftId);
    const doc = applyStylePreset(template, await readStyleSubject(session));
    return { doc, backgroundImage: template.backgroundImage };
  }

  return {
    exportDraft: (draftId, output) =>
      runWithSession(services.draftLibrary, draftId, async (session) => {
        const overrides = await getContentOverrides(session, output);
        await session.readContent((content) =>
          saveToGallery(services, { ...content, ...overrides }, getExportTarget(output, presets)),
        );
      }),
    dispose: () => template?.backgroundImage?.dispose(),
  };
}

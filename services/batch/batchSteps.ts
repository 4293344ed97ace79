import type { AppServices } from '../appServices';
import type { EditorSession } from '../editor/types';
import { PhotoImportError } from '../import/errors';
import type { BatchItem, BatchOutput, BatchPhase } from './batch';
import type { BatchExporter } from './batchExporter';
import { getStagedPhotoPath } from './batchStorage';
import { runWithSession } from './runWithSession';

/** A condition under which every remaining item would fail too. */
export type StopReason = 'lowStorage' | 'galleryDenied';

/** Without `changes`, the item stays pending. */
export interface StepResult {
  changes?: Partial<BatchItem>;
  stopReason?: StopReason;
}

interface StepContext {
  services: AppServices;
  exporter: BatchExporter;
  output: BatchOutput | null;
  signal: AbortSignal;
}

async function importItem({ services }: StepContext, item: BatchItem): Promise<StepResult> {
  try {
    const photo = { path: getStagedPhotoPath(item.id), fileName: item.fileName };
    const { draftId, wasDownscaled } = await services.draftLibrary.createDraft(photo);
    return { changes: { draftId, wasDownscaled, status: 'awaitingSegmentation' } };
  } catch (error) {
    const importFailureReason = error instanceof PhotoImportError ? error.reason : null;
    return { changes: { status: 'importFailed', importFailureReason } };
  }
}

async function segmentDraft(session: EditorSession, signal: AbortSignal): Promise<StepResult> {
  if (signal.aborted) return {};
  let isLowConfidence = false;
  // A mask that exists is the user's, or a result that a crash kept out of the batch record.
  if (!session.getSnapshot().hasMask) {
    signal.addEventListener('abort', session.cancelSegmentation);
    const result = await session.removeBackground();
    signal.removeEventListener('abort', session.cancelSegmentation);
    if (result.status !== 'succeeded') {
      return signal.aborted ? {} : { changes: { status: 'segmentationFailed' } };
    }
    isLowConfidence = result.isLowConfidence;
  }
  if (!(await session.save())) return { stopReason: 'lowStorage' };
  return { changes: { status: isLowConfidence ? 'lowConfidence' : 'ready' } };
}

function getDraftId({ id, draftId }: BatchItem): string {
  if (draftId === null) throw new Error(`draftId is null (item id ${id})`);
  return draftId;
}

async function segmentItem(
  { services, signal }: StepContext,
  item: BatchItem,
): Promise<StepResult> {
  try {
    return await runWithSession(services.draftLibrary, getDraftId(item), (session) =>
      segmentDraft(session, signal),
    );
  } catch {
    return { changes: { status: 'segmentationFailed' } };
  }
}

async function exportItem(
  { services, exporter, output }: StepContext,
  item: BatchItem,
): Promise<StepResult> {
  try {
    if (output === null) throw new Error(`output is null (item id ${item.id})`);
    await exporter.exportDraft(getDraftId(item), output);
    return { changes: { exportStatus: 'saved' } };
  } catch {
    const { isGranted } = await services.gallery.getPermission();
    return isGranted ? { changes: { exportStatus: 'failed' } } : { stopReason: 'galleryDenied' };
  }
}

/** A step reports a failure in its result, so one bad photo never stops the others. */
export const STEPS_BY_PHASE: Record<
  BatchPhase,
  (context: StepContext, item: BatchItem) => Promise<StepResult>
> = {
  import: importItem,
  segmentation: segmentItem,
  export: exportItem,
};

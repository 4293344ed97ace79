import { vi } from 'vitest';

import { SCENE_CATALOG } from '@/features/editor/config/sceneCatalog';
import { EXPORT_PRESETS } from '@/features/export/config/presets';
import { createAppServices } from '@/services/appServices';
import type { BatchOutput } from '@/services/batch/batch';
import { createBatchQueue } from '@/services/batch/batchQueue';
import { createModelSegmenter } from '@/services/segmentation/modelSegmenter';
import type { MemoryFileStorage } from '@/test/fakes/memoryFileStorage';
import { createTestServices } from '@/test/fakes/services';
import type { PhotoFile } from '@/test/fakes/system';
import { createJpeg } from '@/test/support/images';

export const AMAZON_OUTPUT: BatchOutput = { kind: 'preset', presetId: 'amazon' };
export const CORRUPT_PHOTO: PhotoFile = { fileName: 'corrupt.jpg', bytes: new Uint8Array(16) };

export function waitUntil(condition: () => unknown) {
  return vi.waitUntil(condition, { timeout: 60_000, interval: 5 });
}

export async function createPhotos(...titles: string[]): Promise<PhotoFile[]> {
  const bytes = await createJpeg({ width: 96, height: 72 }, [200, 80, 40, 255]);
  return titles.map((title) => ({ fileName: `${title}.jpg`, bytes }));
}

/** Simulates one process. */
export async function startApp(files?: MemoryFileStorage) {
  const platform = await createTestServices(files === undefined ? {} : { files });
  const services = createAppServices(platform, createModelSegmenter(platform), SCENE_CATALOG);
  const queue = createBatchQueue(services, EXPORT_PRESETS);
  await Promise.all([services.draftLibrary.loadDrafts(), queue.load()]);

  const getItems = () => queue.store.getState().batch.items;
  const waitForRunEnd = () => waitUntil(() => !queue.store.getState().isRunning);

  async function startBatch(photos?: PhotoFile[]) {
    platform.picker.queueSelection(photos ?? (await createPhotos('mug', 'vase', 'lamp')));
    await queue.startWithPhotos(await platform.picker.pickPhotos(100));
  }

  return {
    ...platform,
    draftLibrary: services.draftLibrary,
    queue,
    getItems,
    getStatuses: () => getItems().map(({ status }) => status),
    getSavedFileNames: () => platform.gallery.savedImages.map(({ fileName }) => fileName),
    waitForRunEnd,
    startBatch,
    async runBatch(photos?: PhotoFile[]) {
      await startBatch(photos);
      await waitForRunEnd();
    },
    async resumeUntilEnd() {
      queue.resume();
      await waitForRunEnd();
    },
    async saveAll(output = AMAZON_OUTPUT) {
      queue.saveAll(output);
      await waitForRunEnd();
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof startApp>>;

export async function startAppWithCutouts() {
  const app = await startApp();
  await app.runBatch();
  return app;
}

/** Simulates process termination and a new start. */
export function restartApp(app: TestApp) {
  return startApp(app.files.clone());
}

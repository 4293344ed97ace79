import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { INERT_SERVICES } from '@/dev/shared/inertServices';
import { createInlinePixelWorker } from '@/dev/shared/pixelWorker';
import type { PermissionGate, Services, StoragePath } from '@/services/interfaces';

import { createSharpCodec } from './codec';
import { createNodeFileStorage } from './fileStorage';
import { loadNodeCaptionFonts } from './fonts';
import { createMemoryKeyValueStorage } from './keyValueStorage';
import { createNodeModelRuntime } from './modelRuntime';
import { loadNodeSkia } from './skia';

export interface NodeServicesOptions {
  /** Holds `data/` and `cache/`, and `gallery/` for saved and shared images. */
  rootDirectory: string;
  /** Threads for inference. Defaults to one per physical core. */
  threadCount?: number;
}

const GRANTED_PERMISSION_GATE: PermissionGate = {
  getPermission: async () => ({ isGranted: true, canAskAgain: true }),
  requestPermission: () => GRANTED_PERMISSION_GATE.getPermission(),
};

export async function createNodeServices({
  rootDirectory,
  threadCount,
}: NodeServicesOptions): Promise<Services> {
  const skia = await loadNodeSkia();
  const files = createNodeFileStorage(rootDirectory);
  const galleryDirectory = join(rootDirectory, 'gallery');
  await mkdir(galleryDirectory, { recursive: true });

  async function copyToGallery(path: StoragePath): Promise<void> {
    await writeFile(join(galleryDirectory, basename(path)), await files.readBytes(path));
  }

  return {
    ...INERT_SERVICES,
    skia,
    files,
    keyValueStorage: createMemoryKeyValueStorage(),
    picker: {
      ...GRANTED_PERMISSION_GATE,
      pickPhotos: async () => [],
      takePendingPhotos: async () => [],
      async deleteCopies() {},
    },
    codec: createSharpCodec(files),
    gallery: { ...GRANTED_PERMISSION_GATE, saveImage: copyToGallery },
    shareSheet: { shareImage: copyToGallery },
    appState: { getStatus: () => 'active', subscribe: () => () => {} },
    modelRuntime: createNodeModelRuntime(threadCount),
    pixelWorker: createInlinePixelWorker(
      skia,
      () => new Promise((resolve) => setImmediate(resolve)),
    ),
    loadCaptionFonts: () => loadNodeCaptionFonts(skia),
    async openSystemSettings() {},
    createUuid: () => randomUUID(),
  };
}

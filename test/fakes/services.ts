import { randomUUID } from 'node:crypto';

import { createSharpCodec } from '@/dev/node/codec';
import { loadNodeCaptionFonts } from '@/dev/node/fonts';
import { createMemoryKeyValueStorage } from '@/dev/node/keyValueStorage';
import { loadNodeSkia } from '@/dev/node/skia';
import type { SkiaApi } from '@/render/skia';
import type { Services } from '@/services/interfaces';

import { createMemoryFileStorage, type MemoryFileStorage } from './memoryFileStorage';
import { createFakeModelRuntime } from './modelRuntime';
import { createStrictPixelWorker } from './pixelWorker';
import {
  createFakeAppState,
  createFakeGallery,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakePicker,
  createFakeShareSheet,
} from './system';

function createDefaultServices(skia: SkiaApi, files: MemoryFileStorage) {
  const systemSettings = { openCount: 0 };
  return {
    skia,
    files,
    keyValueStorage: createMemoryKeyValueStorage(),
    picker: createFakePicker(files),
    codec: createSharpCodec(files),
    gallery: createFakeGallery(files),
    shareSheet: createFakeShareSheet(files),
    appState: createFakeAppState(),
    keepAwake: createFakeKeepAwake(),
    haptics: createFakeHaptics(),
    modelRuntime: createFakeModelRuntime(),
    pixelWorker: createStrictPixelWorker(skia),
    loadCaptionFonts: () => loadNodeCaptionFonts(skia),
    systemSettings,
    async openSystemSettings() {
      systemSettings.openCount += 1;
    },
    createUuid: (): string => randomUUID(),
  };
}

export type TestServices = ReturnType<typeof createDefaultServices>;

/** The default services use `overrides.skia` and `overrides.files` when those are given. */
export async function createTestServices<Overrides extends Partial<Services>>(
  overrides: Overrides = {} as Overrides,
): Promise<TestServices & Overrides> {
  const skia = overrides.skia ?? (await loadNodeSkia());
  const files = (overrides.files ?? createMemoryFileStorage()) as MemoryFileStorage;
  return { ...createDefaultServices(skia, files), ...overrides };
}

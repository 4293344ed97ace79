import { createHash } from 'node:crypto';

import { vi } from 'vitest';

import type { Draft } from '@/core/draft';
import type { DocUpdate } from '@/core/editDoc';
import { createRectFromSize } from '@/core/geometry/rect';
import type { Point, Size } from '@/core/geometry/types';
import { readMaskRect } from '@/core/mask/bitmap';
import { getMaskValue } from '@/core/mask/tiles';
import type { Mask } from '@/core/mask/types';
import type { Stroke } from '@/core/stroke';
import { SCENE_CATALOG } from '@/features/editor/config/sceneCatalog';
import { createAppServices, type AppServices } from '@/services/appServices';
import { createDraftLibrary } from '@/services/drafts/draftLibrary';
import { getDraftDirectory, RECORD_FILE_NAME, resolveDraftPath } from '@/services/drafts/paths';
import type { DraftList } from '@/services/drafts/types';
import type { EditorSession } from '@/services/editor/types';
import type { Services } from '@/services/interfaces';
import type { Segmenter } from '@/services/segmentation/types';
import { createFixedMaskSegmenter } from '@/test/fakes/segmenters';
import { createTestServices, type TestServices } from '@/test/fakes/services';
import { createPng, type Rgba } from '@/test/support/images';

import { createObservedWorker } from './observedWorker';

export const SOURCE_SIZE = { width: 96, height: 72 };
export const SOURCE_COLOR: Rgba = [200, 120, 40, 255];
export const CENTER = { x: 48, y: 36 };
export const CORNER = { x: 1, y: 1 };

/** Crosses `CENTER`. */
export const ERASE_STROKE: Stroke = {
  mode: 'erase',
  size: 8,
  softness: 0,
  points: [
    [30, 36],
    [66, 36],
  ],
};

/** Returns soft, overlapping strokes, so that skipping or repeating one changes the mask. */
export function createStrokes(strokeCount: number): Stroke[] {
  return Array.from({ length: strokeCount }, (_, index) => ({
    mode: index % 2 === 0 ? 'erase' : 'restore',
    size: 10 + (index % 15),
    softness: 80,
    points: [
      [(index * 37) % 96, (index * 23) % 72],
      [(index * 11) % 96, (index * 41) % 72],
    ],
  }));
}

export function setBrightness(brightness: number): DocUpdate {
  return (doc) => ({ ...doc, adjust: { ...doc.adjust, brightness } });
}

export function hashMask(mask: Mask | null) {
  if (mask === null) return null;
  const { values } = readMaskRect(mask, createRectFromSize(mask));
  return createHash('sha256').update(values).digest('hex');
}

export function readMaskHash(session: EditorSession) {
  return session.readContent(async ({ mask }) => hashMask(mask));
}

export function readMaskValue(session: EditorSession, point: Point) {
  return session.readContent(async ({ mask }) => (mask === null ? 255 : getMaskValue(mask, point)));
}

/** Returns everything that undo, redo and reopening must reproduce. */
export async function readEditState(session: EditorSession) {
  const { doc, state, historyCursor, canRedo } = session.getSnapshot();
  return { doc, state, historyCursor, canRedo, maskHash: await readMaskHash(session) };
}

/** Leaves `setImmediate` real, because the pixel worker runs on it. */
export function installFakeClock() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  return () => void vi.useRealTimers();
}

export function createDeferred() {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

// Shared, because loading the fonts for every app would dominate the tests' run time.
let getSceneResources: AppServices['getSceneResources'] | undefined;

interface AppOptions extends Partial<Services> {
  createSegmenter?: (services: Services) => Segmenter;
}

/** Simulates one process, before `loadDrafts` is called. */
export async function createApp({ createSegmenter, ...overrides }: AppOptions = {}) {
  const services = (await createTestServices(overrides)) as TestServices;
  const { files, picker } = services;
  const pixelWorker = createObservedWorker(services.pixelWorker);
  const segmenter = createFixedMaskSegmenter(files);
  getSceneResources ??= createAppServices(services, segmenter, SCENE_CATALOG).getSceneResources;
  const library = createDraftLibrary({
    ...services,
    pixelWorker,
    segmenter: createSegmenter?.({ ...services, pixelWorker }) ?? segmenter,
    getSceneResources,
  });
  const publishedLists: DraftList[] = [];
  library.subscribe((list) => publishedLists.push(list));

  async function pickPhoto(size: Size = SOURCE_SIZE) {
    picker.queueSelection([
      { bytes: await createPng(size, SOURCE_COLOR), fileName: 'Blue mug.png' },
    ]);
    const [photo] = await picker.pickPhotos(1);
    return photo;
  }

  async function createDraft(size?: Size) {
    return (await library.createDraft(await pickPhoto(size))).draftId;
  }

  return {
    ...services,
    pixelWorker,
    segmenter,
    library,
    publishedLists,
    pickPhoto,
    createDraft,
    async openNewDraft(size?: Size) {
      const draftId = await createDraft(size);
      return { draftId, session: await library.openDraft(draftId) };
    },
    /** Advances the fake clock, and waits for the saves and pixel work that this starts. */
    async advanceClock(durationMs: number) {
      vi.advanceTimersByTime(durationMs);
      await pixelWorker.waitUntilIdle();
    },
    getListItems: () => publishedLists.at(-1)!.items,
    async listDraftFiles(draftId: string, prefix = '') {
      const fileNames = await files.listDirectory(getDraftDirectory(draftId));
      return fileNames.filter((fileName) => fileName.startsWith(prefix));
    },
    readRecord: async (draftId: string): Promise<Draft> =>
      JSON.parse(await files.readText(resolveDraftPath(draftId, RECORD_FILE_NAME))),
  };
}

export type TestApp = Awaited<ReturnType<typeof createApp>>;

export async function startApp(options?: AppOptions) {
  const app = await createApp(options);
  await app.library.loadDrafts();
  return app;
}

export async function startEditor(options?: AppOptions) {
  const app = await startApp(options);
  return { app, ...(await app.openNewDraft()) };
}

/** Simulates process termination and a new start. */
export function restartApp(app: Pick<TestApp, 'files'>) {
  return startApp({ files: app.files.clone() });
}

export async function reopenAfterRestart(app: TestApp, draftId: string) {
  return (await restartApp(app)).library.openDraft(draftId);
}

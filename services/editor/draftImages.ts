import type { SkImage } from '@shopify/react-native-skia';

import type { DraftRepository } from '../drafts/draftRepository';
import type { PixelWorker } from '../interfaces';
import { decodeImage } from '../mask/subjectImages';
import { createMutex } from '../tasks';
import { shareResource, type SharedResource } from './sharedResource';

type ImageCallback<Result> = (image: SkImage) => Promise<Result>;

/** The draft's photos at full size. An image is valid only until its callback settles. */
export interface DraftImages {
  /** Decodes the source on first use, and caches it. */
  readSource<Result>(callback: ImageCallback<Result>): Promise<Result>;
  readImage<Result>(path: string, callback: ImageCallback<Result>): Promise<Result>;
  clearCache(): Promise<void>;
  dispose(): Promise<void>;
}

export function createDraftImages(
  pixelWorker: PixelWorker,
  repository: DraftRepository,
): DraftImages {
  const { id: draftId, sourcePath } = repository.draftStore.getState();
  const runExclusive = createMutex();
  let cachedSource: SharedResource<SkImage> | null = null;
  let isDisposed = false;

  async function loadImage(path: string): Promise<SharedResource<SkImage>> {
    if (isDisposed) throw new Error(`The session is closed (draftId ${draftId})`);
    const image = await decodeImage(pixelWorker, await repository.readFile(path));
    return shareResource(image, () => image.dispose());
  }

  async function retainSource(): Promise<SharedResource<SkImage>> {
    cachedSource ??= await loadImage(sourcePath);
    return cachedSource.retain();
  }

  async function runAndRelease<Result>(
    image: SharedResource<SkImage>,
    callback: ImageCallback<Result>,
  ): Promise<Result> {
    try {
      return await callback(image.value);
    } finally {
      image.release();
    }
  }

  function clearCache(): Promise<void> {
    return runExclusive(async () => {
      cachedSource?.release();
      cachedSource = null;
    });
  }

  return {
    readSource: async (callback) => runAndRelease(await runExclusive(retainSource), callback),
    readImage: async (path, callback) => runAndRelease(await loadImage(path), callback),
    clearCache,
    dispose() {
      isDisposed = true;
      return clearCache();
    },
  };
}

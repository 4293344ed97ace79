import { limitLongEdge } from '@/core/geometry/rect';
import { getImageSize } from '@/render/image';
import { encodeModelOutput, renderModelInput } from '@/render/mask/segmentation';

import type { ModelSession, Services, StoragePath } from '../interfaces';
import { decodeImage } from '../mask/subjectImages';
import { createMutex } from '../tasks';
import type { Segmenter } from './types';

export const MODEL_INPUT_LONG_EDGE = 1024;
/** Holds each mask until its caller moves or deletes it. */
export const SEGMENTATION_DIRECTORY: StoragePath = 'cache/segmentation';

type SegmenterServices = Pick<Services, 'files' | 'modelRuntime' | 'pixelWorker' | 'createUuid'>;

function createAbortError(): Error {
  return Object.assign(new Error('Segmentation was aborted by its signal'), { name: 'AbortError' });
}

/** React Native's AbortSignal has no `throwIfAborted`. */
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw createAbortError();
}

export function createModelSegmenter(services: SegmenterServices): Segmenter {
  const { files, modelRuntime, pixelWorker } = services;
  let session: ModelSession | null = null;
  // An inference cannot be stopped, so an aborted request keeps the lock until its step ends.
  const runExclusive = createMutex();

  async function createMaskPng(imagePath: StoragePath, signal: AbortSignal): Promise<Uint8Array> {
    throwIfAborted(signal);
    const source = await decodeImage(pixelWorker, await files.readBytes(imagePath));
    try {
      const size = limitLongEdge(getImageSize(source), MODEL_INPUT_LONG_EDGE);
      const rgba = await pixelWorker.runTask(renderModelInput, source, size);
      throwIfAborted(signal);
      session ??= await modelRuntime.loadModel();
      throwIfAborted(signal);
      const values = await session.runInference(rgba, size);
      throwIfAborted(signal);
      return await pixelWorker.runTask(encodeModelOutput, source, rgba, { ...size, values });
    } finally {
      source.dispose();
    }
  }

  function segment(imagePath: StoragePath, signal: AbortSignal): Promise<StoragePath> {
    return new Promise((resolve, reject) => {
      throwIfAborted(signal);
      const rejectAsAborted = (): void => reject(createAbortError());
      signal.addEventListener('abort', rejectAsAborted);

      runExclusive(async () => {
        const maskPng = await createMaskPng(imagePath, signal);
        const maskPath = `${SEGMENTATION_DIRECTORY}/${services.createUuid()}.png`;
        try {
          await files.writeFile(maskPath, maskPng);
          // No await separates these two calls, so either the caller gets the file or it is deleted.
          throwIfAborted(signal);
          resolve(maskPath);
        } catch (error) {
          await files.deletePath(maskPath);
          throw error;
        }
      })
        .catch(reject)
        .finally(() => signal.removeEventListener('abort', rejectAsAborted));
    });
  }

  function releaseModel(): Promise<void> {
    return runExclusive(async () => {
      const loadedSession = session;
      session = null;
      await loadedSession?.release();
    });
  }

  return { segment, releaseModel };
}

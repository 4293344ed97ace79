import type { SkImage } from '@shopify/react-native-skia';

import type { PixelWorker } from '@/services/interfaces';

function findImages(value: unknown): SkImage[] {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return [];
  if ('__typename__' in value) return value.__typename__ === 'Image' ? [value as SkImage] : [];
  return Object.values(value).flatMap(findImages);
}

export function isDisposed(image: SkImage) {
  return (image as SkImage & { ref: { isDeleted(): boolean } }).ref.isDeleted();
}

/** Records each task, and each Skia image that a task returns. */
export function createObservedWorker(worker: PixelWorker) {
  const taskNames: string[] = [];
  const images: SkImage[] = [];
  const failingTaskNames = new Set<string>();
  let pendingTaskCount = 0;

  const runTask: PixelWorker['runTask'] = async (task, ...taskArguments) => {
    if (failingTaskNames.has(task.name)) throw new Error(`Simulated failure (task ${task.name})`);
    taskNames.push(task.name);
    pendingTaskCount += 1;
    const result = await worker.runTask(task, ...taskArguments).finally(() => pendingTaskCount--);
    images.push(...findImages(result));
    return result;
  };

  return {
    runTask,
    taskNames,
    failingTaskNames,
    getLiveImages: () => images.filter((image) => !isDisposed(image)),
    /** In-memory file operations are microtasks, so they have finished too when this resolves. */
    async waitUntilIdle() {
      do await new Promise(setImmediate);
      while (pendingTaskCount > 0);
    },
  };
}

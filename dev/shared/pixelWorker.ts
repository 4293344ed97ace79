import type { SkiaApi } from '@/render/skia';
import type { PixelWorker } from '@/services/interfaces';
import { createMutex } from '@/services/tasks';

/** Runs each task in its own turn of the event loop. CanvasKit objects cannot cross threads. */
export function createInlinePixelWorker(
  skia: SkiaApi,
  yieldToEventLoop: () => Promise<unknown>,
): PixelWorker {
  const runExclusive = createMutex();
  return {
    runTask: (task, ...taskArguments) =>
      runExclusive(async () => {
        await yieldToEventLoop();
        return task(skia, ...taskArguments);
      }),
  };
}

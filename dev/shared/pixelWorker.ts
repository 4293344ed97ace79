import type { SkiaApi } from '@/render/skia';
import type { PixelWorker } from '@/services/interfaces';

/**
 * Runs tasks on the calling thread, because CanvasKit objects cannot cross threads. Each task
 * starts after `yieldToEventLoop` resolves, which must happen in call order.
 */
export function createInlinePixelWorker(
  skia: SkiaApi,
  yieldToEventLoop: () => Promise<void>,
): PixelWorker {
  return {
    async runTask(task, ...taskArguments) {
      await yieldToEventLoop();
      return task(skia, ...taskArguments);
    },
  };
}

import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { SkiaApi } from '@/render/skia';

import type { PixelWorker } from '../interfaces';

export function createPixelWorker(skia: SkiaApi): PixelWorker {
  const runtime = createWorkletRuntime({ name: 'pixel-worker' });

  return {
    runTask(task, ...taskArguments) {
      return runOnRuntimeAsync(runtime, () => {
        'worklet';
        // The worker retains this closure until the JS thread's garbage collector runs. Emptying
        // its copy of `taskArguments` lets it free the copied buffers before then.
        return task(skia, ...(taskArguments.splice(0) as typeof taskArguments));
      });
    },
  };
}

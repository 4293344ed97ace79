import type { SkiaApi } from '@/render/skia';
import { createSkiaImage } from '@/test/support/images';

import { IMPLEMENTATIONS } from './support/implementations';

function returnArguments<Values extends unknown[]>(_skia: SkiaApi, ...values: Values) {
  'worklet';
  return values;
}

function parseColor(skia: SkiaApi, color: string) {
  'worklet';
  return Array.from(skia.Color(color));
}

function throwError() {
  'worklet';
  throw new Error('Task failed');
}

describe.each(IMPLEMENTATIONS)('$name PixelWorker', ({ setUp }) => {
  it('passes Skia as the first argument', async () => {
    const { pixelWorker } = (await setUp()).services;

    expect(await pixelWorker.runTask(parseColor, 'red')).toEqual([1, 0, 0, 1]);
  });

  it('carries plain data and typed arrays in both directions', async () => {
    const { pixelWorker } = (await setUp()).services;
    const mask = { width: 2, tiles: [0, Uint8Array.of(1, 2)] };

    expect(await pixelWorker.runTask(returnArguments, mask, null)).toEqual([mask, null]);
  });

  it('carries a Skia image by reference', async () => {
    const { skia, pixelWorker } = (await setUp()).services;
    const image = createSkiaImage(skia, { width: 1, height: 1 }, [0, 0, 0, 255]);

    const [returnedImage] = await pixelWorker.runTask(returnArguments, image);

    expect(returnedImage).toBe(image);
  });

  it('finishes tasks in call order', async () => {
    const { pixelWorker } = (await setUp()).services;
    const finishedIndices: number[] = [];

    await Promise.all(
      [0, 1, 2].map(async (index) => {
        await pixelWorker.runTask(returnArguments);
        finishedIndices.push(index);
      }),
    );

    expect(finishedIndices).toEqual([0, 1, 2]);
  });

  it('rejects with the message of a failed task', async () => {
    const { pixelWorker } = (await setUp()).services;

    await expect(pixelWorker.runTask(throwError)).rejects.toThrow('Task failed');
  });

  it('runs the task that follows a failed one', async () => {
    const { pixelWorker } = (await setUp()).services;

    const results = await Promise.allSettled([
      pixelWorker.runTask(throwError),
      pixelWorker.runTask(returnArguments, 1),
    ]);

    expect(results[1]).toEqual({ status: 'fulfilled', value: [1] });
  });
});

import { describe, expect, it } from 'vitest';

import { createTestServices } from '@/test/fakes/services';

const { pixelWorker, skia } = await createTestServices();
const returnArgument = (_skia, value) => value;

describe('the strict pixel worker', () => {
  it('runs tasks asynchronously in call order', async () => {
    const events = [];
    const tasks = [1, 2].map((index) => pixelWorker.runTask(() => events.push(`task ${index}`)));
    events.push('scheduled');
    await Promise.all(tasks);

    expect(events).toEqual(['scheduled', 'task 1', 'task 2']);
  });

  it('gives the task a copy of a typed array', async () => {
    const bytes = Uint8Array.of(1);

    await pixelWorker.runTask((_skia, copy) => copy.fill(9), bytes);

    expect(bytes).toEqual(Uint8Array.of(1));
  });

  it('passes a Skia object by reference', async () => {
    const paint = skia.Paint();

    expect((await pixelWorker.runTask(returnArgument, { paint })).paint).toBe(paint);
  });

  it.each([
    ['function', () => {}],
    ['class instance', new AbortController()],
    ['Buffer', Buffer.alloc(1)],
  ])('rejects a %s argument', async (_name, value) => {
    await expect(pixelWorker.runTask(returnArgument, { value })).rejects.toThrow(
      'cannot copy taskArguments.0.value',
    );
  });
});

import { describe, expect, it, vi } from 'vitest';

import type { Size } from '@/core/geometry/types';
import { decodeMask } from '@/services/mask/maskOperations';
import {
  createModelSegmenter,
  SEGMENTATION_DIRECTORY,
} from '@/services/segmentation/modelSegmenter';
import { createTestServices } from '@/test/fakes/services';
import { createPng, getMaxDifference } from '@/test/support/images';

import { createDisk, createTestMask, mixColors, readMaskValues } from './support';

const IMAGE_PATH = 'data/source.png';
const SMALL_SIZE = { width: 150, height: 100 };
const LARGE_SIZE = { width: 4096, height: 256 };

function createRampAlpha({ width, height }: Size) {
  return new Uint8Array(width * height).map((_, index) => index);
}

async function createSegmenterFixture(png = createPng(SMALL_SIZE, [0, 0, 0, 0])) {
  const session = {
    runInference: vi.fn(async (_rgba: Uint8Array, size: Size): Promise<Uint8Array> =>
      createRampAlpha(size),
    ),
    release: vi.fn(async () => {}),
  };
  const loadModel = vi.fn(async () => session);
  const services = await createTestServices({ modelRuntime: { loadModel } });
  const { files, pixelWorker } = services;
  await files.writeFile(IMAGE_PATH, await png);
  const segmenter = createModelSegmenter(services);

  const segment = (signal = new AbortController().signal) => segmenter.segment(IMAGE_PATH, signal);

  async function segmentToValues() {
    return readMaskValues(await decodeMask(pixelWorker, await files.readBytes(await segment())));
  }

  /** Starts a request and aborts it during an inference that runs until `finishInference`. */
  async function abortDuringInference() {
    let finishInference = () => {};
    session.runInference.mockImplementationOnce(
      (_rgba, size) =>
        new Promise((resolve) => (finishInference = () => resolve(createRampAlpha(size)))),
    );
    const controller = new AbortController();
    const result = segment(controller.signal).catch((error: unknown) => error);
    await vi.waitFor(() => expect(session.runInference).toHaveBeenCalled(), 30_000);
    controller.abort();
    return { error: await result, finishInference };
  }

  return { files, segmenter, session, loadModel, segment, segmentToValues, abortDuringInference };
}

/** Yields more often than a request does before its inference starts. */
async function flushPendingTasks() {
  for (let iteration = 0; iteration < 20; iteration++) await new Promise(setImmediate);
}

describe('model input', () => {
  it('has a long edge of 1024 px for a larger source', async () => {
    const { segment, session } = await createSegmenterFixture(
      createPng({ width: 40, height: 2048 }, [0, 0, 0, 255]),
    );

    await segment();

    expect(session.runInference.mock.calls[0][1]).toEqual({ width: 20, height: 1024 });
  });

  it('is never upscaled', async () => {
    const { segment, session } = await createSegmenterFixture();

    await segment();

    expect(session.runInference.mock.calls[0][1]).toEqual(SMALL_SIZE);
  });

  it('is white where the source is transparent', async () => {
    const { segment, session } = await createSegmenterFixture();

    await segment();

    expect(new Set(session.runInference.mock.calls[0][0])).toEqual(new Set([255]));
  });

  it('averages fine stripes', async () => {
    const stripes = createPng({ width: 3000, height: 12 }, (x) => [(x % 2) * 200, 100, 100, 255]);
    const { segment, session } = await createSegmenterFixture(stripes);

    await segment();

    const [rgba] = session.runInference.mock.calls[0];
    expect(rgba.filter((level) => level !== 255 && Math.abs(level - 100) > 2)).toHaveLength(0);
  });
});

describe('mask file', () => {
  const getExpectedAlpha = createDisk({ x: 2000, y: 128 }, 100);

  async function segmentLargeDisk() {
    const png = createPng(LARGE_SIZE, (x, y) =>
      mixColors(
        [30, 160 + ((x * y) % 7), 60],
        [220, 60, 90 + ((x + y) % 7)],
        getExpectedAlpha(x, y),
      ),
    );
    const { session, segmentToValues } = await createSegmenterFixture(png);
    const getCoarseAlpha = createDisk({ x: 500, y: 32 }, 25);
    session.runInference.mockImplementation(async (_rgba, size) =>
      readMaskValues(createTestMask(size, (x, y) => 255 * getCoarseAlpha(x, y))),
    );
    const expectedValues = readMaskValues(
      createTestMask(LARGE_SIZE, (x, y) => 255 * getExpectedAlpha(x, y)),
    );
    return (await segmentToValues()).map((value, index) => Math.abs(value - expectedValues[index]));
  }

  it('holds the exact model output for a source of at most 1024 px', async () => {
    const { segmentToValues } = await createSegmenterFixture();

    expect(getMaxDifference(await segmentToValues(), createRampAlpha(SMALL_SIZE))).toBe(0);
  });

  it('follows a sharp edge of a 4096 px source to a third of a pixel', async () => {
    const errors = await segmentLargeDisk();

    const misplacedArea = errors.reduce((sum, error) => sum + error / 255, 0);
    expect(misplacedArea / (2 * Math.PI * 100)).toBeLessThan(1 / 3);
  });

  it('keeps high-confidence regions of an upscaled mask exactly 0 and 255', async () => {
    const errors = await segmentLargeDisk();

    const errorsOffEdge = errors.filter((error, index) => {
      const [x, y] = [index % LARGE_SIZE.width, Math.floor(index / LARGE_SIZE.width)];
      return error > 0 && Math.abs(Math.hypot(x - 2000, y - 128) - 100) > 8;
    });
    expect(errorsOffEdge).toHaveLength(0);
  });
});

describe('model lifetime', () => {
  it('does not load the model before the first request', async () => {
    const { segmenter, loadModel } = await createSegmenterFixture();

    await segmenter.releaseModel();

    expect(loadModel).not.toHaveBeenCalled();
  });

  it('loads the model once for several requests', async () => {
    const { segment, loadModel } = await createSegmenterFixture();

    await Promise.all([segment(), segment()]);

    expect(loadModel).toHaveBeenCalledTimes(1);
  });

  it('loads the model again after a release', async () => {
    const { segment, segmenter, loadModel } = await createSegmenterFixture();

    await Promise.all([segment(), segmenter.releaseModel(), segment()]);

    expect(loadModel).toHaveBeenCalledTimes(2);
  });

  it('retries a failed model load on the next request', async () => {
    const { segment, loadModel } = await createSegmenterFixture();
    loadModel.mockRejectedValueOnce(new Error('Out of memory'));

    await expect(segment()).rejects.toThrow('Out of memory');

    await expect(segment()).resolves.toContain(SEGMENTATION_DIRECTORY);
  });

  it('releases the model only after a running inference ends', async () => {
    const { segmenter, session, abortDuringInference } = await createSegmenterFixture();
    const { finishInference } = await abortDuringInference();

    const release = segmenter.releaseModel();
    await flushPendingTasks();
    expect(session.release).not.toHaveBeenCalled();

    finishInference();
    await release;
    expect(session.release).toHaveBeenCalledTimes(1);
  });
});

describe('cancellation', () => {
  it('rejects before the running inference ends', async () => {
    const { abortDuringInference } = await createSegmenterFixture();

    expect((await abortDuringInference()).error).toMatchObject({ name: 'AbortError' });
  });

  it('rejects when the signal is already aborted', async () => {
    const { segment } = await createSegmenterFixture();

    await expect(segment(AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('starts the next inference only after the aborted one ends', async () => {
    const { segment, session, abortDuringInference } = await createSegmenterFixture();
    const { finishInference } = await abortDuringInference();

    const nextRequest = segment();
    await flushPendingTasks();
    expect(session.runInference).toHaveBeenCalledTimes(1);

    finishInference();
    await nextRequest;
    expect(session.runInference).toHaveBeenCalledTimes(2);
  });

  it('leaves no file when aborted during the write', async () => {
    const { files, segment, segmenter } = await createSegmenterFixture();
    const controller = new AbortController();
    const { writeFile } = files;
    files.writeFile = (path, content) => {
      controller.abort();
      return writeFile(path, content);
    };

    await Promise.allSettled([segment(controller.signal), segmenter.releaseModel()]);

    expect(await files.listDirectory(SEGMENTATION_DIRECTORY)).toEqual([]);
  });
});

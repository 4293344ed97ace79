import { describe, expect, it } from 'vitest';

import { createRectFromSize } from '@/core/geometry/rect';
import { encodeModelOutput, renderModelInput } from '@/render/mask/segmentation';
import type { PixelWorker } from '@/services/interfaces';
import {
  decodeMask,
  encodeMask,
  paintStrokes,
  removeMaskRegion,
} from '@/services/mask/maskOperations';
import {
  createSubjectImages,
  decodeImage,
  disposeSubjectImages,
  updateSubjectImages,
} from '@/services/mask/subjectImages';
import { createStrictPixelWorker } from '@/test/fakes/pixelWorker';
import { createPng, createSkiaImage } from '@/test/support/images';

import { createStroke, createTestMask, readMaskValues, skia } from './support';

const SIZE = { width: 200, height: 100 };
const source = createSkiaImage(skia, SIZE, (x) => [x < 50 ? 0 : 200, 0, 0, 255]);
const mask = createTestMask(SIZE, (x) => (x < 100 || x > 190 ? 255 : 0));

/** Wraps `target` so that every Skia object created through it is in `liveObjects` until disposal. */
function trackObjects(target, liveObjects: Set<unknown>) {
  return new Proxy(target, {
    get(_, key) {
      const member = target[key];
      const isFactory = target === skia && typeof member === 'object';
      if (isFactory) return trackObjects(member, liveObjects);
      if (typeof member !== 'function') return member;
      return (...callArguments) => {
        const result = member.apply(target, callArguments);
        if (key === 'dispose') liveObjects.delete(target);
        // A canvas belongs to its surface.
        if (result?.__typename__ === undefined || key === 'getCanvas') return result;
        liveObjects.add(result);
        return trackObjects(result, liveObjects);
      };
    },
  });
}

const OPERATIONS: Record<string, (worker: PixelWorker) => Promise<unknown>> = {
  'painting a stroke': (worker) => paintStrokes(worker, mask, [createStroke({ softness: 50 })]),
  'a mask file round trip': async (worker) => decodeMask(worker, await encodeMask(worker, mask)),
  'removing a component': (worker) => removeMaskRegion(worker, mask, source, { x: 195, y: 50 }),
  'removing a flood-fill region': (worker) =>
    removeMaskRegion(worker, mask, source, { x: 9, y: 9 }),
  async 'decoding an image'(worker) {
    (await decodeImage(worker, await createPng(SIZE, [0, 0, 0, 255]))).dispose();
  },
  async 'upscaling a model output'(worker) {
    const size = { width: 100, height: 50 };
    const rgba = await worker.runTask(renderModelInput, source, size);
    await worker.runTask(encodeModelOutput, source, rgba, {
      ...size,
      values: readMaskValues(createTestMask(size, (x) => x)),
    });
  },
  async 'creating and updating subject images'(worker) {
    const sourceRect = createRectFromSize(SIZE);
    const previousImages = await createSubjectImages(worker, {
      source,
      mask: null,
      sourceRect,
      scale: 0.5,
    });
    const images = await updateSubjectImages(worker, {
      previousImages,
      source,
      previousMask: null,
      mask,
    });
    [previousImages, images].forEach(disposeSubjectImages);
  },
};

describe('Skia objects', () => {
  it.each(Object.keys(OPERATIONS))('are all disposed of after %s', async (name) => {
    const liveObjects = new Set();

    await OPERATIONS[name](createStrictPixelWorker(trackObjects(skia, liveObjects)));

    expect([...liveObjects].map((object) => object.__typename__)).toEqual([]);
  });
});

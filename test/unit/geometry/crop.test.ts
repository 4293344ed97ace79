import fc from 'fast-check';
import { expect, it } from 'vitest';

import { dragCrop, finalizeCrop, getDisplayedCropRatio, selectCropRatio } from '@/core/cropEditing';
import { DEFAULT_DOC, type EditDoc } from '@/core/editDoc';
import { CROP_RATIO_SIZES, findCropHandle } from '@/core/geometry/crop';
import { rotateOutput } from '@/core/geometry/orientation';
import { getCropRect, getOutputSize } from '@/core/geometry/scene';
import type { Size } from '@/core/geometry/types';

import {
  createPointArbitrary,
  docArbitrary,
  fixedRatioArbitrary,
  PROPERTY_OPTIONS,
  sizeArbitrary,
} from './arbitraries';

const SOURCE_SIZE = { width: 400, height: 300 };
const directionArbitrary = fc.constantFrom(-1, 0, 1);
const dragsArbitrary = fc.array(
  fc.record({
    handle: fc.record({ x: directionArbitrary, y: directionArbitrary }),
    offset: createPointArbitrary(-3000, 3000),
  }),
  { maxLength: 4 },
);

function applyCrop(doc: EditDoc, sourceSize: Size) {
  return { ...doc, crop: finalizeCrop(doc.crop, sourceSize) };
}

it('keeps a fixed ratio exact in displayed pixels after any drags', () => {
  const property = fc.property(
    docArbitrary,
    sizeArbitrary,
    fixedRatioArbitrary,
    dragsArbitrary,
    (startDoc, size, ratio, drags) => {
      let doc = selectCropRatio(startDoc, size, ratio);
      for (const { handle, offset } of drags) doc = dragCrop(doc, size, handle, offset);

      const { width, height } = getOutputSize(applyCrop(doc, size), size);

      expect(width * CROP_RATIO_SIZES[ratio].height).toBe(height * CROP_RATIO_SIZES[ratio].width);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps the frame inside the source after any drags', () => {
  const property = fc.property(
    docArbitrary,
    sizeArbitrary,
    dragsArbitrary,
    (startDoc, size, drags) => {
      let doc = selectCropRatio(startDoc, size, 'free');
      for (const { handle, offset } of drags) doc = dragCrop(doc, size, handle, offset);

      const { x, y, w, h } = doc.crop!;

      expect(Math.min(x, y, 1 - x - w, 1 - y - h)).toBeGreaterThan(-1e-9);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps the ratio when a frame is dragged to its minimum and out again', () => {
  const sourceSize = { width: 3000, height: 4000 };
  const handle = { x: 1, y: 1 } as const;
  const minimumDoc = dragCrop(selectCropRatio(DEFAULT_DOC, sourceSize, '3:4'), sourceSize, handle, {
    x: -9000,
    y: -9000,
  });

  const doc = dragCrop(minimumDoc, sourceSize, handle, { x: 9000, y: 9000 });

  expect(getOutputSize(doc, sourceSize)).toEqual(sourceSize);
});

it('moves the displayed left edge when the photo is rotated', () => {
  const doc = dragCrop(
    rotateOutput(DEFAULT_DOC, 90),
    SOURCE_SIZE,
    { x: -1, y: 0 },
    { x: 100, y: 0 },
  );

  expect(getCropRect(doc.crop, SOURCE_SIZE)).toEqual({ x: 0, y: 0, width: 400, height: 200 });
});

it('changes 4:5 to 5:4 on rotation', () => {
  const doc = rotateOutput(selectCropRatio(DEFAULT_DOC, SOURCE_SIZE, '4:5'), 90);

  expect(getOutputSize(doc, SOURCE_SIZE)).toEqual({ width: 300, height: 240 });
});

it('displays a rotated 9:16 crop as 16:9', () => {
  const doc = rotateOutput(selectCropRatio(DEFAULT_DOC, SOURCE_SIZE, '9:16'), 90);

  expect(getDisplayedCropRatio(doc, SOURCE_SIZE)).toBe('16:9');
});

it('stores a free crop of the whole source as no crop', () => {
  expect(finalizeCrop({ ratio: 'free', x: 0, y: 0, w: 1, h: 1 }, SOURCE_SIZE)).toBeNull();
});

it.each([
  ['a corner', { x: 95, y: 110 }, { x: -1, y: -1 }],
  ['an edge', { x: 305, y: 200 }, { x: 1, y: 0 }],
  ['the interior', { x: 200, y: 200 }, { x: 0, y: 0 }],
  ['nothing', { x: 20, y: 20 }, null],
])('finds %s under a point', (_, point, expectedHandle) => {
  expect(findCropHandle({ x: 100, y: 100, width: 200, height: 200 }, point, 24)).toEqual(
    expectedHandle,
  );
});

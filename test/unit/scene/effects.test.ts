import { describe, expect, it } from 'vitest';

import { DEFAULT_DOC, type EditDoc } from '@/core/editDoc';
import {
  fitSubject,
  getCurrentFrameOptions,
  trimToSubject,
  type Composition,
} from '@/core/framing';
import { getDistance } from '@/core/geometry/point';
import { measureComposition } from '@/render/scene/composition';
import { findSubjectBounds } from '@/services/mask/subjectBounds';
import {
  findPixelBounds,
  findPixels,
  getPixel,
  type Rgba,
  type RgbaImage,
} from '@/test/support/images';

import { createTestMask } from '../mask/support';
import {
  CENTER,
  createCaptionDoc,
  DISK_CONTENT,
  exportPixels,
  services,
  SOURCE_SIZE,
  SUBJECT_COLOR,
  SUBJECT_RADIUS,
} from './support';

/** 7% of the subject's 100 px. */
const OUTLINE_WIDTH = 7;
const outline = { isEnabled: true, color: '#00FF00', width: 100 };

const isEdge = (pixel: Rgba) => pixel[3] > 64 && pixel[3] < 192;
const isVisible = (pixel: Rgba) => pixel[3] >= 128;

async function measureDisk(doc: EditDoc) {
  const subjectBounds = await findSubjectBounds(services.pixelWorker, DISK_CONTENT);
  return measureComposition(services.skia, await services.getSceneResources(), doc, {
    sourceSize: SOURCE_SIZE,
    subjectBounds,
  });
}

describe('an outline', () => {
  it('has the same width in every direction', async () => {
    const image = await exportPixels({ outline });

    const errors = findPixels(image, isEdge).map(({ x, y }) =>
      Math.abs(getDistance({ x: x + 0.5, y: y + 0.5 }, CENTER) - SUBJECT_RADIUS - OUTLINE_WIDTH),
    );
    expect(Math.max(...errors)).toBeCloseTo(0.5, 0);
  });

  it('is round at a corner of the subject', async () => {
    const mask = createTestMask(SOURCE_SIZE, (x, y) =>
      x >= 70 && x < 170 && y >= 40 && y < 140 ? 255 : 0,
    );

    const image = await exportPixels({ outline }, { mask });

    expect(getPixel(image, { x: 173, y: 143 })).toEqual([0, 255, 0, 255]);
    expect(getPixel(image, { x: 176, y: 146 })).toEqual([0, 0, 0, 0]);
  });
});

describe('a shadow', () => {
  const belowSubject = { x: CENTER.x, y: CENTER.y + SUBJECT_RADIUS + 1 };

  it.each(['drop', 'ground'] as const)(
    'of kind %s falls downward in a vertically flipped photo',
    async (kind) => {
      const image = await exportPixels({
        flipV: true,
        shadow: { kind, strength: 100, softness: 30 },
      });

      const aboveSubject = { x: CENTER.x, y: CENTER.y - SUBJECT_RADIUS - 2 };
      expect(getPixel(image, belowSubject)[3] - getPixel(image, aboveSubject)[3]).toBeGreaterThan(
        100,
      );
    },
  );

  it('has half the opacity at half the strength', async () => {
    const exportAlpha = async (strength: number) =>
      getPixel(
        await exportPixels({ shadow: { kind: 'drop', strength, softness: 30 } }),
        belowSubject,
      )[3];

    expect((await exportAlpha(50)) / (await exportAlpha(100))).toBeCloseTo(0.5, 1);
  });

  it('does not darken the subject', async () => {
    const image = await exportPixels({ shadow: { kind: 'drop', strength: 100, softness: 100 } });

    expect(getPixel(image, CENTER)).toEqual(SUBJECT_COLOR);
  });
});

describe('the edge', () => {
  it('is eroded on both sides', async () => {
    const image = await exportPixels({ edge: { erosion: 100, feather: 0 } });

    expect(findPixelBounds(image, isVisible).width).toBeLessThanOrEqual(2 * SUBJECT_RADIUS - 2);
  });

  it('is widened by feathering', async () => {
    const countEdgePixels = async (feather: number) =>
      findPixels(await exportPixels({ edge: { erosion: 0, feather } }), isEdge).length;

    expect(await countEdgePixels(100)).toBeGreaterThan(2 * (await countEdgePixels(0)));
  });

  it('is not eroded where the subject reaches the border of the photo', async () => {
    const mask = createTestMask(SOURCE_SIZE, (_, y) => (y >= 90 ? 255 : 0));

    const image = await exportPixels({ edge: { erosion: 100, feather: 100 } }, { mask });

    expect(getPixel(image, { x: 0, y: 179 })).toEqual(SUBJECT_COLOR);
  });
});

describe.each<[string, (composition: Composition) => EditDoc]>([
  [
    'Fit',
    (composition) =>
      fitSubject(composition, getCurrentFrameOptions(composition.doc, SOURCE_SIZE, 0.98)),
  ],
  ['Trim', trimToSubject],
])('%s', (_, frameComposition) => {
  const sumAlpha = (image: RgbaImage) =>
    image.data.reduce((sum, value, index) => (index % 4 === 3 ? sum + value : sum), 0);

  it.each<[string, Partial<EditDoc>]>([
    ['a drop shadow', { shadow: { kind: 'drop', strength: 100, softness: 100 } }],
    ['a ground shadow', { shadow: { kind: 'ground', strength: 100, softness: 100 } }],
    ['an outline', { outline }],
  ])('does not clip %s', async (_, changes) => {
    const doc = { ...DEFAULT_DOC, ...changes };

    const framedImage = await exportPixels(frameComposition(await measureDisk(doc)));

    expect(sumAlpha(framedImage) / sumAlpha(await exportPixels(doc))).toBeCloseTo(1, 3);
  });

  it('does not clip text behind the subject', async () => {
    const doc = createCaptionDoc({ text: 'SALE', x: 0.2, y: 0.15, isBehindSubject: true });
    const withoutSubject = { mask: createTestMask(SOURCE_SIZE, () => 0) };

    const framedImage = await exportPixels(
      frameComposition(await measureDisk(doc)),
      withoutSubject,
    );

    expect(sumAlpha(framedImage) / sumAlpha(await exportPixels(doc, withoutSubject))).toBeCloseTo(
      1,
      1,
    );
  });
});

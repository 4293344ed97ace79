import { describe, expect, it } from 'vitest';

import { DEFAULT_DOC, type Layer } from '@/core/editDoc';
import { getRectCenter } from '@/core/geometry/rect';
import { addStickerLayer, bringLayerToFront, duplicateLayer } from '@/core/layers';
import { FONTS } from '@/features/editor/config/fonts';
import { SCENE_CATALOG } from '@/features/editor/config/sceneCatalog';
import {
  findPixelBounds,
  findPixels,
  getMaxDifference,
  getPixel,
  type Rgba,
} from '@/test/support/images';

import { createTestMask } from '../mask/support';
import {
  CENTER,
  CORNER,
  createBackground,
  createCaptionDoc,
  exportPixels,
  SOURCE_SIZE,
  SUBJECT_COLOR,
} from './support';

const WITHOUT_SUBJECT = { mask: createTestMask(SOURCE_SIZE, () => 0) };
const RED = [255, 0, 0, 255];
const GREEN = [0, 255, 0, 255];

const isVisible = (pixel: Rgba) => pixel[3] >= 128;

/** Returns a caption whose center shows only its plate. */
function createPlate(changes: Partial<Layer>) {
  return createCaptionDoc({ text: '.     .', ...changes }).layers[0];
}

function exportCaption(changes: Partial<Layer>) {
  return exportPixels(createCaptionDoc(changes), WITHOUT_SUBJECT);
}

describe('the render order', () => {
  const stackedLayers = [
    createPlate({ id: 'front', z: 1, plateColor: '#FF0000' }),
    createPlate({ id: 'back', z: 0, plateColor: '#00FF00' }),
  ];

  it('is background, subject, layers', async () => {
    const image = await exportPixels({
      layers: stackedLayers,
      background: createBackground({ kind: 'color', color: '#000000' }),
    });

    expect(getPixel(image, CORNER)).toEqual([0, 0, 0, 255]);
    expect(getPixel(image, { x: 120, y: 50 })).toEqual(SUBJECT_COLOR);
    expect(getPixel(image, CENTER)).toEqual(RED);
  });

  it('crops and then rotates the layers with the photo', async () => {
    const layers = [createPlate({ x: 0.625, y: 0.125, plateColor: '#FF0000' })];

    const image = await exportPixels({
      layers,
      crop: { ratio: 'free', x: 0.5, y: 0, w: 0.5, h: 1 },
      rotation: 90,
    });

    expect(getPixel(image, { x: 157, y: 30 })).toEqual(RED);
  });

  it('changes when a layer is brought to the front', async () => {
    const image = await exportPixels(
      bringLayerToFront({ ...DEFAULT_DOC, layers: stackedLayers }, 'back'),
    );

    expect(getPixel(image, CENTER)).toEqual(GREEN);
  });

  it('puts a layer that is behind the subject between background and subject', async () => {
    const layers = [createPlate({ scale: 5, plateColor: '#FF0000', isBehindSubject: true })];

    const image = await exportPixels({
      layers,
      background: createBackground({ kind: 'color', color: '#000000' }),
    });

    expect(getPixel(image, { x: 120, y: 30 })).toEqual(RED);
    expect(getPixel(image, CENTER)).toEqual(SUBJECT_COLOR);
  });
});

describe('a caption', () => {
  it.each([{ flipH: true }, { flipV: true }])('in the center is unchanged by %o', async (flip) => {
    const flippedImage = await exportPixels({ ...createCaptionDoc({}), ...flip }, WITHOUT_SUBJECT);

    expect(getMaxDifference(flippedImage.data, (await exportCaption({})).data)).toBe(0);
  });

  it.each([
    ['left', -1],
    ['center', 0],
    ['right', 1],
  ] as const)('aligns its shorter line to the %s', async (align, expectedSide) => {
    const image = await exportCaption({ text: 'I\nWWWWWW', align });

    const firstLine = findPixelBounds({ ...image, height: CENTER.y }, isVisible);
    expect((getRectCenter(firstLine).x - CENTER.x) / 60).toBeCloseTo(expectedSide, 0);
  });

  it('wraps a long sentence inside the output', async () => {
    const image = await exportCaption({ text: 'Handmade stoneware mugs in six colours' });

    expect(findPixelBounds(image, isVisible).width).toBeLessThan(SOURCE_SIZE.height);
  });

  it('draws its outline around the text', async () => {
    const image = await exportCaption({ scale: 3, outlineColor: '#FF0000' });

    const textWidth = findPixelBounds(image, (pixel) => isVisible(pixel) && pixel[2] > 128).width;
    expect(
      findPixelBounds(image, (pixel) => isVisible(pixel) && pixel[0] > 128).width,
    ).toBeGreaterThan(textWidth + 6);
  });

  it('puts the closing punctuation of right-to-left text on the left', async () => {
    const image = await exportCaption({ text: 'שלום_____', scale: 1.5 });

    const upperHalf = findPixelBounds({ ...image, height: CENTER.y }, isVisible);
    expect(upperHalf.x).toBeGreaterThan(CENTER.x);
  });

  // A missing glyph draws the same box for every character, so different characters would match.
  it.each([
    ['Arabic', 'س', 'م'],
    ['Chinese', '猫', '一'],
    ['the shekel sign', '₪', '\u{10FFFD}'],
    ['emoji', '😀', '🌿'],
    ['accents', 'ő', 'ñ'],
  ])('draws %s in every font', async (_, text, otherText) => {
    for (const { id: fontId } of FONTS) {
      const image = await exportCaption({ fontId, text });
      const otherImage = await exportCaption({ fontId, text: otherText });
      expect(getMaxDifference(image.data, otherImage.data), fontId).toBeGreaterThan(0);
    }
  });
});

it.each(SCENE_CATALOG.stickers)('draws the sticker $id', async ({ id, hasLettering }) => {
  const doc = addStickerLayer(DEFAULT_DOC, SOURCE_SIZE, {
    id: 'layer',
    stickerId: id,
    hasLettering,
  });

  expect(findPixels(await exportPixels(doc, WITHOUT_SUBJECT), isVisible).length).toBeGreaterThan(
    100,
  );
});

it('offsets a duplicate toward the center of the output', () => {
  const doc = duplicateLayer(createCaptionDoc({ x: 1, y: 0 }), 'caption', 'duplicate');

  expect(doc.layers[1]).toMatchObject({ id: 'duplicate', text: 'Sale', x: 0.95, y: 0.05 });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DEFAULT_DOC, updateBackground, type EditDoc } from '@/core/editDoc';
import { fitSubject, resetFraming, trimToSubject, type Composition } from '@/core/framing';
import { CROP_RATIO_SIZES } from '@/core/geometry/crop';
import { getLayerSceneRect } from '@/core/geometry/layer';
import { transformRect } from '@/core/geometry/matrix';
import { convertSceneAngleToOutput } from '@/core/geometry/orientation';
import { normalizePoint } from '@/core/geometry/point';
import {
  createRectFromSize,
  getCoverScale,
  getRectCenter,
  getRectCorners,
  getUnionRect,
} from '@/core/geometry/rect';
import { getCropRect, getOutputSize, getSceneToOutputMatrix } from '@/core/geometry/scene';
import { getSubjectOutputRect, includeShadow } from '@/core/geometry/subject';
import type { Rect, Size } from '@/core/geometry/types';
import { addStickerLayer } from '@/core/layers';
import { applyStylePreset } from '@/core/stylePreset';

import {
  cropArbitrary,
  docArbitrary,
  expectPointNear,
  fixedRatioArbitrary,
  PROPERTY_OPTIONS,
} from './arbitraries';

const LAYER_SIZES = { layer: { width: 900, height: 200 } };
const largeSizeArbitrary = fc.record({
  width: fc.integer({ min: 3000, max: 4096 }),
  height: fc.integer({ min: 3000, max: 4096 }),
});

const compositionArbitrary: fc.Arbitrary<Composition> = fc
  .tuple(docArbitrary, largeSizeArbitrary, cropArbitrary)
  .map(([doc, sourceSize, subjectCrop]) => ({
    doc,
    sourceSize,
    hull: getRectCorners(getCropRect(subjectCrop, sourceSize)),
    layerSizes: LAYER_SIZES,
  }));

/** Adds the largest shadow and outline, and a wide layer. */
const decoratedArbitrary = fc
  .tuple(compositionArbitrary, fc.constantFrom('drop', 'ground'))
  .map(([composition, kind]) => ({
    ...composition,
    doc: {
      ...addStickerLayer(composition.doc, composition.sourceSize, {
        id: 'layer',
        stickerId: 'sticker',
        hasLettering: true,
      }),
      shadow: { kind, strength: 100, softness: 100 },
      outline: { isEnabled: true, color: '#FFFFFF', width: 100 },
    },
  }));

function fitInRatio(
  composition: Composition,
  ratio: keyof typeof CROP_RATIO_SIZES,
  anchorsCroppedSubject = false,
) {
  return fitSubject(composition, {
    aspectRatio: CROP_RATIO_SIZES[ratio],
    ratio,
    fill: 0.85,
    anchorsCroppedSubject,
  });
}

function createComposition(sourceSize: Size, subjectRect: Rect): Composition {
  return { doc: DEFAULT_DOC, sourceSize, hull: getRectCorners(subjectRect), layerSizes: {} };
}

function getLayerOutputRect(doc: EditDoc, sourceSize: Size) {
  return transformRect(
    getSceneToOutputMatrix(doc, sourceSize),
    getLayerSceneRect(doc.layers[0], LAYER_SIZES.layer, doc, sourceSize),
  );
}

/** Returns the distances from the subject, its effects and its layer to each edge of the output. */
function getMargins(doc: EditDoc, { sourceSize, hull }: Composition) {
  const subjectExtent = includeShadow(doc, getSubjectOutputRect(doc, sourceSize, hull));
  const { x, y, width, height } = getUnionRect([
    subjectExtent,
    getLayerOutputRect(doc, sourceSize),
  ]);
  const outputSize = getOutputSize(doc, sourceSize);
  return [x, y, outputSize.width - x - width, outputSize.height - y - height];
}

describe('fitSubject', () => {
  it('centers the subject', () => {
    const property = fc.property(
      compositionArbitrary,
      fixedRatioArbitrary,
      (composition, ratio) => {
        const { sourceSize, hull } = composition;
        const doc = fitInRatio(composition, ratio);
        const outputCenter = getRectCenter(createRectFromSize(getOutputSize(doc, sourceSize)));
        expectPointNear(
          getRectCenter(getSubjectOutputRect(doc, sourceSize, hull)),
          outputCenter,
          1,
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives the subject the requested fill', () => {
    const property = fc.property(
      compositionArbitrary,
      fixedRatioArbitrary,
      (composition, ratio) => {
        const { sourceSize, hull } = composition;
        const doc = fitInRatio(composition, ratio);
        const fill = getCoverScale(
          getOutputSize(doc, sourceSize),
          getSubjectOutputRect(doc, sourceSize, hull),
        );
        expect(Math.abs(fill - 0.85)).toBeLessThan(0.015);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never upscales the subject', () => {
    const property = fc.property(
      compositionArbitrary,
      fixedRatioArbitrary,
      (composition, ratio) => {
        expect(fitInRatio(composition, ratio).subjectTransform.scale).toBeLessThanOrEqual(1);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('clips no shadow, outline or layer', () => {
    const property = fc.property(decoratedArbitrary, fixedRatioArbitrary, (composition, ratio) => {
      expect(Math.min(...getMargins(fitInRatio(composition, ratio), composition))).toBeGreaterThan(
        -1,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('tightens the crop around a small subject', () => {
    const sourceSize = { width: 4000, height: 3000 };
    const doc = fitInRatio(
      createComposition(sourceSize, { x: 1000, y: 1000, width: 850, height: 400 }),
      '1:1',
    );

    expect(getCropRect(doc.crop, sourceSize)).toEqual({
      x: 925,
      y: 700,
      width: 1000,
      height: 1000,
    });
  });

  it('downscales a subject that no square crop can hold', () => {
    const composition = createComposition(
      { width: 1000, height: 2000 },
      { x: 300, y: 150, width: 400, height: 1700 },
    );

    expect(fitInRatio(composition, '1:1').subjectTransform.scale).toBe(0.5);
  });

  it('aligns a subject that touches the bottom edge with the bottom of the output on request', () => {
    const sourceSize = { width: 2000, height: 1000 };
    const composition = createComposition(sourceSize, { x: 700, y: 150, width: 600, height: 850 });

    const doc = fitInRatio(composition, '1:1', true);

    const { y, height } = getSubjectOutputRect(doc, sourceSize, composition.hull);
    expect(y + height).toBe(getOutputSize(doc, sourceSize).height);
  });
});

it('trims to the subject, its effects and its layers', () => {
  const property = fc.property(decoratedArbitrary, (composition) => {
    const margins = getMargins(trimToSubject(composition), composition);
    expect(margins.filter((margin) => margin < -1 || margin > 4)).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('resets a fitted doc to the whole photo', () => {
  const composition = createComposition(
    { width: 1000, height: 2000 },
    { x: 0, y: 0, width: 400, height: 1700 },
  );

  expect(resetFraming(fitInRatio(composition, '1:1'), composition.sourceSize)).toEqual(DEFAULT_DOC);
});

it('leaves the layers unchanged when a moved subject is reset', () => {
  const sourceSize = { width: 1000, height: 2000 };
  const doc = addStickerLayer(DEFAULT_DOC, sourceSize, {
    id: 'layer',
    stickerId: 'sticker',
    hasLettering: true,
  });

  const movedDoc = { ...doc, subjectTransform: { x: 0.3, y: 0.5, scale: 0.5, rotation: 0 } };

  expect(resetFraming(movedDoc, sourceSize)).toEqual(doc);
});

describe('applyStylePreset', () => {
  const styleArbitrary = fc
    .tuple(decoratedArbitrary, compositionArbitrary)
    .map(([template, target]) => {
      const templateDoc = updateBackground(fitInRatio(template, '4:5'), { gradientAngle: 30 });
      const doc = applyStylePreset(
        { doc: templateDoc, sourceSize: template.sourceSize, subjectBounds: template.hull },
        { ...target, subjectBounds: target.hull },
      );
      return { template: { ...template, doc: templateDoc }, styled: { ...target, doc } };
    });

  it('copies the proportions of the frame', () => {
    const property = fc.property(styleArbitrary, ({ styled }) => {
      const { width, height } = getOutputSize(styled.doc, styled.sourceSize);
      expect(width / height).toBe(0.8);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('copies the displayed gradient angle', () => {
    const getAngle = ({ doc }: Composition) =>
      convertSceneAngleToOutput(doc.background.gradientAngle, doc);
    const property = fc.property(styleArbitrary, ({ template, styled }) => {
      expect(getAngle(styled)).toBe(getAngle(template));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('copies the position of a layer in the frame', () => {
    const getPosition = ({ doc, sourceSize }: Composition) =>
      normalizePoint(
        getRectCenter(getLayerOutputRect(doc, sourceSize)),
        getOutputSize(doc, sourceSize),
      );
    const property = fc.property(styleArbitrary, ({ template, styled }) => {
      expectPointNear(getPosition(styled), getPosition(template));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

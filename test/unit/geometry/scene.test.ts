import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DEFAULT_DOC, updateBackground, type EditDoc, type Layer } from '@/core/editDoc';
import { getBackgroundImageToSceneMatrix } from '@/core/geometry/background';
import { getLayerToSceneMatrix, reorientLayer } from '@/core/geometry/layer';
import {
  composeMatrices,
  getDeterminant,
  getMatrixScale,
  invertMatrix,
  transformPoint,
  transformRect,
  transformVector,
} from '@/core/geometry/matrix';
import {
  convertMatrixToOrientation,
  convertOutputAngleToScene,
  convertSceneAngleToOutput,
  getOrientationMatrix,
  rotateOutput,
} from '@/core/geometry/orientation';
import {
  containsPoint,
  createRectFromSize,
  getRectCorners,
  inflateRect,
} from '@/core/geometry/rect';
import {
  getCropRect,
  getOutputSize,
  getSceneToOutputMatrix,
  getSourceToOutputMatrix,
} from '@/core/geometry/scene';
import { addStickerLayer } from '@/core/layers';

import {
  createNumberArbitrary,
  createPointArbitrary,
  docArbitrary,
  expectPointNear,
  orientationArbitrary,
  PROPERTY_OPTIONS,
  sizeArbitrary,
} from './arbitraries';

const SOURCE_SIZE = { width: 400, height: 300 };
const pointArbitrary = createPointArbitrary(0, 400);
const PROBE_VECTOR = { x: 3, y: 1 };

/** Returns where `PROBE_VECTOR` of the layer's content points on screen, at unit scale. */
function getScreenVector(doc: EditDoc, layer: Layer = doc.layers[0]) {
  const matrix = composeMatrices(
    getLayerToSceneMatrix(layer, doc, SOURCE_SIZE),
    getSceneToOutputMatrix(doc, SOURCE_SIZE),
  );
  const { x, y } = transformVector(matrix, PROBE_VECTOR);
  return { x: x / getMatrixScale(matrix), y: y / getMatrixScale(matrix) };
}

function addSticker(doc: EditDoc, hasLettering: boolean) {
  return addStickerLayer(doc, SOURCE_SIZE, { id: 'layer', stickerId: 'sticker', hasLettering });
}

describe('the scene matrices', () => {
  it('map a source point to the output and back', () => {
    const property = fc.property(
      docArbitrary,
      sizeArbitrary,
      pointArbitrary,
      (doc, size, point) => {
        const matrix = getSourceToOutputMatrix(doc, size);
        expectPointNear(transformPoint(invertMatrix(matrix), transformPoint(matrix, point)), point);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('map the crop exactly onto the output', () => {
    const property = fc.property(docArbitrary, sizeArbitrary, (doc, size) => {
      const rect = transformRect(getSceneToOutputMatrix(doc, size), getCropRect(doc.crop, size));
      expect(rect).toEqual(createRectFromSize(getOutputSize(doc, size)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('orientation', () => {
  it('rotates clockwise on screen whatever the flips', () => {
    const property = fc.property(docArbitrary, pointArbitrary, (doc, point) => {
      const before = transformPoint(getSceneToOutputMatrix(doc, SOURCE_SIZE), point);
      const after = transformPoint(
        getSceneToOutputMatrix(rotateOutput(doc, 90), SOURCE_SIZE),
        point,
      );
      expectPointNear(after, { x: getOutputSize(doc, SOURCE_SIZE).height - before.y, y: before.x });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('flips along the horizontal screen axis whatever the rotation', () => {
    const property = fc.property(docArbitrary, pointArbitrary, (doc, point) => {
      const before = transformPoint(getSceneToOutputMatrix(doc, SOURCE_SIZE), point);
      const after = transformPoint(
        getSceneToOutputMatrix({ ...doc, flipH: !doc.flipH }, SOURCE_SIZE),
        point,
      );
      expectPointNear(after, { x: getOutputSize(doc, SOURCE_SIZE).width - before.x, y: before.y });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('converts an output angle to the scene and back', () => {
    const property = fc.property(orientationArbitrary, fc.nat(359), (orientation, angle) => {
      expect(
        convertSceneAngleToOutput(convertOutputAngleToScene(angle, orientation), orientation),
      ).toBe(angle);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('recovers an equivalent orientation from its matrix', () => {
    const property = fc.property(orientationArbitrary, (orientation) => {
      const matrix = getOrientationMatrix(orientation);
      const recoveredMatrix = getOrientationMatrix(convertMatrixToOrientation(matrix));
      expectPointNear(
        transformVector(recoveredMatrix, PROBE_VECTOR),
        transformVector(matrix, PROBE_VECTOR),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a layer', () => {
  it('is added unrotated and unmirrored on screen in every orientation', () => {
    const property = fc.property(docArbitrary, fc.boolean(), (doc, hasLettering) => {
      expectPointNear(getScreenVector(addSticker(doc, hasLettering)), PROBE_VECTOR);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('with lettering is never mirrored', () => {
    const property = fc.property(docArbitrary, orientationArbitrary, (startDoc, orientation) => {
      const doc = { ...addSticker(startDoc, true), ...orientation };
      const matrix = composeMatrices(
        getLayerToSceneMatrix(doc.layers[0], doc, SOURCE_SIZE),
        getOrientationMatrix(doc),
      );
      expect(getDeterminant(matrix)).toBeGreaterThan(0);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('with lettering is not inverted by a vertical flip', () => {
    expectPointNear(
      getScreenVector({ ...addSticker(DEFAULT_DOC, true), flipV: true }),
      PROBE_VECTOR,
    );
  });

  it('without lettering is mirrored with the photo', () => {
    expectPointNear(getScreenVector({ ...addSticker(DEFAULT_DOC, false), flipH: true }), {
      x: -3,
      y: 1,
    });
  });

  it('rotates with the photo', () => {
    const property = fc.property(docArbitrary, fc.boolean(), (doc, hasLettering) => {
      expectPointNear(getScreenVector(rotateOutput(addSticker(doc, hasLettering), 90)), {
        x: -1,
        y: 3,
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps its appearance when reoriented', () => {
    const property = fc.property(
      docArbitrary,
      orientationArbitrary,
      fc.boolean(),
      fc.nat(359),
      (doc, next, hasLettering, rotation) => {
        const layer = { ...addSticker(doc, hasLettering).layers[0], rotation };
        expectPointNear(
          getScreenVector({ ...doc, ...next }, reorientLayer(layer, doc, next)),
          getScreenVector(doc, layer),
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it('covers the crop with the background image for any transform', () => {
  const property = fc.property(
    docArbitrary,
    sizeArbitrary,
    orientationArbitrary,
    createPointArbitrary(-5, 5),
    createNumberArbitrary(0.1, 12),
    (doc, imageSize, imageOrientation, offset, scale) => {
      const { background } = updateBackground(doc, {
        imageOrientation,
        imageTransform: { ...offset, scale },
      });
      const cropRect = getCropRect(doc.crop, SOURCE_SIZE);
      const matrix = getBackgroundImageToSceneMatrix(background, imageSize, cropRect);
      const imageRect = inflateRect(transformRect(matrix, createRectFromSize(imageSize)), 1e-6);
      expect(getRectCorners(cropRect).every((corner) => containsPoint(imageRect, corner))).toBe(
        true,
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

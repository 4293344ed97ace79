import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getMatrixScale, transformPoint } from '@/core/geometry/matrix';
import { getDistance } from '@/core/geometry/point';
import { getDetailRegion, getSourceToScreenMatrix } from '@/core/geometry/viewport';
import { convertScreenPointToSource, getLoupeCenter, LOUPE_RADIUS } from '@/core/interaction/brush';

import {
  createNumberArbitrary,
  createPointArbitrary,
  docArbitrary,
  expectPointNear,
  PROPERTY_OPTIONS,
} from '../geometry/arbitraries';
import { CENTER, createCanvas } from './support';

describe('a stroke', () => {
  it('lands on the source pixel under the pointer at any zoom, crop, orientation and subject position', () => {
    const viewportArbitrary = fc.record({
      zoom: createNumberArbitrary(1, 30),
      offset: createPointArbitrary(-500, 500),
    });
    const property = fc.property(
      docArbitrary,
      viewportArbitrary,
      createPointArbitrary(0, 800),
      (doc, viewport, sourcePoint) => {
        const canvas = createCanvas({ mode: 'brush' }, { doc, viewport });

        canvas.tap(transformPoint(getSourceToScreenMatrix(canvas.getView()), sourcePoint));

        const [[x, y]] = canvas.getEffects('applyStroke')[0].stroke.points;
        expectPointNear({ x, y }, sourcePoint, 0.1);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('starts at touch-down, without an activation threshold', () => {
    const canvas = createCanvas({ mode: 'brush' });

    canvas.drag({ x: 10, y: 10 }, { x: 11, y: 10 });

    expect(canvas.getEffects('applyStroke').map(({ stroke }) => stroke.points.flat())).toEqual([
      [20, 20, 22, 20],
    ]);
  });

  it('is dropped when it lies outside the photo', () => {
    const canvas = createCanvas({ mode: 'brush', sourceSize: { width: 400, height: 800 } });

    canvas.drag({ x: 10, y: 10 }, { x: 60, y: 300 });

    expect(canvas.getEffects('applyStroke')).toEqual([]);
  });

  it('is not left behind by a pinch', () => {
    const canvas = createCanvas({ mode: 'brush' });

    canvas.press({ x: 150, y: 200 });
    canvas.move({ x: 135, y: 200 });
    canvas.advanceClock(60);
    canvas.press({ x: 250, y: 200 }, 1);
    canvas.release(1);
    canvas.move({ x: 100, y: 100 });
    canvas.release(0);

    expect(canvas.getEffects('applyStroke')).toEqual([]);
  });

  it.each([
    ['a late second pointer', (canvas: ReturnType<typeof createCanvas>) => canvas.press(CENTER, 1)],
    ['an interruption', (canvas: ReturnType<typeof createCanvas>) => canvas.cancel()],
  ])('is ended and kept by %s', (_, interruptStroke) => {
    const canvas = createCanvas({ mode: 'brush' });
    canvas.press({ x: 10, y: 10 });
    canvas.move({ x: 90, y: 10 });
    canvas.advanceClock(500);

    interruptStroke(canvas);
    canvas.move({ x: 90, y: 90 });
    canvas.release(0);

    expect(canvas.getEffects('applyStroke').map(({ stroke }) => stroke.points.flat())).toEqual([
      [20, 20, 180, 20],
    ]);
  });
});

it('requests a region removal for a tap in that mode', () => {
  const canvas = createCanvas({
    mode: 'brush',
    brush: { mode: 'removeRegion', size: 40, softness: 0 },
  });

  canvas.tap({ x: 50, y: 70 });

  expect(canvas.getEffects('removeRegion')).toMatchObject([{ sourcePoint: { x: 100, y: 140 } }]);
});

describe('the viewport', () => {
  const focalPoint = { x: 150, y: 120 };

  function createZoomedCanvas(scale: number) {
    const canvas = createCanvas({ mode: 'brush' });
    canvas.pinch(
      [
        { x: 140, y: 120 },
        { x: 160, y: 120 },
      ],
      [
        { x: 150 - 10 * scale, y: 120 },
        { x: 150 + 10 * scale, y: 120 },
      ],
    );
    return canvas;
  }

  it('keeps the source pixel under the focal point of a pinch', () => {
    expectPointNear(convertScreenPointToSource(focalPoint, createZoomedCanvas(4).getView()), {
      x: 300,
      y: 240,
    });
  });

  it('zooms until a source pixel spans 16 dp', () => {
    expect(getMatrixScale(getSourceToScreenMatrix(createZoomedCanvas(1000).getView()))).toBe(16);
  });

  it('does not zoom out beyond the fitted output', () => {
    expect(createZoomedCanvas(0.1).getState().viewport.zoom).toBe(1);
  });

  it('needs no detail region at zoom 1', () => {
    expect(getDetailRegion(createCanvas({}).getView(), 1, 400)).toBeNull();
  });

  it('needs the visible part of the source when zoomed in', () => {
    expect(getDetailRegion(createZoomedCanvas(4).getView(), 1, 400)).toEqual({
      sourceRect: { x: 225, y: 180, width: 200, height: 200 },
      scale: 1,
    });
  });
});

describe('the loupe', () => {
  const canvasSize = { width: 344, height: 230 };
  const pointerArbitrary = fc.record({
    x: createNumberArbitrary(0, 344),
    y: createNumberArbitrary(0, 230),
  });

  it('never covers the pointer', () => {
    const property = fc.property(pointerArbitrary, (pointer) => {
      expect(getDistance(getLoupeCenter(pointer, canvasSize), pointer)).toBeGreaterThan(
        LOUPE_RADIUS + 22,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('stays inside the canvas', () => {
    const property = fc.property(pointerArbitrary, (pointer) => {
      const { x, y } = getLoupeCenter(pointer, canvasSize);
      expect(Math.min(x, y, canvasSize.width - x, canvasSize.height - y)).toBeGreaterThan(
        LOUPE_RADIUS,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

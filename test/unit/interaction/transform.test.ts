import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DEFAULT_DOC, type Orientation } from '@/core/editDoc';
import { transformPoint } from '@/core/geometry/matrix';
import { denormalizePoint } from '@/core/geometry/point';
import { getCropRect } from '@/core/geometry/scene';
import { getSceneToScreenMatrix } from '@/core/geometry/viewport';
import { getSelectionControlPoint } from '@/core/interaction/selection';
import { appendLayer, createTextLayer } from '@/core/layers';
import { DEFAULT_CAPTION_STYLE } from '@/features/editor/config/captionStyle';

import { expectPointNear, orientationArbitrary, PROPERTY_OPTIONS } from '../geometry/arbitraries';
import { CENTER, createCanvas, SOURCE_SIZE } from './support';

/** 160 × 60 dp on screen. */
const LAYER_SIZES = { caption: { width: 400, height: 150 } };

function createCanvasWithCaption(selectedLayerId: string | null, orientation?: Orientation) {
  const emptyDoc = { ...DEFAULT_DOC, ...orientation };
  const layer = createTextLayer(emptyDoc, SOURCE_SIZE, {
    ...DEFAULT_CAPTION_STYLE,
    id: 'caption',
    text: 'Sale',
  });
  const canvas = createCanvas(
    { selectedLayerId, layerSizes: LAYER_SIZES },
    { doc: appendLayer(emptyDoc, layer) },
  );
  return { ...canvas, getLayer: () => canvas.getState().doc.layers[0] };
}

describe('a tap', () => {
  it('selects the layer under it', () => {
    const canvas = createCanvasWithCaption(null);
    canvas.tap(CENTER);
    expect(canvas.getEffects('selectLayer')).toMatchObject([{ layerId: 'caption' }]);
  });

  it('edits the selected caption', () => {
    const canvas = createCanvasWithCaption('caption');
    canvas.tap(CENTER);
    expect(canvas.getEffects('editCaption')).toMatchObject([{ layerId: 'caption' }]);
  });

  it('clears the selection outside every layer', () => {
    const canvas = createCanvasWithCaption('caption');
    canvas.tap({ x: 20, y: 20 });
    expect(canvas.getEffects('selectLayer')).toMatchObject([{ layerId: null }]);
  });
});

describe('a drag', () => {
  it('moves a layer with the pointer in every orientation', () => {
    const property = fc.property(orientationArbitrary, (orientation) => {
      const canvas = createCanvasWithCaption(null, orientation);

      canvas.drag(CENTER, { x: 300, y: 120 });

      const sceneCenter = denormalizePoint(canvas.getLayer(), SOURCE_SIZE);
      expectPointNear(transformPoint(getSceneToScreenMatrix(canvas.getView()), sceneCenter), {
        x: 300,
        y: 120,
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the center of a layer inside the output', () => {
    const canvas = createCanvasWithCaption('caption');
    canvas.drag(CENTER, { x: 900, y: -300 });
    expect(canvas.getLayer()).toMatchObject({ x: 1, y: 0 });
  });

  it('snaps a layer to the center line', () => {
    const canvas = createCanvasWithCaption('caption');
    canvas.drag(CENTER, { x: 204, y: 100 });
    expect(canvas.getLayer()).toMatchObject({ x: 0.5, y: 0.25 });
  });

  it('plays feedback once when a layer reaches the center line', () => {
    const canvas = createCanvasWithCaption('caption');

    canvas.press(CENTER);
    for (const x of [260, 230, 204, 201]) canvas.move({ x, y: 100 });

    expect(canvas.getEffects('playSnapFeedback')).toHaveLength(1);
  });

  it('of the corner handle scales and rotates the layer about its center', () => {
    const canvas = createCanvasWithCaption('caption');
    const handle = getSelectionControlPoint(
      'transform',
      canvas.getLayer(),
      LAYER_SIZES,
      canvas.getView(),
    );

    canvas.drag(handle, {
      x: CENTER.x - 2 * (handle.y - CENTER.y),
      y: CENTER.y + 2 * (handle.x - CENTER.x),
    });

    expect(canvas.getLayer()).toMatchObject({
      x: 0.5,
      y: 0.5,
      scale: expect.closeTo(2),
      rotation: 90,
    });
  });

  it('moves the subject in the subject mode', () => {
    const canvas = createCanvas({ mode: 'subject' });
    canvas.drag(CENTER, { x: 300, y: 100 });
    expect(canvas.getState().doc.subjectTransform).toMatchObject({ x: 0.75, y: 0.25 });
  });

  it('does not displace a subject whose center is outside the crop', () => {
    const crop = { ratio: 'free', x: 0.4, y: 0, w: 0.2, h: 0.2 } as const;
    const canvas = createCanvas({ mode: 'subject' }, { doc: { ...DEFAULT_DOC, crop } });
    canvas.drag(CENTER, { x: 220, y: 200 });
    expect(canvas.getState().doc.subjectTransform.y).toBe(0.5);
  });

  it('moves the background image no further than its edge', () => {
    const canvas = createCanvas({
      mode: 'backgroundImage',
      backgroundImageSize: { width: 200, height: 100 },
    });
    canvas.drag({ x: 10, y: 10 }, { x: 390, y: 390 });
    expect(canvas.getState().doc.background.imageTransform).toEqual({ x: 0.5, y: 0, scale: 1 });
  });

  it('resizes the crop frame by a corner', () => {
    const canvas = createCanvas({ mode: 'crop' });
    canvas.drag({ x: 32, y: 32 }, CENTER);
    expect(getCropRect(canvas.getState().doc.crop, SOURCE_SIZE)).toEqual({
      x: 400,
      y: 400,
      width: 400,
      height: 400,
    });
  });
});

describe('a pinch', () => {
  const onCaption: [typeof CENTER, typeof CENTER] = [
    { x: 170, y: 200 },
    { x: 230, y: 200 },
  ];

  it('moves, scales and rotates the selected layer at once', () => {
    const canvas = createCanvasWithCaption('caption');

    canvas.pinch(onCaption, [
      { x: 40, y: 40 },
      { x: 160, y: 160 },
    ]);

    expect(canvas.getLayer()).toMatchObject({
      x: 0.25,
      y: 0.25,
      scale: expect.closeTo(2 * Math.SQRT2),
      rotation: 45,
    });
  });

  it('is committed once', () => {
    const canvas = createCanvasWithCaption('caption');
    canvas.pinch(onCaption, [
      { x: 100, y: 200 },
      { x: 300, y: 200 },
    ]);
    expect(canvas.getEffects('commitTransform')).toHaveLength(1);
  });

  it('snaps to a right angle', () => {
    const canvas = createCanvasWithCaption('caption');
    canvas.pinch(onCaption, [
      { x: 198, y: 140 },
      { x: 202, y: 260 },
    ]);
    expect(canvas.getLayer().rotation).toBe(90);
  });

  it('on an unselected layer zooms the canvas', () => {
    const canvas = createCanvasWithCaption(null);
    canvas.pinch(onCaption, [
      { x: 140, y: 200 },
      { x: 260, y: 200 },
    ]);
    expect(canvas.getState()).toMatchObject({
      viewport: { zoom: 2 },
      doc: { layers: [{ scale: 1 }] },
    });
  });
});

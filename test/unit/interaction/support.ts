import { DEFAULT_DOC } from '@/core/editDoc';
import type { Point } from '@/core/geometry/types';
import { DEFAULT_VIEWPORT } from '@/core/geometry/viewport';
import { reducePointerEvent } from '@/core/interaction/reducer';
import type {
  InteractionContext,
  InteractionEffect,
  InteractionState,
  PointerEvent,
} from '@/core/interaction/types';
import { getCanvasView } from '@/core/interaction/view';

/** At zoom 1, one dp is two source pixels. */
export const SOURCE_SIZE = { width: 800, height: 800 };
export const CENTER = { x: 200, y: 200 };

/** Sends pointer events to the reducer, and collects its effects. */
export function createCanvas(
  contextOverrides: Partial<InteractionContext>,
  stateOverrides: Partial<InteractionState> = {},
) {
  const context: InteractionContext = {
    mode: 'layers',
    canvasSize: { width: 400, height: 400 },
    sourceSize: SOURCE_SIZE,
    brush: { mode: 'erase', size: 40, softness: 0 },
    selectedLayerId: null,
    layerSizes: {},
    subjectBounds: null,
    backgroundImageSize: null,
    ...contextOverrides,
  };
  let state: InteractionState = {
    doc: DEFAULT_DOC,
    viewport: DEFAULT_VIEWPORT,
    gesture: null,
    ...stateOverrides,
  };
  let timeMs = 0;
  const effects: InteractionEffect[] = [];

  function dispatchEvent(type: PointerEvent['type'], point: Point, id: number) {
    const result = reducePointerEvent(
      state,
      { type, changedPointers: [{ ...point, id }], timeMs },
      context,
    );
    state = result;
    effects.push(...result.effects);
  }

  const canvas = {
    getState: () => state,
    getView: () => getCanvasView(state.doc, state.viewport, context),
    getEffects: <Type extends InteractionEffect['type']>(type: Type) =>
      effects.filter(
        (effect): effect is Extract<InteractionEffect, { type: Type }> => effect.type === type,
      ),
    advanceClock: (durationMs: number) => void (timeMs += durationMs),
    press: (point: Point, id = 0) => dispatchEvent('down', point, id),
    move: (point: Point, id = 0) => dispatchEvent('move', point, id),
    release: (id = 0) => dispatchEvent('up', CENTER, id),
    cancel: () => dispatchEvent('cancel', CENTER, 0),
    tap(point: Point) {
      canvas.press(point);
      canvas.release();
    },
    drag(start: Point, end: Point) {
      canvas.press(start);
      canvas.move(end);
      canvas.release();
    },
    pinch(starts: [Point, Point], ends: [Point, Point]) {
      starts.forEach(canvas.press);
      ends.forEach(canvas.move);
      canvas.release(0);
      canvas.release(1);
    },
  };
  return canvas;
}

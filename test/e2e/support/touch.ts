import type { Locator, Page } from '@playwright/test';

import { getRectCenter } from '@/core/geometry/rect';
import type { Point, Rect } from '@/core/geometry/types';

const DEFAULT_STEP_COUNT = 10;
const REST_DURATION_MS = 120;
const LONG_PRESS_DURATION_MS = 1000;

/** A point in page coordinates, or the center of an element. */
export type TouchTarget = Point | Locator;

export interface PinchOptions {
  scale?: number;
  /** Clockwise. */
  rotationDegrees?: number;
  /** Movement of the midpoint between the two pointers. */
  translation?: Point;
  startDistance?: number;
  stepCount?: number;
}

/** Waits until `locator` is visible and has stopped moving. */
export async function getBounds(locator: Locator): Promise<Rect> {
  await locator.scrollIntoViewIfNeeded();
  return (await locator.boundingBox())!;
}

async function resolvePoint(target: TouchTarget): Promise<Point> {
  return 'x' in target ? target : getRectCenter(await getBounds(target));
}

export async function createTouch(page: Page) {
  const session = await page.context().newCDPSession(page);

  /** A point's index in `points` identifies its pointer. */
  async function dispatchEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: Point[] = [],
  ) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  const press = (...points: Point[]) => dispatchEvent('touchStart', points);
  const move = (...points: Point[]) => dispatchEvent('touchMove', points);
  const release = () => dispatchEvent('touchEnd');

  /** Moves the pressed pointers through `getPoints(progress)`, for `progress` in (0, 1]. */
  async function moveAlong(
    getPoints: (progress: number) => Point[],
    stepCount = DEFAULT_STEP_COUNT,
  ) {
    for (let step = 1; step <= stepCount; step++) await move(...getPoints(step / stepCount));
  }

  /** Chromium treats a fast release as a fling, and then drops the next tap to stop it. */
  async function releaseAtRest() {
    await page.waitForTimeout(REST_DURATION_MS);
    await release();
  }

  /** Queues all events at once, so that a slow frame cannot turn a tap into a long press. */
  async function tapRepeatedly(target: TouchTarget, tapCount: number) {
    const point = await resolvePoint(target);
    await Promise.all(Array.from({ length: tapCount }, () => [press(point), release()]).flat());
  }

  return {
    /** Lists every pressed pointer: call it again with two points to add a second pointer. */
    press,
    move,
    moveAlong,
    release,
    cancel: () => dispatchEvent('touchCancel'),
    tap: (target: TouchTarget) => tapRepeatedly(target, 1),
    doubleTap: (target: TouchTarget) => tapRepeatedly(target, 2),

    async longPress(target: TouchTarget) {
      await press(await resolvePoint(target));
      // The page's own timer fires after the app's, however busy the page is.
      await page.evaluate(
        (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
        LONG_PRESS_DURATION_MS,
      );
      await release();
    },

    async drag(from: TouchTarget, to: TouchTarget, stepCount?: number) {
      const start = await resolvePoint(from);
      const end = await resolvePoint(to);
      await press(start);
      await moveAlong(
        (progress) => [
          { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress },
        ],
        stepCount,
      );
      await releaseAtRest();
    },

    /** Scales, rotates and pans with two pointers that start side by side around `target`. */
    async pinch(target: TouchTarget, options: PinchOptions) {
      const {
        scale = 1,
        rotationDegrees = 0,
        translation = { x: 0, y: 0 },
        startDistance = 60,
      } = options;
      const center = await resolvePoint(target);
      const getPoints = (progress: number) => {
        const radius = (startDistance / 2) * (1 + (scale - 1) * progress);
        const radians = (rotationDegrees * progress * Math.PI) / 180;
        return [-radius, radius].map((offset) => ({
          x: center.x + translation.x * progress + offset * Math.cos(radians),
          y: center.y + translation.y * progress + offset * Math.sin(radians),
        }));
      };
      await press(...getPoints(0));
      await moveAlong(getPoints, options.stepCount);
      await releaseAtRest();
    },
  };
}

export type Touch = Awaited<ReturnType<typeof createTouch>>;

import type { Locator, Page } from '@playwright/test';

import { getRectCenter } from '@/core/geometry/rect';
import type { Point, Rect } from '@/core/geometry/types';

const DEFAULT_STEP_COUNT = 10;
const REST_DURATION_MS = 120;
const LONG_PRESS_DURATION_MS = 1000;

/** A point in page coordinates, or the center of an element. */
export type TouchTarget = Point | Locator;

interface PinchOptions {
  scale: number;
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

  /** Queues both events at once, so that a slow frame cannot turn a tap into a long press. */
  async function tap(target: TouchTarget) {
    const point = await resolvePoint(target);
    await Promise.all([press(point), release()]);
  }

  return {
    /** Lists every pressed pointer: call it again with two points to add a second pointer. */
    press,
    move,
    tap,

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

    /** Scales the distance between two pointers that start side by side around `target`. */
    async pinch(target: TouchTarget, { scale, startDistance = 60, stepCount }: PinchOptions) {
      const center = await resolvePoint(target);
      const getPoints = (progress: number) => {
        const radius = (startDistance / 2) * (1 + (scale - 1) * progress);
        return [-radius, radius].map((offset) => ({ x: center.x + offset, y: center.y }));
      };
      await press(...getPoints(0));
      await moveAlong(getPoints, stepCount);
      await releaseAtRest();
    },
  };
}

export type Touch = Awaited<ReturnType<typeof createTouch>>;

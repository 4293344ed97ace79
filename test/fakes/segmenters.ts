import timers from 'node:timers';

import sharp from 'sharp';

import type { Size } from '@/core/geometry/types';
import { createEllipseAlpha } from '@/dev/shared/ellipseAlpha';
import type { FileStorage } from '@/services/interfaces';
import type { Segmenter } from '@/services/segmentation/types';
import { createGrayPng } from '@/test/support/images';

// Captured at import, so that the delay also elapses under fake timers.
const { setTimeout } = timers;

const SEGMENTATION_DELAY_MS = 5;

export interface FixedMaskSegmenter extends Segmenter {
  /** Produces each mask. Defaults to a centered ellipse. */
  createAlpha: (size: Size) => Uint8Array;
  /** Each request waits for this before it produces its mask. Defaults to a short delay. */
  waitForResult: () => Promise<void>;
  requestCount: number;
}

/** Ignores the abort signal, so a cancelled request still delivers a stale result. */
export function createFixedMaskSegmenter(files: FileStorage): FixedMaskSegmenter {
  const segmenter: FixedMaskSegmenter = {
    createAlpha: createEllipseAlpha,
    waitForResult: () => new Promise((resolve) => setTimeout(resolve, SEGMENTATION_DELAY_MS)),
    requestCount: 0,
    async segment(imagePath) {
      segmenter.requestCount += 1;
      const maskPath = `cache/test-masks/${segmenter.requestCount}.png`;
      const resultDelay = segmenter.waitForResult();
      const { width, height } = await sharp(await files.readBytes(imagePath)).metadata();
      await resultDelay;
      const alpha = segmenter.createAlpha({ width, height });
      const png = await createGrayPng({ width, height }, (x, y) => alpha[y * width + x]);
      await files.writeFile(maskPath, png);
      return maskPath;
    },
    releaseModel: async () => {},
  };
  return segmenter;
}

export function createFailingSegmenter(): Segmenter {
  return {
    segment: (imagePath) => Promise.reject(new Error(`Simulated model error (${imagePath})`)),
    releaseModel: async () => {},
  };
}

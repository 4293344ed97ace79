import type { Sticker } from '@/core/catalog';

import { createCirclePath, createRoundedRectPath, PALETTE } from './shapes';

function createRing(id: string, label: string, stroke: string, path: string): Sticker {
  return { id, label, hasLettering: false, shapes: [{ path, stroke, strokeWidth: 5 }] };
}

export const RING_STICKERS: readonly Sticker[] = [
  createRing('ring', 'Ring', PALETTE.red, createCirclePath(50, 50, 44)),
  createRing(
    'ring-sketched',
    'Sketched ring',
    PALETTE.orange,
    'M72 24C46 16 8 28 6 52C4 74 36 82 60 77C82 73 96 60 94 45C92 28 62 22 34 33',
  ),
  createRing('frame', 'Frame', PALETTE.blue, createRoundedRectPath(88, 66, 10)),
  createRing(
    'focus-corners',
    'Focus corners',
    PALETTE.green,
    'M8 30V16Q8 8 16 8H30M70 8H84Q92 8 92 16V30M92 70V84Q92 92 84 92H70M30 92H16Q8 92 8 84V70',
  ),
  createRing(
    'rays',
    'Rays',
    PALETTE.darkYellow,
    'M50 5V17M50 83V95M5 50H17M83 50H95M18 18L26.5 26.5M82 18L73.5 26.5M18 82L26.5 73.5M82 82L73.5 73.5',
  ),
  createRing('underline', 'Underline', PALETTE.pink, 'M6 46Q48 35 94 39Q54 45 24 59Q50 54 76 57'),
];

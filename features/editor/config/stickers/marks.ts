import type { Sticker, StickerShape } from '@/core/catalog';

import { LETTERING } from './lettering';
import { addBorder, createCirclePath, createRoundedShape, PALETTE } from './shapes';

const DIGIT_PATHS = [
  LETTERING.one,
  LETTERING.two,
  LETTERING.three,
  LETTERING.four,
  LETTERING.five,
  LETTERING.six,
];

function createDisc(id: string, label: string, fill: string, symbol: StickerShape): Sticker {
  const shapes = [...addBorder({ path: createCirclePath(50, 50, 44), fill }), symbol];
  return { id, label, hasLettering: true, shapes };
}

export const MARK_STICKERS: readonly Sticker[] = [
  createDisc('checkmark', 'Tick', PALETTE.green, {
    path: 'M29 52L44 66L71 36',
    stroke: PALETTE.white,
    strokeWidth: 11,
  }),
  createDisc('cross', 'Cross', PALETTE.red, {
    path: 'M34 34L66 66M66 34L34 66',
    stroke: PALETTE.white,
    strokeWidth: 11,
  }),
  createDisc('question', 'Question mark', PALETTE.blue, {
    path: LETTERING.question,
    fill: PALETTE.white,
  }),
  {
    id: 'warning',
    label: 'Warning',
    hasLettering: true,
    shapes: [
      ...addBorder(createRoundedShape('M50 15L88 82H12Z', PALETTE.yellow, 14)),
      { path: LETTERING.exclamation, fill: PALETTE.black },
    ],
  },
  ...DIGIT_PATHS.map((path, index) =>
    createDisc(`number-${index + 1}`, `Number ${index + 1}`, PALETTE.navy, {
      path,
      fill: PALETTE.white,
    }),
  ),
];

import type { Sticker, StickerShape } from '@/core/catalog';

import { addBorder, createRoundedShape, PALETTE } from './shapes';

function createArrow(id: string, label: string, shape: StickerShape): Sticker {
  return { id, label, hasLettering: false, shapes: addBorder(shape) };
}

export const ARROW_STICKERS: readonly Sticker[] = [
  createArrow(
    'arrow-right',
    'Right arrow',
    createRoundedShape('M9 39H56V21L91 50L56 79V61H9Z', PALETTE.red, 6),
  ),
  createArrow(
    'arrow-down',
    'Down arrow',
    createRoundedShape('M39 9V56H21L50 91L79 56H61V9Z', PALETTE.yellow, 6),
  ),
  createArrow('arrow-thin', 'Thin arrow', {
    path: 'M90 50H10M32 29L10 50L32 71',
    stroke: PALETTE.black,
    strokeWidth: 7,
  }),
  createArrow(
    'arrow-curved',
    'Curved arrow',
    createRoundedShape(
      'M8 84C10 50 30 30 62 28V12L92 38L62 64V48C38 47 20 58 8 84Z',
      PALETTE.orange,
    ),
  ),
  createArrow('arrow-loop', 'Looping arrow', {
    path: 'M8 72C30 80 58 68 56 46C54 28 30 30 33 48C37 70 76 62 88 26M71 34L88 25L93 44',
    stroke: PALETTE.purple,
    strokeWidth: 6,
  }),
  createArrow('arrow-double', 'Double arrow', {
    path: 'M9 50H91M26 33L9 50L26 67M74 33L91 50L74 67',
    stroke: PALETTE.blue,
    strokeWidth: 7,
  }),
  createArrow('arrow-rising', 'Rising arrow', {
    path: 'M10 74L38 45L55 62L89 27M66 26H90V50',
    stroke: PALETTE.green,
    strokeWidth: 9,
  }),
  createArrow(
    'pointer',
    'Pointer',
    createRoundedShape('M26 9V77L42 63L54 91L66 86L54 59H76Z', PALETTE.black),
  ),
];

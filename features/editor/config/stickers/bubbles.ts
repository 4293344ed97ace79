import type { Sticker } from '@/core/catalog';

import { LETTERING } from './lettering';
import { addBorder, createCirclePath, createRoundedShape, PALETTE } from './shapes';

const OVAL_BUBBLE_PATH =
  'M50 11C74 11 93 25 93 44C93 63 74 77 50 77Q45 77 40 76Q30 87 15 89Q23 80 23 70C13 64 7 55 7 44C7 25 26 11 50 11Z';
const BOX_BUBBLE_PATH =
  'M19 14H81Q93 14 93 26V60Q93 72 81 72H75V89L56 72H19Q7 72 7 60V26Q7 14 19 14Z';
const THOUGHT_BUBBLE_PATH =
  'M20 26A16 16 0 0 1 46 14A18 18 0 0 1 75 19A16 16 0 0 1 88 45A15 15 0 0 1 67 63A19 19 0 0 1 37 63A14 14 0 0 1 16 52A14 14 0 0 1 20 26Z' +
  createCirclePath(25, 78, 6) +
  createCirclePath(12, 90, 3.5);
const BURST_BUBBLE_PATH =
  'M50 22L62 7L67 25L88 17L82 36L97 44L84 55L93 74L72 71L67 92L52 77L37 92L32 73L10 79L17 60L3 49L18 41L11 21L31 26L36 9Z';
const OUTLINE = { stroke: PALETTE.black, strokeWidth: 3 };

function createEmptyBubble(id: string, label: string, path: string): Sticker {
  return { id, label, hasLettering: false, shapes: [{ path, fill: PALETTE.white, ...OUTLINE }] };
}

export const BUBBLE_STICKERS: readonly Sticker[] = [
  createEmptyBubble('bubble-oval', 'Round speech bubble', OVAL_BUBBLE_PATH),
  createEmptyBubble('bubble-box', 'Square speech bubble', BOX_BUBBLE_PATH),
  createEmptyBubble('bubble-thought', 'Thought bubble', THOUGHT_BUBBLE_PATH),
  {
    id: 'bubble-hi',
    label: 'Hi',
    hasLettering: true,
    shapes: [
      ...addBorder(createRoundedShape(OVAL_BUBBLE_PATH, PALETTE.blue, 2)),
      { path: LETTERING.hi, fill: PALETTE.white },
    ],
  },
  {
    id: 'bubble-wow',
    label: 'Wow',
    hasLettering: true,
    shapes: [
      { path: BURST_BUBBLE_PATH, fill: PALETTE.yellow, ...OUTLINE },
      { path: LETTERING.wow, fill: PALETTE.darkRed },
    ],
  },
  {
    id: 'bubble-thanks',
    label: 'Thank you',
    hasLettering: true,
    shapes: [
      ...addBorder(createRoundedShape(BOX_BUBBLE_PATH, PALETTE.pink, 2)),
      { path: LETTERING.thankYou, fill: PALETTE.white },
    ],
  },
];

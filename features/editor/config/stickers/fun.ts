import type { Sticker, StickerShape } from '@/core/catalog';

import {
  addBorder,
  createCirclePath,
  createRoundedShape,
  createScallopedPath,
  createStarPath,
  PALETTE,
} from './shapes';

function createDrawing(
  id: string,
  label: string,
  silhouette: StickerShape,
  ...details: StickerShape[]
): Sticker {
  return { id, label, hasLettering: false, shapes: [...addBorder(silhouette), ...details] };
}

export const FUN_STICKERS: readonly Sticker[] = [
  createDrawing(
    'heart',
    'Heart',
    createRoundedShape(
      'M50 87C24 69 8 54 8 36C8 13 39 7 50 29C61 7 92 13 92 36C92 54 76 69 50 87Z',
      PALETTE.red,
    ),
    { path: 'M18 36Q19 26 28 25', stroke: PALETTE.white, strokeWidth: 4 },
  ),
  createDrawing(
    'star',
    'Star',
    createRoundedShape(createStarPath(5, 43, 21, 54), PALETTE.yellow, 8),
  ),
  createDrawing(
    'sparkles',
    'Sparkles',
    createRoundedShape(
      'M40 20Q45 49 74 54Q45 59 40 88Q35 59 6 54Q35 49 40 20ZM76 7Q78 22 93 24Q78 26 76 41Q74 26 59 24Q74 22 76 7ZM79 69Q80.5 78.5 90 80Q80.5 81.5 79 91Q77.5 81.5 68 80Q77.5 78.5 79 69Z',
      PALETTE.yellow,
      3,
    ),
  ),
  createDrawing(
    'smiley',
    'Smiley',
    { path: createCirclePath(50, 50, 44), fill: PALETTE.yellow },
    { path: 'M36 35V43M64 35V43', stroke: PALETTE.black, strokeWidth: 8 },
    { path: 'M28 59C36 77 64 77 72 59', stroke: PALETTE.black, strokeWidth: 5 },
  ),
  createDrawing(
    'sunglasses',
    'Sunglasses',
    createRoundedShape(
      'M6 35Q28 31 44 37H56Q72 31 94 35V42L91 44C91 60 84 66 73 66C62 66 56 58 55 44H45C44 58 38 66 27 66C16 66 9 60 9 44L6 42Z',
      PALETTE.black,
      3,
    ),
    {
      path: 'M18 50L26 41M24 54L33 44M64 50L72 41M70 54L79 44',
      stroke: PALETTE.white,
      strokeWidth: 2,
    },
  ),
  createDrawing(
    'crown',
    'Crown',
    createRoundedShape('M18 78L9 30L32 48L50 18L68 48L91 30L82 78Z', PALETTE.yellow, 6),
    createRoundedShape('M17.3 74H82.7L82 78H18Z', PALETTE.darkYellow, 6),
    createRoundedShape('M50 47L56 55L50 63L44 55Z', PALETTE.red, 2),
  ),
  createDrawing(
    'flame',
    'Flame',
    {
      path: 'M48 5C66 16 70 32 68 44Q74 41 76 33C92 56 86 94 50 94C18 94 10 64 24 42Q26 50 31 52C30 32 50 26 48 5Z',
      fill: PALETTE.orange,
    },
    { path: 'M52 50C54 62 66 64 66 75C66 92 35 92 35 75C35 64 48 62 52 50Z', fill: PALETTE.yellow },
  ),
  createDrawing(
    'lightning',
    'Lightning',
    createRoundedShape('M59 7L20 57H46L40 93L80 41H54Z', PALETTE.yellow, 5),
  ),
  createDrawing(
    'flower',
    'Flower',
    { path: createScallopedPath(6, 32, 16), fill: PALETTE.pink },
    {
      path: createCirclePath(50, 50, 14),
      fill: PALETTE.yellow,
      stroke: PALETTE.white,
      strokeWidth: 3,
    },
  ),
  createDrawing('sun', 'Sun', createRoundedShape(createStarPath(12, 44, 31), PALETTE.orange, 3), {
    path: createCirclePath(50, 50, 26),
    fill: PALETTE.yellow,
  }),
  createDrawing(
    'leaf',
    'Leaf',
    createRoundedShape('M18 82C0 44 32 10 89 11C90 68 56 100 18 82Z', PALETTE.green, 3),
    {
      path: 'M22 78L70 30M38 62V42M38 62H58M54 46V32M54 46H68',
      stroke: PALETTE.darkGreen,
      strokeWidth: 3.5,
    },
  ),
  createDrawing(
    'party-hat',
    'Party hat',
    createRoundedShape(`M50 18L79 85Q50 97 21 85Z${createCirclePath(50, 15, 7)}`, PALETTE.purple),
    {
      path:
        createCirclePath(50, 15, 9.2) +
        createCirclePath(47, 46, 4) +
        createCirclePath(58, 62, 5) +
        createCirclePath(39, 73, 5) +
        createCirclePath(62, 81, 4),
      fill: PALETTE.yellow,
    },
  ),
];

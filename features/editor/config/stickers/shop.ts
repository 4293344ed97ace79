import type { Sticker } from '@/core/catalog';

import { LETTERING } from './lettering';
import {
  addBorder,
  createCirclePath,
  createRoundedRectPath,
  createRoundedShape,
  createScallopedPath,
  createStarPath,
  PALETTE,
} from './shapes';

function createDiscountSticker(
  percent: number,
  lettering: string,
  fill: string,
  textColor: string,
): Sticker {
  return {
    id: `discount-${percent}`,
    label: `${percent}% off`,
    hasLettering: true,
    shapes: [
      ...addBorder({ path: createCirclePath(50, 50, 45), fill }),
      { path: lettering, fill: textColor },
    ],
  };
}

export const SHOP_STICKERS: readonly Sticker[] = [
  {
    id: 'sale',
    label: 'Sale',
    hasLettering: true,
    shapes: [
      ...addBorder(createRoundedShape(createStarPath(16, 45, 38), PALETTE.red, 2)),
      { path: LETTERING.sale, fill: PALETTE.white },
    ],
  },
  {
    id: 'new',
    label: 'New',
    hasLettering: true,
    shapes: [
      ...addBorder({ path: createScallopedPath(14, 41, 11), fill: PALETTE.green }),
      { path: createCirclePath(50, 50, 35), stroke: PALETTE.white, strokeWidth: 1.5 },
      { path: LETTERING.new, fill: PALETTE.white },
    ],
  },
  createDiscountSticker(10, LETTERING.tenPercentOff, PALETTE.yellow, PALETTE.black),
  createDiscountSticker(20, LETTERING.twentyPercentOff, PALETTE.black, PALETTE.white),
  createDiscountSticker(50, LETTERING.fiftyPercentOff, PALETTE.red, PALETTE.white),
  {
    id: 'sold',
    label: 'Sold',
    hasLettering: true,
    shapes: [
      { path: createRoundedRectPath(96, 50, 10), fill: PALETTE.white },
      { path: createRoundedRectPath(86, 40, 5), stroke: PALETTE.red, strokeWidth: 4 },
      { path: LETTERING.sold, fill: PALETTE.red },
    ],
  },
  {
    id: 'free-shipping',
    label: 'Free shipping',
    hasLettering: true,
    shapes: [
      ...addBorder({ path: createRoundedRectPath(90, 62, 12), fill: PALETTE.blue }),
      { path: LETTERING.freeShipping, fill: PALETTE.white },
    ],
  },
  {
    id: 'best-seller',
    label: 'Best seller',
    hasLettering: true,
    shapes: [
      ...addBorder(
        createRoundedShape(
          'M32 60L21 88L33 85L40 95L50 69L60 95L67 85L79 88L68 60Z',
          PALETTE.red,
          2,
        ),
        { path: createScallopedPath(16, 33, 8, 41), fill: PALETTE.yellow },
      ),
      { path: createCirclePath(50, 41, 27), fill: PALETTE.navy },
      { path: LETTERING.bestSeller, fill: PALETTE.white },
    ],
  },
  {
    id: 'handmade',
    label: 'Handmade',
    hasLettering: true,
    shapes: [
      ...addBorder({ path: createCirclePath(50, 50, 45), fill: PALETTE.cream }),
      { path: createCirclePath(50, 50, 40), stroke: PALETTE.brown, strokeWidth: 1.5 },
      {
        path: 'M50 33C40 27 41 20 46 20Q49 20 50 23Q51 20 54 20C59 20 60 27 50 33Z',
        fill: PALETTE.red,
      },
      { path: LETTERING.handmade, fill: PALETTE.brown },
    ],
  },
  {
    id: 'limited',
    label: 'Limited',
    hasLettering: true,
    shapes: [
      ...addBorder(
        { path: 'M4 43H24V69H4L10 56ZM96 43H76V69H96L90 56Z', fill: PALETTE.darkPurple },
        createRoundedShape('M14 34H86V60H14Z', PALETTE.purple, 2),
      ),
      { path: LETTERING.limited, fill: PALETTE.white },
    ],
  },
  {
    id: 'price-tag',
    label: 'Price tag',
    hasLettering: true,
    shapes: [
      ...addBorder(createRoundedShape('M9 50L29 26H91V74H29Z', PALETTE.orange, 8)),
      { path: createCirclePath(25, 50, 5), fill: PALETTE.white },
      { path: LETTERING.percent, fill: PALETTE.white },
    ],
  },
];

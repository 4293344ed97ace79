import type { Sticker } from '@/core/catalog';

import { ARROW_STICKERS } from './arrows';
import { BUBBLE_STICKERS } from './bubbles';
import { FUN_STICKERS } from './fun';
import { MARK_STICKERS } from './marks';
import { RING_STICKERS } from './rings';
import { SHOP_STICKERS } from './shop';

export interface StickerGroup {
  id: string;
  label: string;
  /** Drafts store each sticker's `id`, so it never changes. */
  stickers: readonly Sticker[];
}

export const STICKER_GROUPS: readonly StickerGroup[] = [
  { id: 'shop', label: 'Shop', stickers: SHOP_STICKERS },
  { id: 'arrows', label: 'Arrows', stickers: ARROW_STICKERS },
  { id: 'rings', label: 'Rings', stickers: RING_STICKERS },
  { id: 'marks', label: 'Ticks and numbers', stickers: MARK_STICKERS },
  { id: 'bubbles', label: 'Speech', stickers: BUBBLE_STICKERS },
  { id: 'fun', label: 'Fun', stickers: FUN_STICKERS },
];

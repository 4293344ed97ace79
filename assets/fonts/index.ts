import type { FontId } from '@/features/editor/config/fonts';

import alfaSlabOne from './alfa-slab-one.ttf';
import anton from './anton.ttf';
import bangers from './bangers.ttf';
import dmSerifDisplay from './dm-serif-display.ttf';
import lilitaOne from './lilita-one.ttf';
import pacifico from './pacifico.ttf';
import permanentMarker from './permanent-marker.ttf';
import poppins from './poppins.ttf';
import spaceMono from './space-mono.ttf';

export const CAPTION_FONT_ASSETS: Record<FontId, number> = {
  poppins,
  'dm-serif-display': dmSerifDisplay,
  anton,
  pacifico,
  'permanent-marker': permanentMarker,
  'lilita-one': lilitaOne,
  'alfa-slab-one': alfaSlabOne,
  bangers,
  'space-mono': spaceMono,
};

import { useFonts } from 'expo-font';

import { CAPTION_FONT_ASSETS } from '@/assets/fonts';

/** Loads the caption fonts for `Text`. Returns true once each `fontId` is a valid `fontFamily`. */
export function useCaptionFonts(): boolean {
  const [isLoaded] = useFonts(CAPTION_FONT_ASSETS);
  return isLoaded;
}

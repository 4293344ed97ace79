import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';

import { CAPTION_FONT_ASSETS } from '@/assets/fonts';
import type { SkiaApi } from '@/render/skia';

import { createFontProvider } from '../fontProvider';

import { getAssetFileUri } from './bundledAssets';

export async function loadCaptionFonts(skia: SkiaApi): Promise<SkTypefaceFontProvider> {
  const fonts = await Promise.all(
    Object.entries(CAPTION_FONT_ASSETS).map(async ([fontId, assetId]) => ({
      family: fontId,
      // `Skia.Data.fromURI` has no error path, so a failed read would never reject.
      bytes: await new File(await getAssetFileUri(assetId)).bytes(),
    })),
  );
  return createFontProvider(skia, fonts);
}

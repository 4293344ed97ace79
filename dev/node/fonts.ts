import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/render/skia';
import { createFontProvider } from '@/services/fontProvider';

import { CAPTION_FONT_DIRECTORY } from './paths';

export async function loadNodeCaptionFonts(skia: SkiaApi): Promise<SkTypefaceFontProvider> {
  const fileNames = await readdir(CAPTION_FONT_DIRECTORY);
  const fonts = fileNames
    .filter((fileName) => fileName.endsWith('.ttf'))
    .map(async (fileName) => ({
      family: path.parse(fileName).name,
      bytes: await readFile(path.join(CAPTION_FONT_DIRECTORY, fileName)),
    }));
  return createFontProvider(skia, await Promise.all(fonts));
}

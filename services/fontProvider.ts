import type { SkTypeface, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/render/skia';

export interface FontFile {
  family: string;
  bytes: Uint8Array;
}

export function createTypeface(skia: SkiaApi, { family, bytes }: FontFile): SkTypeface {
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
  if (typeface === null) throw new Error(`MakeFreeTypeFaceFromData failed (family ${family})`);
  return typeface;
}

export function createFontProvider(skia: SkiaApi, fonts: FontFile[]): SkTypefaceFontProvider {
  const provider = skia.TypefaceFontProvider.Make();
  for (const font of fonts) provider.registerFont(createTypeface(skia, font), font.family);
  return provider;
}

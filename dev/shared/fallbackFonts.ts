import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/render/skia';

import { createTypeface } from '@/services/fontProvider';

/** Receives a path relative to `node_modules`. */
export type ReadFallbackFont = (modulePath: string) => Uint8Array;

/** In priority order. `modulePath` is also the family name. */
export const FALLBACK_FONTS = [
  {
    characters: /\p{Extended_Pictographic}|\p{Regional_Indicator}/u,
    modulePath: 'twemoji-colr-font/twemoji.woff2',
  },
  {
    characters: /\p{Script_Extensions=Arabic}/u,
    modulePath: '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2',
  },
  {
    characters: /\p{Script_Extensions=Hebrew}/u,
    modulePath: '@fontsource/noto-sans-hebrew/files/noto-sans-hebrew-hebrew-400-normal.woff2',
  },
  {
    characters: /\P{ASCII}/u,
    modulePath: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  },
  {
    characters: /[\u3000-\u9fff\uff00-\uffef]/,
    modulePath: '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2',
  },
  {
    characters: /\p{Script=Hangul}/u,
    modulePath: '@fontsource/gowun-dodum/files/gowun-dodum-korean-400-normal.woff2',
  },
];

/**
 * Replaces the system fonts that a phone falls back to. A font is parsed only when a paragraph
 * first contains one of its `characters`.
 */
export function installFallbackFonts(skia: SkiaApi, readFont: ReadFallbackFont): void {
  const createBuilder = skia.ParagraphBuilder.Make.bind(skia.ParagraphBuilder);
  const fallbackFamilies = FALLBACK_FONTS.map((font) => font.modulePath);
  const familiesByProvider = new WeakMap<SkTypefaceFontProvider, Set<string>>();

  function registerFontsForText(provider: SkTypefaceFontProvider, text: string): void {
    const registeredFamilies = familiesByProvider.get(provider) ?? new Set();
    familiesByProvider.set(provider, registeredFamilies);
    for (const { characters, modulePath: family } of FALLBACK_FONTS) {
      if (registeredFamilies.has(family) || !characters.test(text)) continue;
      provider.registerFont(createTypeface(skia, { family, bytes: readFont(family) }), family);
      registeredFamilies.add(family);
    }
  }

  skia.ParagraphBuilder.Make = (paragraphStyle, provider = skia.TypefaceFontProvider.Make()) => {
    const builder = createBuilder(paragraphStyle, provider);
    const { addText, pushStyle } = builder;
    builder.pushStyle = (textStyle, ...paints) => {
      const fontFamilies = [...(textStyle.fontFamilies ?? []), ...fallbackFamilies];
      return pushStyle.call(builder, { ...textStyle, fontFamilies }, ...paints);
    };
    builder.addText = (text) => {
      registerFontsForText(provider, text);
      return addText.call(builder, text);
    };
    return builder;
  };
}

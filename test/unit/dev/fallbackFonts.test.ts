import { describe, expect, it } from 'vitest';

import { loadNodeCaptionFonts } from '@/dev/node/fonts';
import { loadNodeSkia } from '@/dev/node/skia';
import { renderRasterImage } from '@/render/image';
import { getMaxDifference, readSkiaImage } from '@/test/support/images';

const skia = await loadNodeSkia();

function renderText(provider, text) {
  const paragraph = skia.ParagraphBuilder.Make({}, provider)
    .pushStyle({ fontFamilies: ['anton'], fontSize: 32, color: skia.Color('black') })
    .addText(text)
    .build();
  paragraph.layout(64);
  const image = renderRasterImage(skia, { width: 64, height: 64 }, (canvas) =>
    paragraph.paint(canvas, 0, 0),
  );
  return readSkiaImage(image).data;
}

describe('fallback fonts', () => {
  it.each([
    ['emoji', '😀', '🎉'],
    ['Arabic', 'م', 'س'],
    ['Hebrew', 'ש', 'ל'],
    ['currency', '₪', '₴'],
    ['Cyrillic', 'Ж', 'Я'],
    ['Chinese', '你', '好'],
    ['Japanese', 'こ', 'カ'],
    ['Korean', '안', '녕'],
  ])('draw two %s characters as different glyphs, not as boxes', async (_name, first, second) => {
    const provider = await loadNodeCaptionFonts(skia);

    expect(
      getMaxDifference(renderText(provider, first), renderText(provider, second)),
    ).toBeGreaterThan(128);
  });

  it('are not loaded for ASCII text', async () => {
    const provider = await loadNodeCaptionFonts(skia);
    const expectedFamilyCount = provider.countFamilies();

    renderText(provider, '50% #1');

    expect(provider.countFamilies()).toBe(expectedFamilyCount);
  });
});

'worklet';

import type { SkCanvas, SkPaint, SkParagraph } from '@shopify/react-native-skia';

import type { Layer } from '@/core/editDoc';
import { getLayerContentRect } from '@/core/geometry/layer';
import type { Size } from '@/core/geometry/types';

import { runInDisposalScope } from '../disposal';
import { PaintStyle, StrokeJoin, TextAlign, TextDirection, type SkiaApi } from '../skia';
import type { SceneResources } from './types';

// Lengths are in layer units.
const FONT_SIZE = 110;
const WRAP_WIDTH = 880;
const UNBOUNDED_WIDTH = 1_000_000;
/** Skia rounds a layout width down, which would wrap a line of exactly that width. */
const ROUNDING_MARGIN = 2;
const HORIZONTAL_PADDING = 40;
const VERTICAL_PADDING = 16;
const PLATE_RADIUS = 28;
const OUTLINE_STROKE_WIDTH = 18;

const TEXT_ALIGNMENTS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };

/** Matches text whose first letter is in a right-to-left script, such as Hebrew or Arabic. */
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

/** Returns a paragraph as wide as its longest line. Lines wrap between words only. */
function layOutCaption(
  skia: SkiaApi,
  resources: SceneResources,
  layer: Layer,
  paint: SkPaint,
): SkParagraph {
  const text = layer.text ?? '';
  const isRightToLeft = RIGHT_TO_LEFT_PATTERN.test(text);
  const paragraphStyle = {
    textAlign: TEXT_ALIGNMENTS[layer.align ?? 'center'],
    textDirection: isRightToLeft ? TextDirection.RTL : TextDirection.LTR,
    disableHinting: true,
    replaceTabCharacters: true,
  };
  const builder = skia.ParagraphBuilder.Make(paragraphStyle, resources.fontProvider);
  builder.pushStyle({ fontFamilies: [layer.fontId ?? ''], fontSize: FONT_SIZE }, paint);
  builder.addText(text);
  const paragraph = builder.build();
  builder.dispose();

  // `getMinIntrinsicWidth` is the longest word only after a layout that breaks no word.
  paragraph.layout(UNBOUNDED_WIDTH);
  paragraph.layout(Math.max(WRAP_WIDTH, paragraph.getMinIntrinsicWidth() + ROUNDING_MARGIN));
  paragraph.layout(paragraph.getLongestLine() + ROUNDING_MARGIN);
  return paragraph;
}

function getPaddedSize(paragraph: SkParagraph): Size {
  return {
    width: paragraph.getMaxWidth() + 2 * HORIZONTAL_PADDING,
    height: paragraph.getHeight() + 2 * VERTICAL_PADDING,
  };
}

function paintCentered(canvas: SkCanvas, paragraph: SkParagraph): void {
  paragraph.paint(canvas, -paragraph.getMaxWidth() / 2, -paragraph.getHeight() / 2);
}

export function measureCaption(skia: SkiaApi, resources: SceneResources, layer: Layer): Size {
  return runInDisposalScope((disposeLater) => {
    const paint = disposeLater(skia.Paint());
    return getPaddedSize(disposeLater(layOutCaption(skia, resources, layer, paint)));
  });
}

/** Draws the plate, the outline and the text in layer space. */
export function drawCaption(
  skia: SkiaApi,
  canvas: SkCanvas,
  resources: SceneResources,
  layer: Layer,
): void {
  runInDisposalScope((disposeLater) => {
    const paint = disposeLater(skia.Paint());
    paint.setColor(skia.Color(layer.color ?? 'black'));
    const filledText = disposeLater(layOutCaption(skia, resources, layer, paint));

    if (layer.plateColor !== null) {
      const rect = getLayerContentRect(getPaddedSize(filledText));
      paint.setColor(skia.Color(layer.plateColor));
      canvas.drawRRect({ rect, rx: PLATE_RADIUS, ry: PLATE_RADIUS }, paint);
    }
    if (layer.outlineColor !== null) {
      paint.setColor(skia.Color(layer.outlineColor));
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(OUTLINE_STROKE_WIDTH);
      paint.setStrokeJoin(StrokeJoin.Round);
      paintCentered(canvas, disposeLater(layOutCaption(skia, resources, layer, paint)));
    }
    paintCentered(canvas, filledText);
  });
}

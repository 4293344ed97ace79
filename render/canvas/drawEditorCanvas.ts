'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import {
  composeMatrices,
  createScaleMatrix,
  createTranslationMatrix,
  getMatrixScale,
} from '@/core/geometry/matrix';
import { createCenteredRect, createRectFromSize } from '@/core/geometry/rect';
import { getOutputSize, getSourceToOutputMatrix } from '@/core/geometry/scene';
import type { Matrix, Point } from '@/core/geometry/types';
import { getOutputToScreenMatrix, type CanvasView } from '@/core/geometry/viewport';
import { getLoupeCenter, LOUPE_MAGNIFICATION, LOUPE_RADIUS } from '@/core/interaction/brush';

import { runInDisposalScope } from '../disposal';
import { drawImageInRect, drawTransformed } from '../image';
import { drawScene } from '../scene/drawScene';
import type { SceneImages, SceneResources } from '../scene/types';
import { BlendMode, ClipOp, type SkiaApi } from '../skia';

export interface EditorFrame {
  view: CanvasView;
  images: SceneImages;
  resources: SceneResources;
  /** Physical pixels per dp. */
  pixelRatio: number;
  surroundColor: string;
  /** Opacity of the unedited photo over the scene: low while restoring, 1 while comparing. */
  originalOpacity: number;
  /** The screen point that the loupe magnifies. */
  loupeTarget: Point | null;
}

function drawOriginal(skia: SkiaApi, canvas: SkCanvas, frame: EditorFrame): void {
  const { subject, subjectDetail, sourceSize } = frame.images;
  runInDisposalScope((disposeLater) => {
    const paint = disposeLater(skia.Paint());
    paint.setAlphaf(frame.originalOpacity);
    canvas.saveLayer(paint);
    drawTransformed(canvas, getSourceToOutputMatrix(frame.view.doc, sourceSize), () => {
      drawImageInRect(canvas, subject.source, subject.sourceRect, null);
      if (subjectDetail !== null)
        drawImageInRect(canvas, subjectDetail.source, subjectDetail.sourceRect, null);
    });
    canvas.restore();
  });
}

/** The output stays transparent where the scene is, so the views under the canvas show through. */
function drawOutput(
  skia: SkiaApi,
  canvas: SkCanvas,
  frame: EditorFrame,
  outputToScreen: Matrix,
): void {
  const { view, images, resources } = frame;
  canvas.drawColor(skia.Color(frame.surroundColor), BlendMode.Src);
  drawTransformed(canvas, outputToScreen, () => {
    canvas.clipRect(
      createRectFromSize(getOutputSize(view.doc, view.sourceSize)),
      ClipOp.Intersect,
      false,
    );
    canvas.drawColor(skia.Color('transparent'), BlendMode.Src);
    drawScene(
      skia,
      canvas,
      { doc: view.doc, images, resources },
      {
        pixelScale: getMatrixScale(outputToScreen) * frame.pixelRatio,
        sampling: 'mipmapped',
        // The gradient view cannot be magnified, so the scene draws the gradient while a loupe shows.
        includesGradient: frame.loupeTarget !== null,
      },
    );
    if (frame.originalOpacity > 0) drawOriginal(skia, canvas, frame);
  });
}

function drawLoupe(skia: SkiaApi, canvas: SkCanvas, frame: EditorFrame, target: Point): void {
  const center = getLoupeCenter(target, frame.view.canvasSize);
  const outputToLoupe = composeMatrices(
    getOutputToScreenMatrix(frame.view),
    createTranslationMatrix(-target.x, -target.y),
    createScaleMatrix(LOUPE_MAGNIFICATION, LOUPE_MAGNIFICATION),
    createTranslationMatrix(center.x, center.y),
  );
  const rect = createCenteredRect(center, { width: 2 * LOUPE_RADIUS, height: 2 * LOUPE_RADIUS });
  canvas.save();
  canvas.clipRRect({ rect, rx: LOUPE_RADIUS, ry: LOUPE_RADIUS }, ClipOp.Intersect, true);
  drawOutput(skia, canvas, frame, outputToLoupe);
  canvas.restore();
}

/** Draws one frame of the editor's canvas in screen space. */
export function drawEditorCanvas(skia: SkiaApi, canvas: SkCanvas, frame: EditorFrame): void {
  drawOutput(skia, canvas, frame, getOutputToScreenMatrix(frame.view));
  if (frame.loupeTarget !== null) drawLoupe(skia, canvas, frame, frame.loupeTarget);
}

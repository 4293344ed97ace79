import { updateBackground, type EditDoc } from '../editDoc';
import { fitSubject, type Composition } from '../framing';
import { snapSizeToRatio } from '../geometry/crop';
import { getLongEdge, limitLongEdge } from '../geometry/rect';
import { getOutputSize } from '../geometry/scene';
import type { Size } from '../geometry/types';
import type { CustomExportTarget, ExportPlan, ExportPreset, ExportTarget } from './types';

const WHITE = '#FFFFFF';
const STICKER_OUTLINE_WIDTH = 45;

export function supportsJpeg(doc: EditDoc): boolean {
  return doc.background.kind !== 'none';
}

export function createCustomPlan(
  doc: EditDoc,
  sourceSize: Size,
  { format, maxLongEdge }: CustomExportTarget,
): ExportPlan {
  return {
    doc,
    size: limitLongEdge(getOutputSize(doc, sourceSize), maxLongEdge ?? Infinity),
    format: supportsJpeg(doc) ? format : 'png',
    maxFileSizeBytes: null,
  };
}

function applyPresetBackground(doc: EditDoc, preset: ExportPreset): EditDoc {
  if (preset.background === 'sticker') {
    const width = doc.outline.isEnabled ? doc.outline.width : STICKER_OUTLINE_WIDTH;
    return {
      ...updateBackground(doc, { kind: 'none' }),
      outline: { isEnabled: true, color: WHITE, width },
    };
  }
  const isWhite =
    preset.background === 'white' || (preset.background === 'opaque' && !supportsJpeg(doc));
  return isWhite ? updateBackground(doc, { kind: 'color', color: WHITE }) : doc;
}

function createPresetPlan(composition: Composition, preset: ExportPreset): ExportPlan {
  const { sourceSize } = composition;
  const { ratio, fill, anchorsCroppedSubject, maxFileSizeBytes } = preset;
  const doc = fitSubject(
    { ...composition, doc: applyPresetBackground(composition.doc, preset) },
    { aspectRatio: preset.size, ratio, fill, anchorsCroppedSubject },
  );
  // At this length one output pixel is one pixel of the subject, even if Fit downscaled it.
  const unscaledLongEdge = getLongEdge(getOutputSize(doc, sourceSize)) / doc.subjectTransform.scale;
  const maxSize = limitLongEdge(preset.size, Math.min(unscaledLongEdge, getLongEdge(sourceSize)));
  const size = snapSizeToRatio(maxSize, ratio, maxSize);
  return { doc, size, format: supportsJpeg(doc) ? 'jpeg' : 'png', maxFileSizeBytes };
}

export function createExportPlan(composition: Composition, target: ExportTarget): ExportPlan {
  return target.kind === 'custom'
    ? createCustomPlan(composition.doc, composition.sourceSize, target)
    : createPresetPlan(composition, target.preset);
}

import {
  DEFAULT_DOC,
  updateBackground,
  type Background,
  type EditDoc,
  type Layer,
} from '@/core/editDoc';
import type { ExportTarget } from '@/core/export/types';
import { appendLayer, createTextLayer } from '@/core/layers';
import { DEFAULT_CAPTION_STYLE } from '@/features/editor/config/captionStyle';
import { SCENE_CATALOG } from '@/features/editor/config/sceneCatalog';
import { createAppServices } from '@/services/appServices';
import type { DraftContent } from '@/services/editor/types';
import { exportImage } from '@/services/export/exportImage';
import { createFixedMaskSegmenter } from '@/test/fakes/segmenters';
import { createTestServices } from '@/test/fakes/services';
import { createSkiaImage, decodeRgbaImage, type Rgba } from '@/test/support/images';

import { createDisk, createTestMask } from '../mask/support';

export const SOURCE_SIZE = { width: 240, height: 180 };
export const CENTER = { x: 120, y: 90 };
export const CORNER = { x: 0, y: 0 };
export const SUBJECT_RADIUS = 50;
export const SUBJECT_COLOR: Rgba = [180, 100, 60, 255];
export const PNG_TARGET: ExportTarget = { kind: 'custom', format: 'png', maxLongEdge: null };

export async function createExportServices() {
  const testServices = await createTestServices();
  const segmenter = createFixedMaskSegmenter(testServices.files);
  return { ...createAppServices(testServices, segmenter, SCENE_CATALOG), ...testServices };
}

export const services = await createExportServices();

/** A disk of `SUBJECT_COLOR` at `CENTER`. */
export const DISK_CONTENT: DraftContent = {
  title: 'Disk',
  doc: DEFAULT_DOC,
  source: createSkiaImage(services.skia, SOURCE_SIZE, SUBJECT_COLOR),
  mask: createTestMask(SOURCE_SIZE, (x, y) => 255 * createDisk(CENTER, SUBJECT_RADIUS)(x, y)),
  backgroundImage: null,
};

/** Exports `DISK_CONTENT` with the given changes, and decodes the file. */
export async function exportPixels(
  doc: Partial<EditDoc>,
  content: Partial<DraftContent> = {},
  target: ExportTarget = PNG_TARGET,
) {
  const { path, format } = await exportImage(
    services,
    { ...DISK_CONTENT, ...content, doc: { ...DEFAULT_DOC, ...doc } },
    target,
  );
  const bytes = await services.files.readBytes(path);
  return { ...(await decodeRgbaImage(bytes)), bytes, format };
}

export function createBackground(changes: Partial<Background>) {
  return updateBackground(DEFAULT_DOC, changes).background;
}

export function createCaptionDoc(changes: Partial<Layer>) {
  const style = { ...DEFAULT_CAPTION_STYLE, color: '#0000FF', outlineColor: null };
  const layer = createTextLayer(DEFAULT_DOC, SOURCE_SIZE, {
    ...style,
    id: 'caption',
    text: 'Sale',
  });
  return appendLayer(DEFAULT_DOC, { ...layer, ...changes });
}

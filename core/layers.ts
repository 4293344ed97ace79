'worklet';

import type { EditDoc, Layer } from './editDoc';
import { isMirrored } from './geometry/orientation';
import { getRectCenter } from './geometry/rect';
import { normalizeDegrees } from './geometry/scalar';
import { getCropRect } from './geometry/scene';
import type { Size } from './geometry/types';

/** Offset of a duplicate from its original, as a fraction of the crop. */
const DUPLICATE_OFFSET = 0.05;

export type TextLayerContent = Pick<
  Layer,
  'id' | 'text' | 'fontId' | 'color' | 'align' | 'outlineColor' | 'plateColor' | 'isBehindSubject'
>;

export interface StickerLayerContent {
  id: string;
  stickerId: string;
  hasLettering: boolean;
}

export function findLayer(doc: EditDoc, layerId: string | null): Layer | undefined {
  return doc.layers.find((layer) => layer.id === layerId);
}

/** Returns the layers back to front. Those behind the subject come first. */
export function sortLayersByDrawOrder(layers: readonly Layer[]): Layer[] {
  return [...layers].sort(
    (first, second) =>
      Number(second.isBehindSubject) - Number(first.isBehindSubject) || first.z - second.z,
  );
}

function getFrontZ(doc: EditDoc): number {
  return doc.layers.reduce((frontZ, layer) => Math.max(frontZ, layer.z), -1);
}

/** Returns a layer without content: centered in the crop, sized to it, unrotated on screen. */
function createLayer(doc: EditDoc, sourceSize: Size, id: string, type: Layer['type']): Layer {
  const cropRect = getCropRect(doc.crop, sourceSize);
  const cropCenter = getRectCenter(cropRect);
  return {
    id,
    type,
    x: cropCenter.x / sourceSize.width,
    y: cropCenter.y / sourceSize.height,
    scale:
      Math.min(cropRect.width, cropRect.height) / Math.min(sourceSize.width, sourceSize.height),
    rotation: normalizeDegrees(-doc.rotation),
    z: getFrontZ(doc) + 1,
    text: null,
    fontId: null,
    color: null,
    align: null,
    stickerId: null,
    isMirrored: false,
    outlineColor: null,
    plateColor: null,
    isBehindSubject: false,
  };
}

function appendLayer(doc: EditDoc, layer: Layer): EditDoc {
  return { ...doc, layers: [...doc.layers, layer] };
}

export function addTextLayer(doc: EditDoc, sourceSize: Size, content: TextLayerContent): EditDoc {
  return appendLayer(doc, { ...createLayer(doc, sourceSize, content.id, 'text'), ...content });
}

export function addStickerLayer(
  doc: EditDoc,
  sourceSize: Size,
  { id, stickerId, hasLettering }: StickerLayerContent,
): EditDoc {
  const layer = { ...createLayer(doc, sourceSize, id, 'sticker'), stickerId };
  if (hasLettering) return appendLayer(doc, layer);
  // Cancels the current flips. A vertical flip equals a horizontal one rotated by 180 degrees.
  const rotation = normalizeDegrees(layer.rotation + (doc.flipV ? 180 : 0));
  return appendLayer(doc, { ...layer, rotation, isMirrored: isMirrored(doc) });
}

export function updateLayer(doc: EditDoc, layerId: string, changes: Partial<Layer>): EditDoc {
  const layers = doc.layers.map((layer) =>
    layer.id === layerId ? { ...layer, ...changes } : layer,
  );
  return { ...doc, layers };
}

export function deleteLayer(doc: EditDoc, layerId: string): EditDoc {
  return { ...doc, layers: doc.layers.filter((layer) => layer.id !== layerId) };
}

/** Offsets the duplicate toward the center of the crop, so it stays inside the output. */
export function duplicateLayer(doc: EditDoc, layerId: string, duplicateId: string): EditDoc {
  const layer = findLayer(doc, layerId);
  if (layer === undefined) return doc;
  const { x, y, w, h } = doc.crop ?? { x: 0, y: 0, w: 1, h: 1 };
  return appendLayer(doc, {
    ...layer,
    id: duplicateId,
    x: layer.x + (layer.x > x + w / 2 ? -w : w) * DUPLICATE_OFFSET,
    y: layer.y + (layer.y > y + h / 2 ? -h : h) * DUPLICATE_OFFSET,
    z: getFrontZ(doc) + 1,
  });
}

/** Moves the layer in front of the subject and of every other layer. */
export function bringLayerToFront(doc: EditDoc, layerId: string): EditDoc {
  const frontZ = getFrontZ(doc);
  const z = findLayer(doc, layerId)?.z === frontZ ? frontZ : frontZ + 1;
  return updateLayer(doc, layerId, { z, isBehindSubject: false });
}

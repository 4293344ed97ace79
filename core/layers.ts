'worklet';

import type { EditDoc, Layer } from './editDoc';
import { reorientLayer } from './geometry/layer';
import { IDENTITY_ORIENTATION } from './geometry/orientation';
import { normalizePoint } from './geometry/point';
import { getRectCenter, getShortEdge } from './geometry/rect';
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

export function appendLayer(doc: EditDoc, layer: Layer): EditDoc {
  return { ...doc, layers: [...doc.layers, layer] };
}

/** Returns a layer that is centered in the crop, sized to it and unrotated on screen. */
function createLayer(
  doc: EditDoc,
  sourceSize: Size,
  content: Pick<Layer, 'id' | 'type' | 'hasLettering'> & Partial<Layer>,
): Layer {
  const cropRect = getCropRect(doc.crop, sourceSize);
  const layer: Layer = {
    ...normalizePoint(getRectCenter(cropRect), sourceSize),
    scale: getShortEdge(cropRect) / getShortEdge(sourceSize),
    rotation: 0,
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
    ...content,
  };
  return reorientLayer(layer, IDENTITY_ORIENTATION, doc);
}

export function createTextLayer(doc: EditDoc, sourceSize: Size, content: TextLayerContent): Layer {
  return createLayer(doc, sourceSize, { ...content, type: 'text', hasLettering: true });
}

export function addStickerLayer(
  doc: EditDoc,
  sourceSize: Size,
  content: StickerLayerContent,
): EditDoc {
  return appendLayer(doc, createLayer(doc, sourceSize, { ...content, type: 'sticker' }));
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

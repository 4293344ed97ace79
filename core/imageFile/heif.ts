import type { Size } from '../geometry/types';

import { createDataView, decodeAscii, encodeAscii, findSequence } from './bytes';
import type { ByteSource, HeaderParser, ImageFileType } from './types';

interface Box {
  type: string;
  offset: number;
  byteLength: number;
}

const BOX_HEADER_BYTES = 8;
const MAX_METADATA_BYTES = 4 * 1024 * 1024;
const ALPHA_PLANE_TYPES = [
  'urn:mpeg:hevc:2015:auxid:1',
  'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha',
];

async function readBoxHeader(source: ByteSource, offset: number): Promise<Box> {
  const bytes = await source.readRange(offset, 2 * BOX_HEADER_BYTES);
  const view = createDataView(bytes);
  let byteLength = view.getUint32(0);
  // A length of 0 means "to the end of the file", and 1 that a 64-bit length follows the type.
  if (byteLength === 0) byteLength = source.byteLength - offset;
  else if (byteLength === 1) byteLength = view.getUint32(8) * 2 ** 32 + view.getUint32(12);
  return { type: decodeAscii(bytes, 4, 4), offset, byteLength };
}

async function listTopLevelBoxes(source: ByteSource): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= source.byteLength) {
    const box = await readBoxHeader(source, offset);
    if (box.byteLength < BOX_HEADER_BYTES) break;
    boxes.push(box);
    offset += box.byteLength;
  }
  return boxes;
}

function readBox(source: ByteSource, boxes: Box[], type: string): Promise<Uint8Array> {
  const box = boxes.find((candidate) => candidate.type === type);
  if (box === undefined) throw new Error(`The HEIF container has no ${type} box`);
  return source.readRange(box.offset, Math.min(box.byteLength, MAX_METADATA_BYTES));
}

/** Tiles, thumbnails and gain maps have `ispe` boxes too; the primary image has the largest. */
function findLargestImageSize(metadata: Uint8Array): Size {
  const view = createDataView(metadata);
  const boxSignature = encodeAscii('ispe\0\0\0\0');
  let largest = { width: 0, height: 0 };
  let offset = findSequence(metadata, boxSignature);
  while (offset !== -1) {
    const size = { width: view.getUint32(offset + 8), height: view.getUint32(offset + 12) };
    if (size.width * size.height > largest.width * largest.height) largest = size;
    offset = findSequence(metadata, boxSignature, offset + 1);
  }
  return largest;
}

function containsText(bytes: Uint8Array, text: string): boolean {
  return findSequence(bytes, encodeAscii(text)) !== -1;
}

function getFileType(brands: Uint8Array, metadata: Uint8Array): ImageFileType {
  if (containsText(brands, 'avif') || containsText(brands, 'avis')) return 'avif';
  const hasAlpha = ALPHA_PLANE_TYPES.some((planeType) => containsText(metadata, planeType));
  return hasAlpha ? 'heicWithAlpha' : 'heic';
}

export const HEIF_PARSER: HeaderParser = {
  matchesSignature: (firstBytes) => decodeAscii(firstBytes, 4, 4) === 'ftyp',

  async parseHeader(source) {
    const boxes = await listTopLevelBoxes(source);
    const metadata = await readBox(source, boxes, 'meta');
    const dataBoxes = boxes.filter((box) => box.type === 'meta' || box.type === 'mdat');
    return {
      type: getFileType(await readBox(source, boxes, 'ftyp'), metadata),
      size: findLargestImageSize(metadata),
      isComplete: async () =>
        dataBoxes.some((box) => box.type === 'mdat') &&
        dataBoxes.every((box) => box.offset + box.byteLength <= source.byteLength),
    };
  },
};

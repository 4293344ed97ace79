import type { Size } from '../geometry/types';

import { containsEndMarker, encodeAscii, readDataView } from './bytes';
import type { ByteSource, HeaderParser } from './types';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive frames, with Huffman or arithmetic coding. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc9, 0xca];
/** Decoders skip stray bytes between segments, and some cameras write them. */
const MAX_PADDING_BYTES = 4096;
/** Ends the data that Samsung phones append. Their panoramas omit `END_OF_IMAGE` before it. */
const SAMSUNG_TRAILER_SIGNATURE = encodeAscii('SEFT');

async function findMarkerOffset(source: ByteSource, startOffset: number): Promise<number> {
  const bytes = await source.readRange(startOffset, MAX_PADDING_BYTES);
  const index = bytes.findIndex(
    (byte, byteIndex) =>
      byte === MARKER_PREFIX && ![0, MARKER_PREFIX].includes(bytes[byteIndex + 1]),
  );
  if (index === -1) throw new Error(`No JPEG marker follows offset ${startOffset}`);
  return startOffset + index;
}

async function isScanComplete(source: ByteSource, scanOffset: number): Promise<boolean> {
  // Scan data never contains the end marker and the EXIF thumbnail precedes the scan. Any match
  // is therefore the image's own end, or lies in a gain map or video that follows it.
  if (await containsEndMarker(source, [MARKER_PREFIX, END_OF_IMAGE], scanOffset)) return true;
  const signatureOffset = source.byteLength - SAMSUNG_TRAILER_SIGNATURE.length;
  return containsEndMarker(source, SAMSUNG_TRAILER_SIGNATURE, signatureOffset);
}

export const JPEG_PARSER: HeaderParser = {
  matchesSignature: (firstBytes) =>
    firstBytes[0] === MARKER_PREFIX && firstBytes[1] === START_OF_IMAGE,

  async parseHeader(source) {
    let size: Size | undefined;
    let offset = 2;
    let marker: number;
    do {
      offset = await findMarkerOffset(source, offset);
      const segment = await readDataView(source, offset, 9);
      marker = segment.getUint8(1);
      if (START_OF_FRAME_MARKERS.includes(marker)) {
        size = { width: segment.getUint16(7), height: segment.getUint16(5) };
      }
      offset += 2 + segment.getUint16(2);
    } while (marker !== START_OF_SCAN);
    if (size === undefined) throw new Error(`No JPEG frame header precedes offset ${offset}`);

    return { type: 'jpeg', size, isComplete: () => isScanComplete(source, offset) };
  },
};

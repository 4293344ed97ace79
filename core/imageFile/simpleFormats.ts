import { BMP } from 'image-size/types/bmp';
import { PNG } from 'image-size/types/png';
import { TIFF } from 'image-size/types/tiff';
import { WEBP } from 'image-size/types/webp';

import { containsEndMarker, createDataView, decodeAscii } from './bytes';
import { PNG_END_MARKER } from './pngEndMarker';
import type { HeaderParser } from './types';

const RIFF_HEADER_BYTES = 8;
const TIFF_HEADER_BYTES = 8;
/** Entries are sorted by tag, so width and height are among the first few. */
const TIFF_DIRECTORY_PREFIX_BYTES = 96;

export const PNG_PARSER: HeaderParser = {
  matchesSignature: PNG.validate,
  parseHeader: async (source, firstBytes) => ({
    type: 'png',
    size: PNG.calculate(firstBytes),
    isComplete: () => containsEndMarker(source, PNG_END_MARKER, 0),
  }),
};

export const WEBP_PARSER: HeaderParser = {
  matchesSignature: WEBP.validate,
  async parseHeader(source, firstBytes) {
    const declaredBytes = RIFF_HEADER_BYTES + createDataView(firstBytes).getUint32(4, true);
    return {
      type: 'webp',
      size: WEBP.calculate(firstBytes),
      isComplete: async () => declaredBytes <= source.byteLength,
    };
  },
};

export const BMP_PARSER: HeaderParser = {
  // Text can also start with "BM", but lacks the zero high bytes of the info header's length.
  matchesSignature: (firstBytes) =>
    BMP.validate(firstBytes) && decodeAscii(firstBytes, 15, 3) === '\0\0\0',
  async parseHeader(source, firstBytes) {
    const declaredBytes = createDataView(firstBytes).getUint32(2, true);
    return {
      type: 'bmp',
      size: BMP.calculate(firstBytes),
      isComplete: async () => declaredBytes <= source.byteLength,
    };
  },
};

/** Also matches DNG. TIFF has no length field or end marker, so the decoder detects truncation. */
export const TIFF_PARSER: HeaderParser = {
  matchesSignature: TIFF.validate,
  async parseHeader(source, firstBytes) {
    const isLittleEndian = decodeAscii(firstBytes, 0, 2) === 'II';
    const directoryOffset = createDataView(firstBytes).getUint32(4, isLittleEndian);
    // The directory often follows the pixels. Relocating it avoids reading them.
    const relocatedHeader = Uint8Array.of(
      ...firstBytes.subarray(0, TIFF_HEADER_BYTES),
      ...(await source.readRange(directoryOffset, TIFF_DIRECTORY_PREFIX_BYTES)),
    );
    createDataView(relocatedHeader).setUint32(4, TIFF_HEADER_BYTES, isLittleEndian);
    return { type: 'tiff', size: TIFF.calculate(relocatedHeader), isComplete: async () => true };
  },
};

import { GIF } from 'image-size/types/gif';

import type { ByteSource, HeaderParser } from './types';

const SCREEN_DESCRIPTOR_END = 13;
/** The image descriptor and the LZW code size. */
const FRAME_HEADER_BYTES = 11;
const EXTENSION_HEADER_BYTES = 2;
const EXTENSION_INTRODUCER = 0x21;
const TRAILER = 0x3b;

function getColorTableBytes(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

/** Returns the offset after the terminating sub-block, or Infinity when `source` ends first. */
async function skipSubBlocks(source: ByteSource, startOffset: number): Promise<number> {
  let offset = startOffset;
  while (offset < source.byteLength) {
    const [blockBytes] = await source.readRange(offset, 1);
    offset += 1 + blockBytes;
    if (blockBytes === 0) return offset;
  }
  return Infinity;
}

async function hasTrailer(source: ByteSource, screenFlags: number): Promise<boolean> {
  const [blockTerminator, lastByte] = await source.readRange(source.byteLength - 2, 2);
  if (blockTerminator === 0 && lastByte === TRAILER) return true;

  // Only following the blocks distinguishes appended data from truncation.
  let offset = SCREEN_DESCRIPTOR_END + getColorTableBytes(screenFlags);
  while (offset < source.byteLength) {
    const block = await source.readRange(offset, FRAME_HEADER_BYTES);
    if (block[0] === TRAILER) return true;
    const headerBytes =
      block[0] === EXTENSION_INTRODUCER
        ? EXTENSION_HEADER_BYTES
        : FRAME_HEADER_BYTES + getColorTableBytes(block[9]);
    offset = await skipSubBlocks(source, offset + headerBytes);
  }
  return false;
}

export const GIF_PARSER: HeaderParser = {
  matchesSignature: GIF.validate,
  parseHeader: async (source, firstBytes) => ({
    type: 'gif',
    size: GIF.calculate(firstBytes),
    isComplete: () => hasTrailer(source, firstBytes[10]),
  }),
};

import { GIF } from 'image-size/types/gif';

import type { ByteSource, HeaderParser } from './types';

const SCREEN_DESCRIPTOR_END = 13;
const IMAGE_DESCRIPTOR_BYTES = 10;
const EXTENSION_INTRODUCER = 0x21;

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

async function isFirstFrameComplete(source: ByteSource, screenFlags: number): Promise<boolean> {
  let offset = SCREEN_DESCRIPTOR_END + getColorTableBytes(screenFlags);
  while (offset < source.byteLength) {
    const block = await source.readRange(offset, IMAGE_DESCRIPTOR_BYTES);
    if (block[0] !== EXTENSION_INTRODUCER) {
      // One byte, the LZW code size, precedes the frame's sub-blocks.
      const dataOffset = offset + IMAGE_DESCRIPTOR_BYTES + getColorTableBytes(block[9]) + 1;
      return (await skipSubBlocks(source, dataOffset)) <= source.byteLength;
    }
    offset = await skipSubBlocks(source, offset + 2);
  }
  return false;
}

export const GIF_PARSER: HeaderParser = {
  matchesSignature: GIF.validate,
  parseHeader: async (source, firstBytes) => ({
    type: 'gif',
    size: GIF.calculate(firstBytes),
    isComplete: () => isFirstFrameComplete(source, firstBytes[10]),
  }),
};

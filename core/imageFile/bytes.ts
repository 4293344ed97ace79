import type { ByteSource } from './types';

const READ_BUFFER_BYTES = 64 * 1024;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

export function decodeAscii(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

/** Returns -1 when absent. The native `indexOf` scans; JavaScript visits only the candidates. */
export function findSequence(bytes: Uint8Array, sequence: number[], startOffset = 0): number {
  let offset = bytes.indexOf(sequence[0], startOffset);
  while (offset !== -1 && sequence.some((byte, index) => bytes[offset + index] !== byte)) {
    offset = bytes.indexOf(sequence[0], offset + 1);
  }
  return offset;
}

/** Searches from the end of `source` back to `startOffset`, so an intact file costs one read. */
export async function containsEndMarker(
  source: ByteSource,
  marker: number[],
  startOffset: number,
): Promise<boolean> {
  for (let end = source.byteLength; end > startOffset; end -= READ_BUFFER_BYTES) {
    const start = Math.max(startOffset, end - READ_BUFFER_BYTES);
    // Consecutive ranges overlap, because `marker` may cross their boundary.
    const bytes = await source.readRange(start, end - start + marker.length - 1);
    if (findSequence(bytes, marker) !== -1) return true;
  }
  return false;
}

/** Serves small consecutive reads from one read of `source`. */
export function createBufferedSource(source: ByteSource): ByteSource {
  let buffer: Uint8Array = new Uint8Array(0);
  let bufferOffset = 0;
  return {
    byteLength: source.byteLength,
    async readRange(offset, length) {
      const end = Math.min(offset + length, source.byteLength);
      if (end <= offset) return new Uint8Array(0);
      if (offset < bufferOffset || end > bufferOffset + buffer.length) {
        buffer = await source.readRange(offset, Math.max(end - offset, READ_BUFFER_BYTES));
        bufferOffset = offset;
      }
      return buffer.subarray(offset - bufferOffset, end - bufferOffset);
    },
  };
}

/** The view's getters throw a RangeError for bytes beyond the end of `source`. */
export async function readDataView(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<DataView> {
  return createDataView(await source.readRange(offset, length));
}

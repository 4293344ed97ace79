import type { Size } from '../geometry/types';

/** Random access to a file, so that inspection never holds all of it in memory. */
export interface ByteSource {
  byteLength: number;
  /** Returns fewer than `length` bytes when the file ends first. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export type ImageFileType =
  'jpeg' | 'png' | 'webp' | 'gif' | 'bmp' | 'tiff' | 'avif' | 'heic' | 'heicWithAlpha';

export interface ImageHeader {
  type: ImageFileType;
  /** As encoded, before orientation is applied. */
  size: Size;
  /** Reads beyond the header. Needed because decoders fill in missing rows without an error. */
  isComplete(): Promise<boolean>;
}

export interface HeaderParser {
  matchesSignature(firstBytes: Uint8Array): boolean;
  /** Throws when the header is malformed or truncated. */
  parseHeader(source: ByteSource, firstBytes: Uint8Array): Promise<ImageHeader>;
}

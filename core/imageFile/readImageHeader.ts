import { createBufferedSource } from './bytes';
import { GIF_PARSER } from './gif';
import { HEIF_PARSER } from './heif';
import { JPEG_PARSER } from './jpeg';
import { BMP_PARSER, PNG_PARSER, TIFF_PARSER, WEBP_PARSER } from './simpleFormats';
import type { ByteSource, ImageHeader } from './types';

const SIGNATURE_BYTES = 64;
const PARSERS = [
  JPEG_PARSER,
  HEIF_PARSER,
  PNG_PARSER,
  WEBP_PARSER,
  GIF_PARSER,
  BMP_PARSER,
  TIFF_PARSER,
];

/** Identifies the format by content. Rejects when `source` has no valid image header. */
export async function readImageHeader(source: ByteSource): Promise<ImageHeader> {
  const bufferedSource = createBufferedSource(source);
  const firstBytes = await bufferedSource.readRange(0, SIGNATURE_BYTES);
  const parser = PARSERS.find((candidate) => candidate.matchesSignature(firstBytes));
  if (parser === undefined) {
    throw new Error(`No image format has this signature (byteLength ${source.byteLength})`);
  }

  const header = await parser.parseHeader(bufferedSource, firstBytes);
  const { width, height } = header.size;
  if (width < 1 || height < 1) {
    throw new RangeError(`The image is empty (width ${width}, height ${height})`);
  }
  return { ...header, size: { width, height } };
}

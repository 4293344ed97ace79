import { convertToSharp, createRgbaImage } from '@/test/support/images';

export const PHOTO_SIZE = { width: 48, height: 32 };

/** The pattern compresses poorly, so pixel data makes up most of each encoded file. */
export function createPatternImage() {
  return convertToSharp(
    createRgbaImage(PHOTO_SIZE, (x, y) => [
      (x * y * 37) % 256,
      (x * 91) % 256,
      (y * y * 53) % 256,
      255,
    ]),
  );
}

/** sharp has no BMP encoder. The width must be a multiple of 4, so that rows need no padding. */
function createBmp({ width, height }) {
  const pixelOffset = 54;
  const file = Buffer.alloc(pixelOffset + width * height * 3);
  file.write('BM');
  file.writeUInt32LE(file.length, 2);
  file.writeUInt32LE(pixelOffset, 10);
  file.writeUInt32LE(40, 14); // Header size
  file.writeInt32LE(width, 18);
  file.writeInt32LE(height, 22);
  file.writeUInt16LE(1, 26); // Plane count
  file.writeUInt16LE(24, 28); // Bits per pixel
  return file;
}

export async function createPhotoFile(type) {
  return type === 'bmp' ? createBmp(PHOTO_SIZE) : createPatternImage().toFormat(type).toBuffer();
}

export function encodeUint32s(...values) {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index));
  return bytes;
}

export function concatenateBytes(...parts) {
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

export function createHeifBox(type, ...parts) {
  const content = concatenateBytes(...parts);
  return concatenateBytes(encodeUint32s(8 + content.length), type, content);
}

import { FlipType, type ImageManipulatorContext } from 'expo-image-manipulator';

import { decodeAscii, encodeAscii, findSequence } from '@/core/imageFile/bytes';

import type { StoragePath } from '../interfaces';

import { fileStorage } from './fileStorage';

const HEADER_BYTES = 64 * 1024;
const AVIF_SIGNATURES = ['ftypavif', 'ftypavis'];

/** Returns the payload of the 9-byte box named `boxType`, or null when `header` has none. */
function readOneByteBox(header: Uint8Array, boxType: string): number | null {
  const boxHeader = [0, 0, 0, 9, ...encodeAscii(boxType)];
  const offset = findSequence(header, boxHeader);
  return offset === -1 ? null : header[offset + boxHeader.length];
}

/** Applies the rotation and mirroring that an AVIF file declares. Ignores every other format. */
export async function applyAvifOrientation(
  context: ImageManipulatorContext,
  path: StoragePath,
): Promise<void> {
  const header = await fileStorage.readByteRange(path, 0, HEADER_BYTES);
  if (!AVIF_SIGNATURES.includes(decodeAscii(header, 4, 8))) return;

  const counterclockwiseRightAngleCount = readOneByteBox(header, 'irot');
  if (counterclockwiseRightAngleCount) context.rotate(-90 * counterclockwiseRightAngleCount);

  const mirrorAxis = readOneByteBox(header, 'imir');
  if (mirrorAxis !== null) context.flip(mirrorAxis === 0 ? FlipType.Vertical : FlipType.Horizontal);
}

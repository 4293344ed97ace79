import { createDataView, encodeAscii, findSequence } from '@/core/imageFile/bytes';

type Vector3 = readonly number[];

export interface ColorEncoding {
  /** Maps a signal in [0, 1] to linear light, where 1 is white. */
  decodeSignal(signal: number): number;
  /** Rows of the matrix from the image's linear RGB to linear sRGB. */
  matrixToSrgb: readonly Vector3[];
}

const XYZ_D50_TO_SRGB = [
  [3.1339, -1.6169, -0.4906],
  [-0.9788, 1.9161, 0.0335],
  [0.0719, -0.229, 1.4052],
];
const BT2020_TO_SRGB = [
  [1.6605, -0.5876, -0.0728],
  [-0.1246, 1.1329, -0.0083],
  [-0.0182, -0.1006, 1.1187],
];
const DISPLAY_P3_TO_SRGB = [
  [1.2249, -0.2249, 0],
  [-0.0421, 1.0421, 0],
  [-0.0196, -0.0786, 1.0983],
];

// The codes are those of ITU-T H.273.
const MATRICES_BY_PRIMARIES_CODE: Partial<Record<number, Vector3[]>> = {
  9: BT2020_TO_SRGB,
  12: DISPLAY_P3_TO_SRGB,
};
const PQ_TRANSFER_CODE = 16;

const PQ_PEAK_NITS = 10_000;
const REFERENCE_WHITE_NITS = 203;
const TONE_MAPPING_KNEE = 0.5;
const MAX_LINEAR_LEVEL = 4095;

function decodeSrgbSignal(signal: number): number {
  return signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4;
}

function encodeSrgbSignal(linear: number): number {
  return linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055;
}

/** Applies the SMPTE ST 2084 curve, then compresses the highlights into [knee, 1]. */
function decodePqSignal(signal: number): number {
  const power = signal ** (1 / 78.84375);
  const luminance = (Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power)) ** 6.2774;
  const linear = (luminance * PQ_PEAK_NITS) / REFERENCE_WHITE_NITS;
  if (linear <= TONE_MAPPING_KNEE) return linear;
  const headroom = 1 - TONE_MAPPING_KNEE;
  return TONE_MAPPING_KNEE + headroom * Math.tanh((linear - TONE_MAPPING_KNEE) / headroom);
}

/** Returns null for a profile without RGB colorants, such as a gray one. */
function readProfileMatrix(profile: Uint8Array): Vector3[] | null {
  const view = createDataView(profile);
  const tagOffsets = ['rXYZ', 'gXYZ', 'bXYZ'].map((tag) => findSequence(profile, encodeAscii(tag)));
  if (tagOffsets.includes(-1)) return null;
  const colorants = tagOffsets.map((tagOffset) => {
    const valueOffset = view.getUint32(tagOffset + 4) + 8;
    return [0, 4, 8].map((fieldOffset) => view.getInt32(valueOffset + fieldOffset) / 2 ** 16);
  });
  return XYZ_D50_TO_SRGB.map((row) =>
    colorants.map(([x, y, z]) => row[0] * x + row[1] * y + row[2] * z),
  );
}

/**
 * Reads the `colr` box of a HEIC or AVIF file, and returns null for sRGB. An ICC profile is assumed
 * to use the sRGB curve, as Display P3 does.
 */
export function readHeifColorEncoding(fileBytes: Uint8Array): ColorEncoding | null {
  const findBox = (signature: string): number => findSequence(fileBytes, encodeAscii(signature));
  const profileBoxOffset = ['colrprof', 'colrrICC'].map(findBox).find((offset) => offset !== -1);
  if (profileBoxOffset !== undefined) {
    const matrixToSrgb = readProfileMatrix(fileBytes.subarray(profileBoxOffset + 8));
    return matrixToSrgb && { decodeSignal: decodeSrgbSignal, matrixToSrgb };
  }

  const codeBoxOffset = findBox('colrnclx');
  if (codeBoxOffset === -1) return null;
  const view = createDataView(fileBytes);
  const matrixToSrgb = MATRICES_BY_PRIMARIES_CODE[view.getUint16(codeBoxOffset + 8)];
  if (matrixToSrgb === undefined) return null;
  const isPq = view.getUint16(codeBoxOffset + 10) === PQ_TRANSFER_CODE;
  return { decodeSignal: isPq ? decodePqSignal : decodeSrgbSignal, matrixToSrgb };
}

/** Converts unpremultiplied `rgba` in place. */
export function convertToSrgb(
  rgba: Uint8Array | Uint8ClampedArray,
  { decodeSignal, matrixToSrgb }: ColorEncoding,
): void {
  const linearLevels = Float32Array.from(
    { length: 256 },
    (_, value) => decodeSignal(value / 255) * MAX_LINEAR_LEVEL,
  );
  const srgbValues = Uint8ClampedArray.from(
    { length: MAX_LINEAR_LEVEL + 1 },
    (_, level) => encodeSrgbSignal(level / MAX_LINEAR_LEVEL) * 255,
  );
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const red = linearLevels[rgba[offset]];
    const green = linearLevels[rgba[offset + 1]];
    const blue = linearLevels[rgba[offset + 2]];
    for (let channel = 0; channel < 3; channel++) {
      const row = matrixToSrgb[channel];
      const level = Math.round(row[0] * red + row[1] * green + row[2] * blue);
      rgba[offset + channel] = srgbValues[Math.min(Math.max(level, 0), MAX_LINEAR_LEVEL)];
    }
  }
}

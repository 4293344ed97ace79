import { describe, expect, it } from 'vitest';

import { readImageHeader } from '@/core/imageFile/readImageHeader';
import { readHeaderFromBytes } from '@/dev/shared/decoding';

import {
  concatenateBytes,
  createHeifBox,
  createPatternImage,
  createPhotoFile,
  encodeUint32s,
  PHOTO_SIZE,
} from './photoFiles';

const TYPES_WITH_KNOWN_END = ['jpeg', 'png', 'webp', 'gif', 'bmp', 'avif'];
const READ_BUFFER_BYTES = 64 * 1024;

function isAccepted(bytes) {
  return readHeaderFromBytes(bytes).then(
    (header) => header.isComplete(),
    () => false,
  );
}

function insertJpegSegments(jpeg, ...payloads) {
  const segments = payloads.map((payload) =>
    concatenateBytes([0xff, 0xe1], encodeUint32s(payload.length + 2).subarray(2), payload),
  );
  return concatenateBytes(jpeg.subarray(0, 2), ...segments, jpeg.subarray(2));
}

describe('readImageHeader', () => {
  it.each([...TYPES_WITH_KNOWN_END, 'tiff'])(
    'reads the type and size of a %s file',
    async (type) => {
      expect(await readHeaderFromBytes(await createPhotoFile(type))).toMatchObject({
        type,
        size: PHOTO_SIZE,
      });
    },
  );

  it.each(TYPES_WITH_KNOWN_END)('detects a %s file truncated at any length', async (type) => {
    const bytes = await createPhotoFile(type);

    const acceptedLengths = [];
    for (let length = 0; length < bytes.length; length++) {
      if (await isAccepted(bytes.subarray(0, length))) acceptedLengths.push(length);
    }

    expect(acceptedLengths).toEqual([]);
  });

  it.each(TYPES_WITH_KNOWN_END)('accepts a %s file followed by a video', async (type) => {
    const video = createHeifBox('mpvd', Buffer.alloc(3 * READ_BUFFER_BYTES, 'video'));

    expect(await isAccepted(concatenateBytes(await createPhotoFile(type), video))).toBe(true);
  });
});

describe('readImageHeader on JPEG', () => {
  it('reads the size of a progressive file', async () => {
    const bytes = await createPatternImage().jpeg({ progressive: true }).toBuffer();

    expect((await readHeaderFromBytes(bytes)).size).toEqual(PHOTO_SIZE);
  });

  it('reads a size that follows 2 MB of metadata', async () => {
    const bytes = insertJpegSegments(
      await createPhotoFile('jpeg'),
      ...Array(40).fill(Buffer.alloc(50_000)),
    );

    expect((await readHeaderFromBytes(bytes)).size).toEqual(PHOTO_SIZE);
  });

  it('skips stray bytes between segments', async () => {
    const jpeg = await createPhotoFile('jpeg');

    expect(
      await isAccepted(concatenateBytes(jpeg.subarray(0, 2), [0, 7, 0xff], jpeg.subarray(2))),
    ).toBe(true);
  });

  it('does not mistake the end of a thumbnail for the end of the image', async () => {
    const jpeg = await createPhotoFile('jpeg');

    expect(await isAccepted(insertJpegSegments(jpeg, jpeg).subarray(0, -100))).toBe(false);
  });

  it('finds an end marker that crosses the boundary between two reads', async () => {
    const bytes = concatenateBytes(
      await createPhotoFile('jpeg'),
      Buffer.alloc(READ_BUFFER_BYTES - 1),
    );

    expect(await isAccepted(bytes)).toBe(true);
  });

  it('reads only the two ends of an intact 10 MB file', async () => {
    const jpeg = await createPhotoFile('jpeg');
    const bytes = concatenateBytes(jpeg.subarray(0, -2), Buffer.alloc(10e6), jpeg.subarray(-2));
    let readByteCount = 0;

    const header = await readImageHeader({
      byteLength: bytes.length,
      async readRange(offset, length) {
        readByteCount += length;
        return bytes.subarray(offset, offset + length);
      },
    });

    expect(await header.isComplete()).toBe(true);
    expect(readByteCount).toBe(2 * READ_BUFFER_BYTES);
  });
});

describe('readImageHeader on HEIC', () => {
  const FILE_TYPE_BOX = createHeifBox('ftyp', 'heic', encodeUint32s(0), 'mif1heic');
  const DATA_BOX = createHeifBox('mdat', Buffer.alloc(2 * READ_BUFFER_BYTES));
  const TILE_SIZE_BOX = createHeifBox('ispe', encodeUint32s(0, 512, 512));
  const IMAGE_SIZE_BOX = createHeifBox('ispe', encodeUint32s(0, 4032, 3024));
  const METADATA_BOX = createHeifBox('meta', TILE_SIZE_BOX, IMAGE_SIZE_BOX, TILE_SIZE_BOX);

  it('reads the size of the image, not of its tiles', async () => {
    const header = await readHeaderFromBytes(
      concatenateBytes(FILE_TYPE_BOX, METADATA_BOX, DATA_BOX),
    );

    expect(header.size).toEqual({ width: 4032, height: 3024 });
  });

  it('accepts metadata that follows the pixel data', async () => {
    expect(await isAccepted(concatenateBytes(FILE_TYPE_BOX, DATA_BOX, METADATA_BOX))).toBe(true);
  });

  it('accepts a box with a 64-bit length', async () => {
    const dataBox = concatenateBytes(encodeUint32s(1), 'mdat', encodeUint32s(0, 20), 'data');

    expect(await isAccepted(concatenateBytes(FILE_TYPE_BOX, dataBox, METADATA_BOX))).toBe(true);
  });

  it.each([
    ['urn:mpeg:hevc:2015:auxid:1', 'heicWithAlpha'],
    ['urn:com:apple:photo:2020:aux:hdrgainmap', 'heic'],
  ])('identifies a file with the auxiliary image %s as %s', async (auxiliaryType, expectedType) => {
    const metadataBox = createHeifBox('meta', IMAGE_SIZE_BOX, createHeifBox('auxC', auxiliaryType));

    const header = await readHeaderFromBytes(
      concatenateBytes(FILE_TYPE_BOX, metadataBox, DATA_BOX),
    );

    expect(header.type).toBe(expectedType);
  });
});

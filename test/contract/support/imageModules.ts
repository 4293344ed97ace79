// Fakes of expo-image and expo-image-manipulator as patched, with sharp as the decoder.

import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';
import sharp from 'sharp';

import { CACHE_DIRECTORY, convertPathToUri, convertUriToPath } from './nativeFileSystem';

/** The native images and contexts that have not been released. */
export const liveSharedObjects = new Set<object>();

function createSharedObject<Members extends object>(members: Members) {
  liveSharedObjects.add(members);
  return { ...members, release: () => liveSharedObjects.delete(members) };
}

async function loadAsync(uri: string, { maxWidth, maxHeight }: Record<string, number>) {
  const image = sharp(fs.readFileSync(convertUriToPath(uri)), { autoOrient: true });
  image.resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true });
  return createSharedObject({ png: await image.png().toBuffer() });
}

/** Removes the effect of an AVIF file's `irot` and `imir` boxes, which Android's decoder ignores. */
async function loadWithoutAvifOrientation(uri: string, options: Record<string, number>) {
  const decodedImage = await loadAsync(uri, options);
  const file = fs.readFileSync(convertUriToPath(uri));
  if (!file.includes('ftypavif')) return decodedImage;
  const readBox = (type: string) => (file.includes(type) ? file[file.indexOf(type) + 4] : null);
  decodedImage.png = await sharp(decodedImage.png)
    .flip(readBox('imir') === 0)
    .flop(readBox('imir') === 1)
    .toBuffer();
  decodedImage.png = await sharp(decodedImage.png)
    .rotate(90 * (readBox('irot') ?? 0))
    .toBuffer();
  return decodedImage;
}

async function saveImage(input: Buffer, { format = 'jpeg', compress = 1 }) {
  const outputPath = path.join(CACHE_DIRECTORY, 'ImageManipulator', `${randomUUID()}.${format}`);
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  const image = sharp(input);
  const encoder =
    format === 'png' ? image.png() : image.jpeg({ quality: Math.trunc(compress * 100) });
  const { width, height } = await encoder.toFile(outputPath);
  return { uri: convertPathToUri(outputPath), width, height };
}

function manipulate(source: string | { png: Buffer }) {
  let result = Promise.resolve(
    typeof source === 'string' ? fs.readFileSync(convertUriToPath(source)) : source.png,
  );
  function addTransformer(transform: (image: sharp.Sharp) => sharp.Sharp) {
    result = result.then((input) => transform(sharp(input)).png().toBuffer());
  }
  return createSharedObject({
    rotate: (degrees: number) => addTransformer((image) => image.rotate(degrees)),
    flip: (type: string) =>
      addTransformer((image) => (type === 'vertical' ? image.flip() : image.flop())),
    async renderAsync() {
      const input = await result;
      return createSharedObject({ saveAsync: (options = {}) => saveImage(input, options) });
    },
  });
}

export const expoImage = {
  Image: {
    loadAsync: Platform.OS === 'android' ? loadWithoutAvifOrientation : loadAsync,
    clearMemoryCache: async () => true,
    clearDiskCache: async () => true,
  },
};

export const expoImageManipulator = {
  ImageManipulator: { manipulate },
  FlipType: { Vertical: 'vertical', Horizontal: 'horizontal' },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { REPOSITORY_DIRECTORY } from '@/dev/node/paths';
import { importPhoto } from '@/services/import/importPhoto';
import { createTestServices } from '@/test/fakes/services';

export const FORMATS_DIRECTORY = path.resolve(REPOSITORY_DIRECTORY, '../shared/formats');
export const EXIF_SAMPLES = [1, 2, 3, 4, 5, 6, 7, 8].map(
  (orientation) => `exif-${orientation}.jpg`,
);

export function listSampleNames() {
  return readdirSync(FORMATS_DIRECTORY).filter((name) => !/\.(md|txt)$/.test(name));
}

export function readSample(name) {
  return readFileSync(path.join(FORMATS_DIRECTORY, name));
}

/** Resolves to the bytes of the stored source. */
export async function importBytes(bytes, name) {
  const services = await createTestServices();
  await services.files.writeFile(`cache/${name}`, bytes);
  const source = await importPhoto(services, `cache/${name}`, 'data/source');
  return services.files.readBytes(source.path);
}

const sourcesByName = new Map();

export function importSample(name) {
  if (!sourcesByName.has(name)) sourcesByName.set(name, importBytes(readSample(name), name));
  return sourcesByName.get(name);
}

/** Compares two sharp pipelines at 64 x 64, and resolves to the mean difference per byte. */
export async function getMeanDifference(...images) {
  const [first, second] = await Promise.all(
    images.map((image) => image.resize(64, 64, { fit: 'fill' }).raw().toBuffer()),
  );
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}

/** An embedded thumbnail is part of `exif`. */
export async function listMetadataKinds(bytes) {
  const metadata = await sharp(bytes).metadata();
  return ['exif', 'xmp', 'iptc', 'comments'].filter((kind) => metadata[kind] !== undefined);
}

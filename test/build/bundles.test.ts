import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { MODEL_PATH } from '@/dev/node/paths';
import { FONTS } from '@/features/editor/config/fonts';

import { createTemporaryDirectory, PLATFORMS, runExpoCommand } from './support/expoCli';

const MAX_BYTES_WITHOUT_MODEL = 10_000_000;
const INTERFACE_FONT_NAMES = [
  'Feather',
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
];

// Hermes' compiler has no build for Linux on Arm.
const BYTECODE_ARGUMENTS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

interface BundleMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const outputDirectory = await createTemporaryDirectory();

function readOutputJson(relativePath: string) {
  return JSON.parse(readFileSync(join(outputDirectory, relativePath), 'utf8'));
}

beforeAll(async () => {
  await runExpoCommand('expo', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...BYTECODE_ARGUMENTS,
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    outputDirectory,
  ]);
});

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  let metadata: BundleMetadata;
  let sourcePaths: string[];

  beforeAll(() => {
    metadata = readOutputJson('metadata.json').fileMetadata[platform];
    sourcePaths = readOutputJson(`${metadata.bundle}.map`).sources;
  });

  it('holds the model', () => {
    const expectedBytes = readFileSync(MODEL_PATH);

    const model = metadata.assets.find(({ ext }) => ext === 'onnx')!;

    expect(readFileSync(join(outputDirectory, model.path)).equals(expectedBytes)).toBe(true);
  });

  it('holds the device services', () => {
    expect(sourcePaths).toContain('/services/device/deviceServices.ts');
  });

  it('holds nothing from dev/, test/ or bench/', () => {
    expect(sourcePaths.filter((path) => /^\/(dev|test|bench)\//.test(path))).toEqual([]);
  });

  it('stays under 10 MB with its assets, besides the model', () => {
    const assetPaths = metadata.assets.filter(({ ext }) => ext !== 'onnx').map(({ path }) => path);

    const byteCount = [metadata.bundle, ...assetPaths].reduce(
      (sum, path) => sum + statSync(join(outputDirectory, path)).size,
      0,
    );

    expect(byteCount).toBeLessThan(MAX_BYTES_WITHOUT_MODEL);
  });

  it('holds only the fonts in use', () => {
    const assetsByHash = readOutputJson('assetmap.json');
    const expectedNames = [...INTERFACE_FONT_NAMES, ...FONTS.map(({ id }) => id)];

    const fontNames = metadata.assets
      .filter(({ ext }) => ext === 'ttf' || ext === 'otf')
      .map(({ path }) => assetsByHash[path.replace('assets/', '')].name);

    expect(fontNames.sort()).toEqual(expectedNames.sort());
  });
});

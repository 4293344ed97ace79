import { expect, it } from 'vitest';

import { lintSource } from './lintSource';

function lintImport(filePath: string, specifier: string) {
  const source = `import { value } from '${specifier}';`;
  return lintSource(filePath, source, /no-restricted-(paths|imports)$/);
}

it.each([
  ['core/stroke.ts', '@/render/skia'],
  ['core/stroke.ts', '@shopify/react-native-skia'],
  ['core/stroke.ts', 'react'],
  ['core/stroke.ts', 'expo-file-system'],
  ['core/stroke.ts', 'node:fs'],
  ['render/image.ts', '../services/interfaces'],
  ['render/image.ts', '@shopify/react-native-skia'],
  ['services/example.ts', '@/stores/editorStore'],
  ['services/example.ts', './device/fileStorage'],
  ['services/example.ts', 'react-native'],
  ['stores/example.ts', '@/components/Button'],
  ['stores/example.ts', '@/features/editor/config/fonts'],
  ['components/Example.tsx', '@/features/editor/config/fonts'],
  ['features/example.ts', '@/screens/HomeScreen'],
  ['features/example.ts', '@/services/device/fileStorage'],
  ['screens/Example.tsx', '@/test/fakes/services'],
  ['index.ts', './dev/node/skia'],
  ['dev/example.ts', '@/services/device/fileStorage'],
])('forbids %s to import %s', async (filePath, specifier) => {
  expect(await lintImport(filePath, specifier)).toHaveLength(1);
});

it.each([
  ['render/image.ts', '@/core/geometry/rect'],
  ['services/device/example.ts', 'expo-file-system'],
  ['features/example.ts', '@/stores/editorStore'],
  ['index.ts', './services/device/deviceServices'],
  ['test/example.ts', '@/services/device/fileStorage'],
])('allows %s to import %s', async (filePath, specifier) => {
  expect(await lintImport(filePath, specifier)).toEqual([]);
});

it('forbids an import cycle between worklet files', async () => {
  const source = "export { drawScene } from './scene/drawScene';";

  expect(await lintSource('render/disposal.ts', source, /no-cycle$/)).toHaveLength(1);
});

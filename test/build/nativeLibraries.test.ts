import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { resolveExpoModules, resolveReactNativeModules } from './support/autolinking';
import { getPackagePath, PLATFORMS } from './support/expoCli';

describe('ONNX Runtime', () => {
  function readRuntimeFile(relativePath: string) {
    return readFile(getPackagePath(`onnxruntime-react-native/${relativePath}`), 'utf8');
  }

  it('autolinks on Android', async () => {
    const { dependencies } = await resolveReactNativeModules('android');

    expect(dependencies['onnxruntime-react-native'].platforms.android.packageInstance).toBe(
      'new OnnxruntimePackage()',
    );
  });

  it('autolinks on iOS', async () => {
    const { dependencies } = await resolveReactNativeModules('ios');

    expect(dependencies['onnxruntime-react-native'].platforms.ios.podspecPath).toMatch(
      /onnxruntime-react-native\.podspec$/,
    );
  });

  it('is pinned below its telemetry versions on Android', async () => {
    const buildScript = await readRuntimeFile('android/build.gradle');

    expect(buildScript.match(/onnxruntime-android:[^@]+/g)).toEqual(['onnxruntime-android:1.24.+']);
  });

  it('is pinned below its telemetry versions on iOS', async () => {
    const podspec = await readRuntimeFile('onnxruntime-react-native.podspec');

    expect(podspec).toContain('spec.dependency "onnxruntime-c", "~> 1.24.0"');
  });

  it('does not use VersionNumber, which Gradle 9 lacks', async () => {
    expect(await readRuntimeFile('android/build.gradle')).not.toContain('VersionNumber');
  });

  it('is linked for 16 KB memory pages', async () => {
    expect(await readRuntimeFile('android/CMakeLists.txt')).toContain('max-page-size=16384');
  });
});

describe.each(PLATFORMS)('on %s', (platform) => {
  it('builds the modules with patches or feature flags from source', async () => {
    const { configuration } = await resolveExpoModules(platform);

    expect(configuration.buildFromSource).toEqual([
      'expo-image',
      'expo-image-manipulator',
      '@shopify/react-native-skia',
      'react-native-reanimated',
      'react-native-worklets',
    ]);
  });

  it("has the libraries that Skia's install script copies", () => {
    expect(existsSync(getPackagePath(`@shopify/react-native-skia/libs/${platform}`))).toBe(true);
  });
});

import { existsSync } from 'node:fs';
import { cp, readFile, symlink } from 'node:fs/promises';
import { join } from 'node:path';

import { parse as parsePlist } from '@expo/plist/build/parse';
import { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, it } from 'vitest';

import { REPOSITORY_DIRECTORY } from '@/dev/node/paths';

import { listLinkedAndroidDirectories } from './support/autolinking';
import { createTemporaryDirectory, getPackagePath, runExpoCommand } from './support/expoCli';

const projectCopy = await createTemporaryDirectory();

function readGeneratedFile(relativePath: string) {
  return readFile(join(projectCopy, relativePath), 'utf8');
}

async function readPlist(fileName: string) {
  return parsePlist(await readGeneratedFile(`ios/Cutleaf/${fileName}`));
}

async function readPermissionEntries(manifestPath: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map((entry) => ({
    name: entry.$['android:name'].replace('android.permission.', ''),
    isRemoval: entry.$['tools:node'] === 'remove',
  }));
}

/** Merges the manifests of the app and of every linked package, as Gradle does for `buildType`. */
async function listPermissions(buildType: 'debug' | 'release') {
  const directories = [join(projectCopy, 'android/app'), ...(await listLinkedAndroidDirectories())];
  const entries = [];
  for (const directory of directories) {
    for (const sourceSet of ['main', buildType]) {
      const manifestPath = join(directory, 'src', sourceSet, 'AndroidManifest.xml');
      const manifestText = existsSync(manifestPath) ? await readFile(manifestPath, 'utf8') : '';
      if (manifestText.includes('<uses-permission'))
        entries.push(...(await readPermissionEntries(manifestPath)));
    }
  }
  const removedNames = entries.filter(({ isRemoval }) => isRemoval).map(({ name }) => name);
  const names = new Set(entries.map(({ name }) => name));
  return [...names].filter((name) => !removedNames.includes(name)).sort();
}

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets/icons']) {
    await cp(join(REPOSITORY_DIRECTORY, name), join(projectCopy, name), { recursive: true });
  }
  await symlink(getPackagePath('.'), join(projectCopy, 'node_modules'));
  await runExpoCommand('expo', ['prebuild', '--no-install'], projectCopy);
});

describe('the Android release build', () => {
  let permissions: string[];

  beforeAll(async () => {
    permissions = await listPermissions('release');
  });

  it.each(['INTERNET', 'READ_MEDIA', 'CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])(
    'has no %s permission',
    (prefix) => {
      expect(permissions.filter((name) => name.startsWith(prefix))).toEqual([]);
    },
  );

  it('has no permission that has not been reviewed', () => {
    expect(permissions).toEqual([
      'ACCESS_NETWORK_STATE',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('has backup disabled', async () => {
    const manifest = await readGeneratedFile('android/app/src/main/AndroidManifest.xml');

    expect(manifest).toContain('android:allowBackup="false"');
  });

  it('excludes its files from device transfer', async () => {
    const manifest = await readGeneratedFile('android/app/src/main/AndroidManifest.xml');
    const [, resourceName] = manifest.match(/android:dataExtractionRules="@(.+?)"/)!;

    const rules = await readGeneratedFile(`android/app/src/main/res/${resourceName}.xml`);

    expect(rules).toMatch(/<device-transfer>.*<exclude domain="file" path="\."/s);
  });
});

it('keeps INTERNET in the Android debug build, which must reach Metro', async () => {
  expect(await listPermissions('debug')).toContain('INTERNET');
});

describe('the iOS build', () => {
  it('excludes the drafts from iCloud backup before JavaScript starts', async () => {
    expect(await readGeneratedFile('ios/Cutleaf/AppDelegate.swift')).toMatch(
      /\.documentDirectory.*"data".*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  it('has a privacy manifest that declares no tracking and no collected data', async () => {
    expect(await readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('bundles the privacy manifest', async () => {
    const project = await readGeneratedFile('ios/Cutleaf.xcodeproj/project.pbxproj');

    expect(project).toContain('PrivacyInfo.xcprivacy in Resources');
  });

  it('has purpose texts for opening and for saving photos', async () => {
    expect(await readPlist('Info.plist')).toMatchObject({
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Cutleaf opens/),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Cutleaf saves/),
    });
  });

  it.each(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription'])(
    'has no %s',
    async (key) => {
      expect(await readPlist('Info.plist')).not.toHaveProperty(key);
    },
  );
});

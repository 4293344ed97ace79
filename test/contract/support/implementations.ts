import fs from 'node:fs';
import path from 'node:path';

import { AppState } from 'react-native';

import { createNodeServices } from '@/dev/node/services';
import { loadNodeSkia } from '@/dev/node/skia';
import { createDeviceServices } from '@/services/device/deviceServices';
import type { AppStatus, Services } from '@/services/interfaces';
import { createTestServices } from '@/test/fakes/services';

import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY, SANDBOX_DIRECTORY } from './nativeFileSystem';
import { resetSystemState, systemState } from './systemModules';

jest.mock('@/assets/fonts', () => ({
  CAPTION_FONT_ASSETS: require('./assetModules').captionFontAssets,
}));
jest.mock('@/assets/model/cutleaf.onnx', () => 'assets/model/cutleaf.onnx');
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-asset', () => require('./assetModules').expoAsset);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
// The package does not export the file that loads its native module.
jest.mock(
  '../../../node_modules/expo-file-system/src/ExpoFileSystem',
  () => require('./nativeFileSystem').nativeFileSystem,
);
jest.mock('expo-haptics', () => require('./systemModules').expoHaptics);
jest.mock('expo-image', () => require('./imageModules').expoImage);
jest.mock('expo-image-manipulator', () => require('./imageModules').expoImageManipulator);
jest.mock('expo-image-picker', () => require('./systemModules').expoImagePicker);
jest.mock('expo-keep-awake', () => require('./systemModules').expoKeepAwake);
jest.mock('expo-media-library', () => require('./systemModules').expoMediaLibrary);
jest.mock('expo-sharing', () => require('./systemModules').expoSharing);
jest.mock('onnxruntime-react-native', () => require('./assetModules').createOnnxRuntime());

/** Plays the user and the operating system, and records what reached them. */
export type SystemControls = Omit<typeof systemState, 'selections'> & {
  appState: { setStatus(status: AppStatus): void };
};

function createAppStateControls() {
  const listeners = new Set<(status: AppStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return {
    setStatus(status: AppStatus) {
      AppState.currentState = status;
      listeners.forEach((listener) => listener(status));
    },
  };
}

export async function setUpDevice(): Promise<{ services: Services; system: SystemControls }> {
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  fs.mkdirSync(DOCUMENT_DIRECTORY, { recursive: true });
  resetSystemState();
  // Jest's setup file has already replaced these two packages with their own mocks.
  Object.assign(require('@shopify/react-native-skia'), { Skia: await loadNodeSkia() });
  Object.assign(require('react-native-worklets'), require('./workletRuntime').reactNativeWorklets);
  return {
    services: createDeviceServices(),
    system: { ...systemState, appState: createAppStateControls() },
  };
}

async function setUpFakes(): Promise<{ services: Services; system: SystemControls }> {
  const services = await createTestServices();
  return { services, system: services };
}

export async function setUpNode(): Promise<{ services: Services }> {
  const rootDirectory = path.join(SANDBOX_DIRECTORY, 'node');
  return { services: await createNodeServices({ rootDirectory, threadCount: 1 }) };
}

/** The Node adapters have no user or operating system to control, so they are not listed here. */
export const INTERACTIVE_IMPLEMENTATIONS = [
  { name: 'device', setUp: setUpDevice },
  { name: 'fake', setUp: setUpFakes },
];

export const IMPLEMENTATIONS = [...INTERACTIVE_IMPLEMENTATIONS, { name: 'Node', setUp: setUpNode }];

afterEach(() => fs.rmSync(SANDBOX_DIRECTORY, { recursive: true, force: true }));

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import type { Services } from '../interfaces';

import { loadCaptionFonts } from './captionFonts';
import { fileStorage } from './fileStorage';
import { gallery } from './gallery';
import { modelRuntime } from './modelRuntime';
import { photoCodec } from './photoCodec';
import { photoPicker } from './photoPicker';
import { createPixelWorker } from './pixelWorker';
import { appState, haptics, keepAwake, shareSheet } from './system';

export function createDeviceServices(): Services {
  return {
    skia: Skia,
    files: fileStorage,
    keyValueStorage: AsyncStorage,
    picker: photoPicker,
    codec: photoCodec,
    gallery,
    shareSheet,
    appState,
    keepAwake,
    haptics,
    modelRuntime,
    pixelWorker: createPixelWorker(Skia),
    loadCaptionFonts: () => loadCaptionFonts(Skia),
    openSystemSettings: () => Linking.openSettings(),
    createUuid: randomUUID,
  };
}

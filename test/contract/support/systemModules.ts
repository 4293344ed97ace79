// Fakes of the Expo modules that reach the user or the system, after their Swift and Kotlin sources.

import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import type { ImagePickerOptions } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PermissionState } from '@/services/interfaces';
import type { PhotoFile } from '@/test/fakes/system';

import { CACHE_DIRECTORY, convertPathToUri, convertUriToPath } from './nativeFileSystem';

/** The names for which Android's `MimeTypeMap.getFileExtensionFromUrl` finds an extension. */
const ANDROID_MEDIA_NAME_PATTERN = /^[\w.\-()%]+$/;

function createGateState() {
  return {
    permission: { isGranted: true, canAskAgain: true },
    promptResult: null as PermissionState | null,
  };
}

/** Has the shape of the controls in test/fakes/system.ts, so that one suite drives both. */
function createSystemState() {
  const selections: (PhotoFile[] | Error)[] = [];
  return {
    selections,
    picker: {
      ...createGateState(),
      pendingPhotos: [] as PhotoFile[],
      queueSelection: (selection: PhotoFile[] | Error): void => void selections.push(selection),
    },
    gallery: { ...createGateState(), savedImages: [] as PhotoFile[] },
    shareSheet: { sharedImages: [] as (PhotoFile & { format: string })[] },
    keepAwake: { isActive: false },
    haptics: { playedFeedback: [] as string[] },
  };
}

export const systemState = createSystemState();

export function resetSystemState() {
  Object.assign(systemState, createSystemState());
}

async function getPermission(gateName: 'picker' | 'gallery') {
  const { isGranted, canAskAgain } = systemState[gateName].permission;
  return { granted: isGranted, canAskAgain, expires: 'never' };
}

function requestPermission(gateName: 'picker' | 'gallery') {
  const gate = systemState[gateName];
  gate.permission = gate.promptResult ?? gate.permission;
  return getPermission(gateName);
}

function createPickerResult(photos: PhotoFile[]) {
  if (photos.length === 0) return { canceled: true, assets: null };
  const assets = photos.map(({ bytes, fileName }) => {
    const copyPath = path.join(CACHE_DIRECTORY, 'ImagePicker', `${randomUUID()}.jpeg`);
    fs.mkdirSync(path.dirname(copyPath), { recursive: true });
    fs.writeFileSync(copyPath, bytes);
    return { uri: convertPathToUri(copyPath), fileName };
  });
  return { canceled: false, assets };
}

function readPhotoFile(uri: string) {
  const filePath = convertUriToPath(uri);
  return { fileName: path.basename(filePath), bytes: new Uint8Array(fs.readFileSync(filePath)) };
}

export const expoImagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  getMediaLibraryPermissionsAsync: () => getPermission('picker'),
  requestMediaLibraryPermissionsAsync: () => requestPermission('picker'),
  async launchImageLibraryAsync({ allowsMultipleSelection, selectionLimit }: ImagePickerOptions) {
    const selection = systemState.selections.shift() ?? [];
    if (selection instanceof Error) throw selection;
    return createPickerResult(selection.slice(0, allowsMultipleSelection ? selectionLimit : 1));
  },
  async getPendingResultAsync() {
    const photos = systemState.picker.pendingPhotos.splice(0);
    return photos.length === 0 ? null : createPickerResult(photos);
  },
};

export const expoMediaLibrary = {
  getPermissionsAsync: (writeOnly: boolean) => getPermission(writeOnly ? 'gallery' : 'picker'),
  requestPermissionsAsync: (writeOnly: boolean) =>
    requestPermission(writeOnly ? 'gallery' : 'picker'),
  Asset: {
    async create(uri: string) {
      if (!systemState.gallery.permission.isGranted) throw new Error('Missing write permission');
      if (Platform.OS === 'android' && !ANDROID_MEDIA_NAME_PATTERN.test(path.basename(uri))) {
        throw new Error(`No MIME type found (uri ${uri})`);
      }
      systemState.gallery.savedImages.push(readPhotoFile(uri));
    },
  },
};

export const expoSharing = {
  async shareAsync(uri: string, { mimeType }: { mimeType: string }) {
    const format = mimeType.replace('image/', '');
    systemState.shareSheet.sharedImages.push({ ...readPhotoFile(uri), format });
  },
};

const keepAwakeTags = new Set<string>();

export const expoKeepAwake = {
  async activateKeepAwakeAsync(tag: string) {
    keepAwakeTags.add(tag);
    systemState.keepAwake.isActive = true;
  },
  async deactivateKeepAwake(tag: string) {
    keepAwakeTags.delete(tag);
    systemState.keepAwake.isActive = keepAwakeTags.size > 0;
  },
};

async function recordFeedback(kind: string) {
  systemState.haptics.playedFeedback.push(kind);
}

export const expoHaptics = {
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success' },
  impactAsync: recordFeedback,
  notificationAsync: recordFeedback,
  selectionAsync: () => recordFeedback('selection'),
};

import * as MediaLibrary from 'expo-media-library';

import type { Gallery } from '../interfaces';

import { getFileUri } from './fileUri';
import { createPermissionGate } from './permissionGate';

const IS_WRITE_ONLY = true;

export const gallery: Gallery = {
  ...createPermissionGate(
    () => MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY),
    () => MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY),
  ),

  async saveImage(path) {
    await MediaLibrary.Asset.create(getFileUri(path));
  },
};

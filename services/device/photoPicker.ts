import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '../interfaces';

import { fileStorage } from './fileStorage';
import { createPermissionGate } from './permissionGate';

/** Where expo-image-picker writes its copies on both platforms. */
const COPY_DIRECTORY = 'cache/ImagePicker';

/**
 * Android does not copy an item that has no image MIME type. Its `path` names no file, so that
 * item fails at import and the rest of the selection is unaffected.
 */
function convertResult({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map((asset) => ({
    path: `${COPY_DIRECTORY}/${Paths.basename(asset.uri)}`,
    fileName: asset.fileName ?? null,
  }));
}

export const photoPicker: PhotoPicker = {
  ...createPermissionGate(
    ImagePicker.getMediaLibraryPermissionsAsync,
    ImagePicker.requestMediaLibraryPermissionsAsync,
  ),

  async pickPhotos(selectionLimit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: selectionLimit > 1,
      selectionLimit,
      // With these two values the picker copies the file instead of decoding it at full size.
      quality: 1,
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return convertResult(result);
  },

  async takePendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertResult(result) : [];
  },

  deleteCopies: () => fileStorage.deletePath(COPY_DIRECTORY),
};

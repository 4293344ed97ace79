import type {
  FileStorage,
  Gallery,
  PermissionGate,
  PermissionState,
  PhotoPicker,
  PickedPhoto,
  StoragePath,
} from '@/services/interfaces';

import { createBlob, readBlobBytes } from './blob';
import type { PreviewControls } from './controls';

const PICKER_COPY_DIRECTORY = 'cache/picker';

function createPermissionGate(
  controls: PreviewControls,
  controlName: 'pickerPermission' | 'galleryPermission',
): PermissionGate {
  async function getPermission(): Promise<PermissionState> {
    const status = controls[controlName];
    return { isGranted: status === 'granted', canAskAgain: status !== 'blocked' };
  }

  return {
    getPermission,
    requestPermission() {
      if (controls[controlName] === 'undetermined') controls[controlName] = 'granted';
      if (controls[controlName] === 'denied') controls[controlName] = 'blocked';
      return getPermission();
    },
  };
}

function showFileChooser(selectionLimit: number): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    multiple: selectionLimit > 1,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, selectionLimit));
    input.oncancel = () => resolve([]);
    input.showPicker();
  }).finally(() => input.remove());
}

export function createBrowserPicker(files: FileStorage, controls: PreviewControls): PhotoPicker {
  async function copyToCache(file: File): Promise<PickedPhoto> {
    const path = `${PICKER_COPY_DIRECTORY}/${crypto.randomUUID()}`;
    await files.writeFile(path, await readBlobBytes(file));
    return { path, fileName: file.name };
  }

  return {
    ...createPermissionGate(controls, 'pickerPermission'),
    async pickPhotos(selectionLimit) {
      const selectedFiles = await showFileChooser(selectionLimit);
      if (controls.failPicks) throw new Error('Simulated failure to deliver the selection');
      return Promise.all(selectedFiles.map(copyToCache));
    },
    takePendingPhotos: async () => [],
    deleteCopies: () => files.deletePath(PICKER_COPY_DIRECTORY),
  };
}

export async function downloadFile(files: FileStorage, path: StoragePath): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(createBlob(await files.readBytes(path)));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createBrowserGallery(files: FileStorage, controls: PreviewControls): Gallery {
  return {
    ...createPermissionGate(controls, 'galleryPermission'),
    saveImage: (path) => downloadFile(files, path),
  };
}

import type { ImageFormat } from '@/core/settings';
import type {
  AppStateMonitor,
  AppStatus,
  FileStorage,
  Gallery,
  Haptics,
  KeepAwake,
  PermissionGate,
  PermissionState,
  PhotoPicker,
  ShareSheet,
  StoragePath,
} from '@/services/interfaces';

export interface FakePermissionGate extends PermissionGate {
  permission: PermissionState;
  /** The user's answer to a prompt. With null, a prompt leaves `permission` unchanged. */
  promptResult: PermissionState | null;
  promptCount: number;
}

function createFakePermissionGate(): FakePermissionGate {
  const gate: FakePermissionGate = {
    permission: { isGranted: true, canAskAgain: true },
    promptResult: null,
    promptCount: 0,
    getPermission: async () => gate.permission,
    async requestPermission() {
      gate.promptCount += 1;
      gate.permission = gate.promptResult ?? gate.permission;
      return gate.permission;
    },
  };
  return gate;
}

export interface PhotoFile {
  bytes: Uint8Array;
  fileName: string | null;
}

export interface FakePicker extends PhotoPicker, FakePermissionGate {
  /** Queues the outcome of one `pickPhotos` call. With an empty queue, the user cancels. */
  queueSelection(selection: PhotoFile[] | Error | Promise<PhotoFile[]>): void;
  pendingPhotos: PhotoFile[];
  /** The `selectionLimit` of each `pickPhotos` call. */
  selectionLimits: number[];
}

export function createFakePicker(files: FileStorage): FakePicker {
  const copyDirectory = 'cache/picker';
  const selections: Parameters<FakePicker['queueSelection']>[0][] = [];
  let copyCount = 0;

  async function writeCopy({ bytes, fileName }: PhotoFile) {
    copyCount += 1;
    const path = `${copyDirectory}/${copyCount}`;
    await files.writeFile(path, bytes);
    return { path, fileName };
  }

  const picker: FakePicker = Object.assign(createFakePermissionGate(), {
    pendingPhotos: [],
    selectionLimits: [],
    queueSelection: (selection: (typeof selections)[number]) => selections.push(selection),
    async pickPhotos(selectionLimit: number) {
      picker.selectionLimits.push(selectionLimit);
      const selection = (await selections.shift()) ?? [];
      if (!Array.isArray(selection)) throw selection;
      return Promise.all(selection.slice(0, selectionLimit).map(writeCopy));
    },
    takePendingPhotos: () => Promise.all(picker.pendingPhotos.splice(0).map(writeCopy)),
    deleteCopies: () => files.deletePath(copyDirectory),
  });
  return picker;
}

async function readPhotoFile(files: FileStorage, path: StoragePath) {
  return { fileName: path.split('/').at(-1)!, bytes: await files.readBytes(path) };
}

export interface FakeGallery extends Gallery, FakePermissionGate {
  savedImages: PhotoFile[];
  /** While set, `saveImage` rejects with it. */
  saveError: Error | null;
}

export function createFakeGallery(files: FileStorage): FakeGallery {
  const gallery: FakeGallery = Object.assign(createFakePermissionGate(), {
    savedImages: [],
    saveError: null,
    async saveImage(path: StoragePath) {
      if (!gallery.permission.isGranted) throw new Error('Gallery permission is not granted');
      if (gallery.saveError) throw gallery.saveError;
      gallery.savedImages.push(await readPhotoFile(files, path));
    },
  });
  return gallery;
}

export interface FakeShareSheet extends ShareSheet {
  sharedImages: (PhotoFile & { path: StoragePath; format: ImageFormat })[];
}

export function createFakeShareSheet(files: FileStorage): FakeShareSheet {
  const sharedImages: FakeShareSheet['sharedImages'] = [];
  return {
    sharedImages,
    async shareImage(path, format) {
      sharedImages.push({ ...(await readPhotoFile(files, path)), path, format });
    },
  };
}

export interface FakeAppState extends AppStateMonitor {
  setStatus(status: AppStatus): void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<(status: AppStatus) => void>();
  let currentStatus: AppStatus = 'active';
  return {
    getStatus: () => currentStatus,
    setStatus(status) {
      currentStatus = status;
      [...listeners].forEach((listener) => listener(status));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createFakeKeepAwake(): KeepAwake & { isActive: boolean } {
  const keepAwake = {
    isActive: false,
    async activate() {
      keepAwake.isActive = true;
    },
    async deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}

export function createFakeHaptics(): Haptics & { playedFeedback: string[] } {
  const playedFeedback: string[] = [];
  return { playedFeedback, playFeedback: (kind) => void playedFeedback.push(kind) };
}

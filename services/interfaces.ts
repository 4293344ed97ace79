import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry/types';
import type { ImageFormat } from '@/core/settings';
import type { SkiaApi } from '@/render/skia';

/**
 * A relative POSIX path under one of two roots. `data/` is persistent and excluded from backups;
 * the system may purge `cache/`. Segments are literal file names, never percent-encoded.
 */
export type StoragePath = string;

/** Methods that create a file also create its parent directories. No write is atomic. */
export interface FileStorage {
  readBytes(path: StoragePath): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes when the file ends first. */
  readByteRange(path: StoragePath, offset: number, length: number): Promise<Uint8Array>;
  readText(path: StoragePath): Promise<string>;
  writeFile(path: StoragePath, content: string | Uint8Array): Promise<void>;
  /** Creates the file when it is missing. */
  appendText(path: StoragePath, text: string): Promise<void>;
  /** Overwrites `destinationPath`. */
  copyFile(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void>;
  /** Deletes `destinationPath` and then renames, so a crash can leave only `sourcePath`. */
  moveFile(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  deletePath(path: StoragePath): Promise<void>;
  /** Returns null when no file exists at `path`. */
  getFileSize(path: StoragePath): Promise<number | null>;
  /** Returns the names of the children, or an empty array when the directory is missing. */
  listDirectory(path: StoragePath): Promise<string[]>;
  /** Returns a URI that an image view can display. */
  getImageUri(path: StoragePath): Promise<string>;
  getFreeSpaceBytes(): Promise<number>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface PermissionState {
  isGranted: boolean;
  canAskAgain: boolean;
}

export interface PermissionGate {
  /** Never shows a prompt. */
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface PickedPhoto {
  /** A copy of the original bytes under `cache/`. The caller deletes it. */
  path: StoragePath;
  fileName: string | null;
}

export interface PhotoPicker extends PermissionGate {
  /**
   * Resolves to an empty array on cancel. Rejects when the system cannot deliver the selection,
   * for example a cloud-only photo without a connection.
   */
  pickPhotos(selectionLimit: number): Promise<PickedPhoto[]>;
  /** Returns, once, a selection that finished after Android destroyed the activity. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
  /** Deletes every copy that earlier selections left under `cache/`. */
  deleteCopies(): Promise<void>;
}

export interface NormalizePhotoRequest {
  inputPath: StoragePath;
  outputPath: StoragePath;
  maxLongEdge: number;
  format: ImageFormat;
  /** In (0, 1]. Ignored for PNG. */
  quality: number;
}

export interface EncodeJpegRequest {
  inputPath: StoragePath;
  outputPath: StoragePath;
  /** In (0, 1]. */
  quality: number;
}

export interface PhotoCodec {
  /**
   * Writes the first frame as orientation-normalized 8-bit sRGB without metadata, and returns its
   * size. Downscales while decoding, never upscales, and ignores the input's file extension.
   */
  normalizePhoto(request: NormalizePhotoRequest): Promise<Size>;
  encodeJpeg(request: EncodeJpegRequest): Promise<void>;
  /** Drops every copy that image decoders and views hold in memory or on disk. */
  clearImageCaches(): Promise<void>;
}

export interface Gallery extends PermissionGate {
  /** Imports the file unchanged, under the last segment of `path` as its name. */
  saveImage(path: StoragePath): Promise<void>;
}

export interface ShareSheet {
  /** The receiving app may read the file after the returned promise resolves. */
  shareImage(path: StoragePath, format: ImageFormat): Promise<void>;
}

/** Only iOS emits `inactive`. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getStatus(): AppStatus;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (status: AppStatus) => void): () => void;
}

export interface KeepAwake {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: 'light' | 'selection' | 'success'): void;
}

export interface ModelSession {
  /** Maps RGBA bytes to one alpha byte per pixel. Cannot be cancelled; calls must not overlap. */
  runInference(rgba: Uint8Array, size: Size): Promise<Uint8Array>;
  release(): Promise<void>;
}

export interface ModelRuntime {
  loadModel(): Promise<ModelSession>;
}

export interface PixelWorker {
  /**
   * Runs the worklet `task` off the JS thread, in call order. Plain data and typed arrays are
   * copied in both directions; Skia objects cross by reference and must not be GPU-backed.
   */
  runTask<TaskArguments extends unknown[], Result>(
    task: (skia: SkiaApi, ...taskArguments: TaskArguments) => Result,
    ...taskArguments: TaskArguments
  ): Promise<Result>;
}

/** The platform, as each entry point injects it. */
export interface Services {
  skia: SkiaApi;
  files: FileStorage;
  keyValueStorage: KeyValueStorage;
  picker: PhotoPicker;
  codec: PhotoCodec;
  gallery: Gallery;
  shareSheet: ShareSheet;
  appState: AppStateMonitor;
  keepAwake: KeepAwake;
  haptics: Haptics;
  modelRuntime: ModelRuntime;
  pixelWorker: PixelWorker;
  /** Registers each file in `assets/fonts/` under its base name, which is its `fontId`. */
  loadCaptionFonts(): Promise<SkTypefaceFontProvider>;
  openSystemSettings(): Promise<void>;
  createUuid(): string;
}

import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import type { FileStorage, StoragePath } from '../interfaces';

import { getFileUri } from './fileUri';

function getFile(path: StoragePath): File {
  return new File(getFileUri(path));
}

function getDirectory(path: StoragePath): Directory {
  return new Directory(getFileUri(path));
}

function createParentDirectory(path: StoragePath): void {
  const parentPath = path.slice(0, path.lastIndexOf('/'));
  getDirectory(parentPath).create({ intermediates: true, idempotent: true });
}

function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  callback: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return callback(handle);
  } finally {
    handle.close();
  }
}

/**
 * Writes through a handle, which throws on a full disk. `File.write` does not: it raises an
 * Objective-C exception when appending on iOS, and ignores a short write of bytes on Android.
 */
function writeContent(path: StoragePath, content: string | Uint8Array, mode: FileMode): void {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const file = getFile(path);
  if (!file.exists) file.create({ intermediates: true });
  runWithHandle(file, mode, (handle) => handle.writeBytes(bytes));
}

export async function moveFileFromUri(
  sourceUri: string,
  destinationPath: StoragePath,
): Promise<void> {
  createParentDirectory(destinationPath);
  await new File(sourceUri).move(getFile(destinationPath), { overwrite: true });
}

export const fileStorage: FileStorage = {
  readBytes: async (path) => getFile(path).bytes(),

  async readByteRange(path, offset, length) {
    return runWithHandle(getFile(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    });
  },

  async readText(path) {
    const file = getFile(path);
    try {
      return await file.text();
    } catch {
      // iOS rejects invalid UTF-8, which a torn write can leave. Expo's TextDecoder accepts it, but
      // is implemented in JavaScript and too slow for every history log.
      return new TextDecoder().decode(await file.bytes());
    }
  },

  writeFile: async (path, content) => writeContent(path, content, FileMode.Truncate),

  appendText: async (path, text) => writeContent(path, text, FileMode.Append),

  async copyFile(sourcePath, destinationPath) {
    createParentDirectory(destinationPath);
    await getFile(sourcePath).copy(getFile(destinationPath), { overwrite: true });
  },

  async moveFile(sourcePath, destinationPath) {
    await moveFileFromUri(getFileUri(sourcePath), destinationPath);
  },

  async deletePath(path) {
    const { exists, isDirectory } = Paths.info(getFileUri(path));
    if (!exists) return;
    const entry = isDirectory ? getDirectory(path) : getFile(path);
    entry.delete();
  },

  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((child) => child.name) : [];
  },

  getImageUri: async (path) => getFileUri(path),

  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
};

import { Buffer } from 'node:buffer';

import { splitStoragePath } from '@/dev/shared/storagePath';
import type { FileStorage, StoragePath } from '@/services/interfaces';

export interface MemoryFileStorage extends FileStorage {
  freeSpaceBytes: number;
  /** A write, append, copy or move rejects when this returns true for its destination. */
  shouldFailWrite: (path: StoragePath) => boolean;
  /** Returns the sorted paths of all files, or of those under `directory` at any depth. */
  listFilePaths(directory?: StoragePath): StoragePath[];
  /** Returns an independent storage with the current files, as a crash would leave them. */
  clone(): MemoryFileStorage;
}

function normalizePath(path: StoragePath) {
  return splitStoragePath(path).join('/');
}

export function createMemoryFileStorage(
  initialFiles: Iterable<[StoragePath, Uint8Array]> = [],
): MemoryFileStorage {
  const contents = new Map(initialFiles);

  function getContent(path: StoragePath) {
    const content = contents.get(normalizePath(path));
    if (content === undefined) throw new Error(`No file exists at path (${path})`);
    return content;
  }

  function setContent(path: StoragePath, content: Uint8Array) {
    if (storage.shouldFailWrite(path)) throw new Error(`Simulated write failure (path ${path})`);
    contents.set(normalizePath(path), new Uint8Array(content));
  }

  const storage: MemoryFileStorage = {
    freeSpaceBytes: 10_000_000_000,
    shouldFailWrite: () => false,
    listFilePaths(directory) {
      const prefix = directory === undefined ? '' : `${normalizePath(directory)}/`;
      return [...contents.keys()].filter((path) => path.startsWith(prefix)).sort();
    },
    clone: () => createMemoryFileStorage(contents),

    readBytes: async (path) => getContent(path).slice(),
    readByteRange: async (path, offset, length) => getContent(path).slice(offset, offset + length),
    readText: async (path) => Buffer.from(getContent(path)).toString(),
    async writeFile(path, content) {
      setContent(path, typeof content === 'string' ? Buffer.from(content) : content);
    },
    async appendText(path, text) {
      const previousContent = contents.get(normalizePath(path)) ?? Buffer.alloc(0);
      setContent(path, Buffer.concat([previousContent, Buffer.from(text)]));
    },
    async copyFile(sourcePath, destinationPath) {
      setContent(destinationPath, getContent(sourcePath));
    },
    async moveFile(sourcePath, destinationPath) {
      setContent(destinationPath, getContent(sourcePath));
      contents.delete(normalizePath(sourcePath));
    },
    async deletePath(path) {
      contents.delete(normalizePath(path));
      for (const filePath of storage.listFilePaths(path)) contents.delete(filePath);
    },
    getFileSize: async (path) => contents.get(normalizePath(path))?.length ?? null,
    async listDirectory(path) {
      const depth = splitStoragePath(path).length;
      return [...new Set(storage.listFilePaths(path).map((child) => child.split('/')[depth]))];
    },
    getImageUri: async (path) => `memory:///${normalizePath(path)}`,
    getFreeSpaceBytes: async () => storage.freeSpaceBytes,
  };
  return storage;
}

import { existsSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { splitStoragePath } from '@/dev/shared/storagePath';
import type { FileStorage, StoragePath } from '@/services/interfaces';

/** A Buffer's `slice` does not copy, and the pixel worker rejects the type. */
function convertToUint8Array(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

export function createNodeFileStorage(rootDirectory: string): FileStorage {
  function resolvePath(path: StoragePath): string {
    return join(rootDirectory, ...splitStoragePath(path));
  }

  async function prepareDestination(path: StoragePath): Promise<string> {
    const absolutePath = resolvePath(path);
    await fs.mkdir(dirname(absolutePath), { recursive: true });
    return absolutePath;
  }

  return {
    readBytes: async (path) => convertToUint8Array(await fs.readFile(resolvePath(path))),
    async readByteRange(path, offset, length) {
      const file = await fs.open(resolvePath(path));
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },
    readText: async (path) => fs.readFile(resolvePath(path), 'utf8'),
    writeFile: async (path, content) => fs.writeFile(await prepareDestination(path), content),
    appendText: async (path, text) => fs.appendFile(await prepareDestination(path), text),
    async copyFile(sourcePath, destinationPath) {
      await fs.copyFile(resolvePath(sourcePath), await prepareDestination(destinationPath));
    },
    async moveFile(sourcePath, destinationPath) {
      await fs.rename(resolvePath(sourcePath), await prepareDestination(destinationPath));
    },
    deletePath: async (path) => fs.rm(resolvePath(path), { recursive: true, force: true }),
    async getFileSize(path) {
      const stats = statSync(resolvePath(path), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    async listDirectory(path) {
      return existsSync(resolvePath(path)) ? fs.readdir(resolvePath(path)) : [];
    },
    getImageUri: async (path) => pathToFileURL(resolvePath(path)).href,
    async getFreeSpaceBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}

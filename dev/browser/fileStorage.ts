import type { FileStorage, StoragePath } from '@/services/interfaces';

import { createBlob, readBlobBytes } from './blob';
import type { PreviewControls } from './controls';
import * as opfs from './opfs';

/** A hidden image loads its URI only once it is shown, possibly after the file was deleted. */
const MAX_STALE_URI_COUNT = 100;

/** OPFS rejects a read, move or delete that overlaps a write, so operations run in call order. */
async function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  return navigator.locks.request('cutleaf-files', operation);
}

function readFile<Result>(
  path: StoragePath,
  read: (file: File) => Result | Promise<Result>,
): Promise<Result> {
  return runExclusively(async () => read(await opfs.readFile(path)));
}

export function createBrowserFileStorage(controls: PreviewControls): FileStorage {
  const imageUris = new Map<StoragePath, string>();
  const staleUris: string[] = [];

  function invalidateImageUris(changedPath: StoragePath): void {
    for (const [path, uri] of imageUris) {
      if (path !== changedPath && !path.startsWith(`${changedPath}/`)) continue;
      staleUris.unshift(uri);
      imageUris.delete(path);
    }
    for (const uri of staleUris.splice(MAX_STALE_URI_COUNT)) URL.revokeObjectURL(uri);
  }

  async function runWrite(path: StoragePath, write: () => Promise<void>): Promise<void> {
    if (controls.failWrites) throw new Error(`Simulated write failure (path ${path})`);
    await runExclusively(write);
    invalidateImageUris(path);
  }

  return {
    readBytes: (path) => readFile(path, readBlobBytes),
    readByteRange: (path, offset, length) =>
      readFile(path, (file) => readBlobBytes(file.slice(offset, offset + length))),
    readText: (path) => readFile(path, (file) => file.text()),
    writeFile(path, content) {
      const blob = createBlob(content);
      return runWrite(path, () => opfs.writeFile(path, blob));
    },
    appendText: (path, text) =>
      runWrite(path, () => opfs.writeFile(path, createBlob(text), { append: true })),
    copyFile: (sourcePath, destinationPath) =>
      runWrite(destinationPath, async () =>
        opfs.writeFile(destinationPath, await opfs.readFile(sourcePath)),
      ),
    moveFile: (sourcePath, destinationPath) =>
      runWrite(destinationPath, () => opfs.moveFile(sourcePath, destinationPath)),
    async deletePath(path) {
      await opfs.allowMissing(runExclusively(() => opfs.deletePath(path)));
      invalidateImageUris(path);
    },
    getFileSize: (path) => opfs.allowMissing(readFile(path, (file) => file.size)),
    listDirectory: async (path) =>
      (await opfs.allowMissing(runExclusively(() => opfs.listDirectory(path)))) ?? [],
    getImageUri: (path) =>
      readFile(path, async (file) => {
        const uri =
          imageUris.get(path) ?? URL.createObjectURL(createBlob(await readBlobBytes(file)));
        imageUris.set(path, uri);
        return uri;
      }),
    async getFreeSpaceBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return controls.freeSpaceBytes ?? quota - usage;
    },
  };
}

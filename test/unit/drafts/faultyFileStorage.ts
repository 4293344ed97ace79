import type { FileStorage } from '@/services/interfaces';
import { createMemoryFileStorage, type MemoryFileStorage } from '@/test/fakes/memoryFileStorage';

export type CrashFault = 'torn write' | 'interrupted move';

interface FileOperation {
  /** The fault that can leave this operation half done. */
  fault: CrashFault;
  needsFreeSpace: boolean;
  runPartially(files: MemoryFileStorage): Promise<void>;
}

function getFirstHalf<Content extends string | Uint8Array | string[]>(content: Content) {
  return content.slice(0, Math.floor(content.length / 2)) as Content;
}

function describeWrite(runPartially: FileOperation['runPartially']): FileOperation {
  return { fault: 'torn write', needsFreeSpace: true, runPartially };
}

/** Calls `intercept` before each operation that changes a file. */
function interceptOperations(
  files: MemoryFileStorage,
  intercept: (operation: FileOperation) => Promise<void>,
): MemoryFileStorage {
  const overrides: Partial<FileStorage> = {
    async writeFile(path, content) {
      await intercept(describeWrite((target) => target.writeFile(path, getFirstHalf(content))));
      await files.writeFile(path, content);
    },
    async appendText(path, text) {
      await intercept(describeWrite((target) => target.appendText(path, getFirstHalf(text))));
      await files.appendText(path, text);
    },
    async copyFile(sourcePath, destinationPath) {
      await overrides.writeFile!(destinationPath, await files.readBytes(sourcePath));
    },
    async moveFile(sourcePath, destinationPath) {
      await intercept({
        fault: 'interrupted move',
        needsFreeSpace: false,
        runPartially: (target) => target.deletePath(destinationPath),
      });
      await files.moveFile(sourcePath, destinationPath);
    },
    async deletePath(path) {
      await intercept({
        fault: 'torn write',
        needsFreeSpace: false,
        async runPartially(target) {
          await Promise.all(getFirstHalf(target.listFilePaths(path)).map(target.deletePath));
        },
      });
      await files.deletePath(path);
    },
  };
  return { ...files, ...overrides };
}

/** Records the files that a crash with `fault` would leave at each operation. */
export function createCrashRecordingStorage(fault: CrashFault) {
  const memoryFiles = createMemoryFileStorage();
  const crashedStorages: MemoryFileStorage[] = [];
  const files = interceptOperations(memoryFiles, async (operation) => {
    const crashedFiles = memoryFiles.clone();
    crashedStorages.push(crashedFiles);
    if (operation.fault === fault) await operation.runPartially(crashedFiles);
  });
  return { files, takeCrashedStorages: () => [...crashedStorages.splice(0), files.clone()] };
}

/** Once `remainingWriteCount` is used up, each write stores half of its content and rejects. */
export function createLimitedStorage() {
  const memoryFiles = createMemoryFileStorage();
  const disk = { remainingWriteCount: Infinity, writeCount: 0 };
  const files = interceptOperations(memoryFiles, async (operation) => {
    if (!operation.needsFreeSpace) return;
    disk.writeCount += 1;
    disk.remainingWriteCount -= 1;
    if (disk.remainingWriteCount >= 0) return;
    await operation.runPartially(memoryFiles);
    throw new Error('Simulated ENOSPC');
  });
  return { files, disk };
}

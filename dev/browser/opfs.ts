import { splitStoragePath } from '@/dev/shared/storagePath';
import type { StoragePath } from '@/services/interfaces';

declare global {
  interface FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
  interface FileSystemDirectoryHandle {
    keys(): AsyncIterable<string>;
  }
}

/** Chromium writes through a file with this suffix, which a closed tab can leave behind. */
const SWAP_FILE_SUFFIX = '.crswap';

async function openDirectory(
  segments: string[],
  create: boolean,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments)
    directory = await directory.getDirectoryHandle(segment, { create });
  return directory;
}

async function openParent(
  path: StoragePath,
  { create }: { create: boolean },
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const segments = splitStoragePath(path);
  return {
    directory: await openDirectory(segments.slice(0, -1), create),
    name: segments[segments.length - 1],
  };
}

async function openFile(
  path: StoragePath,
  options: { create: boolean },
): Promise<FileSystemFileHandle> {
  const { directory, name } = await openParent(path, options);
  return directory.getFileHandle(name, options);
}

/** Resolves to null when `operation` finds no entry of the expected kind. */
export async function allowMissing<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (
      error instanceof DOMException &&
      ['NotFoundError', 'TypeMismatchError'].includes(error.name)
    )
      return null;
    throw error;
  }
}

export async function readFile(path: StoragePath): Promise<File> {
  return (await openFile(path, { create: false })).getFile();
}

export async function writeFile(
  path: StoragePath,
  content: Blob,
  { append } = { append: false },
): Promise<void> {
  const handle = await openFile(path, { create: true });
  const position = append ? (await handle.getFile()).size : 0;
  const stream = await handle.createWritable({ keepExistingData: append });
  await stream.write({ type: 'write', position, data: content });
  await stream.close();
}

export async function moveFile(
  sourcePath: StoragePath,
  destinationPath: StoragePath,
): Promise<void> {
  const handle = await openFile(sourcePath, { create: false });
  const { directory, name } = await openParent(destinationPath, { create: true });
  await handle.move(directory, name);
}

export async function deletePath(path: StoragePath): Promise<void> {
  const { directory, name } = await openParent(path, { create: false });
  await directory.removeEntry(name, { recursive: true });
}

export async function listDirectory(path: StoragePath): Promise<string[]> {
  const directory = await openDirectory(splitStoragePath(path), false);
  const names: string[] = [];
  for await (const name of directory.keys()) names.push(name);
  return names.filter((name) => !name.endsWith(SWAP_FILE_SUFFIX));
}

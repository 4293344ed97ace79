import type { FileStorage, StoragePath } from '../interfaces';

export function getTemporaryPath(path: string): string {
  return `${path}.tmp`;
}

/** Never leaves a torn file at `path`. An interrupted move leaves only the temporary file. */
export async function replaceFile(
  files: FileStorage,
  path: StoragePath,
  content: string | Uint8Array,
): Promise<void> {
  await files.writeFile(getTemporaryPath(path), content);
  await files.moveFile(getTemporaryPath(path), path);
}

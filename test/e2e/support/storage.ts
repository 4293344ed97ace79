import type { Page } from '@playwright/test';

import type { StoragePath } from '@/services/interfaces';

/** Returns the sorted paths of the files under `directory`, at any depth. */
export function listStoredFiles(page: Page, directory: StoragePath): Promise<StoragePath[]> {
  return page.evaluate(async (rootPath) => {
    const { files } = window.cutleaf.services;
    const filePaths: string[] = [];
    const pendingPaths = [rootPath];
    for (const path of pendingPaths) {
      if ((await files.getFileSize(path)) !== null) filePaths.push(path);
      for (const name of await files.listDirectory(path)) pendingPaths.push(`${path}/${name}`);
    }
    return filePaths.sort();
  }, directory);
}

export function readStoredBytes(page: Page, path: StoragePath): Promise<Uint8Array> {
  return page.evaluate((filePath) => window.cutleaf.services.files.readBytes(filePath), path);
}

export function readStoredText(page: Page, path: StoragePath): Promise<string> {
  return page.evaluate((filePath) => window.cutleaf.services.files.readText(filePath), path);
}

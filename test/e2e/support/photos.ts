import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Download, Locator, Page } from '@playwright/test';

import { decodeRgbaImage, type RgbaImage } from '@/test/support/images';

/** A file system path, or a file in memory. */
export type Photo = string | { fileName: string; bytes: Uint8Array };

export interface DownloadedImage extends RgbaImage {
  fileName: string;
  bytes: Uint8Array;
}

async function createFilePayload(photo: Photo) {
  const { fileName, bytes } =
    typeof photo === 'string'
      ? { fileName: path.basename(photo), bytes: await readFile(photo) }
      : photo;
  return { name: fileName, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

/** Taps `button` and selects `photos` in the picker that opens. */
export async function pickPhotos(button: Locator, photos: Photo[]): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.tap()]);
  await chooser.setFiles(await Promise.all(photos.map(createFilePayload)));
}

/** Runs `action` and decodes the first image that the app saves or shares. */
export async function captureDownload(
  page: Page,
  action: () => Promise<unknown>,
): Promise<DownloadedImage> {
  const [image] = await captureDownloads(page, 1, action);
  return image;
}

export async function captureDownloads(
  page: Page,
  expectedCount: number,
  action: () => Promise<unknown>,
): Promise<DownloadedImage[]> {
  const downloads: Download[] = [];
  await Promise.all([
    page.waitForEvent('download', (download) => downloads.push(download) === expectedCount),
    action(),
  ]);
  return Promise.all(
    downloads.map(async (download) => {
      const bytes = await readFile(await download.path());
      return { ...(await decodeRgbaImage(bytes)), bytes, fileName: download.suggestedFilename() };
    }),
  );
}

export async function captureScreenshot(target: Page | Locator): Promise<RgbaImage> {
  return decodeRgbaImage(await target.screenshot());
}

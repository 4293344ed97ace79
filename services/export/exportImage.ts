import { createFileName } from '@/core/export/fileName';
import type { ExportTarget } from '@/core/export/types';
import type { Size } from '@/core/geometry/types';
import type { ImageFormat } from '@/core/settings';

import type { EditingServices } from '../appServices';
import type { DraftContent } from '../editor/types';
import type { Services, StoragePath } from '../interfaces';
import { renderExport } from './renderExport';

const EXPORTS_DIRECTORY = 'cache/exports';

/** Tried in order until the file is under the preset's size limit. */
const JPEG_QUALITIES = [0.95, 0.88, 0.8, 0.7, 0.55, 0.4, 0.25, 0.1];

export interface ExportedImage {
  path: StoragePath;
  /** Holds only this export, so that equal titles never collide. */
  directory: StoragePath;
  format: ImageFormat;
  size: Size;
}

async function compressJpeg(
  { files, codec }: Services,
  inputPath: StoragePath,
  outputPath: StoragePath,
  maxFileSizeBytes: number,
): Promise<void> {
  for (const quality of JPEG_QUALITIES) {
    await codec.encodeJpeg({ inputPath, outputPath, quality });
    const fileSizeBytes = await files.getFileSize(outputPath);
    if (fileSizeBytes !== null && fileSizeBytes < maxFileSizeBytes) return;
  }
  throw new Error(`No JPEG quality yields a file under maxFileSizeBytes (${maxFileSizeBytes})`);
}

/** Writes the export to a file under `cache/` that is named after the draft. */
export async function exportImage(
  services: EditingServices,
  content: DraftContent,
  target: ExportTarget,
): Promise<ExportedImage> {
  const { files } = services;
  const { plan, bytes } = await renderExport(services, content, target);
  const directory = `${EXPORTS_DIRECTORY}/${services.createUuid()}`;
  const path = `${directory}/${createFileName(content.title, plan.format)}`;
  try {
    if (plan.format === 'png') {
      await files.writeFile(path, bytes);
    } else {
      const uncompressedPath = `${directory}/uncompressed.jpeg`;
      await files.writeFile(uncompressedPath, bytes);
      await compressJpeg(services, uncompressedPath, path, plan.maxFileSizeBytes ?? Infinity);
      await files.deletePath(uncompressedPath);
    }
  } catch (error) {
    await files.deletePath(directory);
    throw error;
  }
  return { path, directory, format: plan.format, size: plan.size };
}

export async function saveToGallery(
  services: EditingServices,
  content: DraftContent,
  target: ExportTarget,
): Promise<void> {
  const { path, directory } = await exportImage(services, content, target);
  try {
    await services.gallery.saveImage(path);
  } finally {
    await services.files.deletePath(directory);
  }
}

/** Deletes the files that were left for receiving apps to read after sharing. */
export function deleteExportedFiles({ files }: Pick<Services, 'files'>): Promise<void> {
  return files.deletePath(EXPORTS_DIRECTORY);
}

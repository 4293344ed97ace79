import { readFile, stat, writeFile } from 'node:fs/promises';

import { DEFAULT_DOC } from '@/core/editDoc';
import type { ExportTarget } from '@/core/export/types';
import { hasSubject } from '@/core/mask/statistics';
import type { Mask, MaskStatistics } from '@/core/mask/types';
import type { EditingServices } from '@/services/appServices';
import { exportImage } from '@/services/export/exportImage';
import { assertFileSizeWithinLimit, importPhoto } from '@/services/import/importPhoto';
import type { StoragePath } from '@/services/interfaces';
import { decodeMask, measureMask } from '@/services/mask/maskOperations';
import { decodeImage } from '@/services/mask/subjectImages';

const ORIGINAL_SIZE_PNG: ExportTarget = { kind: 'custom', format: 'png', maxLongEdge: null };

export class NoSubjectError extends Error {}

async function segmentSource(
  { files, pixelWorker, segmenter }: EditingServices,
  sourcePath: StoragePath,
): Promise<Mask> {
  const maskPath = await segmenter.segment(sourcePath, new AbortController().signal);
  const maskPng = await files.readBytes(maskPath);
  await files.deletePath(maskPath);
  return decodeMask(pixelWorker, maskPng);
}

async function exportPng(
  services: EditingServices,
  sourcePath: StoragePath,
  mask: Mask,
): Promise<Uint8Array> {
  const { files, pixelWorker } = services;
  const source = await decodeImage(pixelWorker, await files.readBytes(sourcePath));
  try {
    const content = { title: 'Cutout', doc: DEFAULT_DOC, source, mask, backgroundImage: null };
    const exportedImage = await exportImage(services, content, ORIGINAL_SIZE_PNG);
    const png = await files.readBytes(exportedImage.path);
    await files.deletePath(exportedImage.directory);
    return png;
  } finally {
    source.dispose();
  }
}

/**
 * Runs the app's import, segmentation and export on one file. Both paths are file system paths.
 * Rejects with a `PhotoImportError` or a `NoSubjectError` without writing `outputPath`.
 */
export async function cutOutPhoto(
  services: EditingServices,
  inputPath: string,
  outputPath: string,
): Promise<MaskStatistics> {
  assertFileSizeWithinLimit((await stat(inputPath)).size);
  const workingDirectory = `cache/cutout/${services.createUuid()}`;
  const copyPath = `${workingDirectory}/input`;
  try {
    await services.files.writeFile(copyPath, await readFile(inputPath));
    const source = await importPhoto(services, copyPath, `${workingDirectory}/source`);
    const mask = await segmentSource(services, source.path);
    const statistics = await measureMask(services.pixelWorker, mask);
    if (!hasSubject(statistics)) {
      throw new NoSubjectError(`subjectFraction (${statistics.subjectFraction}) is too small`);
    }
    await writeFile(outputPath, await exportPng(services, source.path, mask));
    return statistics;
  } finally {
    await services.files.deletePath(workingDirectory);
  }
}

import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '@/core/imageFile/limits';
import { createNodeAppServices } from '@/dev/node/appServices';
import { PhotoImportError, type PhotoImportFailureReason } from '@/services/import/errors';

import { cutOutPhoto, NoSubjectError } from './cutOutPhoto';
import { createJobs, type CutoutJob } from './jobs';

const USAGE = 'Usage: npm run cutout -- <input_path> <output_directory>';
const EXIT_CODES = { success: 0, photoFailed: 1, invalidArguments: 2, interrupted: 130 };

const IMPORT_FAILURE_MESSAGES: Record<PhotoImportFailureReason, string> = {
  unreadable: "This image can't be opened",
  tooManyPixels: `This image has more than ${MAX_PHOTO_MEGAPIXELS} megapixels`,
  fileTooLarge: `This file is larger than ${MAX_PHOTO_MEGABYTES} MB`,
};

function describeError(error: unknown): string {
  if (error instanceof NoSubjectError) return 'No subject found';
  if (error instanceof PhotoImportError) {
    const detail = error.cause === undefined ? '' : `. ${describeError(error.cause)}`;
    return IMPORT_FAILURE_MESSAGES[error.reason] + detail;
  }
  const message = error instanceof Error ? error.message : String(error);
  return message.split('\n')[0];
}

function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'cutleaf-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  process.once('SIGINT', () => process.exit(EXIT_CODES.interrupted));
  return directory;
}

/** Resolves to the number of cutouts written. */
async function runJobs(jobs: CutoutJob[]): Promise<number> {
  const services = await createNodeAppServices({ rootDirectory: createTemporaryDirectory() });
  let successCount = 0;
  for (const [index, { inputPath, outputPath }] of jobs.entries()) {
    const label = `[${index + 1}/${jobs.length}] ${path.basename(inputPath)}`;
    try {
      await cutOutPhoto(services, inputPath, outputPath);
      successCount += 1;
      console.log(`${label} -> ${path.basename(outputPath)}`);
    } catch (error) {
      console.error(`${label}: ${describeError(error)}`);
    }
  }
  await services.segmenter.releaseModel();
  return successCount;
}

async function main(commandArguments: string[]): Promise<number> {
  if (commandArguments.includes('--help')) {
    console.log(USAGE);
    return EXIT_CODES.success;
  }
  if (commandArguments.length !== 2) throw new Error(USAGE);

  // npm runs scripts in the package root, and passes the user's directory as INIT_CWD.
  const [inputPath, outputDirectory] = commandArguments.map((argument) =>
    path.resolve(process.env.INIT_CWD ?? '', argument),
  );
  if (!existsSync(inputPath)) throw new Error(`input_path (${inputPath}) does not exist`);
  mkdirSync(outputDirectory, { recursive: true });
  const jobs = createJobs(inputPath, outputDirectory);
  if (jobs.length === 0) throw new Error(`input_path (${inputPath}) contains no files`);

  const successCount = await runJobs(jobs);
  console.log(`Wrote ${successCount} of ${jobs.length} to ${outputDirectory}`);
  return successCount === jobs.length ? EXIT_CODES.success : EXIT_CODES.photoFailed;
}

main(process.argv.slice(2))
  .catch((error: unknown) => {
    console.error(describeError(error));
    return EXIT_CODES.invalidArguments;
  })
  .then((exitCode) => (process.exitCode = exitCode));

import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '@/dev/node/paths';

import { decodeRgbaImage } from './images';
import { createTemporaryDirectory } from './temporaryDirectory';

/** Runs `npm run cutout` from a new directory that holds `inputFiles`. */
export function runCutoutCommand(
  inputFiles: Record<string, string | Uint8Array>,
  commandArguments = '. output',
) {
  const cwd = createTemporaryDirectory(inputFiles);
  const outputDirectory = path.join(cwd, 'output');
  const command = `npm run --silent --prefix "${REPOSITORY_DIRECTORY}" cutout -- ${commandArguments}`;
  const { status, stdout, stderr } = spawnSync(command, { cwd, shell: true, encoding: 'utf8' });
  return {
    exitCode: status,
    stdout,
    stderr,
    outputDirectory,
    readOutput: async (name: string) =>
      decodeRgbaImage(await readFile(path.join(outputDirectory, name))),
  };
}

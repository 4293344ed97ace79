import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll } from 'vitest';

import { NODE_MODULES_DIRECTORY, REPOSITORY_DIRECTORY } from '@/dev/node/paths';

export const PLATFORMS = ['android', 'ios'] as const;

export function getPackagePath(relativePath: string) {
  return join(NODE_MODULES_DIRECTORY, relativePath);
}

/** The directory is deleted after the last test of the calling file. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'cutleaf-build-'));
  afterAll(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs an installed command offline, and resolves to its standard output. */
export async function runExpoCommand(
  command: string,
  commandArguments: string[],
  workingDirectory = REPOSITORY_DIRECTORY,
) {
  const { stdout } = await promisify(execFile)(
    getPackagePath(`.bin/${command}`),
    commandArguments,
    {
      cwd: workingDirectory,
      env: {
        ...process.env,
        CI: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        NODE_ENV: 'production',
      },
    },
  );
  return stdout;
}

import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { afterAll } from 'vitest';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
export const PLATFORMS = ['android', 'ios'] as const;

export function getPackagePath(relativePath: string) {
  return join(PROJECT_DIRECTORY, 'node_modules', relativePath);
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
  workingDirectory = PROJECT_DIRECTORY,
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

import { readdirSync, realpathSync, statSync } from 'node:fs';
import path from 'node:path';

export interface CutoutJob {
  inputPath: string;
  outputPath: string;
}

/** In a directory, skips subdirectories and hidden files such as `.DS_Store`. */
function listInputPaths(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath)
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => path.join(inputPath, name))
    .filter((childPath) => statSync(childPath, { throwIfNoEntry: false })?.isFile());
}

/** macOS and Windows treat names that differ only in case as the same file. */
function getCollisionKey(filePath: string): string {
  return filePath.normalize().toLowerCase();
}

/**
 * Assigns `<name>.png` in the existing `outputDirectory` to each input, or `<name>-2.png` and so
 * on when that path is an input or an earlier output.
 */
export function createJobs(inputPath: string, outputDirectory: string): CutoutJob[] {
  const photoPaths = listInputPaths(inputPath);
  const realOutputDirectory = realpathSync(outputDirectory);
  const reservedKeys = new Set(
    photoPaths.map((photoPath) => getCollisionKey(realpathSync(photoPath))),
  );

  return photoPaths.map((photoPath) => {
    const pathWithoutExtension = path.join(realOutputDirectory, path.parse(photoPath).name);
    let outputPath = `${pathWithoutExtension}.png`;
    for (let suffix = 2; reservedKeys.has(getCollisionKey(outputPath)); suffix++) {
      outputPath = `${pathWithoutExtension}-${suffix}.png`;
    }
    reservedKeys.add(getCollisionKey(outputPath));
    return { inputPath: photoPath, outputPath };
  });
}

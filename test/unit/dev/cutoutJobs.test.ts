import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createJobs } from '@/dev/cutout/jobs';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';

function listOutputNames(inputPath, outputDirectory = createTemporaryDirectory()) {
  return createJobs(inputPath, outputDirectory).map((job) => path.basename(job.outputPath));
}

describe('createJobs', () => {
  it('gives inputs with the same base name different outputs', () => {
    const directory = createTemporaryDirectory({ 'a.jpg': '', 'a.png': '' });

    expect(listOutputNames(directory)).toEqual(['a.png', 'a-2.png']);
  });

  it('treats names that differ only in case as the same', () => {
    const directory = createTemporaryDirectory({ 'A.jpg': '', 'a.gif': '' });

    expect(listOutputNames(directory)).toEqual(['A.png', 'a-2.png']);
  });

  it('never assigns the path of an input as an output', () => {
    const directory = createTemporaryDirectory({ 'a.jpg': '', 'a.png': '' });

    expect(listOutputNames(directory, directory)).toEqual(['a-2.png', 'a-3.png']);
  });

  it('skips hidden files and subdirectories', () => {
    const directory = createTemporaryDirectory({ '.DS_Store': '', photo: '' });
    mkdirSync(path.join(directory, 'nested'));

    expect(listOutputNames(directory)).toEqual(['photo.png']);
  });
});

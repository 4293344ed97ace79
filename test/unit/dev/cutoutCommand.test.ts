import { readdirSync, readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { getSamplePhotoPath } from '@/dev/node/paths';
import { runCutoutCommand } from '@/test/support/cutoutCommand';
import { createJpeg, getPixel } from '@/test/support/images';

const CUP_PHOTO = readFileSync(getSamplePhotoPath('cup'));

describe('npm run cutout', () => {
  it('writes a PNG with a transparent background for a relative input path', async () => {
    const { exitCode, readOutput } = runCutoutCommand({ 'cup.jpg': CUP_PHOTO }, 'cup.jpg output');

    const cutout = await readOutput('cup.png');
    expect(exitCode).toBe(0);
    expect(getPixel(cutout, { x: 290, y: 150 })[3]).toBe(255);
    expect(getPixel(cutout, { x: 590, y: 10 })).toEqual([0, 0, 0, 0]);
  });

  it('reports each failed photo and continues with the rest', async () => {
    const { exitCode, stderr, outputDirectory } = runCutoutCommand({
      'blank.jpg': await createJpeg({ width: 64, height: 64 }, [255, 255, 255, 255]),
      'corrupt.jpg': 'not an image',
      'cup.jpg': CUP_PHOTO,
    });

    expect(stderr).toContain('[1/3] blank.jpg: No subject found');
    expect(stderr).toContain("[2/3] corrupt.jpg: This image can't be opened");
    expect(readdirSync(outputDirectory)).toEqual(['cup.png']);
    expect(exitCode).toBe(1);
  });

  it.each([
    ['a missing argument', 'cup.jpg', 'Usage: npm run cutout'],
    ['a missing input', 'missing.jpg output', 'missing.jpg) does not exist'],
    ['an empty input directory', '. output', 'contains no files'],
  ])('exits with status 2 for %s', (_name, commandArguments, expectedMessage) => {
    expect(runCutoutCommand({}, commandArguments)).toMatchObject({
      exitCode: 2,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});

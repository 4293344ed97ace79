import { readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { MODEL_PATH } from '@/dev/node/paths';
import { TRAINING_DATA_CREDITS } from '@/features/settings/config/credits';
import { LICENSES } from '@/features/settings/config/licenses';

function readModelDocument(fileName: string): string {
  return readFileSync(path.join(path.dirname(MODEL_PATH), fileName), 'utf8');
}

describe('credits in About', () => {
  it("lists every data set of the model's notice", () => {
    const tableRows = readModelDocument('NOTICE.md')
      .split('\n')
      .filter((line) => line.startsWith('|'));
    const expectedNames = tableRows.slice(2).map((row) => row.split('|')[1].trim());

    expect(TRAINING_DATA_CREDITS.map(({ name }) => name)).toEqual(expectedNames);
  });

  it("holds the whole text of the model's license", () => {
    const expectedText = readModelDocument('LICENSE-Apache-2.0.txt').replace(/\s+/g, ' ').trim();

    expect(LICENSES['Apache-2.0'].paragraphs.join(' ')).toBe(expectedText);
  });
});

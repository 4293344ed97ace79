import { expect, it } from 'vitest';

import { createFileName } from '@/core/export/fileName';

it.each([
  ['Blue mug', 'Blue mug.png'],
  ['50% off #1 ☕ 猫', '50% off #1 ☕ 猫.png'],
  ['../../drafts/index', 'drafts index.png'],
  ['a:b*c?"d"<e>|f\\g\nh', 'a b c d e f g h.png'],
  ['.hidden.', 'hidden.png'],
  [' ... ', 'Cutleaf.png'],
])('names the export of %j %j', (title, expectedName) => {
  expect(createFileName(title, 'png')).toBe(expectedName);
});

it('truncates a long title between code points to under 255 bytes', () => {
  expect(createFileName('🌿'.repeat(200), 'jpeg')).toBe(`${'🌿'.repeat(60)}.jpg`);
});

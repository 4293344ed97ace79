import { expect, it } from 'vitest';

import { createDraftTitle } from '@/services/drafts/draftTitle';

const CREATED_AT = new Date(2027, 0, 8, 9, 5).getTime();

it.each([
  ['Blue mug.jpg', 'Blue mug'],
  ['Mr. Smith', 'Mr. Smith'],
  ['lamp v1.2.HEIC', 'lamp v1.2'],
  ['SKU-1042.png', 'SKU-1042'],
  ['photo frame 2.jpeg', 'photo frame 2'],
  ['茶杯.webp', '茶杯'],
])('titles a draft of %s "%s"', (fileName, expectedTitle) => {
  expect(createDraftTitle(fileName, CREATED_AT)).toBe(expectedTitle);
});

it.each([
  null,
  '.jpg',
  '1000012345.jpg',
  '20270108_120301.jpg',
  'IMG_4032.HEIC',
  'IMG_E4032.JPG',
  'IMG-20270108-WA0001.jpg',
  'DSCF0042.JPG',
  'PXL_20270108_120301123.MP.jpg',
  'Screenshot_20270108-120301.png',
  'FullSizeRender.heic',
  '3F2504E0-4F89-41D3-9A0C-0305E82C3301.jpeg',
])('titles a draft of the generated name %s with its date', (fileName) => {
  expect(createDraftTitle(fileName, CREATED_AT)).toBe('8 Jan, 09:05');
});

it('truncates a long name without splitting a surrogate pair', () => {
  expect(createDraftTitle(`x${'🙂'.repeat(100)}.png`, CREATED_AT)).toBe(`x${'🙂'.repeat(59)}`);
});

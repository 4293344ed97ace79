import { expect, it } from 'vitest';

import { parseHexColor } from '@/core/hexColor';

it.each([
  ['fff', '#FFFFFF'],
  ['#FFF', '#FFFFFF'],
  [' ffcc00 ', '#FFCC00'],
  ['# Fc0', '#FFCC00'],
  ['ff cc 00\n', '#FFCC00'],
  ['＃ＦＦＣＣ００', '#FFCC00'],
])('parses %j as %s', (text, expectedColor) => {
  expect(parseHexColor(text).color).toBe(expectedColor);
});

it.each([
  [' # ', 'empty'],
  ['red', 'invalidCharacter'],
  ['ffcc0', 'invalidLength'],
  ['#ffcc00ff', 'invalidLength'],
])('rejects %j as %s', (text, expectedError) => {
  expect(parseHexColor(text).error).toBe(expectedError);
});

import { expect, it } from 'vitest';

import { lintSource } from './lintSource';

const RULE_ID_PATTERN = /^no-restricted-/;

it.each([
  '[2, 1].toSorted()',
  'Object.groupBy([], String)',
  'new Intl.RelativeTimeFormat()',
  'new Map().values().map(String)',
  'crypto.randomUUID()',
  'signal.throwIfAborted()',
])('forbids %s in app source', async (source) => {
  expect(await lintSource('services/example.ts', source, RULE_ID_PATTERN)).toHaveLength(1);
});

it('allows array methods on the result of Object.values', async () => {
  const source = 'Object.values({}).map(String)';

  expect(await lintSource('services/example.ts', source, RULE_ID_PATTERN)).toEqual([]);
});

it('allows what Hermes lacks in dev/', async () => {
  expect(await lintSource('dev/example.ts', '[2, 1].toSorted()', RULE_ID_PATTERN)).toEqual([]);
});

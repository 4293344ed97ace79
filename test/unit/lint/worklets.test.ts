import { describe, expect, it } from 'vitest';

import { lintSource } from './lintSource';

const WORKLET_IMPORT = "import { getLongEdge } from '@/core/geometry/rect';";
const JS_THREAD_IMPORT = "import { ensurePermission } from '@/services/permissions';";

async function listViolations(source: string, filePath = 'features/example.ts') {
  const messages = await lintSource(filePath, source, /^worklets\//);
  return messages.map(({ messageId, message }) => messageId ?? message);
}

describe('a file in render/', () => {
  it('needs the directive when it has a function', async () => {
    const violations = await listViolations('export function draw() {}', 'render/example.ts');

    expect(violations).toEqual(['missingDirective']);
  });

  it('needs no directive when it has only constants', async () => {
    expect(await listViolations('export const SIZE = 1;', 'render/example.ts')).toEqual([]);
  });
});

describe('a worklet file', () => {
  it.each([
    ['a class', 'class Painter {}', 'classDefinition'],
    ['a top-level let', 'let count = 0;', 'moduleState'],
    [
      'a mutated Map',
      'const cache = new Map(); function store() { cache.set(1, 2); }',
      'moduleState',
    ],
    [
      'a mutated object',
      'const state = { count: 0 }; function add() { state.count += 1; }',
      'moduleState',
    ],
    ['a function in an array', 'const steps = [() => 1];', 'unconvertedFunction'],
    [
      'a function behind `as const`',
      'const steps = { first: () => 1 } as const;',
      'unconvertedFunction',
    ],
    [
      'a call to a later function',
      'function outer() { inner(); } function inner() {}',
      'useBeforeDefinition',
    ],
    [
      'a later constant',
      'function getSize() { return SIZE; } const SIZE = 1;',
      'useBeforeDefinition',
    ],
    ['an outer default value', 'const SIZE = 1; function draw(size = SIZE) {}', 'defaultParameter'],
    [
      'a global of the JS thread',
      'function decode() { return new TextDecoder(); }',
      'missingGlobal',
    ],
    [
      'a call to an ordinary import',
      `${JS_THREAD_IMPORT} function draw() { ensurePermission(); }`,
      'jsThreadCall',
    ],
  ])('cannot contain %s', async (_description, source, expectedViolation) => {
    expect(await listViolations(`'worklet'; ${source}`)).toEqual([expectedViolation]);
  });

  it.each([
    ['a call to another worklet file', `${WORKLET_IMPORT} function draw() { getLongEdge(); }`],
    ['recursion', 'function visit() { visit(); }'],
    ['a literal default value', 'function draw(size = 1, limit = Infinity) {}'],
    ['a later type', 'function draw(size: Size) {} type Size = number;'],
    ['a table of functions', 'const steps = { first: () => 1 };'],
    ['a constant computed at import', 'const SIZES = [1, 2].map((size) => size * 2);'],
  ])('may contain %s', async (_description, source) => {
    expect(await listViolations(`'worklet'; ${source}`)).toEqual([]);
  });
});

describe('an ordinary function', () => {
  it.each([
    ['a function with the directive', "function draw() { 'worklet'; save(); }"],
    ['a callback inside a worklet', "function draw() { 'worklet'; [1].forEach(() => save()); }"],
    ['an array method inside a worklet', "function draw() { 'worklet'; [1].forEach(save); }"],
    ['a Reanimated hook', 'useDerivedValue(() => save());'],
    ['an animation callback', 'withTiming(1, {}, () => save());'],
    ['a gesture callback', 'Gesture.Pan().minDistance(0).onEnd(() => save());'],
    ['a named gesture callback', 'const onEnd = () => save(); Gesture.Pan().onEnd(onEnd);'],
  ])('cannot be called by %s', async (_description, source) => {
    expect(await listViolations(`function save() {} ${source}`)).toEqual(['jsThreadCall']);
  });

  it.each([
    ['scheduleOnRN', 'Gesture.Pan().onEnd(() => scheduleOnRN(save));'],
    ['a gesture on the JS thread', 'Gesture.Tap().onEnd(() => save()).runOnJS(true);'],
  ])('may be called by %s', async (_description, source) => {
    expect(await listViolations(`function save() {} ${source}`)).toEqual([]);
  });
});

describe('a worklet in a component', () => {
  it.each([
    ['call a state setter', 'const [size, update] = useState(0);', 'update(1)', 'jsThreadCall'],
    [
      'call a memoized callback',
      'const save = useCallback(() => {}, []);',
      'save()',
      'jsThreadCall',
    ],
    ['assign to an outer variable', 'let size = 0;', 'size = 1', 'assignment'],
  ])('cannot %s', async (_description, declaration, statement, expectedViolation) => {
    const source = `function useTool() { ${declaration} useDerivedValue(() => { ${statement}; }); }`;

    expect(await listViolations(source)).toEqual([expectedViolation]);
  });

  it('may name a prop', async () => {
    const source = 'function Tool({ size }) { useDerivedValue(() => size); }';

    expect(await listViolations(source)).toEqual([]);
  });

  it('may name a module constant that is defined later', async () => {
    const source = 'function useTool() { useDerivedValue(() => SIZE); } const SIZE = 1;';

    expect(await listViolations(source)).toEqual([]);
  });
});

describe('a pixel worker task', () => {
  it.each([
    ['an ordinary import', `${JS_THREAD_IMPORT} pixelWorker.runTask(ensurePermission);`],
    ['an ordinary local function', 'function encode() {} pixelWorker.runTask(encode);'],
    ['an inline function without the directive', 'pixelWorker.runTask(() => 1);'],
  ])('cannot be %s', async (_description, source) => {
    expect(await listViolations(source)).toEqual(['jsThreadTask']);
  });

  it.each([
    ['an imported worklet', `${WORKLET_IMPORT} pixelWorker.runTask(getLongEdge);`],
    ['an inline worklet', "pixelWorker.runTask(() => { 'worklet'; });"],
  ])('may be %s', async (_description, source) => {
    expect(await listViolations(source)).toEqual([]);
  });
});

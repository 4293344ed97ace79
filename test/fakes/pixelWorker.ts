import timers from 'node:timers';

import { createInlinePixelWorker } from '@/dev/shared/pixelWorker';
import type { SkiaApi } from '@/render/skia';
import type { PixelWorker } from '@/services/interfaces';

// Captured at import, so that tasks still run under fake timers.
const { setImmediate } = timers;

type CopyBuffer = (buffer: ArrayBufferLike) => ArrayBufferLike;

const serializedBuffers = new WeakMap<ArrayBufferLike, ArrayBufferLike>();

/** react-native-worklets serializes an argument once, so later writes never reach the worker. */
function copyArgumentBuffer(buffer: ArrayBufferLike) {
  if (!serializedBuffers.has(buffer)) serializedBuffers.set(buffer, buffer.slice(0));
  return serializedBuffers.get(buffer)!.slice(0);
}

function copyValue(value: unknown, valuePath: string, copyBuffer: CopyBuffer): unknown {
  if (value === null || (typeof value !== 'object' && typeof value !== 'function')) return value;
  const isSkiaObject = '__typename__' in value;
  if (isSkiaObject) return value;

  const typeName = value.constructor?.name;
  const copyEntry = ([key, child]: [unknown, unknown]) =>
    [key, copyValue(child, `${valuePath}.${key}`, copyBuffer)] as const;

  if (Array.isArray(value)) return value.map((child, index) => copyEntry([index, child])[1]);
  if (typeName === 'Object') return Object.fromEntries(Object.entries(value).map(copyEntry));
  if (value instanceof Map) return new Map([...value].map(copyEntry));
  if (value instanceof Set) return new Set(copyValue([...value], valuePath, copyBuffer) as []);
  if (ArrayBuffer.isView(value) && typeName !== 'Buffer') {
    const { buffer, byteOffset, length } = value as Uint8Array;
    return Reflect.construct(value.constructor, [copyBuffer(buffer), byteOffset, length]);
  }
  throw new TypeError(`A worklet runtime cannot copy ${valuePath} (type ${typeName})`);
}

/** Copies arguments and results as a worklet runtime does, and rejects what it cannot copy. */
export function createStrictPixelWorker(skia: SkiaApi): PixelWorker {
  const worker = createInlinePixelWorker(
    skia,
    () => new Promise((resolve) => setImmediate(resolve)),
  );
  return {
    async runTask(task, ...taskArguments) {
      const copiedArguments = copyValue(taskArguments, 'taskArguments', copyArgumentBuffer);
      const result = await worker.runTask(task, ...(copiedArguments as typeof taskArguments));
      return copyValue(result, 'result', (buffer) => buffer.slice(0)) as typeof result;
    },
  };
}

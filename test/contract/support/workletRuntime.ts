// A fake of react-native-worklets that runs a worklet as a phone does: from the code string and
// closure that the Babel plugin attached to it, in a context that cannot see any module.

import { setImmediate } from 'node:timers/promises';
import { types } from 'node:util';
import vm from 'node:vm';

interface Worklet {
  (): unknown;
  __initData?: { code: string };
  __closure?: object;
}

function copyFunction(worklet: Worklet, context: vm.Context) {
  if (worklet.__initData === undefined) {
    return () => {
      throw new Error(`Tried to synchronously call a non-worklet function (${worklet.name})`);
    };
  }
  const receiver: Record<string, unknown> = { __closure: copyValue(worklet.__closure, context) };
  receiver._recur = vm.runInContext(`(${worklet.__initData.code}\n)`, context).bind(receiver);
  return receiver._recur;
}

function copyValue(value: unknown, context: vm.Context): unknown {
  if (typeof value === 'function') return copyFunction(value as Worklet, context);
  if (typeof value !== 'object' || value === null || value instanceof Error) return value;

  const isSkiaHostObject = '__typename__' in value || 'Surface' in value;
  if (isSkiaHostObject) return value;
  if (ArrayBuffer.isView(value)) return (value as Uint8Array).slice();
  if (Array.isArray(value)) return Array.from(value, (item) => copyValue(item, context));
  if (types.isRegExp(value)) return new RegExp(value.source, value.flags);
  if (types.isMap(value)) return new Map(copyValue([...value], context) as [unknown, unknown][]);
  if (types.isSet(value)) return new Set(copyValue([...value], context) as unknown[]);
  if (value.constructor.name !== 'Object') {
    throw new Error(`Cannot copy value of type ${value.constructor.name}`);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, copyValue(item, context)]),
  );
}

export const reactNativeWorklets = {
  // The typed array constructors are shared because CanvasKit checks its arguments with `instanceof`.
  createWorkletRuntime: () => vm.createContext({ Error, RangeError, Float32Array, Uint8Array }),

  async runOnRuntimeAsync(context: vm.Context, worklet: Worklet) {
    const copiedWorklet = copyFunction(worklet, context) as Worklet;
    await setImmediate();
    return copyValue(copiedWorklet(), context);
  },
};

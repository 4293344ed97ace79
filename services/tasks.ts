export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

export interface KeyedMutex {
  runExclusive<Result>(key: string, task: () => Promise<Result>): Promise<Result>;
  getLockedKeys(): string[];
}

/** A rejection handler for work whose failure is harmless or is reported elsewhere. */
export function ignoreError(): void {}

/** Tasks with the same key run one at a time, in call order. A rejection affects only its caller. */
export function createKeyedMutex(): KeyedMutex {
  const lastTasks = new Map<string, Promise<unknown>>();
  return {
    runExclusive(key, task) {
      const result = (lastTasks.get(key) ?? Promise.resolve()).then(task);
      const settledTask = result.catch(ignoreError).then(() => {
        if (lastTasks.get(key) === settledTask) lastTasks.delete(key);
      });
      lastTasks.set(key, settledTask);
      return result;
    },
    getLockedKeys: () => [...lastTasks.keys()],
  };
}

export function createMutex(): RunExclusive {
  const mutex = createKeyedMutex();
  return (task) => mutex.runExclusive('default', task);
}

/**
 * Returns a function that settles with the next run of `task` to start. Runs never overlap, and
 * all calls made before a run starts share it.
 */
export function coalesceRuns<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const runExclusive = createMutex();
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}

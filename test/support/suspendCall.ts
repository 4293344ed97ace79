export interface SuspendedCall {
  /** Resolves when the suspended call has been made. */
  reached: Promise<void>;
  resume(): void;
}

/** Suspends the call with the 1-based `callNumber` of an async method, until `resume` is called. */
export function suspendCall<Target>(
  target: Target,
  methodName: keyof Target,
  callNumber: number,
): SuspendedCall {
  const method = target[methodName] as (...parameters: unknown[]) => unknown;
  let resume!: () => void;
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  let callCount = 0;
  const reached = new Promise<void>((resolve) => {
    target[methodName] = (async (...parameters: unknown[]) => {
      callCount += 1;
      if (callCount === callNumber) {
        resolve();
        await resumed;
      }
      return method(...parameters);
    }) as Target[keyof Target];
  });
  return { reached, resume };
}

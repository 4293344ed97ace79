/** A reference-counted value. Its creator holds the first reference. */
export interface SharedResource<Value> {
  readonly value: Value;
  retain(): SharedResource<Value>;
  release(): void;
}

export function shareResource<Value>(
  value: Value,
  dispose: (value: Value) => void,
): SharedResource<Value> {
  let referenceCount = 1;
  const resource: SharedResource<Value> = {
    value,
    retain() {
      if (referenceCount > 0) referenceCount += 1;
      return resource;
    },
    release() {
      if (referenceCount === 0) return;
      referenceCount -= 1;
      if (referenceCount === 0) dispose(value);
    },
  };
  return resource;
}

'worklet';

interface Disposable {
  dispose(): void;
}

/** Registers `resource` for disposal at the end of the enclosing scope, and returns it. */
export type DisposeLater = <Resource extends Disposable>(resource: Resource) => Resource;

/** Runs `callback`, then disposes of every resource it registered, in reverse order. */
export function runInDisposalScope<Result>(
  callback: (disposeLater: DisposeLater) => Result,
): Result {
  const resources: Disposable[] = [];
  try {
    return callback((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    resources.reverse().forEach((resource) => resource.dispose());
  }
}

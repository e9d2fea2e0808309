type SkiaObject = { dispose(): void };

/** Registers `object` for disposal at the end of the scope and returns it. */
type TrackDisposable = <T extends SkiaObject>(object: T) => T;

function createScope(): { track: TrackDisposable; disposeAll(): void } {
  const objects: SkiaObject[] = [];
  return {
    track: object => {
      objects.push(object);
      return object;
    },
    disposeAll: () => objects.reverse().forEach(object => object.dispose()),
  };
}

/** Runs `action`, then disposes every object that it passed to `track`, also when it throws. */
export function withDisposables<Result>(action: (track: TrackDisposable) => Result): Result {
  const scope = createScope();
  try {
    return action(scope.track);
  } finally {
    scope.disposeAll();
  }
}

/** Like `withDisposables`, but disposes when the promise of `action` settles. */
export async function withDisposablesAsync<Result>(
  action: (track: TrackDisposable) => Promise<Result>,
): Promise<Result> {
  const scope = createScope();
  try {
    return await action(scope.track);
  } finally {
    scope.disposeAll();
  }
}

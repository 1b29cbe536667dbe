/** Caches the result for the most recent argument, compared by identity. */
export function memoizeLast<Argument, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  let cache: { argument: Argument; result: Result } | null = null;
  return (argument) => {
    if (cache === null || cache.argument !== argument) {
      cache = { argument, result: compute(argument) };
    }
    return cache.result;
  };
}

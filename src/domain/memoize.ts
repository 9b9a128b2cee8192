const MAX_CACHED_RESULT_COUNT = 10_000;

/** Caches the results of the pure function `computeResult`, for inputs that repeat often. */
export function memoize<Input extends string | number, Result extends NonNullable<unknown> | null>(
  computeResult: (input: Input) => Result,
): (input: Input) => Result {
  const results = new Map<Input, Result>();
  return (input) => {
    const cachedResult = results.get(input);
    if (cachedResult !== undefined) return cachedResult;
    const result = computeResult(input);
    if (results.size < MAX_CACHED_RESULT_COUNT) results.set(input, result);
    return result;
  };
}

const MAX_CACHED_TEXT_COUNT = 10_000;

/** Caches the results of the pure function `parseText`, for a column that repeats few values. */
export function memoizeByText<Result extends NonNullable<unknown> | null>(
  parseText: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const cachedResult = results.get(text);
    if (cachedResult !== undefined) return cachedResult;
    const result = parseText(text);
    if (results.size < MAX_CACHED_TEXT_COUNT) results.set(text, result);
    return result;
  };
}

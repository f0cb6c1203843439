/** Caches results by text. The cache is emptied when it is full, which keeps memory flat. */
export function memoizeParser<
  Result extends object | string | number | boolean | null,
>(
  parseText: (text: string) => Result,
  maxEntryCount: number,
): (text: string) => Result {
  const results = new Map<string, Result>();
  // Rows in a run share their date, and comparing a text costs less than hashing it.
  let lastText: string | undefined;
  let lastResult: Result;
  return (text) => {
    if (text === lastText) return lastResult;
    let result = results.get(text);
    if (result === undefined) {
      if (results.size >= maxEntryCount) results.clear();
      result = parseText(text);
      results.set(text, result);
    }
    lastText = text;
    lastResult = result;
    return result;
  };
}

/** Lazily yields each run of neighbouring items that have the same key. */
export function* groupConsecutive<Item>(
  items: Item[],
  getKey: (item: Item) => string | number,
): Generator<Item[]> {
  let run: Item[] = [];
  let runKey: string | number | undefined;
  for (const item of items) {
    const key = getKey(item);
    if (run.length > 0 && key !== runKey) {
      yield run;
      run = [];
    }
    run.push(item);
    runKey = key;
  }
  if (run.length > 0) yield run;
}

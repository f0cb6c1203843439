import type {
  SqlConnection,
  SqlOperation,
} from "@/types/platform/database.types";

/** The results of each memoized read, by its arguments. Its owner clears it on every write. */
export type ReadCache = Map<object, Map<string, unknown>>;

const activeCaches = new WeakMap<SqlConnection, ReadCache>();

/** Lets the memoized reads of `operation` use `cache`. `operation` must change no row. */
export async function runWithReadCache<Result>(
  sql: SqlConnection,
  cache: ReadCache,
  operation: SqlOperation<Result>,
): Promise<Result> {
  activeCaches.set(sql, cache);
  try {
    return await operation(sql);
  } finally {
    activeCaches.delete(sql);
  }
}

/**
 * Reuses a read's result until the next transaction, which saves up to three native calls each time.
 * It suits small reads with few distinct arguments. Callers share the result, and must not change it.
 */
export function memoizeRead<Arguments extends unknown[], Result>(
  read: (sql: SqlConnection, ...args: Arguments) => Promise<Result>,
): typeof read {
  return async (sql, ...args) => {
    const cache = activeCaches.get(sql);
    if (!cache) return read(sql, ...args);
    const results = cache.get(read) ?? new Map<string, unknown>();
    cache.set(read, results);
    const key = JSON.stringify(args);
    if (!results.has(key)) results.set(key, await read(sql, ...args));
    return results.get(key) as Result;
  };
}

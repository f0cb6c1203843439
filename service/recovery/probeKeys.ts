import type { SqlValue } from "@/types/platform/database.types";

export type Direction = 1 | -1;

/** Small enough that a probe lands on a readable page between two nearby damaged ones. */
const STEP_GROWTH = 1.2;
const MAX_PROBED_TEXT_LENGTH = 24;
const PRINTABLE_CODES = { first: 0x20, last: 0x7e };
/** Divides the keys that share a prefix, most of which are hexadecimal ids. */
const SUFFIXES = ["", ..."2468ACEMacem"];
const MAX_DIVIDED_PREFIX_LENGTH = 2;

function* generateSteps(maxStep: number): Generator<number> {
  for (let step = 1; step <= maxStep; step = Math.ceil(step * STEP_GROWTH))
    yield step;
}

function* generateTexts(text: string, direction: Direction): Generator<string> {
  const { first, last } = PRINTABLE_CODES;
  const suffixes = direction > 0 ? SUFFIXES : SUFFIXES.toReversed();
  const length = Math.min(text.length, MAX_PROBED_TEXT_LENGTH);
  for (let index = length - 1; index >= 0; index--) {
    const code = text.charCodeAt(index);
    for (const step of generateSteps(
      direction > 0 ? last - code : code - first,
    )) {
      const prefix =
        text.slice(0, index) + String.fromCharCode(code + direction * step);
      if (index >= MAX_DIVIDED_PREFIX_LENGTH) yield prefix;
      else for (const suffix of suffixes) yield prefix + suffix;
    }
  }
}

/** Yields key prefixes ever further from `key`. Seeking to one starts at the B-tree's root, and so can pass a damaged page. */
export function* generateProbeKeys(
  key: SqlValue[],
  direction: Direction,
): Generator<SqlValue[]> {
  for (let index = key.length - 1; index >= 0; index--) {
    const prefix = key.slice(0, index);
    const value = key[index];
    yield [...prefix, value];
    if (typeof value === "string") {
      for (const text of generateTexts(value, direction))
        yield [...prefix, text];
    } else if (typeof value === "number") {
      for (const step of generateSteps(Number.MAX_SAFE_INTEGER))
        yield [...prefix, value + direction * step];
    }
  }
}

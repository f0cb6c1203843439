const LABEL_PATTERN = /[^\s\u2010-\u2015-]/;

/** A dash stands for an empty cell. */
export function isLabel(cell = ""): boolean {
  return LABEL_PATTERN.test(cell);
}

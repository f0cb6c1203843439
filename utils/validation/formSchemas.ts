import type { ParseKeys } from "i18next";
import * as v from "valibot";

/** Excludes white space and format characters, such as a zero-width space. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}]/u;

export const REQUIRED_TEXT_SCHEMA = v.pipe(
  v.string(),
  v.trim(),
  v.regex(VISIBLE_CHARACTER_PATTERN, "textError.required" satisfies ParseKeys),
);

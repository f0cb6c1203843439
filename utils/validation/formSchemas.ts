import type { ParseKeys } from "i18next";
import * as v from "valibot";
import { normalizeName, VISIBLE_CHARACTER_PATTERN } from "./textValidation";

export const REQUIRED_TEXT_SCHEMA = v.pipe(
  v.string(),
  v.trim(),
  v.regex(VISIBLE_CHARACTER_PATTERN, "textError.required" satisfies ParseKeys),
);

export const OPTIONAL_TEXT_SCHEMA = v.pipe(v.string(), v.trim());

export const NAME_SCHEMA = v.pipe(
  REQUIRED_TEXT_SCHEMA,
  v.transform(normalizeName),
);

export const OPTIONAL_NAME_SCHEMA = v.pipe(
  v.string(),
  v.transform(normalizeName),
);

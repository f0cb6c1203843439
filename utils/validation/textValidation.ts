import type { TextRule } from "@/types/sensor/config.types";
import { encodeUtf8 } from "@/utils/binary/bytes";

type TextError =
  | "required"
  | "tooShort"
  | "tooLong"
  | "forbiddenCharacter"
  | "controlCharacter"
  | "notAscii";

/** Excludes white space, format characters, combining marks, Hangul fillers and the blank Braille cell. */
export const VISIBLE_CHARACTER_PATTERN =
  /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u2800\u1160\u3164\uffa0]/u;
const PRINTABLE_ASCII_PATTERN = /^[\x20-\x7e]*$/;

/** Composes accents, so that a name takes as few bytes as it appears to. */
export function normalizeName(text: string): string {
  return text.normalize("NFC").trim();
}

export function validateText(text: string, rule: TextRule): TextError | null {
  const bytes = encodeUtf8(text);
  if (bytes.length === 0) return "required";
  if (rule.isAsciiOnly && !PRINTABLE_ASCII_PATTERN.test(text))
    return "notAscii";
  if (bytes.length > rule.maxBytes) return "tooLong";
  if (bytes.length < rule.minBytes) return "tooShort";
  if (bytes.some((byte) => byte < 0x20)) return "controlCharacter";
  return [...(rule.forbiddenCharacters ?? "")].some((character) =>
    text.includes(character),
  )
    ? "forbiddenCharacter"
    : null;
}

export function validateName(name: string, rule: TextRule): TextError | null {
  return VISIBLE_CHARACTER_PATTERN.test(name)
    ? validateText(name, rule)
    : "required";
}

import type { TextRule } from "@/types/sensor/config.types";
import { encodeUtf8 } from "@/utils/binary/bytes";

type TextError =
  | "required"
  | "tooShort"
  | "tooLong"
  | "forbiddenCharacter"
  | "controlCharacter";

/** Composes accents, so that a name takes as few bytes as it appears to. */
export function normalizeName(text: string): string {
  return text.normalize("NFC").trim();
}

export function validateText(text: string, rule: TextRule): TextError | null {
  const bytes = encodeUtf8(text);
  if (bytes.length === 0) return "required";
  if (bytes.length > rule.maxBytes) return "tooLong";
  if (bytes.length < rule.minBytes) return "tooShort";
  if (bytes.some((byte) => byte < 0x20)) return "controlCharacter";
  return [...(rule.forbiddenCharacters ?? "")].some((character) =>
    text.includes(character),
  )
    ? "forbiddenCharacter"
    : null;
}

// Android prints without running scripts, so text cannot be measured in the page.
import type { Font } from "./metrics";

const NARROW_CHARACTERS = " \u00a0.,:;'’()/-·Ifijlrt";
const WIDE_CHARACTERS = "MWmw%@…—";
const FIRST_NON_LATIN_CHARACTER = "\u0370";
const FIRST_FULL_WIDTH_CHARACTER = "\u2300";
const BOLD_FACTOR = 1.08;

/** In em. The values are generous for Helvetica and Roboto. */
function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return 0.31;
  if (WIDE_CHARACTERS.includes(character)) return 0.95;
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return 1.25;
  const isUpperCase = character !== character.toLowerCase();
  return isUpperCase || character >= FIRST_NON_LATIN_CHARACTER ? 0.72 : 0.565;
}

function countWrappedLines(paragraph: string, lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of paragraph.split(" ")) {
    let wordWidth = 0;
    for (const character of word)
      wordWidth += estimateCharacterWidth(character);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount++;
      usedWidth = 0;
    }
    // A word that is longer than a line is broken anywhere.
    lineCount += Math.floor(wordWidth / lineWidth);
    usedWidth += (wordWidth % lineWidth) + estimateCharacterWidth(" ");
  }
  return lineCount;
}

/** Estimates the height of wrapped text, erring on the tall side. */
export function estimateTextHeight(
  text: string,
  font: Font,
  width: number,
): number {
  const lineWidth = width / font.size / (font.isBold ? BOLD_FACTOR : 1);
  let lineCount = 0;
  for (const paragraph of text.split("\n"))
    lineCount += countWrappedLines(paragraph, lineWidth);
  return lineCount * font.lineHeight;
}

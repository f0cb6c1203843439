import { sum } from "d3-array";
import type { VerdictStatus } from "@/types/place/check.types";
import { markup, type Content } from "./markup";
import { estimateTextHeight } from "./measureText";
import { FONTS } from "./metrics";

/** Content that stays on one page, with its height in points. */
export interface Block {
  height: number;
  content: Content;
}

/** Blocks under a head, which is repeated on each page that they reach. Without blocks it prints nothing. */
export interface Section {
  headHeight: number;
  blocks: Iterable<Block>;
  renderPart(contents: Content[]): Content;
}

export interface StyledText {
  text: string;
  font?: keyof typeof FONTS;
  tone?: VerdictStatus | "muted" | "withdrawn";
}

/** An empty line is left out. */
export type Line = string | StyledText | false | null;

export function layOutLines(lines: Line[], width: number): Block[] {
  return lines.flatMap((line) => {
    if (!line) return [];
    const {
      text,
      font = "body",
      tone,
    }: StyledText = typeof line === "string" ? { text: line } : line;
    return {
      height: estimateTextHeight(text, FONTS[font], width),
      content: markup`<p class="${tone ? `${font} ${tone}` : font}">${text}</p>`,
    };
  });
}

export function stackBlocks(blocks: Block[]): Block {
  return {
    height: sum(blocks, (block) => block.height),
    content: blocks.map((block) => block.content),
  };
}

export function layOutHeading(title: string, width: number): Block {
  return {
    height: estimateTextHeight(title, FONTS.heading, width),
    content: markup`<h3 class="heading">${title}</h3>`,
  };
}

export function buildSection(
  headBlocks: Block[],
  blocks: Iterable<Block>,
): Section {
  const head = stackBlocks(headBlocks);
  return {
    headHeight: head.height,
    blocks,
    renderPart: (contents) => [head.content, contents],
  };
}

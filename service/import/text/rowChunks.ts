import Papa from "papaparse";
import type { TaskControl } from "@/types/common/task.types";
import type { LogLayout } from "@/types/import/logPreview.types";
import type { InputFile } from "@/types/platform/services.types";
import { forEachTextChunk, type TextChunk } from "./textChunks";

const PADDED_QUOTE_PATTERN = / {0,8}("[^"\n]*")/g;
const TRAILING_SEMICOLONS_PATTERN = /;{1,32}$/gm;

export interface RowChunk extends Pick<
  TextChunk,
  "firstLine" | "isUnterminated"
> {
  rows: string[][];
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== "";
}

function parseRows(text: string, delimiter: string): string[][] {
  // Papa Parse sees an opening quote only directly after the delimiter.
  const unpadded = text.includes(' "')
    ? text.replace(PADDED_QUOTE_PATTERN, "$1")
    : text;
  return Papa.parse<string[]>(unpadded, { delimiter, newline: "\n" }).data;
}

/** A spreadsheet that expects another delimiter saves each line as one cell, quoted or followed by semicolons. */
function parseResavedRows(text: string, delimiter: string): string[][] {
  const unpadded =
    delimiter === "," ? text.replace(TRAILING_SEMICOLONS_PATTERN, "") : text;
  return parseRows(unpadded, delimiter).map((cells) =>
    cells.length === 1 && cells[0].includes(delimiter)
      ? parseRows(cells[0], delimiter)[0]
      : cells,
  );
}

export function splitLine(line: string, delimiter: string): string[] {
  return parseResavedRows(line, delimiter)[0] ?? [""];
}

/** Returns one row for each line, so that an unclosed quote cannot swallow the rows after it. */
export function splitChunk(
  { text, lineCount }: Pick<TextChunk, "text" | "lineCount">,
  delimiter: string,
) {
  const rows = parseResavedRows(text, delimiter);
  return rows.length === lineCount
    ? rows
    : text.split("\n").map((line) => splitLine(line, delimiter));
}

/** Streams the rows below the header. `handleChunk` returns whether to continue. */
export function forEachRowChunk(
  file: InputFile,
  { delimiter, firstDataLine }: Pick<LogLayout, "delimiter" | "firstDataLine">,
  control: TaskControl,
  handleChunk: (chunk: RowChunk) => boolean | Promise<boolean>,
): Promise<void> {
  return forEachTextChunk(file, control, (chunk) => {
    const firstLine = Math.max(chunk.firstLine, firstDataLine);
    return handleChunk({
      rows: splitChunk(chunk, delimiter).slice(firstLine - chunk.firstLine),
      firstLine,
      isUnterminated: chunk.isUnterminated,
    });
  });
}

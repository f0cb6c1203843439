import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { createRefusal } from "@/service/import/refusal";
import type { TaskControl } from "@/types/common/task.types";
import type { RefusalCause } from "@/types/import/logFile.types";
import type { InputFile } from "@/types/platform/services.types";
import { assertNotAborted } from "@/utils/async/appError";

const MAX_FILE_BYTES = 500_000_000;
const MAX_LINE_LENGTH = 64_000;
/** No longer than a line may be, so that only a chunk's first line can exceed the limit. */
const CHUNK_BYTES = MAX_LINE_LENGTH;
const SIGNATURE_BYTES = 512;

/** Matched against the decoded start of a file. The second is a legacy Excel workbook. */
const FOREIGN_SIGNATURES: [RegExp, RefusalCause][] = [
  [/^PK\x03\x04/, "workbook"],
  [/^\ufffd{2}\x11/, "workbook"],
  [/^\s*<(\?xml|!doctype|html|table)/i, "workbook"],
  [/^\s*%PDF-/, "pdf"],
  [/\0/, "notText"],
];

/** Whole lines joined by "\n", with no line ending after the last. */
export interface TextChunk {
  text: string;
  firstLine: number;
  lineCount: number;
  /** True for a file's last line when no line ending follows it. That line is a chunk of its own. */
  isUnterminated: boolean;
}

function countLines(text: string): number {
  let lineCount = 1;
  let index = -1;
  while ((index = text.indexOf("\n", index + 1)) >= 0) lineCount++;
  return lineCount;
}

function readByteRange(file: InputFile, offset: number, maxByteCount: number) {
  return file.readBytes(
    offset,
    Math.min(maxByteCount, file.byteLength - offset),
  );
}

/** Rejects a file that is too large or is not text. */
async function createDecoder(file: InputFile) {
  if (file.byteLength > MAX_FILE_BYTES)
    throw createRefusal(
      "fileTooLarge",
      null,
      `byteLength=${file.byteLength} exceeds ${MAX_FILE_BYTES}`,
    );
  const bytes = await readByteRange(file, 0, SIGNATURE_BYTES);
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? "utf-8");
  const signature = decoder.decode(bytes);
  for (const [pattern, cause] of FOREIGN_SIGNATURES) {
    if (pattern.test(signature))
      throw createRefusal(cause, null, `The first bytes match ${pattern}`);
  }
  return decoder;
}

/** Streams a file's text. `handleChunk` returns whether to continue. */
export async function forEachTextChunk(
  file: InputFile,
  { signal, onProgress }: TaskControl,
  handleChunk: (chunk: TextChunk) => boolean | Promise<boolean>,
): Promise<void> {
  const decoder = await createDecoder(file);
  let remainder = "";
  let firstLine = 1;
  let isAfterCarriageReturn = false;

  for (let offset = 0; offset < file.byteLength; offset += CHUNK_BYTES) {
    const bytes = await readByteRange(file, offset, CHUNK_BYTES);
    assertNotAborted(signal);
    const readFraction = Math.min(1, (offset + CHUNK_BYTES) / file.byteLength);
    let decoded = decoder.decode(bytes, { stream: readFraction < 1 });
    // A chunk boundary can fall inside a CRLF.
    if (isAfterCarriageReturn) decoded = decoded.replace(/^\n/, "");
    isAfterCarriageReturn = decoded.endsWith("\r");
    remainder += decoded.replace(/\r\n?/g, "\n");

    const firstLineEnd = remainder.indexOf("\n");
    if ((firstLineEnd < 0 ? remainder.length : firstLineEnd) > MAX_LINE_LENGTH)
      throw createRefusal(
        "lineTooLong",
        firstLine,
        `The line's length exceeds ${MAX_LINE_LENGTH}`,
      );
    if (firstLineEnd >= 0) {
      const text = remainder.slice(0, remainder.lastIndexOf("\n"));
      const lineCount = countLines(text);
      const chunk = { text, firstLine, lineCount, isUnterminated: false };
      if (!(await handleChunk(chunk))) return;
      remainder = remainder.slice(text.length + 1);
      firstLine += lineCount;
    }

    onProgress(readFraction);
  }
  assertNotAborted(signal);
  if (remainder !== "")
    await handleChunk({
      text: remainder,
      firstLine,
      lineCount: 1,
      isUnterminated: true,
    });
}

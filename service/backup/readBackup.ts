import { AppError } from "@/utils/async/appError";
import { decodeUtf8 } from "@/utils/binary/bytes";
import { MAX_LINE_BYTES } from "./backupFormat";
import type { BackupItem } from "./backupItem.types";
import type { InspectedBackup } from "./inspectBackup";
import { createVersion1Decoder } from "./version1Decoder";
import { createVersion2Decoder } from "./version2Decoder";

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

interface BackupLine {
  /** Without the line end. */
  bytes: Uint8Array;
  /** Empty for the header. */
  items: BackupItem[];
  readFraction: number;
}

function splitWholeLines(chunk: Uint8Array): Uint8Array[] {
  const lines = [];
  for (let start = 0; ;) {
    const end = chunk.indexOf(LINE_FEED, start);
    if (end < 0) return lines;
    lines.push(chunk.subarray(start, end));
    start = end + 1;
  }
}

/** Streams the lines before the trailer, and rejects at the first invalid one. */
export async function forEachBackupLine(
  { file, header, headerOffset, trailerOffset }: InspectedBackup,
  handleLine: (line: BackupLine) => Promise<void>,
): Promise<void> {
  const decodeLine =
    header.version === 1
      ? createVersion1Decoder(header.preferences?.siteName)
      : createVersion2Decoder();

  for (let offset = headerOffset; offset < trailerOffset;) {
    const byteCount = Math.min(MAX_LINE_BYTES, trailerOffset - offset);
    const lines = splitWholeLines(await file.readBytes(offset, byteCount));
    if (lines.length === 0)
      throw new AppError(
        "backupDamaged",
        `The line at offset=${offset} exceeds ${MAX_LINE_BYTES} bytes`,
      );

    for (const line of lines) {
      const bytes =
        line[line.length - 1] === CARRIAGE_RETURN ? line.subarray(0, -1) : line;
      const items =
        offset === headerOffset ? [] : decodeLine(decodeUtf8(bytes));
      if (!items)
        throw new AppError(
          "backupDamaged",
          `The line at offset=${offset} is invalid`,
        );
      offset += line.length + 1;
      await handleLine({ bytes, items, readFraction: offset / trailerOffset });
    }
  }
}

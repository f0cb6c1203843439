import type { InputFile } from "@/types/platform/services.types";
import { AppError } from "@/utils/async/appError";
import { decodeUtf8 } from "@/utils/binary/bytes";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  headerSchema,
  MAX_BACKUP_BYTES,
  parseLine,
  signatureSchema,
  trailerSchema,
} from "./backupFormat";

const MAX_HEADER_BYTES = 65_536;
const MAX_TRAILER_BYTES = 256;
const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

export type InspectedBackup = Awaited<ReturnType<typeof inspectBackup>>;

function assertSupportedFormat(firstLine: string): void {
  const signature = parseLine(firstLine, signatureSchema);
  if (!signature && !firstLine.startsWith(`{"format":"${BACKUP_FORMAT}"`)) {
    throw new AppError(
      "backupForeign",
      `The first line does not declare format=${BACKUP_FORMAT}`,
    );
  }
  if (signature && signature.version > BACKUP_VERSION) {
    throw new AppError(
      "backupTooNew",
      `version=${signature.version} exceeds ${BACKUP_VERSION}`,
    );
  }
}

/** Reads only the first and last line, so that an unusable file is refused at once whatever its size. */
export async function inspectBackup(file: InputFile) {
  const { byteLength } = file;
  if (byteLength > MAX_BACKUP_BYTES)
    throw new AppError(
      "backupTooLarge",
      `byteLength=${byteLength} exceeds ${MAX_BACKUP_BYTES}`,
    );

  const head = await file.readBytes(0, Math.min(byteLength, MAX_HEADER_BYTES));
  const hasByteOrderMark = BYTE_ORDER_MARK.every(
    (byte, index) => head[index] === byte,
  );
  const headerOffset = hasByteOrderMark ? BYTE_ORDER_MARK.length : 0;
  const [firstLine] = decodeUtf8(head.subarray(headerOffset)).split("\n", 1);
  assertSupportedFormat(firstLine);

  const tailLength = Math.min(byteLength, MAX_TRAILER_BYTES);
  const tail = decodeUtf8(
    await file.readBytes(byteLength - tailLength, tailLength),
  );
  const lastLine = tail.slice(tail.trimEnd().lastIndexOf("\n") + 1);
  const trailer = parseLine(lastLine, trailerSchema);
  if (!trailer)
    throw new AppError("backupTruncated", "The last line is not a trailer");

  const header = parseLine(firstLine, headerSchema);
  const trailerOffset = byteLength - lastLine.length;
  // CRLF line ends make a file longer than it was written, but nothing makes it shorter.
  if (!header || trailer.byteLength > trailerOffset - headerOffset) {
    throw new AppError(
      "backupDamaged",
      `The header is invalid, or trailer.byteLength=${trailer.byteLength} is wrong`,
    );
  }
  return { file, header, headerOffset, trailer, trailerOffset };
}

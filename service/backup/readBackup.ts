import { buf as computeCrc32 } from "crc-32";
import * as v from "valibot";
import type { InputFile } from "@/types/platform/services.types";
import { AppError } from "@/utils/async/appError";
import { decodeUtf8 } from "@/utils/binary/bytes";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  entrySchema,
  headerSchema,
  MAX_BACKUP_BYTES,
  MAX_LINE_BYTES,
  signatureSchema,
  trailerSchema,
  type BackupEntry,
} from "./backupFormat";

const NEWLINE = 0x0a;
const MAX_HEADER_BYTES = 65_536;
const MAX_TRAILER_BYTES = 256;

function parseLine<Output>(
  line: string,
  schema: v.GenericSchema<unknown, Output>,
): Output | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), line, {
    abortEarly: true,
  });
  return result.success ? result.output : null;
}

/** Reads only the first and last line, so that an unusable file is refused at once whatever its size. */
export async function inspectBackup(file: InputFile) {
  const { byteLength } = file;
  if (byteLength > MAX_BACKUP_BYTES)
    throw new AppError(
      "backupTooLarge",
      `byteLength=${byteLength} exceeds ${MAX_BACKUP_BYTES}`,
    );

  const [firstLine] = decodeUtf8(
    await file.readBytes(0, Math.min(byteLength, MAX_HEADER_BYTES)),
  ).split("\n", 1);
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

  const tailLength = Math.min(byteLength, MAX_TRAILER_BYTES);
  const tail = decodeUtf8(
    await file.readBytes(byteLength - tailLength, tailLength),
  );
  const lastLine = tail.slice(tail.trimEnd().lastIndexOf("\n") + 1);
  const trailer = parseLine(lastLine, trailerSchema);
  if (!trailer)
    throw new AppError("backupTruncated", "The last line is not a trailer");

  const header = parseLine(firstLine, headerSchema);
  if (!header || trailer.byteLength !== byteLength - lastLine.length) {
    throw new AppError(
      "backupDamaged",
      `The header is invalid, or trailer.byteLength=${trailer.byteLength} is wrong`,
    );
  }
  return { header, trailer };
}

/** Streams the validated entries. Rejects at the first invalid line, or at the end for a wrong checksum. */
export async function forEachBackupEntry(
  file: InputFile,
  handleEntry: (entry: BackupEntry, readFraction: number) => Promise<void>,
): Promise<void> {
  const { trailer } = await inspectBackup(file);
  let checksum = 0;
  let hasSensor = false;

  for (let offset = 0; offset < trailer.byteLength;) {
    const chunk = await file.readBytes(
      offset,
      Math.min(MAX_LINE_BYTES, trailer.byteLength - offset),
    );
    let lineStart = 0;
    for (
      let lineEnd = chunk.indexOf(NEWLINE);
      lineEnd >= 0;
      lineEnd = chunk.indexOf(NEWLINE, lineStart)
    ) {
      const line = chunk.subarray(lineStart, lineEnd + 1);
      const entry = parseLine(decodeUtf8(line), entrySchema);
      hasSensor ||= entry?.type === "sensor";
      if (!entry || (entry.type !== "header" && !hasSensor)) {
        throw new AppError(
          "backupDamaged",
          `The entry at offset=${offset + lineStart} is invalid`,
        );
      }
      checksum = computeCrc32(line, checksum);
      lineStart = lineEnd + 1;
      await handleEntry(entry, (offset + lineStart) / trailer.byteLength);
    }
    if (lineStart === 0)
      throw new AppError(
        "backupDamaged",
        `The line at offset=${offset} exceeds ${MAX_LINE_BYTES} bytes`,
      );
    offset += lineStart;
  }
  if (checksum >>> 0 !== trailer.crc32)
    throw new AppError(
      "backupDamaged",
      `crc32 is ${checksum >>> 0}, expected ${trailer.crc32}`,
    );
}

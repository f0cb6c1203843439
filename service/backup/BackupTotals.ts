import { buf as computeCrc32 } from "crc-32";
import type { BackupItem } from "./backupItem.types";

export const LINE_END = Uint8Array.of(0x0a);

/** Adds up a backup's content in the same way for writing and for verifying. */
export class BackupTotals {
  readonly values = {
    sensorCount: 0,
    recordCount: 0,
    entryCount: 0,
    byteLength: 0,
    crc32: 0,
  };

  /** `bytes` excludes the line end. */
  addLine(bytes: Uint8Array, items: BackupItem[]): void {
    const { values } = this;
    values.byteLength += bytes.length + LINE_END.length;
    values.crc32 =
      computeCrc32(LINE_END, computeCrc32(bytes, values.crc32)) >>> 0;
    for (const item of items) {
      if (item.type === "sensor") {
        if (item.kind === "device") values.sensorCount++;
      } else {
        const counts = item.section.countItems?.(item.page);
        values.recordCount += counts?.recordCount ?? 0;
        values.entryCount += counts?.entryCount ?? 0;
      }
    }
  }

  /** Describes the first total that differs from `expected`. Returns null when none does. */
  findMismatch(expected: Partial<typeof this.values>): string | null {
    const names = Object.keys(expected) as (keyof typeof expected)[];
    const name = names.find((key) => this.values[key] !== expected[key]);
    return name
      ? `${name}=${this.values[name]}, expected ${expected[name]}`
      : null;
  }
}

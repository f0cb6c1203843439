import { CAVEAT_CSV_COLUMN, CSV_NAME_MARKS } from "@/constants/export";
import { normalizeWords } from "./vocabulary";

const DEVICE_COLUMNS = ["device_name", "device_id"];
/** A mark follows a dot, or the name's two dates where an app has replaced the dot. A copy may add " (1)". */
const NAME_MARK_PATTERN = new RegExp(
  `(\\.|(\\d{4}.\\d\\d.\\d\\d.){2})(${Object.values(CSV_NAME_MARKS).join("|")})(?![a-z])`,
  "i",
);

function findColumnIndex(headerCells: string[], name: string): number {
  return headerCells.map(normalizeWords).indexOf(normalizeWords(name));
}

function hasColumns(headerCells: string[], ...names: string[]): boolean {
  return names.every((name) => findColumnIndex(headerCells, name) >= 0);
}

/** Recognizes both forms of Dewline's CSV, also after a spreadsheet has saved them again. */
export function isOwnCsv(headerCells: string[]): boolean {
  return ["timestamp_iso", "timestamp_local"].some((timeName) =>
    hasColumns(headerCells, timeName, ...DEVICE_COLUMNS),
  );
}

/** Returns null for another file. The columns apply whatever they hold, since a place may be named "1.2". */
export function findOwnDeviceIndexes(headerCells: string[]): number[] | null {
  return isOwnCsv(headerCells)
    ? DEVICE_COLUMNS.map((name) => findColumnIndex(headerCells, name))
    : null;
}

/** Tests whether an export was marked as holding a caveat or as lacking records. */
export function isUnverifiedCsv(
  fileName: string,
  headerCells: string[],
): boolean {
  return (
    NAME_MARK_PATTERN.test(fileName) ||
    hasColumns(headerCells, CAVEAT_CSV_COLUMN)
  );
}

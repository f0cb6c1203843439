import { CAVEAT_CSV_COLUMN } from "@/constants/export";
import { normalizeWords } from "./vocabulary";

const DEVICE_COLUMNS = ["device_name", "device_id"];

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

/** The standard form cannot mark spot readings or doubts. The spreadsheet form has a column if it holds any. */
export function isUnverifiedCsv(headerCells: string[]): boolean {
  return (
    hasColumns(headerCells, "timestamp_iso", ...DEVICE_COLUMNS) ||
    hasColumns(headerCells, "timestamp_local", CAVEAT_CSV_COLUMN)
  );
}

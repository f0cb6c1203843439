import { max, range } from "d3-array";
import { isNumberCell } from "@/service/import/cells/numberCell";
import { isFilled } from "@/service/import/text/rowChunks";
import {
  containsWords,
  hasDate,
  isDataRow,
  isUndatedEntry,
  isWordRow,
} from "./rowKinds";
import { normalizeWords, TEMPERATURE_WORDS, TIME_WORDS } from "./vocabulary";

/** Names, units and a kind of aggregation. */
const MAX_HEADER_ROWS = 3;
export const MAX_SAMPLE_ROWS = 100;
const BARE_UNIT_NAME = /^(deg )?[cfk]$/;

export interface Column {
  index: number;
  /** The column's filled cells in the header and in the rows of units below it. */
  headerCells: string[];
  /** `headerCells` as normalized words. */
  words: string;
  /** The column's cells in the table's sample rows. */
  samples: string[];
}

export interface Table {
  preamble: string[][];
  /** The row of names, then any rows between it and the data. */
  headerRows: string[][];
  firstDataLine: number;
  /** The first data rows. */
  sampleRows: string[][];
}

export function listColumns({ headerRows, sampleRows }: Table): Column[] {
  const columnCount = max(headerRows, (cells) => cells.length) ?? 0;
  return range(columnCount).map((index) => {
    const getCell = (cells: string[]) => (cells[index] ?? "").trim();
    const headerCells = headerRows.map(getCell).filter(isFilled);
    return {
      index,
      headerCells,
      words: normalizeWords(headerCells.join(" ")),
      samples: sampleRows.map(getCell),
    };
  });
}

export function isConstantColumn({ samples }: Column): boolean {
  return new Set(samples).size === 1;
}

function hasColumnNames(cells: string[]): boolean {
  return (
    containsWords(cells, TEMPERATURE_WORDS) || containsWords(cells, TIME_WORDS)
  );
}

/** Tests whether `cells` has bare units such as "°C", each below a name in `upperCells`. */
function isUnitRow(cells: string[], upperCells: string[]): boolean {
  const unitIndexes = range(cells.length).filter((index) =>
    BARE_UNIT_NAME.test(normalizeWords(cells[index])),
  );
  return (
    unitIndexes.length > 0 &&
    unitIndexes.every((index) => isFilled(upperCells[index] ?? ""))
  );
}

/** The header is the last row of words above the data, unless that row only adds units to an earlier one. */
function findHeaderIndex(rows: string[][], wordRowIndexes: number[]): number {
  const candidates = wordRowIndexes.slice(-MAX_HEADER_ROWS).reverse();
  const [last, upper] = candidates;
  if (upper !== undefined && isUnitRow(rows[last], rows[upper])) return upper;
  const countNames = (index: number) => rows[index].filter(isFilled).length;
  return (
    candidates.find(
      (index) =>
        hasColumnNames(rows[index]) && countNames(index) >= countNames(last),
    ) ?? last
  );
}

function createTable(
  rows: string[][],
  headerIndex: number,
  dataCells: string[],
): Table {
  const dataIndex = rows.findIndex(
    (cells, index) =>
      index > headerIndex &&
      (isDataRow(cells) ||
        hasDate(cells) ||
        isUndatedEntry(cells, dataCells) ||
        (cells.some(isNumberCell) && !isWordRow(cells))),
  );
  return {
    preamble: rows.slice(0, headerIndex),
    headerRows: rows.slice(headerIndex, dataIndex),
    firstDataLine: dataIndex + 1,
    sampleRows: [],
  };
}

/** Splits a file's first rows into runs of data rows, each under its own row of words. */
export function findTables(rows: string[][]): Table[] {
  const tables: Table[] = [];
  let wordRowIndexes: number[] = [];
  for (const [index, cells] of rows.entries()) {
    if (!isDataRow(cells)) {
      if (isWordRow(cells)) wordRowIndexes.push(index);
      continue;
    }
    const candidateIndexes = wordRowIndexes.filter(
      (rowIndex) => !isUndatedEntry(rows[rowIndex], cells),
    );
    wordRowIndexes = [];
    if (candidateIndexes.length > 0) {
      const headerIndex = findHeaderIndex(rows, candidateIndexes);
      // A remark between data rows starts no table.
      if (tables.length === 0 || hasColumnNames(rows[headerIndex]))
        tables.push(createTable(rows, headerIndex, cells));
    }
    const sampleRows = tables.at(-1)?.sampleRows;
    sampleRows?.push(cells);
    if (sampleRows?.length === MAX_SAMPLE_ROWS) break;
  }
  return tables;
}

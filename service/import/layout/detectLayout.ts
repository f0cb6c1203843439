import { greatest } from "d3-array";
import { isNumberCell } from "@/service/import/cells/numberCell";
import { createRefusal } from "@/service/import/refusal";
import { splitChunk, splitLine } from "@/service/import/text/rowChunks";
import { forEachTextChunk } from "@/service/import/text/textChunks";
import type { TaskControl } from "@/types/common/task.types";
import type { InputFile } from "@/types/platform/services.types";
import { findTables, listColumns, type Table } from "./findTables";
import { sampleLateReadings } from "./lateReadings";
import { findTemperatureColumns } from "./quantityColumns";
import { isDataRow, isHeaderRow } from "./rowKinds";
import { buildLayout } from "./tableLayout";

/** The comma is last, because a tie means that it is a decimal mark. */
const DELIMITERS = ["\t", ";", "|", ","];
const MAX_HEAD_LINES = 2000;
const MAX_HEAD_LENGTH = 100_000;
const DELIMITER_SAMPLE_LINES = 40;
const MAX_WRAPPED_LINES = 20;

async function readHeadLines(file: InputFile, control: TaskControl) {
  let head = "";
  await forEachTextChunk(file, control, ({ text, firstLine, lineCount }) => {
    head += `${text}\n`;
    return (
      head.length < MAX_HEAD_LENGTH && firstLine + lineCount <= MAX_HEAD_LINES
    );
  });
  return head.split("\n", MAX_HEAD_LINES);
}

/** Takes the delimiter that gives the most data rows and headers. */
function chooseDelimiter(lines: string[]): string {
  const textLines = lines.filter((line) => /\w/.test(line));
  const stride = Math.ceil(textLines.length / DELIMITER_SAMPLE_LINES);
  // The stride can miss a short table below a long report.
  const sampleLines = textLines.filter(
    (_line, index) => index % stride === 0 || index === textLines.length - 1,
  );
  const countTableRows = (delimiter: string) =>
    sampleLines
      .map((line) => splitLine(line, delimiter))
      .filter((cells) => isDataRow(cells) || isHeaderRow(cells)).length;
  return greatest(DELIMITERS, countTableRows) ?? ",";
}

/** Returns one row for each line. A header with line breaks inside its quoted names is joined on its last line. */
function splitHeadLines(lines: string[], delimiter: string): string[][] {
  const rows = splitChunk(
    { text: lines.join("\n"), lineCount: lines.length },
    delimiter,
  );
  let openIndex = -Infinity;
  for (const [index, line] of lines.entries()) {
    const hasUnpairedQuote = line.split('"').length % 2 === 0;
    if (!hasUnpairedQuote) continue;
    const closesQuote =
      index - openIndex <= MAX_WRAPPED_LINES &&
      !rows.slice(openIndex, index + 1).some(isDataRow);
    if (closesQuote) {
      rows.fill([""], openIndex, index);
      rows[index] = splitLine(
        lines.slice(openIndex, index + 1).join(" "),
        delimiter,
      );
    }
    openIndex = closesQuote ? -Infinity : index;
  }
  return rows;
}

/** A table with one row or no temperature, above another table, holds the logger's details. */
function chooseTable(tables: Table[]): Table | undefined {
  const chosen =
    tables.find(
      (table) =>
        table.sampleRows.length > 1 &&
        findTemperatureColumns(listColumns(table)).length > 0,
    ) ?? greatest(tables.toReversed(), (table) => table.sampleRows.length);
  const header = chosen?.headerRows[0].join();
  // The header can repeat on every page.
  return tables.find((table) => table.headerRows[0].join() === header);
}

function createNoTableRefusal(rows: string[][]) {
  const dataIndex = rows.findIndex(isDataRow);
  if (dataIndex >= 0)
    return createRefusal(
      "noHeader",
      dataIndex + 1,
      "No row of names precedes the first data row",
    );
  const headerIndex = rows.findLastIndex(isHeaderRow);
  const numberIndex = rows.findIndex(
    (cells, index) => index > headerIndex && cells.some(isNumberCell),
  );
  const detail = `None of the first ${rows.length} lines has a date and a number`;
  return headerIndex >= 0 && numberIndex >= 0
    ? createRefusal("unreadableTime", numberIndex + 1, detail)
    : createRefusal("noReadings", null, detail);
}

/** Finds the table and the meaning of its columns from the start of a file. */
export async function detectLayout(file: InputFile, control: TaskControl) {
  const lines = await readHeadLines(file, control);
  const delimiter = chooseDelimiter(lines);
  const rows = splitHeadLines(lines, delimiter);
  const chosen = chooseTable(findTables(rows));
  if (!chosen) throw createNoTableRefusal(rows);
  const table = await sampleLateReadings(file, chosen, delimiter, control);
  return { table, layout: buildLayout(table, delimiter) };
}

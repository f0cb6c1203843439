import { isNumberCell } from "@/service/import/cells/numberCell";
import { forEachRowChunk } from "@/service/import/text/rowChunks";
import type { TaskControl } from "@/types/common/task.types";
import type { InputFile } from "@/types/platform/services.types";
import { listColumns, type Table } from "./findTables";
import { mayHoldLateReadings } from "./quantityColumns";
import { isDataRow } from "./rowKinds";

/** A whole number could be a probe's id. */
function isReadingCell(cell = ""): boolean {
  return /[.,]/.test(cell) && isNumberCell(cell);
}

/**
 * Under "Probe temperature", "Unplugged" looks like a probe's name. Copies the first reading
 * of each such column, from anywhere in the file, into the table's last sample row.
 */
export async function sampleLateReadings(
  file: InputFile,
  table: Table,
  delimiter: string,
  control: TaskControl,
): Promise<Table> {
  const pendingColumns = new Set(
    listColumns(table).filter(mayHoldLateReadings),
  );
  if (pendingColumns.size === 0) return table;
  const { firstDataLine, sampleRows } = table;
  const lastRow = [...sampleRows[sampleRows.length - 1]];
  await forEachRowChunk(
    file,
    { delimiter, firstDataLine },
    control,
    ({ rows }) => {
      for (const column of pendingColumns) {
        const row = rows.find(
          (cells) => isReadingCell(cells[column.index]) && isDataRow(cells),
        );
        if (!row) continue;
        lastRow[column.index] = row[column.index];
        pendingColumns.delete(column);
      }
      return pendingColumns.size > 0;
    },
  );
  return { ...table, sampleRows: [...sampleRows.slice(0, -1), lastRow] };
}

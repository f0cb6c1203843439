import type { TimeSpan } from "@/types/history/record.types";
import type {
  Quantity,
  TemperatureUnit,
} from "@/types/sensor/measurement.types";

export type CsvColumn = Quantity | "battery";

export interface CsvFormat {
  unit: TemperatureUnit;
  columns: Record<CsvColumn, boolean>;
  /** When set, selects a byte-order mark, local time and the region's separators. */
  spreadsheet: { decimalSeparator: string } | null;
}

export interface CsvRequest extends CsvFormat {
  sensorIds: number[];
  span: TimeSpan;
  /** Names the file when it holds several sensors. */
  siteName: string;
}

import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceId } from "@/types/place/place.types";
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
  /** Must be of one site. */
  placeIds: PlaceId[];
  span: TimeSpan;
}

export interface ExportPreview {
  recordCount: number;
  /** True when the span has uncertain times or records set aside, which the standard CSV cannot show. */
  hasDoubt: boolean;
  /** The span that each sensor or file supplies. */
  sourceSpans: (TimeSpan & { sensorId: number })[];
}

import Papa from "papaparse";
import { CAVEAT_CSV_COLUMN } from "@/constants/export";
import type { CsvFormat } from "@/types/export/export.types";
import type {
  Hundredths,
  Measurement,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { formatDecimal } from "@/utils/number/decimal";
import { convertFromCelsius } from "@/utils/number/rounding";
import { createTimestampFormatter } from "./timestampFormat";

const BYTE_ORDER_MARK = "\ufeff";
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
/** Quoted whichever delimiter is in use, because a spreadsheet may assume another one. */
const DELIMITER_PATTERN = /[,;\t]/;

type CellEncoder = (value: number | null) => string;

export type CsvEncoder = ReturnType<typeof createCsvEncoder>;

/** `hasRanges` appends columns for the highest values of records that hold a range, and `hasCaveats` one for caveats. */
export function createCsvEncoder(
  { unit, columns, spreadsheet }: CsvFormat,
  hasRanges = false,
  hasCaveats = false,
) {
  const decimalSeparator = spreadsheet?.decimalSeparator ?? ".";
  const delimiter = decimalSeparator === "," ? ";" : ",";
  const formatTimestamp = createTimestampFormatter(spreadsheet && delimiter);

  /** Each result includes its leading delimiter. Values repeat often, so results are memoized. */
  function createCellEncoder(
    isIncluded: boolean,
    formatValue: (value: number) => string,
  ): CellEncoder {
    if (!isIncluded) return () => "";
    const cells = new Map<number | null, string>([[null, delimiter]]);
    return (value) => {
      let cell = cells.get(value);
      if (cell === undefined) {
        cell = delimiter + formatValue(Number(value));
        cells.set(value, cell);
      }
      return cell;
    };
  }

  const encodeTemperature = createCellEncoder(columns.temperature, (value) =>
    formatDecimal(convertFromCelsius(value, unit), 2, decimalSeparator),
  );
  const encodeHumidity = createCellEncoder(columns.humidity, (value) =>
    formatDecimal(value, 2, decimalSeparator),
  );
  const encodeBattery = createCellEncoder(columns.battery, String);
  const encodeHigh = (high?: Measurement | null) =>
    encodeTemperature(high?.temperature ?? null) +
    encodeHumidity(high?.humidity ?? null);
  const columnNames = [
    ...(spreadsheet ? ["timestamp_local", "utc_offset"] : ["timestamp_iso"]),
    "device_name",
    "device_id",
    columns.temperature && `temperature_${unit}`,
    columns.humidity && "humidity_pct",
    columns.battery && "battery_pct",
    hasRanges && columns.temperature && `temperature_max_${unit}`,
    hasRanges && columns.humidity && "humidity_max_pct",
    hasCaveats && CAVEAT_CSV_COLUMN,
  ];

  return {
    delimiter,
    newline: spreadsheet ? "\r\n" : "\n",
    header:
      (spreadsheet ? BYTE_ORDER_MARK : "") +
      columnNames.filter(Boolean).join(delimiter),

    /** The name and id are quoted once per sensor. Times and numbers never need quoting. */
    createRowEncoder({
      name,
      deviceId,
    }: Pick<StoredSensor, "name" | "deviceId">) {
      const sensorCells =
        delimiter +
        Papa.unparse([[name, deviceId]], {
          delimiter,
          quotes: (text: string) => DELIMITER_PATTERN.test(text),
          escapeFormulae: FORMULA_PATTERN,
        });
      return (
        timestamp: UnixSeconds,
        temperature: Hundredths | null,
        humidity: Hundredths | null,
        batteryPercent: number | null,
        high?: Measurement | null,
        caveat = "",
      ) =>
        formatTimestamp(timestamp) +
        sensorCells +
        encodeTemperature(temperature) +
        encodeHumidity(humidity) +
        encodeBattery(batteryPercent) +
        (hasRanges ? encodeHigh(high) : "") +
        (hasCaveats ? delimiter + caveat : "");
    },
  };
}

import * as v from "valibot";
import { VERSION_1_MEASURING_RANGE } from "@/constants/history";
import { SPOT_READING_SECTION } from "@/service/history/recordSections";
import {
  EXCLUDED_RECORD_SECTION,
  UNNUMBERED_RECORD_SECTION,
} from "@/service/log/unnumberedSections";
import type { SensorSection } from "@/types/backup/section.types";
import type { RecordColumns } from "@/types/history/record.types";
import { sanitizeMeasurement } from "@/utils/sensor/plausibility";
import { version1ColumnsSchema } from "@/utils/validation/storedDataSchemas";
import { parseLine, sensorSchema } from "./backupFormat";
import type { BackupItem, LineDecoder } from "./backupItem.types";
import { LIMIT_SECTION, NOTE_SECTION } from "./logbookSections";

const lineSchema = v.variant("type", [
  v.object({
    ...v.omit(sensorSchema, ["id", "kind"]).entries,
    isSpotData: v.boolean(),
    limitChanges: LIMIT_SECTION.schema,
  }),
  v.object({ type: v.literal("notes"), notes: NOTE_SECTION.schema }),
  v.object({
    type: v.literal("excluded"),
    records: EXCLUDED_RECORD_SECTION.schema,
  }),
  v.object({ type: v.literal("records"), columns: version1ColumnsSchema }),
]);

function createPageItem<Page>(
  section: Pick<SensorSection<Page>, "mergePage" | "countItems">,
  page: Page,
): BackupItem {
  return { type: "sensorPage", section, page };
}

function clearImpossibleValues(columns: RecordColumns): RecordColumns {
  const measurements = columns.temperatures.map((temperature, index) =>
    sanitizeMeasurement(
      { temperature, humidity: columns.humidities[index] },
      VERSION_1_MEASURING_RANGE,
    ),
  );
  return {
    ...columns,
    temperatures: measurements.map(({ temperature }) => temperature),
    humidities: measurements.map(({ humidity }) => humidity),
  };
}

export function createVersion1Decoder(): LineDecoder {
  let sensorCount = 0;
  let isSpotData = false;

  return function decodeLine(text) {
    const line = parseLine(text, lineSchema);
    switch (line?.type) {
      case "sensor":
        isSpotData = line.isSpotData;
        return [
          { ...line, id: ++sensorCount, kind: "device" },
          createPageItem(LIMIT_SECTION, line.limitChanges),
        ];
      case "notes":
        return [createPageItem(NOTE_SECTION, line.notes)];
      case "excluded":
        return [createPageItem(EXCLUDED_RECORD_SECTION, line.records)];
      case "records":
        return [
          createPageItem(
            isSpotData ? SPOT_READING_SECTION : UNNUMBERED_RECORD_SECTION,
            clearImpossibleValues(line.columns),
          ),
        ];
      default:
        return null;
    }
  };
}

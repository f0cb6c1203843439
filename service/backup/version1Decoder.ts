import { range } from "d3-array";
import * as v from "valibot";
import { VERSION_1_MEASURING_RANGE } from "@/constants/history";
import { NOTE_TARGET_PAGE_SIZE } from "@/constants/places";
import { SPOT_READING_SECTION } from "@/service/history/recordSections";
import {
  EXCLUDED_RECORD_SECTION,
  UNNUMBERED_RECORD_SECTION,
} from "@/service/log/unnumbered/unnumberedSections";
import {
  mergeVersion1Notes,
  mergeVersion1Settings,
  version1LimitChangeSchema,
  version1NoteSchema,
  type Version1LimitChange,
  type Version1Note,
} from "@/service/migration/version1Entries";
import type { SensorSection } from "@/types/backup/section.types";
import type { RecordColumns } from "@/types/history/record.types";
import { sanitizeMeasurement } from "@/utils/sensor/plausibility";
import { version1ColumnsSchema } from "@/utils/validation/storedDataSchemas";
import { parseLine, sensorSchema } from "./backupFormat";
import type { BackupItem, LineDecoder } from "./backupItem.types";

const lineSchema = v.variant("type", [
  v.object({
    ...v.omit(sensorSchema, ["id", "kind"]).entries,
    isSpotData: v.boolean(),
    limitChanges: v.array(version1LimitChangeSchema),
  }),
  v.object({ type: v.literal("notes"), notes: v.array(version1NoteSchema) }),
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

/** One line can hold any number of notes, so it is merged in pages. */
function createNoteItems(notes: Version1Note[]): BackupItem[] {
  return range(0, notes.length, NOTE_TARGET_PAGE_SIZE).map((start) =>
    createPageItem<Version1Note[]>(
      {
        mergePage: (sql, { sensorId }, page) =>
          mergeVersion1Notes(sql, sensorId, page),
      },
      notes.slice(start, start + NOTE_TARGET_PAGE_SIZE),
    ),
  );
}

export function createVersion1Decoder(siteName?: string): LineDecoder {
  let sensorCount = 0;
  let isSpotData = false;

  return function decodeLine(text) {
    const line = parseLine(text, lineSchema);
    switch (line?.type) {
      case "sensor":
        isSpotData = line.isSpotData;
        return [
          { ...line, id: ++sensorCount, kind: "device" },
          createPageItem<Version1LimitChange[]>(
            {
              mergePage: (sql, { sensorId }, changes) =>
                mergeVersion1Settings(sql, sensorId, changes, siteName),
            },
            line.limitChanges,
          ),
        ];
      case "notes":
        return createNoteItems(line.notes);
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

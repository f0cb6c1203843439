import * as v from "valibot";
import { parseLine, sensorSchema } from "./backupFormat";
import type { BackupItem, LineDecoder } from "./backupItem.types";
import { SECTIONS_BY_KIND, SHARED_SECTIONS } from "./backupSections";

const lineSchema = v.union([
  sensorSchema,
  v.object({ type: v.string(), page: v.unknown() }),
]);

export function createVersion2Decoder(): LineDecoder {
  let sensorSections: typeof SECTIONS_BY_KIND.device = [];

  function findPageItem(type: string, page: unknown) {
    const ofSensor = sensorSections.find((section) => section.type === type);
    if (ofSensor)
      return { type: "sensorPage", section: ofSensor, page } as const;
    const shared = SHARED_SECTIONS.find((section) => section.type === type);
    return shared && ({ type: "sharedPage", section: shared, page } as const);
  }

  return function decodeLine(text): BackupItem[] | null {
    const line = parseLine(text, lineSchema);
    if (!line) return null;
    if ("profile" in line) {
      sensorSections = SECTIONS_BY_KIND[line.kind];
      return [line];
    }
    const item = findPageItem(line.type, line.page);
    if (!item) return null;
    const result = v.safeParse(item.section.schema, item.page, {
      abortEarly: true,
    });
    return result.success ? [{ ...item, page: result.output }] : null;
  };
}

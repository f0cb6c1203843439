import { writeSetting } from "@/service/database/setting.queries";
import { queryValue } from "@/service/database/sqlHelpers";
import { openStorage } from "@/service/storageContext";
import type { SqlConnection } from "@/types/platform/database.types";

export async function repairData(
  sql: SqlConnection,
  incompleteTables: string[] | null,
): Promise<void> {
  await openStorage(sql);
  await writeSetting(sql, "salvageReport", {
    recordCount: await queryValue<number>(sql, "SELECT count(*) FROM record"),
    incompleteCategories:
      incompleteTables &&
      (incompleteTables.length > 0
        ? ["records", "sensors", "logbook", "settings"]
        : []),
  });
}

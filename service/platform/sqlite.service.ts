import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "@/types/platform/database.types";

export async function openSqliteConnection(
  fileName = "dewline.db",
): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters = []) =>
      (await database.runAsync(sql, parameters)).changes,
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}

import type {
  Database,
  SqlConnection,
  SqlValue,
} from "@/types/platform/database.types";

function rejectCall(): Promise<never> {
  return Promise.reject(new Error("A sliced read supports only queryRows"));
}

/** Returns a `runRead` for long operations. Other reads run between its queries, while writes wait for its end. */
export function createSlicedRead(
  database: Database,
  yieldIfDue: () => Promise<void>,
): Database["runRead"] {
  const connection: SqlConnection = {
    async queryRows<Row>(query: string, parameters?: SqlValue[]) {
      await yieldIfDue();
      return database.runRead((sql) => sql.queryRows<Row>(query, parameters));
    },
    executeScript: rejectCall,
    runStatement: rejectCall,
    close: rejectCall,
  };
  return (operation) => database.runWithoutWrites(() => operation(connection));
}

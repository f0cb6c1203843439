export type DataCategory = "records" | "sensors" | "logbook" | "settings";

/** What was saved from a damaged database. */
export interface SalvageReport {
  recordCount: number;
  /** Null when nothing could be read. */
  incompleteCategories: DataCategory[] | null;
  sensorLosses: { name: string; lostCount: number }[];
}

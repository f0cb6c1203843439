import type { PaperSize } from "@/types/platform/services.types";

export const ALL_CSV_COLUMNS = {
  temperature: true,
  humidity: true,
  battery: true,
};

/** They follow the usual columns in the CSV of records that are set aside. */
export const SET_ASIDE_CSV_COLUMNS = ["reason", "earliest_iso", "latest_iso"];

/** The last column of a CSV for spreadsheets that holds spot readings or doubts. */
export const CAVEAT_CSV_COLUMN = "caveat";

/** They precede a CSV's extension. `unverified` takes the place of the caveat column in the standard form. */
export const CSV_NAME_MARKS = { unverified: "unverified", partial: "partial" };

export const CSV_MIME_TYPE = "text/csv";

/** In points. */
export const PAGE_SIZES: Record<PaperSize, { width: number; height: number }> =
  {
    A4: { width: 595, height: 842 },
    Letter: { width: 612, height: 792 },
  };
export const PAGE_MARGIN = 40;

/** Above this count, a report sums a place's excursions by day. */
export const MAX_LISTED_EXCURSION_COUNT = 100;

export const sharing = {
  export: {
    title: "Export",
    csv: "CSV file",
    columns: "Columns",
    noColumns: "Tick at least one column.",
    spreadsheet: "For spreadsheets",
    spreadsheetHint:
      "Local time, with your region's separator and decimal mark.",
    shareCsv: "Share CSV",
    reversedDates: "The first date is after the last date.",
    report: "Audit report",
    reportHint:
      "A PDF with the verdict, limits, gaps, excursions and notes. Its 24 h, 7 d and 30 d end at the newest record.",
    siteName: "Site name",
    shareReport: "Share PDF report",
    preparing: "Preparing the file",
  },
};

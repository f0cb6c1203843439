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
    countFailed: "The records could not be counted",
    report: "Audit report",
    reportHint:
      "A PDF to sign, with the verdict, chart, excursions, notes and logbook.",
    comparison: "Open with a comparison",
    comparisonHint:
      "All places on one chart, with the warmest and the coldest marked.",
    chartSpan: "Use the chart's range",
    partialTitle: "Download not finished: {{names}}",
    partialMessage:
      "A file shared now may lack part of the log. Finish the download first.",
    doubtMessage:
      "A CSV leaves out records that are set aside, and marks uncertain times only with “For spreadsheets”. Share the PDF report too, which lists both.",
    siteName: "Site name",
    shareReport: "Share PDF report",
    preparing: "Preparing the file",
  },
};

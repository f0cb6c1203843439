export const sharing = {
  export: {
    title: "Export",
    csv: "CSV-Datei",
    columns: "Spalten",
    noColumns: "Wählen Sie mindestens eine Spalte.",
    spreadsheet: "Für Tabellen",
    spreadsheetHint: "Ortszeit, mit Trenn- und Dezimalzeichen Ihrer Region.",
    shareCsv: "CSV teilen",
    reversedDates: "Das erste Datum liegt nach dem letzten.",
    countFailed: "Die Datensätze ließen sich nicht zählen",
    report: "Prüfbericht",
    reportHint:
      "Ein PDF zum Unterschreiben, mit Ergebnis, Diagramm, Abweichungen, Notizen und Logbuch.",
    comparison: "Mit Vergleich beginnen",
    comparisonHint:
      "Alle Messstellen in einem Diagramm, die wärmste und die kälteste markiert.",
    chartSpan: "Zeitraum des Diagramms",
    partialTitle: "Download nicht beendet: {{names}}",
    partialMessage:
      "Einer jetzt geteilten Datei können Datensätze fehlen. Schließen Sie zuerst den Download ab.",
    doubtMessage:
      "Eine CSV-Datei enthält keine zurück\u00adgestellten Datensätze und kennzeichnet unsichere Zeiten nur mit „Für Tabellen“. Teilen Sie auch den PDF-Bericht, der beides aufführt.",
    siteName: "Name des Standorts",
    shareReport: "PDF-Bericht teilen",
    preparing: "Datei wird erstellt",
  },
};

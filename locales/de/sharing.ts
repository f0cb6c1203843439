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
    report: "Prüfbericht",
    reportHint:
      "Ein PDF mit Ergebnis, Grenzwerten, Lücken, Abweichungen und Notizen. 24 h, 7 T und 30 T enden darin beim neuesten Datensatz.",
    siteName: "Name des Standorts",
    shareReport: "PDF-Bericht teilen",
    preparing: "Datei wird erstellt",
  },
};

export const fileImport = {
  fileImport: {
    title: "Datei importieren",
    placeHint: "Lücken aus einer CSV-Datei füllen",
    emptyTitle: "Verlauf aus einer CSV-Datei",
    emptyMessage:
      "Exportieren Sie die Daten in der App oder im Programm des Herstellers als CSV und wählen Sie dann diese Datei. Vor dem Speichern sehen Sie eine Vorschau.",
    chooseFile: "Datei wählen",
    chooseAnother: "Andere Datei wählen",
    reading: "Datei wird gelesen…",
    refused: "Diese Datei lässt sich nicht importieren",
    unverified:
      "Dewline hat diese CSV markiert, weil sie unvoll\u00adständig sein oder unsichere Zeiten oder Einzelwerte enthalten kann. Ihr Zeitraum gilt daher nie als „Im Bereich“. Um die Bewertung zu behalten, stellen Sie stattdessen eine Sicherung wieder her.",
    questionsTitle: "Das lässt die Datei offen",
    choicesTitle: "So wird die Datei gelesen",
    unit: "Einheit in der Datei",
    dateOrder: "Reihenfolge im Datum",
    order: {
      dmy: "Tag zuerst",
      mdy: "Monat zuerst",
      ymd: "Jahr zuerst",
    },
    firstRow: "Erste Zeile: {{text}}",
    timeZone: "Zeitzone der Datei",
    phoneZone: "Wie das Telefon",
    otherZone: "Andere…",
    zoneField: "Zone oder Abstand zu UTC",
    zoneHint:
      "Eine Zone wie Europe/Berlin folgt der Sommerzeit, ein Abstand wie UTC+1 nicht.",
    unknownZone:
      "Unbekannte Zone. Schreiben Sie sie wie Europe/Berlin oder UTC+1.",
    statedByRows: {
      unit: "Jede Zeile nennt ihre Einheit.",
      dateOrder:
        "Die Zeiten sind Zahlen und haben keine Reihenfolge von Tag und Monat.",
      timeZone: "Jede Zeile nennt ihre Zeitzone.",
    },
    ignoredColumns: "Nicht gelesene Spalten: {{names}}",
    deviceColumn: "Unterscheidet die Spalte „{{name}}“ Sensoren?",
    columnValues: "Sie enthält etwa: {{values}}",
    severalSensors: "Ja, mehrere",
    oneSensor: "Nein, ein Sensor",
    preview: "Vorschau",
    provisional: "Vorläufig",
    columnWithHumidity: "Spalte „{{name}}“, mit Feuchte",
    columnWithoutHumidity: "Spalte „{{name}}“, ohne Feuchte",
    chart: "Diagramm der Temperaturen in der Datei",
    rows: "Zeilen",
    lowest: "Minimum",
    highest: "Maximum",
    skipped_one: "{{count, grouped}} Zeile wird aus\u00adgelassen",
    skipped_other: "{{count, grouped}} Zeilen werden aus\u00adgelassen",
    skippedCause_one: "{{cause}}: Zeile {{lines}}",
    skippedCause_other: "{{cause}} ({{count, grouped}}): Zeilen {{lines}}",
    invalidHumidity_one:
      "{{count, grouped}} Zeile hat eine ungültige Feuchte. Nur ihre Temperatur wird gelesen.",
    invalidHumidity_other:
      "{{count, grouped}} Zeilen haben eine ungültige Feuchte. Nur ihre Temperatur wird gelesen.",
    destination: "Importieren in",
    newPlace: "Neue Messstelle: {{name}}",
    choosePlace: "Messstelle wählen",
    leftOut: "Nicht impor\u00adtieren",
    nameTaken:
      "Eine Messstelle heißt schon so. Wählen Sie sie in der Liste oder nehmen Sie einen anderen Namen.",
    answerFirst: "Zuerst die Fragen beantworten.",
    choosePlaceFirst: "Zuerst das Ziel wählen.",
    start: "Importieren",
    importing: "Import läuft…",
    runningTitle: "Eine Datei wird importiert",
    runningMessage:
      "Sie können diese Ansicht verlassen. Lassen Sie Dewline bis zum Ende des Imports geöffnet.",
    notImported: "Es wurde nichts importiert.",
    imported: "Import abge\u00adschlossen",
    nothingNew: "Nichts Neues in dieser Datei",
    replaceHint:
      "Es hat sich nichts geändert. Um einen früheren Import zu ersetzen, ziehen Sie ihn zuerst im Logbuch der Messstelle zurück.",
    added_one: "{{count, grouped}} Datensatz hinzugefügt",
    added_other: "{{count, grouped}} Datensätze hinzugefügt",
    covered_one:
      "{{count, grouped}} Zeile wird nicht verwendet, weil die Messstelle für diese Zeit schon Datensätze hat.",
    covered_other:
      "{{count, grouped}} Zeilen werden nicht verwendet, weil die Messstelle für diese Zeit schon Datensätze hat.",
    noLimits:
      "Die Messstelle hat noch keine Grenzwerte, daher enthält ihr Bericht keine Bewertung.",
    importAnother: "Weitere Datei importieren",
  },
};

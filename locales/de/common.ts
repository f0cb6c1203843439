export const common = {
  appName: "Dewline",
  common: {
    back: "Zurück",
    cancel: "Abbrechen",
    save: "Speichern",
    done: "Fertig",
    retry: "Wiederholen",
    loading: "Wird geladen",
    never: "Nie",
    selectAll: "Alle auswählen",
    showMore: "Mehr anzeigen",
    charts: "Diagramme",
    export: "Export",
    unit: "Einheit",
    records_one: "{{count, grouped}} Datensatz",
    records_other: "{{count, grouped}} Datensätze",
    sensors_one: "{{count, grouped}} Sensor",
    sensors_other: "{{count, grouped}} Sensoren",
    noAlarmNotice:
      "Dewline löst keinen Alarm aus, solange die App geschlossen ist. Abweichungen werden beim Herunterladen erkannt.",
  },
  quantity: {
    temperature: "Temperatur",
    humidity: "Feuchte",
    battery: "Batterie",
    dewPoint: "Taupunkt",
  },
  range: {
    label: "Zeitraum",
    "24h": "24 h",
    "7d": "7 T",
    "30d": "30 T",
    all: "Alles",
    dates: "Datum",
    from: "Von",
    to: "Bis",
    lastMonth: "Letzter Monat",
  },
  startup: {
    title: "Ihre Daten lassen sich nicht öffnen",
    crashTitle: "Ein Fehler ist aufgetreten",
    crashMessage:
      "Diese Ansicht konnte nicht angezeigt werden. Ihre gespeicherten Datensätze sind nicht betroffen.",
  },
  unsaved: {
    title: "Änderungen verwerfen?",
    message: "Ihre Änderungen wurden nicht gespeichert.",
    discard: "Verwerfen",
    keep: "Weiter bearbeiten",
  },
  textError: {
    required: "Dieses Feld darf nicht leer sein.",
    tooShort: "Zu kurz. Verwenden Sie mindestens {{minBytes}} Zeichen.",
    tooLong:
      "Zu lang. Erlaubt sind {{maxBytes}} Bytes; Umlaute und Symbole brauchen je 2 bis 4.",
    forbiddenCharacter:
      "Diese Zeichen kann der Sensor nicht speichern: {{forbiddenCharacters}}",
    notAscii:
      "Verwenden Sie nur A bis Z, Ziffern und übliche Zeichen, ohne Umlaute.",
    controlCharacter: "Entfernen Sie den Tabulator oder Zeilenumbruch.",
  },
};

export const limits = {
  limits: {
    title: "Alarmeinstellungen",
    none: "Keine Grenzwerte",
    between: "{{low}} bis {{high}}",
    atLeast: "Mindestens {{low}}",
    atMost: "Bis {{high}}",
    presets: "Vorlagen",
    preset: {
      medicineFridge: "Arznei\u00adkühlschrank",
      pharmacyFreezer: "Arznei\u00adgefrierschrank",
      vaccineFreezer: "Impfstoff\u00adgefrierschrank",
      ultraLowFreezer: "Ultra\u00adtiefkühlschrank",
      chilledFood: "Kühlware",
      frozenFood: "Tiefkühlware",
      room: "Raum",
    },
    kind: {
      temperatureLow: "Untere Temperatur",
      temperatureHigh: "Obere Temperatur",
      humidityLow: "Untere Feuchte",
      humidityHigh: "Obere Feuchte",
    },
    toggleSign: "Plus oder Minus: {{field}}",
    lowBattery: "Alarm bei schwacher Batterie",
    onPhone:
      "Dieser Sensor kann keine Grenzwerte speichern. Sie bleiben auf diesem Telefon.",
    wholeUnitsHint:
      "Dieser Sensor speichert Grenzwerte in ganzen °C und ganzen %.",
    saved: "Alarme gespeichert",
    rejected: "Prüfen Sie die markierten Felder.",
    backdate: "Ab einem früheren Datum anwenden",
    backdateHint:
      "Sonst gelten neue Grenzwerte ab jetzt, und frühere Abweichungen bleiben bestehen.",
    backdateFrom: "Gültig ab",
    reason: "Grund",
    reasonHint: "Berichte nennen das Datum und den Grund.",
    error: {
      empty: "Geben Sie eine Zahl ein oder schalten Sie den Grenzwert aus.",
      grouping:
        "Bitte ohne Tausendertrennzeichen und mit höchstens zwei Nachkommastellen.",
      tooManyDecimals: "Verwenden Sie höchstens zwei Nachkommastellen.",
      notANumber:
        "Das ist keine Zahl. Verwenden Sie Ziffern und ein Komma oder einen Punkt.",
      outOfRange: "Geben Sie einen Wert von {{min}} bis {{max}} ein.",
      wholeUnits:
        "Dieser Sensor speichert nur ganze °C und ganze %. Der nächste Wert ist {{nearest}}.",
      lowNotBelowHigh:
        "Der untere Wert muss mindestens {{difference}} unter dem oberen liegen.",
    },
  },
  bulkLimits: {
    title: "Grenzwerte setzen",
    sensors: "Sensoren",
    hint: "Sind beide Grenzwerte einer Größe aus, bleibt sie auf jedem Sensor unverändert.",
    passwordHint:
      "Nur für ausgewählte Sensoren nötig, für die dieses Telefon keines kennt.",
    noLimits: "Wählen Sie eine Vorlage oder schalten Sie einen Grenzwert ein.",
    apply: "Anwenden",
    results: "Ergebnisse",
    edit: "Zurück zum Formular",
    storedOn: {
      sensor: "Geschrieben und geprüft",
      phone: "Auf diesem Telefon gespeichert",
    },
    skipped: "Nicht geändert",
  },
};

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
    savedOnPlace: "Grenzwerte gespeichert",
    onPlace:
      "Diese Grenzwerte bleiben auf diesem Telefon und bewerten die Datensätze der Messstelle.",
    onPlaceWithAlarms:
      "Diese Grenzwerte bewerten die Datensätze der Messstelle. Beim Verbinden bietet Dewline an, sie auch in den Sensor zu schreiben.",
    widerRange:
      "Das Telefon kann einen größeren Bereich speichern als dieser Sensor. Gehen Sie zurück und setzen Sie die Grenzwerte unter „Messstelle und Logbuch“.",
    delay: {
      value: "{{duration}} Verzö\u00adgerung",
      temperature: "Verzögerung für Temperatur",
      humidity: "Verzögerung für Feuchte",
      hint: "Eine kurze Zeit außerhalb, etwa beim Abtauen, ist keine Abweichung.",
      temperatureLow: "Verzögerung, wenn zu kalt",
      temperatureHigh: "Verzögerung, wenn zu warm",
      humidityLow: "Verzögerung, wenn zu trocken",
      humidityHigh: "Verzögerung, wenn zu feucht",
    },
    outcome: {
      fromNow: "Die Änderung gilt ab jetzt.",
      fromTime: "Die Änderung gilt ab {{time}}.",
      earlier:
        "Frühere Datensätze behalten ihre Grenzwerte (zuletzt: {{limits}}).",
      noEarlier: "Frühere Datensätze werden wie bisher bewertet.",
      first: "Ein erster Grenzwert gilt auch für alle früheren Datensätze.",
    },
    rejected: "Prüfen Sie die markierten Felder.",
    backdate: "Ab einem früheren Datum anwenden",
    backdateHint:
      "Sonst gilt eine Änderung ab jetzt, und ein erster Grenzwert auch für frühere Datensätze.",
    backdateTitle: "Ab {{date}} anwenden?",
    backdateFrom: "Gültig ab",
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
      delay: "Geben Sie ganze Minuten von 0 bis {{max}} ein.",
      lowNotBelowHigh:
        "Der untere Wert muss mindestens {{difference}} unter dem oberen liegen.",
    },
  },
  limitConflict: {
    title: "Der Sensor hat andere Grenzwerte",
    inForce: "Gültig: {{limits}}",
    onSensor: "Im Sensor: {{limits}}",
    willWrite:
      "Wenn Sie die gültigen behalten, werden sie in den Sensor geschrieben.",
    cannotWrite:
      "Der Sensor kann die gültigen nicht speichern. Wenn Sie sie behalten, wendet sie nur dieses Telefon an.",
    keep: "Gültige behalten",
    adopt: "Die des Sensors übernehmen",
    lastHeld:
      "Der Sensor hatte zuletzt andere Grenzwerte: {{limits}}. Es gelten die unten genannten. Wählen Sie in seinen Details, während er verbunden ist.",
  },
  bulkLimits: {
    title: "Grenzwerte setzen",
    hint: "Sind beide Grenzwerte einer Größe aus, bleibt sie auf jedem Sensor unverändert.",
    passwordHint:
      "Nur für ausgewählte Sensoren nötig, für die dieses Telefon keines kennt.",
    noLimits: "Wählen Sie eine Vorlage oder schalten Sie einen Grenzwert ein.",
    apply: "Anwenden",
    results: "Ergebnisse",
    edit: "Zurück zum Formular",
    storedOn: {
      sensor: "Auf dem Sensor gespeichert",
      phone: "Auf diesem Telefon gespeichert",
    },
    skipped: "Nicht geändert",
  },
};

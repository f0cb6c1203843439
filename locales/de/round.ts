export const round = {
  round: {
    title: "Rundgang",
    emptyTitle: "Keine Sensoren im Rundgang",
    emptyMessage:
      "Fügen Sie Ihre Sensoren einmal hinzu. Danach liest ein Rundgang alle aus und hält die tägliche Kontrolle fest.",
    intro:
      "Starten Sie und gehen Sie an Ihren Sensoren vorbei. Jeder wird ausgelesen, sobald er in Reichweite ist.",
    start: "Rundgang starten",
    restart: "Neuer Rundgang",
    restartTitle: "Diesen Rundgang verwerfen?",
    restartMessage:
      "Die Kontrolle ist nicht abgezeichnet. Die Datensätze bleiben, aber jeder Sensor muss erneut gelesen werden.",
    stop: "Rundgang anhalten",
    continue: "Rundgang fortsetzen",
    progress: "{{done, grouped}} von {{total, grouped}}",
    readCount: "{{done, grouped}} von {{total, grouped}} gelesen",
    heading: {
      idle: "Heutige Kontrolle",
      running: "Rundgang läuft",
      stopped: "Rundgang angehalten",
      finished: "Rundgang beendet",
      signed: "Heute abgezeichnet",
    },
    allInRange: "Alle Messstellen blieben im Bereich.",
    noAction: "Kein Wert liegt außerhalb der Grenzen.",
    issueLine: "{{issue}}: {{names}}",
    andMore: "{{names}} und {{total, grouped}} weitere",
    issue: {
      notRead: "Nicht gelesen",
      notHeard: "Nicht empfangen",
      noReading: "Kein Messwert",
      uncertainTimes: "Unsichere Zeiten",
      incomplete: "Unvoll\u00adständig",
      unnoted: "Ohne Notiz",
      downloadDue: "Download fällig",
      calibrationDue: "Kalibrierung fällig",
      lowBattery: "Batterie schwach",
    },
    status: {
      idle: "Offen",
      notInUse: "Außer Betrieb",
      waiting: "Wartet",
      reading: "Wird gelesen…",
      notRead: "Nicht gelesen",
      incomplete: "Unvoll\u00adständig",
      inRangeNow: "Wert im Bereich",
      inRange: "Im Bereich",
    },
    cause: {
      notHeard:
        "Nicht empfangen. Gehen Sie näher heran oder prüfen Sie die Batterie.",
      busy: "Er nimmt keine Verbindung an. Vielleicht nutzt ihn ein anderes Telefon.",
      noReading:
        "Er wird empfangen, sendet aber keine lesbare Temperatur. Prüfen Sie Fühler und Verschlüs\u00adselung.",
      needsConsent:
        "Dieser Sensor löscht seine Aufzeichnung, wenn die Verbindung abbricht.",
      cancelled:
        "Der Download wurde abgebrochen. Lesen Sie den Sensor erneut aus.",
      deleted:
        "Die Datensätze wurden vom Telefon gelöscht. Lesen Sie den Sensor erneut aus.",
      outdated:
        "Der Wert ist über zwei Stunden alt und nicht abgezeichnet. Lesen Sie ihn erneut aus.",
      noSensor:
        "Hier ist kein Sensor. Tippen Sie, um einen einzusetzen oder die Messstelle außer Betrieb zu setzen.",
    },
    input: {
      needsPassword: "Passwort eingeben",
      needsConsent: "Download erlauben",
    },
    noPresentReading:
      "Ohne aktuellen Messwert stammen Minimum und Maximum aus seiner Aufzeichnung.",
    liveAlert: "Letzter Wert: {{status}}",
    sensorAlarm:
      "Der Sensor meldet einen Alarm nach seinen eigenen Grenzwerten.",
    excursion: "{{excursion}} für {{duration}}",
    unknownTime: "{{duration}} ohne Messwert, Grenzwert oder gesicherte Zeit",
    downloadDue:
      "Lesen Sie ihn aus. Etwa ab {{time}} können ungelesene Datensätze verloren gehen.",
    limitConflict:
      "Der Sensor hat andere Grenzwerte als diese Messstelle. Verbinden Sie sich mit ihm, um zu wählen.",
    since: "Seit {{time}}",
    logRead_one: "Gelesen um {{time}} · {{count, grouped}} neuer Datensatz",
    logRead_other: "Gelesen um {{time}} · {{count, grouped}} neue Datensätze",
    spotRead: "Gelesen um {{time}} · Einzelwerte, keine Aufzeichnung",
    lastChecked: "Letzte Kontrolle: {{time}}",
    neverChecked: "Noch keine Werte abgezeichnet",
    remove: "Entfernen",
    removeLabel: "{{name}} aus dem Rundgang entfernen",
    removeTitle: "Aus dem Rundgang entfernen?",
    removeMessage:
      "{{name}} gehört dann nicht mehr zum Rundgang. Der Verlauf bleibt gespeichert.",
    tryPassword: "Erneut versuchen",
    passwordForAll:
      "Für alle {{total, grouped}} Sensoren verwenden, die eines brauchen",
    exportSite: "Bericht oder CSV für den Standort",
    unfinished: "Letzter Download unvollständig",
    earlier: {
      temperatureHigh: "War zu warm",
      temperatureLow: "War zu kalt",
      humidityHigh: "War zu feucht",
      humidityLow: "War zu trocken",
    },
  },
  check: {
    sign: "Kontrolle abzeichnen",
    message: "Die gezeigten Ergebnisse kommen ins Logbuch jeder Messstelle.",
    unread: "Als nicht gelesen eingetragen: {{names}}",
    addNote: "Notieren",
    confirm: "Abzeichnen",
    confirmWithoutNotes: "Ohne Notizen abzeichnen",
    signed: "Kontrolle abgezeichnet",
  },
  attention: {
    temperatureHigh: "{{count, grouped}} zu warm",
    temperatureLow: "{{count, grouped}} zu kalt",
    humidityHigh: "{{count, grouped}} zu feucht",
    humidityLow: "{{count, grouped}} zu trocken",
    alarm: "{{count, grouped}} mit Alarm",
    notHeard: "{{count, grouped}} nicht empfangen",
    noReading: "{{count, grouped}} ohne Messwert",
    unnoted_one: "{{count, grouped}} Abwei\u00adchung ohne Notiz",
    unnoted_other: "{{count, grouped}} Abwei\u00adchungen ohne Notiz",
    downloadDue_one: "{{count, grouped}} Download fällig",
    downloadDue_other: "{{count, grouped}} Downloads fällig",
    calibrationDue_one: "{{count, grouped}} Kalibrierung fällig",
    calibrationDue_other: "{{count, grouped}} Kalibrierungen fällig",
  },
  addSensors: {
    title: "Sensoren hinzufügen",
    add: "Hinzufügen",
    optional: "Optional",
    choosePreset: "Grenz\u00adwerte wählen",
    presetForAll: "Für {{total, grouped}} ausgewählte Sensoren verwenden",
    passwordHint: "Geht nur an ausgewählte Sensoren, die eines brauchen.",
    emptyTitle: "Keine weiteren Sensoren in der Nähe",
    emptyMessage: "Sensoren erscheinen hier, sobald Sie in ihre Nähe kommen.",
    noneSelected: "Wählen Sie mindestens einen Sensor.",
    done_one: "{{count, grouped}} Sensor hinzugefügt",
    done_other: "{{count, grouped}} Sensoren hinzugefügt",
  },
};

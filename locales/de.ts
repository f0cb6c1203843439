import type { Translation } from "./en";

// \u00ad is a soft hyphen, for a word that is wider than a small phone at the largest text size.
export const de: Translation = {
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
  list: {
    search: "Suchen",
    searchHint: "Name, ID oder Marke",
    clearSearch: "Leeren",
    refresh: "Aktualisieren",
    scanning: "Suche läuft…",
    found_one: "{{count, grouped}} Sensor gefunden",
    found_other: "{{count, grouped}} Sensoren gefunden",
    stopped: "Suche angehalten",
    bluetoothOff: "Bluetooth ist aus",
    permissionNeeded: "Berechtigung erforderlich",
    openSettings: "Einstellungen öffnen",
    blockedTitle: "Suche nicht möglich",
    emptyTitle: "Keine Sensoren in der Nähe",
    emptyMessage: "Gehen Sie näher heran und prüfen Sie die Batterien.",
    scanAgain: "Erneut suchen",
    noMatchTitle: "Kein passender Sensor",
    noMatchMessage:
      "Versuchen Sie einen Teil des Namens, der ID oder der Marke.",
    showAll: "Alle Sensoren anzeigen",
    notice: {
      permissionNeeded:
        "Erlauben Sie Dewline den Zugriff auf Bluetooth. Android verlangt außerdem „Geräte in der Nähe“ und den genauen Standort. Dewline liest Ihre Position nie aus.",
      bluetoothOff:
        "Schalten Sie Bluetooth ein. Die Suche startet dann von selbst.",
      locationOff:
        "Der Standort ist aus. Android empfängt Bluetooth-Sensoren nur, wenn er an ist. Schalten Sie ihn ein und aktualisieren Sie.",
      bluetoothUnsupported:
        "Dieses Gerät unterstützt kein Bluetooth Low Energy.",
      scanFailed:
        "Das Telefon hat die Suche abgelehnt. Warten Sie eine halbe Minute und aktualisieren Sie.",
    },
  },
  sensor: {
    justNow: "Gerade eben",
    batteryLevel: "Batterie {{percent}} %",
    batteryEstimate: "Batterie etwa {{percent}} %, geschätzt",
    batteryUnknown: "Batterie unbekannt",
    alarmActive: "Alarm aktiv",
    lowBattery: "Batterie schwach",
    weakSignal: "Schwaches Signal",
    status: {
      temperatureHigh: "Zu warm",
      temperatureLow: "Zu kalt",
      humidityHigh: "Zu feucht",
      humidityLow: "Zu trocken",
      alarm: "Alarm",
      noReading: "Kein Messwert",
      lowBattery: "Batterie schwach",
      inRange: "Im Bereich",
      normal: "Normal",
    },
  },
  connection: {
    password: "Passwort",
    showPassword: "Zeichen anzeigen",
    hidePassword: "Zeichen verbergen",
    remember: "Auf diesem Telefon merken",
    remembered: "Auf diesem Telefon gespeichert",
    forget: "Passwort entfernen",
    connect: "Verbinden",
    connecting: "Wird verbunden…",
    authenticating: "Passwort wird geprüft…",
    connected: "Verbunden",
    disconnect: "Trennen",
    lockout: "Zu viele Versuche. Nächster Versuch in {{seconds}} s.",
    openHint: "Mit diesem Sensor kann sich jedes Telefon verbinden.",
    pairingHint:
      "Hat der Sensor eine PIN, fragt Ihr Telefon danach. Sie haben 60 Sekunden für die Eingabe.",
  },
  details: {
    title: "Gerätedetails",
    goneTitle: "Dieser Sensor ist außer Reichweite",
    goneMessage:
      "Gehen Sie näher heran. Er erscheint hier, sobald er empfangen wird.",
    firmware: "Firmware {{version}}",
    setup: "Einrichtung",
    name: "Name",
    nameSaved: "Name gespeichert",
    unitSaved: "Einheit gespeichert",
    bytesLeft_one: "Noch {{count, grouped}} Byte",
    bytesLeft_other: "Noch {{count, grouped}} Bytes",
    nameOnPhone:
      "Bleibt auf diesem Telefon, da der Sensor keinen Namen speichern kann.",
    alarms: "Alarme",
    radio: "Funk",
    broadcastTitle: "Aktuelle Messwerte",
    broadcastOnly:
      "Dieser Sensor sendet nur. Er hat keinen Verlauf, den Dewline herunterladen kann.",
    keepReadings: "Messwerte speichern",
    keepReadingsHint:
      "Speichert höchstens einen Messwert pro Minute, solange Dewline geöffnet ist und sucht.",
  },
  textError: {
    required: "Dieses Feld darf nicht leer sein.",
    tooShort: "Zu kurz. Verwenden Sie mindestens {{minBytes}} Zeichen.",
    tooLong:
      "Zu lang. Erlaubt sind {{maxBytes}} Bytes; Umlaute und Symbole brauchen je 2 bis 4.",
    forbiddenCharacter:
      "Diese Zeichen kann der Sensor nicht speichern: {{forbiddenCharacters}}",
    controlCharacter: "Entfernen Sie den Tabulator oder Zeilenumbruch.",
  },
  changePassword: {
    title: "Passwort ändern",
    message:
      "Notieren Sie das neue Passwort. Sonst kann sich niemand mehr mit diesem Sensor verbinden.",
    newPassword: "Neues Passwort",
    repeat: "Noch einmal eingeben",
    mismatch: "Die beiden Eingaben stimmen nicht überein.",
    confirm: "Ändern",
    done: "Passwort geändert",
  },
  download: {
    title: "Verlauf",
    start: "Alles herunter\u00adladen",
    cancelling: "Wird sicher beendet…",
    progress: "{{received, grouped}} von {{expected, grouped}} Datensätzen",
    done: "Download ab\u00adgeschlossen",
    failed: "Download fehl\u00adgeschlagen",
    cancelled: "Download abgebrochen",
    kept: "Alles bisher Gespeicherte bleibt erhalten.",
    added_one: "{{count, grouped}} Datensatz hinzugefügt.",
    added_other: "{{count, grouped}} Datensätze hinzugefügt.",
    nothingNew: "Keine neuen Datensätze.",
    noGaps: "Keine Lücken.",
    gaps_one: "{{count, grouped}} Lücke in der Aufzeichnung.",
    gaps_other: "{{count, grouped}} Lücken in der Aufzeichnung.",
    excluded_one: "{{count, grouped}} Datensatz zurückgestellt.",
    excluded_other: "{{count, grouped}} Datensätze zurückgestellt.",
    corrected_one:
      "Die Zeit von {{count, grouped}} Datensatz wurde korrigiert.",
    corrected_other:
      "Die Zeiten von {{count, grouped}} Datensätzen wurden korrigiert.",
    clockAhead: "Die Uhr des Sensors ging {{duration}} vor.",
    clockBehind: "Die Uhr des Sensors ging {{duration}} nach.",
    clockRestarted: "Die Uhr des Sensors hatte wieder bei null begonnen.",
    clock: {
      accurate: "Die Uhr stimmt auf 5 Minuten.",
      set: "Sie ist jetzt gestellt.",
      localTime: "Sie zeigt Ortszeit und bleibt daher unverändert.",
      notSet: "Sie wird nach dem nächsten Download gestellt.",
    },
    nothingStored: "Auf diesem Telefon ist noch nichts gespeichert.",
    stored: "{{records}} auf diesem Telefon",
    lastDownload: "Letzter Download",
    consentTitle: "Bleiben Sie nah am Sensor",
    consentMessage:
      "Seine Firmware ist älter als 3.29.3. Bricht die Verbindung beim Download ab, löscht der Sensor seine Aufzeichnung.",
    consentConfirm: "Trotzdem herunter\u00adladen",
  },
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
  radio: {
    title: "Funkeinstellungen",
    interval: "Intervall",
    intervalHint: "Mit kürzerem Intervall wird der Sensor schneller gefunden.",
    power: "Sendeleistung",
    powerHint: "Mehr Leistung reicht weiter.",
    milliseconds: "{{value}} ms",
    decibels: "{{value}} dBm",
    impact: "Batterie\u00adverbrauch",
    impactLevel: { low: "Niedrig", medium: "Mittel", high: "Hoch" },
    saved: "Funkeinstellungen gespeichert",
  },
  chart: {
    title: "Diagramm",
    emptyTitle: "Noch kein Verlauf heruntergeladen",
    emptyConnected:
      "Laden Sie die Aufzeichnung herunter, um sie hier zu sehen.",
    emptyDisconnected:
      "Verbinden Sie sich mit dem Sensor, um seine Aufzeichnung herunterzuladen.",
    download: "Herunter\u00adladen",
    noRecords: "Keine Datensätze in diesem Zeitraum.",
    cursorHint:
      "Zum Ablesen über das Diagramm ziehen. Mit zwei Fingern zoomen.",
    corrected: "Zeit korrigiert",
    limitLegend: "Grenzwert",
    zoomIn: "Vergrößern",
    zoomOut: "Verkleinern",
    earlier: "Früher",
    later: "Später",
    reset: "Zoom zurücksetzen",
    spotNotice:
      "Dies sind vom Telefon empfangene Einzelwerte, keine durchgehende Aufzeichnung.",
    summary:
      "{{quantity}}, {{span}}: Minimum {{min}}, Maximum {{max}}, Mittel {{mean}}.",
  },
  statistics: {
    title: "Statistik",
    min: "Min.",
    max: "Max.",
    mean: "Mittel",
    meanKinetic: "MKT",
    coverage: "Abdeckung",
    byDay: "Nach Tag",
    day: "Tag",
  },
  excursions: {
    title: "Abweichungen ({{total, grouped}})",
    none: "Kein Messwert in diesem Zeitraum verletzt einen Grenzwert.",
    noLimits:
      "Legen Sie unter „Alarme“ Grenzwerte fest, um Abweichungen zu finden.",
    above: "Über {{limit}}",
    below: "Unter {{limit}}",
    open: "Dauert an",
    since: "Seit {{time}}",
    facts: "{{duration}} · Spitze {{peak}}",
    select: "Auswählen: {{excursion}}",
    noNote: "Ohne Notiz",
    unnoted_one: "{{count, grouped}} Abwei\u00adchung ohne Notiz",
    unnoted_other: "{{count, grouped}} Abwei\u00adchungen ohne Notiz",
  },
  notes: {
    add: "Notiz hinzufügen",
    addToSelected: "Notiz für die Auswahl ({{total, grouped}})",
    addToUnnoted: "Notiz für alle übrigen ({{total, grouped}})",
    title_one: "Notiz zu {{count, grouped}} Abweichung",
    title_other: "Notiz zu {{count, grouped}} Abweichungen",
    message:
      "Eine Notiz ist Teil des Nachweises. Zum Korrigieren fügen Sie eine weitere hinzu.",
    text: "Maßnahme",
    initials: "Kürzel",
    saved: "Notiz gespeichert",
  },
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
  saved: {
    title: "Gespeicherte Daten",
    emptyTitle: "Kein gespeicherter Verlauf",
    emptyMessage:
      "Ein heruntergeladener Verlauf bleibt hier, bis Sie ihn löschen.",
    findSensors: "Sensoren suchen",
    select: "Mehrere auswählen",
    exportSelected: "Exportieren ({{total, grouped}})",
    delete: "Löschen",
    deleteLabel: "Verlauf von {{name}} löschen",
    deleteTitle: "Diesen Verlauf löschen?",
    deleteMessage:
      "{{name}}: {{records}} und alle Notizen werden von diesem Telefon gelöscht. Das lässt sich nicht rückgängig machen.",
    deleted: "Verlauf gelöscht",
  },
  join: {
    action: "Einem Sensor hier zuordnen",
    title: "Zwei Einträge vereinen",
    message:
      "{{name}} stammt aus einer Sicherung. Wählen Sie dasselbe Gerät, wie dieses Telefon es kennt. Die Verläufe werden endgültig vereint.",
    confirm: "Vereinen",
    done: "Verläufe vereint",
  },
  excluded: {
    title: "Zurückgestellt",
    row: "Zurück\u00adgestellte Datensätze",
    message:
      "Diese Datensätze bleiben erhalten, fehlen aber in Diagrammen und Statistiken, weil ihre Zeit nicht verlässlich ist.",
    truncated:
      "Die ersten {{limit, grouped}} sind aufgeführt. Die CSV-Datei enthält alle.",
    reason: {
      undatable: "Das Datum ist unmöglich",
      conflict: "Ein anderer Datensatz hat dieselbe Zeit",
      pending: "Wartet auf das Ende des Downloads",
    },
  },
  round: {
    title: "Rundgang",
    emptyTitle: "Keine Sensoren im Rundgang",
    emptyMessage:
      "Fügen Sie Ihre Sensoren einmal hinzu. Danach lädt ein Rundgang alle herunter.",
    intro:
      "Starten Sie und gehen Sie an Ihren Sensoren vorbei. Jeder wird ausgelesen, sobald er in Reichweite ist.",
    start: "Rundgang starten",
    restart: "Neuer Rundgang",
    stop: "Rundgang anhalten",
    continue: "Rundgang fortsetzen",
    progress: "{{done, grouped}} von {{total, grouped}}",
    started: "Begonnen: {{time}}",
    heading: {
      running: "Rundgang läuft",
      interrupted: "Rundgang angehalten",
      stopped: "Rundgang angehalten",
      finished: "Rundgang beendet",
    },
    lastSeen: "Zuletzt empfangen",
    remove: "Entfernen",
    removeLabel: "{{name}} aus dem Rundgang entfernen",
    removeTitle: "Aus dem Rundgang entfernen?",
    removeMessage:
      "{{name}} gehört dann nicht mehr zum Rundgang. Der Verlauf bleibt gespeichert.",
    enterPassword: "Passwort eingeben",
    tryPassword: "Erneut versuchen",
    passwordForAll:
      "Für alle {{total, grouped}} Sensoren verwenden, die eines brauchen",
    openDetails: "Details öffnen",
    exportSite: "Bericht oder CSV für den Standort",
    status: {
      active: "Wird ausgelesen",
      waiting: "Wartet",
      undiscovered: "Nicht empfangen",
      done: "Erledigt",
      retrying: "Wird wiederholt",
      failed: "Fehl\u00adgeschlagen",
      needsPassword: "Passwort nötig",
      needsConsent: "Zustimmung nötig",
    },
    summary: {
      done: "Erledigt",
      failed: "Fehl\u00adgeschlagen",
      undiscovered: "Nicht empfangen",
      newExcursions: "Neue Abweichungen",
      lowBattery: "Schwache Batterien",
    },
    overdue: "Über eine Woche ohne Download",
    unfinished: "Letzter Download unvollständig",
  },
  addSensors: {
    title: "Sensoren hinzufügen",
    add: "Hinzufügen",
    passwordHint: "Geht nur an ausgewählte Sensoren, die eines brauchen.",
    emptyTitle: "Keine weiteren Sensoren in der Nähe",
    emptyMessage: "Sensoren erscheinen hier, sobald Sie in ihre Nähe kommen.",
    noneSelected: "Wählen Sie mindestens einen Sensor.",
    done_one: "{{count, grouped}} Sensor hinzugefügt",
    done_other: "{{count, grouped}} Sensoren hinzugefügt",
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
  settings: {
    title: "Einstellungen",
    display: "Anzeige",
    displayUnit: "Anzeigeeinheit",
    theme: "Darstellung",
    themes: { system: "Automatisch", light: "Hell", dark: "Dunkel" },
    language: "Sprache",
    systemLanguage: "Wie das Telefon",
    passwords: "Passwörter",
    rememberedCount_one:
      "{{count, grouped}} Passwort ist auf diesem Telefon gespeichert.",
    rememberedCount_other:
      "{{count, grouped}} Passwörter sind auf diesem Telefon gespeichert.",
    forgetAll: "Alle Passwörter entfernen",
    forgetTitle: "Alle Passwörter entfernen?",
    forgetMessage: "Sie müssen danach jedes erneut eingeben.",
    forgetConfirm: "Entfernen",
    forgotten: "Passwörter entfernt",
    privacy: "Datenschutz",
    privacyPromise:
      "Dewline hat kein Konto, sammelt nichts und greift nicht auf das Netz zu. Ihre Daten verlassen dieses Telefon nur, wenn Sie eine Datei teilen.",
  },
  backup: {
    title: "Sicherung",
    hint: "Eine Datei mit Sensoren, Verlauf, Grenzwerten, Notizen und Einstellungen. Sie enthält nie ein Passwort. Bewahren Sie sie außerhalb dieses Telefons auf.",
    last: "Letzte Sicherung",
    create: "Sichern",
    creating: "Wird gesichert",
    restore: "Wieder\u00adherstellen",
    restoring: "Wird wiederhergestellt",
    confirmTitle: "Diese Sicherung wieder\u00adherstellen?",
    confirmMessage:
      "Erstellt: {{time}}. Sie enthält {{sensors}}, {{records}} und {{notes}}. Sie wird mit den Daten dieses Telefons vereint; nichts geht verloren.",
    notes_one: "{{count, grouped}} Notiz",
    notes_other: "{{count, grouped}} Notizen",
    restored: "Sicherung eingelesen",
  },
  verdict: {
    inRange: "Im Bereich",
    outOfRange: "Außerhalb",
    incomplete: "Unvollständig",
    none: "Ohne Bewertung",
  },
  report: {
    title: "Temperatur- und Feuchtebericht",
    site: "Standort",
    timeZone: "Zeitzone",
    created: "Erstellt",
    period: "Zeitraum",
    periodEnd: "Ende des Zeitraums",
    overview: "Übersicht",
    sensor: "Sensor",
    deviceId: "ID",
    family: "Familie",
    records: "Datensätze",
    verdict: "Ergebnis",
    excursions: "Abw.",
    chartLegend:
      "Gestrichelte Linien sind Grenzwerte, schattierte Bereiche Abweichungen. Bei diesem Sensor gilt ein Abstand über {{gapLength}} als Lücke.",
    timeAbove: "Zeit darüber",
    timeBelow: "Zeit darunter",
    limits: "Grenzwerte",
    limit: "Grenzwert",
    inForceFrom: "Gültig ab",
    origin: "Herkunft",
    noLimits: "Für diesen Zeitraum waren keine Grenzwerte festgelegt.",
    limitSource: {
      sensor: "Vom Sensor gelesen am {{time}}.",
      user: "In Dewline festgelegt am {{time}}.",
    },
    firstLimits:
      "Als erste bekannte Grenzwerte gelten sie auch für frühere Datensätze.",
    backdated: "Rückdatiert auf {{time}}. Grund: {{reason}}",
    superseded:
      "Durch Rückdatierung ersetzt: {{limits}}, zuvor gültig ab {{time}}.",
    start: "Beginn",
    end: "Ende",
    length: "Dauer",
    peak: "Spitze",
    count: "Anzahl",
    summedByDay:
      "Es gibt mehr als {{limit, grouped}} Abweichungen. Sie sind daher nach Tagen summiert.",
    gaps: "Lücken ({{total, grouped}})",
    gapsTruncated:
      "Die ersten {{limit, grouped}} Lücken sind aufgeführt. Ein Bericht über einen kürzeren Zeitraum zeigt die übrigen.",
    missingValues_one:
      "{{count, grouped}} Wert fehlt in den Datensätzen und zählt als unbekannte Zeit.",
    missingValues_other:
      "{{count, grouped}} Werte fehlen in den Datensätzen und zählen als unbekannte Zeit.",
    corrections: "Uhrkorrekturen und zurückgestellte Datensätze",
    noCorrections:
      "Keine Zeit wurde korrigiert und kein Datensatz zurückgestellt.",
    correction_one:
      "Uhrkorrektur um {{shift}} für {{count, grouped}} Datensatz, {{span}}.",
    correction_other:
      "Uhrkorrektur um {{shift}} für {{count, grouped}} Datensätze, {{span}}.",
    exclusion_one:
      "{{count, grouped}} Datensatz dieses Sensors ist zurückgestellt: {{reason}}.",
    exclusion_other:
      "{{count, grouped}} Datensätze dieses Sensors sind zurückgestellt: {{reason}}.",
    rulesTitle: "Angewandte Regeln",
    rules: {
      excursion:
        "Eine Abweichung ist eine ununterbrochene Folge von Messwerten jenseits des jeweils gültigen Grenzwerts. Ein Messwert gleich dem Grenzwert hält ihn ein.",
      gap: "Eine Lücke ist ein Abstand über dem Vierfachen des 90. Perzentils der Messabstände oder über sechs Stunden. Sie ist unbekannte Zeit und beendet eine Abweichung.",
      mean: "Ein Messwert gilt bis zum nächsten; vor einer Lücke oder am Ende für den Median der Abstände. Mittelwerte und Abdeckung beruhen auf dieser Zeit.",
      meanKinetic:
        "Die mittlere kinetische Temperatur (MKT) verwendet ΔH/R = 10000 K. Sie entscheidet nie über das Ergebnis.",
      verdict:
        "Mit einer Abweichung ist ein Zeitraum nicht bestanden. Sonst besteht er nur ohne Lücke, fehlenden Wert oder nicht abgedeckten Rand. Einzelwerte und Zeiträume ohne Grenzwerte werden nicht bewertet.",
      compliance:
        "Dewline beansprucht keine Konformität mit einer Norm und weiß nicht, ob ein Sensor kalibriert ist.",
    },
    signature: {
      name: "Geprüft von",
      signature: "Unterschrift",
      date: "Datum",
    },
  },
  error: {
    bluetoothOff:
      "Bluetooth wurde ausgeschaltet. Schalten Sie es ein und versuchen Sie es erneut.",
    bluetoothUnsupported: "Dieses Gerät unterstützt kein Bluetooth Low Energy.",
    permissionDenied:
      "Dewline darf Bluetooth nicht verwenden. Erlauben Sie es in den Einstellungen des Telefons.",
    locationOff:
      "Der Standort ist aus. Schalten Sie ihn ein und versuchen Sie es erneut.",
    connectTimeout:
      "Der Sensor ist nicht erreichbar. Gehen Sie näher heran und versuchen Sie es erneut.",
    connectFailed:
      "Die Verbindung ist fehlgeschlagen. Vielleicht nutzt ein anderes Telefon den Sensor.",
    connectionBusy:
      "Ein Download oder Rundgang läuft. Warten Sie oder halten Sie ihn an.",
    disconnected: "Die Verbindung zum Sensor ist abgebrochen.",
    notConnected: "Der Sensor ist nicht verbunden. Verbinden Sie sich zuerst.",
    serviceMissing: "Der Sensor hat seinen Verlauf nicht angeboten.",
    characteristicMissing:
      "Der Firmware dieses Sensors fehlt eine Funktion, die Dewline braucht.",
    pairingFailed:
      "Die Kopplung ist fehlgeschlagen. Prüfen Sie die PIN und versuchen Sie es erneut.",
    passwordRequired: "Geben Sie das Passwort des Sensors ein.",
    wrongPassword: "Falsches Passwort",
    authTimeout: "Keine Antwort vom Sensor",
    lockedOut: "Zu viele Versuche. Warten Sie 30 Sekunden.",
    responseTimeout: "Der Sensor antwortet nicht mehr.",
    requestRefused: "Der Sensor hat die Anfrage abgelehnt.",
    invalidResponse: "Die Antwort des Sensors war nicht lesbar.",
    readBackMismatch:
      "Der Sensor hat die Änderung nicht übernommen. Er enthält: {{actual}}",
    alarmSlotsFull:
      "Dieser Sensor hat keinen Platz für so viele Alarme. Schalten Sie einen aus.",
    limitsUnsupported:
      "Dieser Sensor speichert nur ganze °C und ganze % von 1 bis 99.",
    intervalUnsupported:
      "Mit dieser Firmware würde das Intervall den Aufzeichnungstakt ändern. Wählen Sie ein längeres.",
    consentRequired:
      "Dieser Sensor löscht seine Aufzeichnung, wenn die Verbindung abbricht. Lesen Sie ihn über seine Details aus.",
    transferIncomplete:
      "Zu viele Datensätze gingen unterwegs verloren. Gehen Sie näher heran und versuchen Sie es erneut.",
    tooManyRecords:
      "Der Sensor bietet mehr Datensätze an, als ein Logger fassen kann. Dewline stoppt bei 2.000.000 pro Download.",
    interrupted: "Dewline wurde während des Downloads geschlossen.",
    cancelled: "Abgebrochen.",
    storageFull:
      "Der Speicher des Telefons ist voll. Schaffen Sie Platz und versuchen Sie es erneut.",
    databaseDamaged:
      "Die Datenbank auf diesem Telefon ist beschädigt. Dewline hat sie nicht verändert.",
    databaseTooNew:
      "Diese Daten stammen von einer neueren Dewline-Version. Aktualisieren Sie die App. Es wurde nichts verändert.",
    emptyRange:
      "In diesem Zeitraum gibt es keine Datensätze. Wählen Sie einen anderen.",
    reportTooLarge:
      "Ein Bericht umfasst höchstens 15.000 Sensortage, etwa 40 Sensoren für ein Jahr. Wählen Sie einen kürzeren Zeitraum oder weniger Sensoren.",
    backupForeign: "Diese Datei ist keine Dewline-Sicherung.",
    backupTooNew:
      "Diese Sicherung stammt von einer neueren Dewline-Version. Aktualisieren Sie zuerst die App.",
    backupTooLarge: "Diese Datei überschreitet die Grenze von 2 GB.",
    backupTruncated:
      "Diese Sicherung ist unvollständig. Kopieren Sie die Datei erneut.",
    backupDamaged:
      "Diese Sicherung ist beschädigt oder wurde bearbeitet. Es wurde nichts wiederhergestellt.",
    unexpected: "Ein Fehler ist aufgetreten. Versuchen Sie es erneut.",
  },
};

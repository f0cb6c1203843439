export const places = {
  place: {
    title: "Messstelle",
    open: "Messstelle und Logbuch",
    openLabel: "Messstelle und Logbuch: {{name}}",
    rename: "Messstelle umbenennen",
    renameMessage:
      "Diagramme, Berichte und Dateien verwenden diesen Namen. Der Sensor behält seinen eigenen.",
    sensor: "Sensor",
    limits: "Grenz\u00adwerte",
    newestRecord: "Neuester Datensatz",
    status: {
      inUse: "In Betrieb",
      notInUse: "Außer Betrieb",
      noSensor: "Kein Sensor",
      standby: "In Reserve",
    },
    statusHint: {
      notInUse:
        "Seit {{time}}. Diese Zeit zählt nicht für Statistik und Bewertung.",
      noSensor:
        "Hier wird nichts gemessen, Berichte sind daher unvollständig. Setzen Sie einen Sensor ein oder wählen Sie „Außer Betrieb“.",
      standby:
        "Hier liegen die Datensätze des Sensors, solange er in keiner Messstelle ist. Versetzen Sie ihn, oder machen Sie dies mit einem Namen zur Messstelle.",
    },
    goneTitle: "Diese Messstelle gibt es nicht mehr",
    goneMessage:
      "Ihr Sensor wurde entfernt oder einem aus der Sicherung zugeordnet.",
    changes: "Änderung eintragen",
    noMatch: "Kein Treffer. Versuchen Sie einen Teil des Namens.",
  },
  site: {
    title: "Standort",
    message:
      "Ein Standort fasst Messstellen zusammen, etwa die eines Kunden. Ein Rundgang oder eine Datei umfasst einen Standort.",
    unnamed: "Standort ohne Namen",
    all: "Alle Standorte",
    new: "Neuer Standort",
    newName: "Name des neuen Standorts",
    name: "Name dieses Standorts",
    nameHint: "Ein neuer Name gilt für alle seine Messstellen.",
    gone: "Diesen Standort gibt es nicht mehr. Wählen Sie einen anderen.",
    nameTaken: "Ein anderer Standort heißt schon so.",
    change: "Standort ändern",
    moveToNew: "An neuen Standort verschieben",
    saved: "Standort gespeichert",
  },
  placeChange: {
    title: {
      replace: "Sensor ersetzen",
      putIn: "Sensor einsetzen",
      move: "Sensor versetzen",
      notInUse: "Außer Betrieb",
      backInUse: "Wieder in Betrieb",
    },
    hint: {
      replace: "Ein anderer Sensor übernimmt hier",
      putIn: "Ein Sensor beginnt hier zu messen",
      move: "Dieser Sensor kommt woanders hin",
      notInUse: "Reinigung, Abtauen oder leer",
      backInUse: "Datensätze zählen wieder",
    },
    message: {
      replace:
        "{{name}} behält Name, Grenzwerte und Verlauf. Ab dieser Zeit stammen die Datensätze vom gewählten Sensor.",
      move: "{{name}} behält den Verlauf. Ab dieser Zeit gehören die Datensätze des Sensors zur gewählten Messstelle.",
      notInUse:
        "Diese Zeit zählt nicht für Statistik und Bewertung von {{name}}. Berichte nennen sie, und die CSV-Datei behält ihre Datensätze.",
      backInUse:
        "Ab dieser Zeit werden die Datensätze von {{name}} wieder bewertet.",
    },
    newSensor: "Neuer Sensor",
    noSensors:
      "Kein anderer Sensor ist gespeichert oder in der Nähe. Holen Sie einen heran, dann erscheint er hier.",
    nowIn: "Jetzt in {{place}}",
    chooseSensor: "Wählen Sie einen Sensor.",
    destination: "Wohin",
    chooseDestination: "Wählen Sie, wohin der Sensor kommt.",
    newPlace: "Eine neue Messstelle",
    newPlaceName: "Name der neuen Messstelle",
    occupant: "Sensor: {{sensor}}",
    replacedSensor: {
      title: "Wohin der alte Sensor kommt",
      home: "Zurück nach {{place}}",
      swap: "Beide tauschen",
      swapHint: "Er kommt an die Stelle des anderen Sensors",
    },
    standbyHint: "In der Schublade oder zur Kalibrierung",
    hasEnded: "Schon wieder in Betrieb",
    continue: "Weiter",
    futureTime: "Diese Zeit liegt in der Zukunft.",
    endNotAfterStart: "Das Ende muss nach dem Beginn liegen.",
    reason: "Grund",
    optionalReason: "Grund (optional)",
    reasonHint: "Berichte nennen das Datum und den Grund.",
    initials: "Kürzel (optional)",
    preview: {
      running: "Abwei\u00adchungen werden gezählt…",
      unchanged:
        "In den gespei\u00adcherten Daten\u00adsätzen kommt keine Abweichung hinzu, und keine entfällt.",
      added_one: "{{count, grouped}} Abweichung kommt hinzu.",
      added_other: "{{count, grouped}} Abwei\u00adchungen kommen hinzu.",
      removed_one: "{{count, grouped}} Abweichung entfällt.",
      removed_other: "{{count, grouped}} Abwei\u00adchungen entfallen.",
      toPlace: "Sensor {{sensor}} kommt nach {{place}}.",
      toStandby: "Sensor {{sensor}} geht in Reserve.",
      vacated: "{{place}} bleibt ohne Sensor.",
      noRelocation:
        "Zu dieser Zeit wird damit kein Sensor versetzt. Prüfen Sie Datum und Uhrzeit.",
    },
  },
  calibration: {
    title: "Kalibrie\u00adrung",
    message: "Berichte nennen diese Angaben. Sie ändern keinen Messwert.",
    renewalMessage:
      "Es gilt die Kalibrierung mit dem jüngsten Datum. Um ein Datum zu korrigieren, ziehen Sie zuerst seinen Eintrag im Logbuch zurück.",
    none: "Nicht erfasst",
    serialNumber: "Serien\u00adnummer",
    certificateNumber: "Zertifikats\u00adnummer",
    calibratedAt: "Kalibrier\u00addatum",
    dueAt: "Fällig am",
    fact: "{{label}}: {{value}}",
    calibratedOn: "Kalibriert am",
    dueOn: "Nächste am",
    due: "Kalibrierung fällig am {{date}}",
    overdue: "Kalibrierung war am {{date}} fällig",
    empty: "Geben Sie eine Nummer ein oder schalten Sie ein Datum ein.",
    dueTooEarly: "Die Fälligkeit muss nach dem Kalibrierdatum liegen.",
  },
  sensorMatch: {
    notice_one:
      "{{count, grouped}} Sensor aus der Sicherung heißt wie einer in der Nähe.",
    notice_other:
      "{{count, grouped}} Sensoren aus der Sicherung heißen wie welche in der Nähe.",
    review: "Treffer prüfen",
    title: "Sind das dieselben Sensoren?",
    message:
      "Nur die Namen stimmen überein. Wenn Sie bestätigen, werden die Verläufe für immer verbunden.",
    hint: "In der Nähe: {{reading}} · Sicherung: {{records}}",
    chooseHint:
      "Halten Sie das Telefon neben einen der Sensoren: Sein Signal ist dann das stärkste.",
    lastReading: "Neuester Datensatz: {{reading}} am {{time}}",
    strongest: "Stärkstes Signal",
    none: "Keiner davon",
    confirm: "Es sind dieselben",
    done: "Sensoren zugeordnet",
  },
};

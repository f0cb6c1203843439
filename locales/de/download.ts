export const download = {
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
};

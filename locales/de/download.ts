export const download = {
  download: {
    title: "Verlauf",
    start: "Alles herunter\u00adladen",
    running: "Download läuft…",
    cancelling: "Wird sicher beendet…",
    progress: "{{received, grouped}} von {{expected, grouped}} Datensätzen",
    done: "Download ab\u00adgeschlossen",
    failed: "Download fehl\u00adgeschlagen",
    cancelled: "Download abgebrochen",
    kept: "Alles bisher Gespeicherte bleibt erhalten. Ein neuer Download holt den Rest.",
    added_one: "{{count, grouped}} Datensatz hinzugefügt.",
    added_other: "{{count, grouped}} Datensätze hinzugefügt.",
    nothingNew: "Keine neuen Datensätze.",
    noGaps: "Keine Lücken.",
    gaps_one: "{{count, grouped}} Lücke in der Aufzeichnung.",
    gaps_other: "{{count, grouped}} Lücken in der Aufzeichnung.",
    checking_one:
      "Zweiter Durchlauf: {{count, grouped}} Datensatz wird geprüft…",
    checking_other:
      "Zweiter Durchlauf: {{count, grouped}} Datensätze werden geprüft…",
    corrected: "Zeiten wurden nach der Uhr dieses Telefons korrigiert.",
    clock: {
      ahead:
        "Die Uhr des Sensors geht gegenüber diesem Telefon {{duration}} vor.",
      behind:
        "Die Uhr des Sensors geht gegenüber diesem Telefon {{duration}} nach.",
      restarted:
        "Die Uhr des Sensors zählt seit dem letzten Neustart, etwa einem Batteriewechsel.",
    },
    placeRecords: "Diagramme und Export zeigen {{place}}: {{records}}.",
    nothingStored: "Auf diesem Telefon ist noch nichts gespeichert.",
    stored: "{{records}} auf diesem Telefon",
    lastDownload: "Letzter Download",
    consentTitle: "Bleiben Sie nah am Sensor",
    consentMessage:
      "Seine Firmware ist älter als 3.29.3. Bricht die Verbindung beim Download ab, löscht der Sensor seine Aufzeichnung.",
    consentConfirm: "Trotzdem herunter\u00adladen",
  },
  setAside: {
    title: "Zurückgestellt",
    row: "Zurück\u00adgestellte Datensätze",
    message:
      "Diese Datensätze bleiben erhalten, fehlen aber in Diagrammen und Statistiken, weil ihre Zeit nicht verlässlich ist.",
    truncated:
      "Die ersten {{limit, grouped}} von {{total, grouped}} sind aufgeführt. Die CSV-Datei enthält alle.",
    emptyTitle: "Keine Datensätze",
    emptyMessage:
      "Datensätze stehen hier nur, solange ihre Zeit unbekannt ist.",
    afterRestart: "{{duration}} nach einem Neustart",
  },
  doubt: {
    legend: "Unsichere Zeiten",
    reportLegend: "Gelb: unsichere Zeiten",
    toast:
      "{{name}}: Einige Zeiten sind unsicher. Das Diagramm zeigt, welche und warum.",
    uncertain: "Unsichere Zeiten: {{span}}.",
    setAside_one: "{{count, grouped}} Datensatz zurückgestellt.",
    setAside_other: "{{count, grouped}} Datensätze zurückgestellt.",
    loggedWithin: "Aufgezeichnet irgendwann im Zeitraum {{span}}.",
    loggedBefore: "Aufgezeichnet irgendwann vor dem {{time}}.",
    size: "Möglicher Zeitfehler: etwa {{duration}}.",
    cause: {
      flatBattery: "Die Batterie war vielleicht leer (etwa {{duration}}).",
      clocksDisagree:
        "Die Uhren von Sensor und Telefon weichen voneinander ab (etwa {{duration}}). Vielleicht war Datum oder Uhrzeit des Telefons falsch.",
      clockRestarted:
        "Die Uhr des Sensors hat neu begonnen, wohl bei einem Batterie\u00adwechsel.",
      clockChanged:
        "Vielleicht hat eine andere App die Uhr des Sensors verstellt.",
      missingRecords:
        "Die Uhr des Sensors ist gesprungen, und die Datensätze, die das erklären würden, fehlen.",
      failedCheck:
        "Die Aufzeichnung ließ sich nicht bestätigen, etwa weil ihr neuester Wert stark von der aktuellen Temperatur abweicht. Falls Sie den Sensor entnommen haben, legen Sie ihn zurück und laden Sie sie später erneut herunter.",
      invalidStamp: "Der Sensor hat ein unmögliches Datum angegeben.",
      conflict: "Andere Datensätze haben dieselbe Zeit.",
      unfinishedDownload:
        "Der Download wurde nie beendet. Laden Sie den Sensor erneut herunter.",
      pending: "Die Zeiten werden noch ermittelt.",
    },
    correction: {
      restart:
        "{{span}}: nach der Uhr des Telefons datiert, weil die des Sensors neu begonnen hatte.",
      ahead:
        "{{span}}: korrigiert, weil die Uhr des Sensors {{duration}} vorging.",
      behind:
        "{{span}}: korrigiert, weil die Uhr des Sensors {{duration}} nachging.",
    },
  },
};

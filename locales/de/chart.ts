export const chart = {
  chart: {
    title: "Diagramm",
    emptyTitle: "Noch kein Verlauf heruntergeladen",
    emptyConnected: "Laden Sie den Verlauf herunter, um ihn hier zu sehen.",
    emptyDisconnected:
      "Verbinden Sie sich mit dem Sensor, um seinen Verlauf herunterzuladen.",
    download: "Herunter\u00adladen",
    openSensor: "Zum Sensor",
    noRecords: "Keine Datensätze in diesem Zeitraum.",
    cursorHint: "Zum Ablesen ziehen, mit zwei Fingern zoomen.",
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
    rangeLegend: "Minimum bis Maximum",
    spotLegend: "Einzelwerte",
    invalidSpan:
      "„Von“ muss vor „Bis“ liegen und darf nicht in der Zukunft sein.",
    outdated: "Der neueste Datensatz ist über einen Tag alt: {{time}}.",
    verdictPending: "Wird ermittelt",
    verdictSpan: "Für {{span}}",
    setLimits: "Grenzwerte setzen",
  },
  compare: {
    title: "Vergleichen",
    limit: "Vergleichen (bis zu {{limit}})",
    cursorCaption: "Nächster Datensatz jeder Messstelle",
    withoutUnusedTime: "Ohne die Zeit außer Betrieb.",
    emptyTitle: "Nichts zu vergleichen",
    emptyMessage:
      "Diese Messstellen haben keine Datensätze. Wählen Sie andere aus.",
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
    withoutSpotReadings: "Einzelwerte sind in diesen Zahlen nicht enthalten.",
  },
};

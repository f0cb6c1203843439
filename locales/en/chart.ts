export const chart = {
  chart: {
    title: "Chart",
    emptyTitle: "No history downloaded yet",
    emptyConnected: "Download this sensor's log to see it here.",
    emptyDisconnected: "Connect to the sensor to download its log.",
    download: "Download",
    noRecords: "No records in this period.",
    cursorHint: "Drag across the chart to read a record. Pinch to zoom.",
    corrected: "time corrected",
    limitLegend: "Limit",

    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    earlier: "Earlier",
    later: "Later",
    reset: "Reset zoom",
    spotNotice:
      "These are spot readings heard by the phone, not a continuous log.",
    summary:
      "{{quantity}}, {{span}}: lowest {{min}}, highest {{max}}, mean {{mean}}.",
  },
  statistics: {
    title: "Statistics",
    min: "Lowest",
    max: "Highest",
    mean: "Mean",
    meanKinetic: "Mean kinetic",
    coverage: "Coverage",
    byDay: "By day",
    day: "Day",
  },
};

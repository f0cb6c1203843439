export const chart = {
  chart: {
    title: "Gráfico",
    emptyTitle: "Aún no se ha descargado el historial",
    emptyConnected: "Descargue el historial de este sensor para verlo aquí.",
    emptyDisconnected: "Conéctese al sensor para descargar su historial.",
    download: "Descargar",
    noRecords: "No hay registros en este periodo.",
    cursorHint:
      "Deslice sobre el gráfico para leer un registro. Pellizque para ampliar.",
    corrected: "hora corregida",
    limitLegend: "Límite",
    zoomIn: "Ampliar",
    zoomOut: "Reducir",
    earlier: "Antes",
    later: "Después",
    reset: "Restablecer zoom",
    spotNotice:
      "Son lecturas puntuales recibidas por el teléfono, no un registro continuo.",
    summary:
      "{{quantity}}, {{span}}: mínimo {{min}}, máximo {{max}}, media {{mean}}.",
  },
  statistics: {
    title: "Estadísticas",
    min: "Mínimo",
    max: "Máximo",
    mean: "Media",
    meanKinetic: "TCM",
    coverage: "Cobertura",
    byDay: "Por día",
    day: "Día",
  },
};

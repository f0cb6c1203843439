export const sharing = {
  export: {
    title: "Exportar",
    csv: "Archivo CSV",
    columns: "Columnas",
    noColumns: "Marque al menos una columna.",
    spreadsheet: "Para hojas de cálculo",
    spreadsheetHint:
      "Hora local, con el separador y el signo decimal de su región.",
    shareCsv: "Compartir CSV",
    reversedDates: "La fecha inicial es posterior a la final.",
    countFailed: "No se han podido contar los registros",
    report: "Informe de auditoría",
    reportHint:
      "Un PDF para firmar, con el resultado, el gráfico, las desviaciones, las notas y la bitácora.",
    comparison: "Empezar con una comparación",
    comparisonHint:
      "Todas las ubicaciones en un gráfico, con la más cálida y la más fría marcadas.",
    chartSpan: "Periodo del gráfico",
    partialTitle: "Descarga sin terminar: {{names}}",
    partialMessage:
      "Un archivo compartido ahora puede estar incompleto. Termine antes la descarga.",
    doubtMessage:
      "Un CSV omite los registros apartados y solo marca las horas inciertas con «Para hojas de cálculo». Comparta también el informe PDF, que indica ambos.",
    siteName: "Nombre del centro",
    shareReport: "Compartir PDF",
    preparing: "Preparando el archivo",
  },
};

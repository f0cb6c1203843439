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
    report: "Informe de auditoría",
    reportHint:
      "Un PDF con el resultado, los límites, las lagunas, las desviaciones y las notas. Sus periodos de 24 h, 7 d y 30 d terminan en el último registro.",
    siteName: "Nombre del centro",
    shareReport: "Compartir informe PDF",
    preparing: "Preparando el archivo",
  },
};

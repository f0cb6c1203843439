export const fileImport = {
  fileImport: {
    title: "Importar un archivo",
    placeHint:
      "Completar periodos sin registros con el archivo de un registrador",
    emptyTitle: "El historial de cualquier registrador",
    emptyMessage:
      "Exporte los datos como CSV desde la aplicación o el programa del fabricante y elija ese archivo. Verá una vista previa antes de guardar nada.",
    chooseFile: "Elegir un archivo",
    chooseAnother: "Elegir otro archivo",
    reading: "Leyendo el archivo…",
    refused: "Este archivo no se puede importar",
    questionsTitle: "Lo que el archivo no indica",
    choicesTitle: "Cómo se lee el archivo",
    unit: "Unidad en el archivo",
    dateOrder: "Orden de la fecha",
    order: {
      dmy: "Día primero",
      mdy: "Mes primero",
      ymd: "Año primero",
    },
    firstRow: "Primera fila: {{text}}",
    timeZone: "Zona horaria del archivo",
    phoneZone: "La del teléfono",
    otherZone: "Otra…",
    zoneField: "Zona o desfase",
    zoneHint:
      "Una zona como Europe/Madrid sigue el horario de verano. Un desfase como UTC+1, no.",
    unknownZone: "Zona desconocida. Escríbala como Europe/Madrid o UTC+1.",
    statedByRows: {
      unit: "Cada fila indica su unidad.",
      dateOrder: "Las fechas son números, sin orden de día y mes.",
      timeZone: "Cada fila indica su zona horaria.",
    },
    ignoredColumns: "Columnas no leídas: {{names}}",
    deviceColumn: "¿La columna «{{name}}» distingue sensores?",
    columnValues: "Entre sus valores: {{values}}",
    severalSensors: "Sí, varios",
    oneSensor: "No, solo uno",
    preview: "Vista previa",
    provisional: "Provisional",
    columnWithHumidity: "Columna «{{name}}», con humedad",
    columnWithoutHumidity: "Columna «{{name}}», sin humedad",
    chart: "Gráfico de las temperaturas del archivo",
    rows: "Filas",
    lowest: "Mínima",
    highest: "Máxima",
    skipped_one: "Se omite {{count, grouped}} fila",
    skipped_other: "Se omiten {{count, grouped}} filas",
    skippedCause_one: "{{cause}}: línea {{lines}}",
    skippedCause_other: "{{cause}} ({{count, grouped}}): líneas {{lines}}",
    invalidHumidity_one:
      "{{count, grouped}} fila tiene una humedad no válida. Solo se lee su tempera\u00adtura.",
    invalidHumidity_other:
      "{{count, grouped}} filas tienen una humedad no válida. Solo se lee su tempera\u00adtura.",
    destination: "Importar en",
    newPlace: "Ubicación nueva: {{name}}",
    choosePlace: "Elegir una ubicación",
    leftOut: "No importar",
    nameTaken:
      "Ya hay una ubicación con este nombre. Elíjala en la lista o use otro nombre.",
    answerFirst: "Responda primero a las preguntas.",
    choosePlaceFirst: "Elija primero el destino.",
    start: "Importar",
    importing: "Importando…",
    runningTitle: "Se está importando un archivo",
    runningMessage:
      "Puede salir de esta pantalla. Mantenga Dewline abierto hasta que termine.",
    notImported: "No se importó nada.",
    imported: "Importación terminada",
    nothingNew: "Nada nuevo en este archivo",
    replaceHint:
      "Nada ha cambiado. Para sustituir una importación anterior, anúlela primero en la bitácora.",
    added_one: "{{count, grouped}} registro añadido",
    added_other: "{{count, grouped}} registros añadidos",
    covered_one:
      "{{count, grouped}} fila no se usa porque esta ubicación ya tiene registros de ese momento.",
    covered_other:
      "{{count, grouped}} filas no se usan porque esta ubicación ya tiene registros de ese periodo.",
    noLimits:
      "Esta ubicación aún no tiene límites, así que su informe no la evalúa.",
    importAnother: "Importar otro archivo",
  },
};

export const logFile = {
  logFile: {
    refusalAtLine: "Línea {{line}}: {{cause}}",
    refusal: {
      fileTooLarge:
        "Este archivo supera el límite de 500 MB. Exporte un periodo más corto.",
      lineTooLong:
        "Esta línea supera el límite de 64 kB. Exporte los datos como CSV, con una lectura por línea.",
      workbook:
        "Esto es un libro de cálculo o un archivo comprimido, no de texto. Exporte o guarde los datos como CSV.",
      pdf: "Esto es un PDF. Exporte los datos como CSV desde el programa del registrador.",
      notText:
        "Este archivo no es texto en una codificación que Dewline pueda leer. Expórtelo o guárdelo como CSV (UTF-8).",
      noReadings:
        "No se encontraron filas con fecha, hora y temperatura. Exporte las lecturas como CSV, con comas, punto y coma o tabulaciones entre las columnas.",
      noHeader:
        "Las columnas no tienen nombre. Añada encima un encabezado, por ejemplo Fecha y Temperatura (°C).",
      noTemperature:
        "Esta línea se toma como encabezado, pero no nombra ninguna temperatura medida. Los puntos de rocío, límites, mínimos y máximos no cuentan. Ponga un encabezado con una columna Temperatura justo encima de las lecturas.",
      unreadableTime:
        "No se pueden leer la fecha y la hora. Expórtelas o guárdelas como 2026-10-25 14:30:00.",
      unreadableValue:
        "Las temperaturas no son números simples. Expórtelas o guárdelas como 21,5.",
      impossibleValue:
        "Ninguna de las temperaturas es posible. Compruebe la sonda, la unidad y que el encabezado corresponda a estas filas.",
      clockUnset:
        "Las lecturas son anteriores a 2001, así que el reloj del registrador no estaba ajustado. Corrija las fechas en el archivo.",
      futureTime:
        "Las lecturas tienen fecha futura. Compruebe el orden de la fecha y los relojes del registrador y del teléfono.",
      dateOrderMismatch:
        "Esta fecha no sigue el orden de día, mes y año usado para el archivo. Elija otro orden o escriba todas las fechas igual.",
      missingDayPeriod:
        "Las horas están en formato de 12 horas sin a. m. ni p. m. Expórtelas en formato de 24 horas.",
      extraCells:
        "Hay filas con más celdas que el encabezado. Dé un nombre a cada columna. Si la coma es a la vez separador y signo decimal, exporte con punto y coma o con punto decimal.",
      conflict:
        "Muchas filas tienen la misma hora pero distinta temperatura. Exporte cada sensor por separado y con segundos.",
      overlap:
        "Muchas filas no están en orden cronológico. Ordene el archivo por fecha o exporte cada sensor por separado.",
      secondTable:
        "Aquí empieza una segunda tabla. Guarde cada tabla en su propio archivo.",
      setAside:
        "Estos registros se apartaron porque sus horas no son fiables. Para transferirlos, restaure una copia de seguridad.",
      tooManyChannels:
        "Un archivo puede contener como máximo 200 sensores y 500 columnas. Exporte menos a la vez.",
    },
    skipped: {
      notData: "Texto o resumen",
      noReading: "Sin temperatura",
      unreadableValue: "Temperatura ilegible",
      impossibleValue: "Temperatura imposible o código de error",
      unreadableTime: "Fecha u hora ilegible",
      clockUnset: "Reloj del registrador sin ajustar",
      futureTime: "Fecha futura",
      missingHour: "En la hora que se salta el cambio de hora",
      duplicate: "Repite otra fila",
      conflict: "Misma hora que otra fila, distinta temperatura",
      overlap: "En un periodo que cubren filas anteriores",
      extraCells: "Más celdas que el encabezado",
      truncated: "La última línea parece cortada",
    },
  },
};

export const report = {
  report: {
    title: "Informe de temperatura y humedad",
    temperatureTitle: "Informe de temperatura",
    created: "Creado el {{time}} · Zona horaria {{zone}}",
    page: "Página {{page}} de {{total}}",
    places: "{{total, grouped}} ubicaciones",
    overview: "Resumen",
    records: "Registros",
    verdict: "Resultado",
    timeAbove: "Tiempo por encima",
    timeBelow: "Tiempo por debajo",
    limit: "Límite",
    start: "Inicio",
    end: "Fin",
    length: "Duración",
    peak: "Pico",
    count: "Número",
    excursions: "Desviaciones",
    excursionsShort: "Desv.",
    unnoted: "Sin nota",
    reason: "Motivo",
    notes: "Notas",
    sameNote: "Véase la nota [{{number}}]",
    judgedFrom:
      "Se evalúa desde su primer registro, {{duration}} después del inicio del periodo.",
    judged: "Se evalúa: {{quantities}}",
    limits: "Límites: {{limits}}",
    limitsFrom: "Límites desde el {{time}}: {{limits}}",
    hourlyRanges:
      "El historial contiene el mínimo y el máximo de cada intervalo. Se usan ambos, y no permiten calcular una media.",
    notInUse:
      "Fuera de uso durante {{duration}}; ese tiempo no cuenta para las cifras ni el resultado.",
    caveat: {
      checkExceedance_one:
        "{{count, grouped}} control tuvo una lectura fuera de límites. Véase la tabla por días.",
      checkExceedance_other:
        "{{count, grouped}} controles tuvieron una lectura fuera de límites. Véase la tabla por días.",
      outdated:
        "Leído solo hasta el {{time}}, más de un día antes de este informe.",
      unfinished:
        "Una descarga no había terminado; puede faltar parte del historial.",
      unfinishedRestore:
        "Hay una restauración sin terminar; pueden faltar registros, límites y notas.",
      logbookLost:
        "El {{date}} se recuperó una base de datos dañada. Pueden faltar límites, cambios de sensor, notas y controles anteriores.",
    },
    legend: {
      limits: "Discontinua: límites",
      excursions: "En rojo: desviaciones",
      notInUse: "En gris: fuera de uso",
    },
    comparison: {
      title: "Comparación",
      caption:
        "La más cálida y la más fría según la media o, si falta alguna, según los extremos.",
      warmest: "La más cálida",
      coldest: "La más fría",
    },
    spot: {
      title: "Lecturas puntuales",
      readings: "Lecturas",
      humidity: "Humedad de {{min}} a {{max}}",
    },
    excursion: {
      longest: "Desviaciones más largas",
      summedByDay:
        "Hay más de {{limit, grouped}} desviaciones, por lo que se suman por día.",
      startsBefore: "Empezó antes del periodo.",
      endsAfter: "Continúa después del periodo.",
      summed: "{{total, grouped}} rebases breves cuentan como uno.",
      grown: "Se ha prolongado desde su nota",
    },
    unknown: {
      title: "Tiempo desconocido ({{total, grouped}})",
      total: "Tiempo desconocido: {{duration}}.",
      listedBelow: "Las fechas y los motivos figuran más abajo.",
      truncated:
        "Se indican los primeros {{limit, grouped}} intervalos. Un informe de un periodo más corto muestra el resto.",
    },
    source: {
      title: "Origen de los registros",
      name: "Sensor o archivo",
      span: "En esta ubicación",
      interval: "Intervalo",
      file: "Importado de un archivo",
    },
    times: {
      title: "Horas de los registros",
      verified:
        "Ninguna hora de los registros descargados es incierta ni se ha corregido.",
      fromFile:
        "Los registros importados son los que indica su archivo. Dewline no puede verificarlos.",
    },
    logbook: {
      entered: "Anotado",
      entry: "Entrada",
      details: "Detalles",
      redactedSite: "no se muestra",
      orphanedNote:
        "La desviación anotada ya no figura: rige un cambio posterior o se eliminaron sus registros.",
    },
    day: {
      remarks: "Observaciones",
      checks: "Control y observaciones",
      checkCaption:
        "Un control indica la hora, las iniciales, la lectura, y el mínimo y el máximo desde el anterior o el primer registro, en {{unit}}.",
      checkFigures: "{{reading}} ({{min}} a {{max}})",
      noCheck: "Sin control",
      coveringCheck: "Véase {{day}}",
      excursion: "Desviación",
      spotExceedance: "Lectura puntual fuera de límites",
      unknownTime: "Tiempo desconocido",
    },
    rules: {
      title: "Reglas aplicadas",
      verdict:
        "Cualquier desviación, o lectura puntual más allá de un límite, invalida un periodo. Solo es válido si todo su tiempo en uso tuvo un límite y lecturas con horas verificadas. Se toleran dos horas tras una descarga completa.",
      excursion:
        "Una desviación es una serie ininterrumpida de lecturas más allá de un límite, más larga que su retardo. Las series más breves de un día cuentan como una si superan seis veces el retardo. Una lectura igual al límite lo cumple. La duración y el pico incluyen la parte fuera del periodo.",
      gap: "Una laguna es un intervalo de más de seis horas, o de más de cuatro veces el intervalo largo habitual cercano. Pone fin a una desviación.",
      mean: "Las medias y la cobertura ponderan cada lectura por el tiempo hasta la siguiente. El intervalo de un sensor es su promedio. La temperatura cinética media (TCM) usa ΔH/R = 10000 K y nunca decide el resultado.",
      compliance:
        "Las calibraciones las introduce el usuario y no cambian ninguna lectura. Dewline no declara cumplir ninguna norma.",
    },
    signature: {
      statement:
        "He revisado todas las páginas de este informe sobre {{subject}} del periodo {{period}}, con sus resultados, desviaciones y bitácora.",
      name: "Revisado por",
      signature: "Firma",
      date: "Fecha",
    },
  },
};

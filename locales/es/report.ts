export const report = {
  report: {
    title: "Informe de temperatura y humedad",
    site: "Centro",
    timeZone: "Zona horaria",
    created: "Creado",
    period: "Periodo",
    periodEnd: "Fin del periodo",
    overview: "Resumen",
    sensor: "Sensor",
    deviceId: "ID",
    family: "Familia",
    records: "Registros",
    verdict: "Resultado",
    excursions: "Desv.",
    chartLegend:
      "Las líneas discontinuas son límites y las bandas sombreadas, desviaciones.",
    timeAbove: "Tiempo por encima",
    timeBelow: "Tiempo por debajo",
    limits: "Límites",
    limit: "Límite",
    inForceFrom: "En vigor desde",
    origin: "Origen",
    noLimits: "No había límites definidos en este periodo.",
    limitSource: {
      sensor: "Leídos del sensor el {{time}}.",
      user: "Definidos en Dewline el {{time}}.",
    },
    firstLimits:
      "Al ser los primeros límites conocidos, rigen también para los registros anteriores.",
    backdated: "Con efecto retroactivo desde el {{time}}. Motivo: {{reason}}",
    superseded:
      "Sustituidos con efecto retroactivo: {{limits}}, que regían desde el {{time}}.",
    start: "Inicio",
    end: "Fin",
    length: "Duración",
    peak: "Pico",
    count: "Número",
    summedByDay:
      "Hay más de {{limit, grouped}} desviaciones, por lo que se suman por día.",
    gaps: "Lagunas ({{total, grouped}})",
    gapsTruncated:
      "Se indican las primeras {{limit, grouped}} lagunas. Un informe de un periodo más corto muestra el resto.",
    missingValues_one:
      "Falta {{count, grouped}} valor en los registros y cuenta como tiempo desconocido.",
    missingValues_other:
      "Faltan {{count, grouped}} valores en los registros y cuentan como tiempo desconocido.",
    corrections: "Horas de los registros",
    noCorrections: "Ninguna hora es incierta ni se ha corregido.",
    rulesTitle: "Reglas aplicadas",
    rules: {
      excursion:
        "Una desviación es una serie ininterrumpida de lecturas más allá del límite vigente en ese momento. Una lectura igual al límite lo cumple.",
      gap: "Una laguna es un intervalo mayor que cuatro veces el percentil 90 de los intervalos del sensor, o mayor que seis horas. Es tiempo desconocido y pone fin a una desviación.",
      mean: "Una lectura vale hasta la siguiente; antes de una laguna o al final, durante el intervalo mediano. Las medias y la cobertura usan ese tiempo.",
      meanKinetic:
        "La temperatura cinética media (TCM) usa ΔH/R = 10000 K. Nunca decide el resultado.",
      verdict:
        "Cualquier desviación invalida un periodo. Si no la hay, solo es válido sin lagunas, valores ausentes ni extremos sin cubrir. Las lecturas puntuales y los periodos sin límites no se evalúan.",
      compliance:
        "Dewline no declara cumplir ninguna norma y desconoce si un sensor está calibrado.",
    },
    signature: { name: "Revisado por", signature: "Firma", date: "Fecha" },
  },
};

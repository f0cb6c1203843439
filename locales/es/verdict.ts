export const verdict = {
  verdict: {
    inRange: "En rango",
    outOfRange: "Fuera de rango",
    incomplete: "Incompleto",
    none: "Sin evaluar",
    cause: {
      notInUse: "La ubicación estaba fuera de uso.",
      noLimits: "No regía ningún límite para lo medido.",
      onlySpotReadings:
        "Solo hay lecturas puntuales, y se desconoce lo ocurrido entre ellas.",
    },
    reason: {
      gap: "Laguna en el historial.",
      noSensor: "Sin sensor en la ubicación.",
      deleted: "Los registros se eliminaron del teléfono.",
      beforeLog: "Antes del inicio del historial guardado.",
      notDownloaded: "Sin descargar.",
      onlySpotReadings: "Solo lecturas puntuales.",
      dividedRange:
        "Se superó un límite en torno a un cambio de sensor o de límites, o a una vuelta al uso. No consta si fue antes o después.",
      missingValues: {
        temperature: "Faltan valores de temperatura.",
        humidity: "Faltan valores de humedad.",
      },
      noLimit: {
        temperature: "Sin límite de temperatura vigente.",
        humidity: "Sin límite de humedad vigente.",
      },
      uncertainTime: "Horas inciertas.",
      setAside: "Algunos registros apartados pueden ser de este intervalo.",
      unverifiedFile:
        "Importado de un CSV de Dewline que puede estar incompleto o contener horas inciertas o lecturas puntuales.",
      futureChange:
        "Un cambio de esta ubicación tiene fecha futura y aún no se aplica. Compruebe la fecha del teléfono. Si es correcta, anule esa entrada de la bitácora y vuelva a introducirla con la fecha correcta.",
      logbookLost:
        "Pueden haberse perdido entradas de la bitácora al dañarse la base de datos. Abra «Ubicación y bitácora» para revisar y confirmar las entradas.",
    },
    unmeasured: "{{quantity}}: no se mide, por lo que no se evalúa.",
    unlimited: "{{quantity}}: sin límite, por lo que no se evalúa.",
    spotExceedance: "{{limit}}: lectura puntual de {{value}} el {{time}}.",
    shortRuns_one:
      "{{count, grouped}} rebase breve, dentro del retardo: {{duration}}.",
    shortRuns_other:
      "{{count, grouped}} rebases breves, cada uno dentro del retardo: {{duration}} en total.",
  },
};

export const download = {
  download: {
    title: "Historial",
    start: "Descargar todo",
    running: "Descargando…",
    cancelling: "Deteniendo con seguridad…",
    progress: "{{received, grouped}} de {{expected, grouped}} registros",
    done: "Descarga completada",
    failed: "Error en la descarga",
    cancelled: "Descarga cancelada",
    kept: "Se conserva todo lo guardado hasta ahora. Descargue de nuevo para obtener el resto.",
    added_one: "{{count, grouped}} registro añadido.",
    added_other: "{{count, grouped}} registros añadidos.",
    nothingNew: "No hay registros nuevos.",
    noGaps: "Sin lagunas.",
    gaps_one: "{{count, grouped}} laguna en el historial.",
    gaps_other: "{{count, grouped}} lagunas en el historial.",
    checking_one: "Segunda pasada: comprobando {{count, grouped}} registro…",
    checking_other: "Segunda pasada: comprobando {{count, grouped}} registros…",
    corrected: "Se han corregido horas con el reloj de este teléfono.",
    clock: {
      ahead:
        "El reloj del sensor va {{duration}} adelantado respecto a este teléfono.",
      behind:
        "El reloj del sensor va {{duration}} atrasado respecto a este teléfono.",
      restarted:
        "El reloj del sensor cuenta desde su último reinicio, por ejemplo un cambio de batería.",
    },
    placeRecords:
      "Los gráficos y la exportación muestran {{place}}: {{records}}.",
    nothingStored: "Aún no hay nada guardado en este teléfono.",
    stored: "{{records}} en este teléfono",
    lastDownload: "Última descarga",
    consentTitle: "No se aleje de este sensor",
    consentMessage:
      "Su firmware es anterior a la versión 3.29.3. Si la conexión se corta durante la descarga, el sensor borra su historial.",
    consentConfirm: "Descargar de todos modos",
  },
  setAside: {
    title: "Apartados",
    row: "Registros apartados",
    message:
      "Estos registros se conservan, pero quedan fuera de los gráficos y las estadísticas porque su hora no es fiable.",
    truncated:
      "Se muestran los primeros {{limit, grouped}} de {{total, grouped}}. El CSV los contiene todos.",
    emptyTitle: "No hay registros apartados",
    emptyMessage:
      "Los registros solo aparecen aquí mientras se desconoce su hora.",
    afterRestart: "{{duration}} tras un reinicio",
  },
  doubt: {
    legend: "Horas inciertas",
    reportLegend: "En amarillo: horas inciertas",
    toast:
      "{{name}}: algunas horas son inciertas. Su gráfico muestra cuáles y por qué.",
    uncertain: "Horas inciertas: {{span}}.",
    setAside_one: "{{count, grouped}} registro apartado.",
    setAside_other: "{{count, grouped}} registros apartados.",
    loggedWithin: "Periodo de registro posible: {{span}}.",
    loggedBefore: "Fecha de registro anterior al {{time}}.",
    size: "Las horas pueden desviarse aproximada\u00admente {{duration}}.",
    cause: {
      flatBattery:
        "Puede que la batería haya estado agotada aproximada\u00admente {{duration}}.",
      clocksDisagree:
        "Los relojes del sensor y del teléfono difieren aproximada\u00admente {{duration}}. Puede que la fecha o la hora del teléfono fuera incorrecta.",
      clockRestarted:
        "El reloj del sensor se reinició, probablemente al cambiar la batería.",
      clockChanged:
        "Puede que otra aplicación haya cambiado el reloj del sensor.",
      missingRecords:
        "El reloj del sensor dio un salto y faltan los registros que lo explicarían.",
      failedCheck:
        "No se ha podido verificar el historial, por ejemplo porque su último registro difiere mucho de la temperatura actual. Si ha sacado el sensor, devuélvalo a su sitio y repita la descarga más tarde.",
      invalidStamp: "El sensor dio una fecha imposible.",
      conflict: "Otros registros tienen la misma hora.",
      unfinishedDownload:
        "La descarga no llegó a terminar. Vuelva a descargar el sensor.",
      pending: "Las horas aún se están calculando.",
    },
    correction: {
      restart:
        "{{span}}: horas calculadas con el reloj del teléfono, porque el del sensor se había reiniciado.",
      ahead:
        "{{span}}: horas corregidas, porque el reloj del sensor iba {{duration}} adelantado.",
      behind:
        "{{span}}: horas corregidas, porque el reloj del sensor iba {{duration}} atrasado.",
    },
  },
};

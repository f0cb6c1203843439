export const limits = {
  limits: {
    title: "Ajustes de alarmas",
    none: "Sin límites",
    between: "{{low}} a {{high}}",
    atLeast: "Al menos {{low}}",
    atMost: "Hasta {{high}}",
    presets: "Preajustes",
    preset: {
      medicineFridge: "Nevera de fármacos",
      pharmacyFreezer: "Congelador de farmacia",
      vaccineFreezer: "Congelador de vacunas",
      ultraLowFreezer: "Ultracongelador",
      chilledFood: "Refrigerados",
      frozenFood: "Congelados",
      room: "Ambiente",
    },
    kind: {
      temperatureLow: "Temperatura mínima",
      temperatureHigh: "Temperatura máxima",
      humidityLow: "Humedad mínima",
      humidityHigh: "Humedad máxima",
    },
    toggleSign: "Más o menos: {{field}}",
    lowBattery: "Alarma de batería baja",
    onPhone:
      "Este sensor no admite límites, así que se guardan en este teléfono.",
    wholeUnitsHint: "Este sensor guarda los límites en °C y % enteros.",
    saved: "Alarmas guardadas",
    savedOnPlace: "Límites guardados",
    onPlace:
      "Estos límites se guardan en este teléfono y evalúan los registros de la ubicación.",
    onPlaceWithAlarms:
      "Estos límites evalúan los registros de la ubicación. Al conectar, Dewline ofrece escribirlos también en el sensor.",
    widerRange:
      "El teléfono admite un rango más amplio que este sensor. Vuelva atrás y defina los límites en «Ubicación y bitácora».",
    delay: {
      value: "retardo de {{duration}}",
      temperature: "Retardo de temperatura",
      humidity: "Retardo de humedad",
      hint: "Un rato breve fuera del límite, como un deshielo, no es una desviación.",
      temperatureLow: "Retardo con frío excesivo",
      temperatureHigh: "Retardo con calor excesivo",
      humidityLow: "Retardo con humedad baja",
      humidityHigh: "Retardo con humedad alta",
    },
    outcome: {
      fromNow: "El cambio rige desde ahora.",
      fromTime: "El cambio rige desde el {{time}}.",
      earlier:
        "Los registros anteriores conservan sus límites (último: {{limits}}).",
      noEarlier: "Los registros anteriores se evalúan como antes.",
      first:
        "Un primer límite rige también para todos los registros anteriores.",
    },
    rejected: "Revise los campos marcados.",
    backdate: "Aplicar desde una fecha anterior",
    backdateHint:
      "Si no, un cambio rige desde ahora, y un primer límite también para los registros anteriores.",
    backdateTitle: "¿Aplicar desde el {{date}}?",
    backdateFrom: "En vigor desde",
    error: {
      empty: "Escriba un número o desactive este límite.",
      grouping: "No use separador de miles, y use dos decimales como máximo.",
      tooManyDecimals: "Use dos decimales como máximo.",
      notANumber: "Esto no es un número. Use cifras y una coma o un punto.",
      outOfRange: "Escriba un valor de {{min}} a {{max}}.",
      wholeUnits:
        "Este sensor solo admite °C y % enteros. El valor más cercano es {{nearest}}.",
      delay: "Escriba minutos enteros, de 0 a {{max}}.",
      lowNotBelowHigh:
        "El mínimo debe estar al menos {{difference}} por debajo del máximo.",
    },
  },
  limitConflict: {
    title: "El sensor tiene otros límites",
    inForce: "En vigor: {{limits}}",
    onSensor: "En el sensor: {{limits}}",
    willWrite: "Si mantiene los vigentes, se escriben en el sensor.",
    cannotWrite:
      "El sensor no admite los vigentes. Si los mantiene, solo los aplica este teléfono.",
    keep: "Mantener los vigentes",
    adopt: "Usar los del sensor",
    lastHeld:
      "El sensor tenía otros límites: {{limits}}. Rigen los de abajo. Elija en sus detalles mientras esté conectado.",
  },
  bulkLimits: {
    title: "Definir límites",
    hint: "Una magnitud con ambos límites desactivados no cambia en ningún sensor.",
    passwordHint:
      "Solo hace falta para los sensores marcados cuya contraseña no conoce este teléfono.",
    noLimits: "Elija un preajuste o active un límite.",
    apply: "Aplicar",
    results: "Resultados",
    edit: "Volver al formulario",
    storedOn: {
      sensor: "Guardado en el sensor",
      phone: "Guardado en este teléfono",
    },
    skipped: "Sin cambios",
  },
};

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
    rejected: "Revise los campos marcados.",
    backdate: "Aplicar desde una fecha anterior",
    backdateHint:
      "Si no, los nuevos límites rigen desde ahora y las desviaciones pasadas no cambian.",
    backdateFrom: "En vigor desde",
    reason: "Motivo",
    reasonHint: "Los informes indican la fecha y el motivo.",
    error: {
      empty: "Escriba un número o desactive este límite.",
      grouping: "No use separador de miles, y use dos decimales como máximo.",
      tooManyDecimals: "Use dos decimales como máximo.",
      notANumber: "Esto no es un número. Use cifras y una coma o un punto.",
      outOfRange: "Escriba un valor de {{min}} a {{max}}.",
      wholeUnits:
        "Este sensor solo admite °C y % enteros. El valor más cercano es {{nearest}}.",
      lowNotBelowHigh:
        "El mínimo debe estar al menos {{difference}} por debajo del máximo.",
    },
  },
  bulkLimits: {
    title: "Definir límites",
    sensors: "Sensores",
    hint: "Una magnitud con ambos límites desactivados no cambia en ningún sensor.",
    passwordHint:
      "Solo hace falta para los sensores marcados cuya contraseña no conoce este teléfono.",
    noLimits: "Elija un preajuste o active un límite.",
    apply: "Aplicar",
    results: "Resultados",
    edit: "Volver al formulario",
    storedOn: {
      sensor: "Escrito y comprobado",
      phone: "Guardado en este teléfono",
    },
    skipped: "Sin cambios",
  },
};

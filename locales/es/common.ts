export const common = {
  appName: "Dewline",
  common: {
    back: "Atrás",
    cancel: "Cancelar",
    save: "Guardar",
    done: "Listo",
    retry: "Reintentar",
    loading: "Cargando",
    never: "Nunca",
    selectAll: "Seleccionar todo",
    showMore: "Mostrar más",
    charts: "Gráficos",
    export: "Exportar",
    unit: "Unidad",
    records_one: "{{count, grouped}} registro",
    records_other: "{{count, grouped}} registros",
    sensors_one: "{{count, grouped}} sensor",
    sensors_other: "{{count, grouped}} sensores",
    noAlarmNotice:
      "Dewline no activa ninguna alarma mientras está cerrada. Detecta las desviaciones al descargar.",
  },
  quantity: {
    temperature: "Temperatura",
    humidity: "Humedad",
    battery: "Batería",
    dewPoint: "Punto de rocío",
  },
  range: {
    label: "Periodo",
    "24h": "24 h",
    "7d": "7 d",
    "30d": "30 d",
    all: "Todo",
    dates: "Fechas",
    from: "Desde",
    to: "Hasta",
    lastMonth: "El mes pasado",
  },
  startup: {
    title: "No se pueden abrir sus datos",
    crashTitle: "Se ha producido un error",
    crashMessage:
      "No se ha podido mostrar esta pantalla. Sus registros guardados están intactos.",
  },
  unsaved: {
    title: "¿Descartar los cambios?",
    message: "Los cambios no se han guardado.",
    discard: "Descartar",
    keep: "Seguir editando",
  },
  textError: {
    required: "Este campo no puede estar vacío.",
    tooShort: "Demasiado corto. Use al menos {{minBytes}} caracteres.",
    tooLong:
      "Demasiado largo. El límite es de {{maxBytes}} bytes; los acentos y símbolos ocupan de 2 a 4.",
    forbiddenCharacter:
      "Este sensor no admite estos caracteres: {{forbiddenCharacters}}",
    notAscii:
      "Use solo de la A a la Z, cifras y símbolos comunes, sin acentos ni ñ.",
    controlCharacter: "Quite el tabulador o el salto de línea.",
  },
};

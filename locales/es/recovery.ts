export const recovery = {
  recovery: {
    title: "Recuperación",
    progress: "Progreso",
    upgrading: {
      title: "Actualizando sus datos",
      message: "Solo ocurre una vez. Mantenga Dewline abierto.",
    },
    salvaging: {
      title: "Recuperando sus datos",
      message:
        "Los datos de este teléfono están dañados. Dewline está copiando todo lo legible a un archivo nuevo.",
    },
    damagedTitle: "Sus datos están dañados",
    damagedMessage:
      "Dewline puede copiar todo lo legible a un archivo nuevo. Esto detiene una descarga o una ronda y cierra los formularios abiertos.",
    start: "Recuperar datos",
    all: {
      title: "No se encontró ninguna pérdida",
      message:
        "El archivo dañado se pudo leer entero, con {{records}}. Haga ahora una copia de seguridad.",
    },
    part: {
      title: "Algunos datos no se pudieron leer",
      message:
        "Dewline recuperó {{records}}. Restaure una copia de seguridad para completar lo que falta.",
    },
    nothing: {
      title: "No se pudo leer nada",
      message:
        "Dewline se inició sin datos. Restaure una copia de seguridad y vuelva a descargar sus sensores.",
    },
    lost_one: "{{name}}: falta {{count, grouped}} registro",
    lost_other: "{{name}}: faltan {{count, grouped}} registros",
    fileKept:
      "El archivo dañado permanece en este teléfono hasta que lo elimine en Ajustes.",
    unread: {
      records:
        "Pueden faltar registros. Vuelva a descargar para obtener los que los sensores aún conservan.",
      sensors:
        "Faltan datos de algunos sensores. Revise sus nombres en los datos guardados.",
      logbook:
        "Faltan algunos límites, notas o ubicaciones, y los resultados pueden haber cambiado. Revíselos antes de compartir un informe.",
      settings: "Faltan los ajustes o la última ronda.",
    },
  },
  review: {
    notice:
      "Pueden haberse perdido entradas de la bitácora al dañarse la base de datos, así que el tiempo anterior queda incompleto.\nRestaure la última copia de este teléfono. Introduzca los límites y cambios de sensor que aún falten y confirme después la bitácora.",
    action: "Confirmar bitácora",
    title: "¿Está completa esta bitácora?",
    message:
      "Confirme solo si sus límites, cambios de sensor y periodos fuera de uso coinciden con sus documentos. Los informes seguirán citando la recuperación.",
    confirm: "Confirmar",
    entry: "Bitácora confirmada como completa",
    recoveredOn: "Tras la recuperación del {{date}}",
  },
  damagedFile: {
    title: "Archivo dañado",
    hint: "Dewline conservó el archivo dañado al recuperar sus datos. Puede contener registros y notas que usted haya eliminado después.",
    keepsCopy:
      "El archivo dañado que se conservó tras una recuperación aún puede contener una copia. Puede eliminarlo en Ajustes.",
    delete: "Eliminar archivo dañado",
    confirmTitle: "¿Eliminar el archivo dañado?",
    confirmMessage:
      "Sus datos recuperados se conservan. Lo que no se pudo recuperar se pierde para siempre, salvo que esté en una copia de seguridad.",
    deleted: "Archivo dañado eliminado",
  },
};

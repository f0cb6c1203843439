export const errors = {
  error: {
    bluetoothOff: "Se ha desactivado el Bluetooth. Actívelo y reinténtelo.",
    bluetoothUnsupported: "Este dispositivo no tiene Bluetooth Low Energy.",
    permissionDenied:
      "Dewline no puede usar el Bluetooth. Permítalo en los ajustes del teléfono.",
    locationOff: "La localización está desactivada. Actívela y reinténtelo.",
    connectTimeout:
      "No se ha podido contactar con el sensor. Acérquese y reinténtelo.",
    connectFailed:
      "La conexión ha fallado. Puede que otro teléfono esté usando el sensor. Reinténtelo en un momento.",
    connectionBusy:
      "Hay una descarga o una ronda en curso. Espere o deténgala.",
    disconnected:
      "Se ha perdido la conexión con el sensor. Acérquese y reinténtelo.",
    notConnected: "El sensor no está conectado. Conéctese primero.",
    serviceMissing:
      "El sensor no ha ofrecido su historial. Pruebe la aplicación del fabricante.",
    logEncrypted:
      "El firmware de este sensor cifra su historial. Solo la aplicación del fabricante puede descargarlo.",
    characteristicMissing:
      "Al firmware de este sensor le falta una función que Dewline necesita. Pruebe la aplicación del fabricante.",
    pairingFailed:
      "El emparejamiento ha fallado. Compruebe el PIN y reinténtelo.",
    passwordRequired: "Escriba la contraseña del sensor.",
    wrongPassword: "Contraseña incorrecta",
    passwordUnchanged:
      "El sensor no ha guardado la nueva contraseña. Inténtelo de nuevo.",
    authTimeout: "El sensor no responde",
    lockedOut: "Demasiados intentos. Espere 30 segundos.",
    responseTimeout:
      "El sensor ha dejado de responder. Acérquese y reinténtelo.",
    requestRefused:
      "El sensor ha rechazado la solicitud. Conéctese de nuevo y reinténtelo.",
    invalidResponse:
      "No se ha podido leer la respuesta del sensor. Acérquese y reinténtelo.",
    writeLost:
      "El cambio no llegó a enviarse al sensor. Guárdelo de nuevo con el sensor conectado.",
    readBackMismatch:
      "El sensor no ha conservado el cambio. Guárdelo de nuevo. Contiene: {{actual}}",
    alarmSlotsFull: "Este sensor no admite tantas alarmas. Desactive una.",
    limitsUnsupported:
      "Este sensor no admite estos límites. Redondéelos o defínalos en «Ubicación y bitácora».",
    intervalUnsupported:
      "Con este firmware, ese intervalo cambiaría la frecuencia de registro. Elija uno más largo.",
    consentRequired:
      "Este sensor borra su historial si se corta la conexión. Descárguelo desde sus detalles.",
    transferIncomplete:
      "Se han perdido demasiados registros por el camino. Acérquese y reinténtelo.",
    tooManyRecords:
      "El sensor ofrece más registros de los que puede guardar. Dewline se detiene en 2.000.000 por descarga. Pruebe la aplicación del fabricante.",
    interrupted:
      "Dewline se cerró durante la descarga. Descargue de nuevo para obtener el resto.",
    cancelled: "Cancelado.",
    taskBusy:
      "Dewline aún está restaurando, importando o eliminando datos. Inténtelo de nuevo cuando termine.",
    storageFull:
      "La memoria del teléfono está llena. Libere espacio y reinténtelo.",
    databaseDamaged:
      "Los datos de este teléfono están dañados. Recupérelos cuando Dewline lo ofrezca, o reinicie la aplicación.",
    databaseTooNew:
      "Estos datos son de una versión más reciente de Dewline. Actualice la aplicación. No se ha cambiado nada.",
    emptyRange: "No hay registros en este periodo. Elija otro.",
    invalidEntry:
      "No se puede anotar en la bitácora. Revise las fechas, los valores y el motivo.",
    mixedSites:
      "Un archivo abarca un solo centro. Seleccione ubicaciones de un mismo centro.",
    checkOutdated: "La ronda ha cambiado. Revise sus valores antes de firmar.",
    noteOutdated:
      "Las desviaciones han cambiado. Cancele y revíselas antes de añadir la nota.",
    reportTooLarge:
      "Un informe abarca como máximo 15.000 días de registros, por ejemplo 40 ubicaciones durante un año. Elija un periodo más corto o menos ubicaciones.",
    backupForeign:
      "Este archivo no es una copia de seguridad de Dewline. Elija un archivo .dewline.",
    backupTooNew:
      "Esta copia es de una versión más reciente de Dewline. Actualice primero la aplicación.",
    backupTooLarge: "Este archivo supera el límite de 2 GB. Elija otra copia.",
    backupTruncated: "Esta copia está incompleta. Vuelva a copiar el archivo.",
    backupDamaged:
      "Esta copia está dañada o se ha editado. No se ha restaurado nada. Elija otra copia.",
    unexpected:
      "Se ha producido un error. Reinténtelo o comparta el diagnóstico en Ajustes.",
  },
};

export const places = {
  place: {
    title: "Ubicación",
    open: "Ubicación y bitácora",
    openLabel: "Ubicación y bitácora: {{name}}",
    rename: "Cambiar el nombre",
    renameMessage:
      "Los gráficos, informes y archivos usan este nombre. El sensor conserva el suyo.",
    sensor: "Sensor",
    limits: "Límites",
    newestRecord: "Último registro",
    status: {
      inUse: "En uso",
      notInUse: "Fuera de uso",
      noSensor: "Sin sensor",
      standby: "En reserva",
    },
    statusHint: {
      notInUse:
        "Desde el {{time}}. Este tiempo no cuenta en estadísticas ni evaluaciones.",
      noSensor:
        "Aquí no se mide nada, así que los informes quedan incompletos. Coloque un sensor o elija «Fuera de uso».",
      standby:
        "Aquí se guardan los registros del sensor mientras no está en ninguna ubicación. Trasládelo, o escriba un nombre para crear una.",
    },
    goneTitle: "Esta ubicación ya no figura",
    goneMessage: "Su sensor se olvidó o se asoció a uno restaurado.",
    changes: "Anotar un cambio",
    noMatch: "Sin resultados. Pruebe con parte de un nombre.",
  },
  site: {
    title: "Centro",
    message:
      "Un centro agrupa ubicaciones, como las de un cliente. Una ronda o un archivo abarca un solo centro.",
    unnamed: "Centro sin nombre",
    all: "Todos los centros",
    new: "Centro nuevo",
    newName: "Nombre del centro nuevo",
    name: "Nombre de este centro",
    nameHint: "Un nombre nuevo vale para todas sus ubicaciones.",
    gone: "Este centro ya no está en la lista. Elija otro.",
    nameTaken: "Otro centro tiene este nombre.",
    change: "Cambiar de centro",
    moveToNew: "Mover a un centro nuevo",
    saved: "Centro guardado",
  },
  placeChange: {
    title: {
      replace: "Sustituir el sensor",
      putIn: "Colocar un sensor",
      move: "Trasladar el sensor",
      notInUse: "Fuera de uso",
      backInUse: "De nuevo en uso",
    },
    hint: {
      replace: "Otro sensor toma el relevo aquí",
      putIn: "Un sensor empieza a medir aquí",
      move: "Este sensor va a otro sitio",
      notInUse: "Limpieza, deshielo o vacío",
      backInUse: "Los registros vuelven a contar",
    },
    message: {
      replace:
        "{{name}} conserva su nombre, límites e historial. Desde este momento, sus registros proceden del sensor que elija.",
      move: "{{name}} conserva su historial. Desde este momento, los registros de su sensor pertenecen a la ubicación que elija.",
      notInUse:
        "Este tiempo no cuenta en las estadísticas ni evaluaciones de {{name}}. Los informes lo indican, y el CSV conserva sus registros.",
      backInUse:
        "Desde este momento, los registros de {{name}} se evalúan de nuevo.",
    },
    newSensor: "Sensor nuevo",
    noSensors:
      "No hay otro sensor guardado ni cerca. Acerque uno y aparecerá aquí.",
    nowIn: "Ahora en {{place}}",
    chooseSensor: "Elija un sensor.",
    destination: "Destino",
    chooseDestination: "Elija adónde va el sensor.",
    newPlace: "Una ubicación nueva",
    newPlaceName: "Nombre de la ubicación nueva",
    occupant: "Sensor: {{sensor}}",
    replacedSensor: {
      title: "Adónde va el sensor anterior",
      home: "De vuelta a {{place}}",
      swap: "Inter\u00adcambiarlos",
      swapHint: "Ocupa el lugar del otro sensor",
    },
    standbyHint: "En un cajón o en calibración",
    hasEnded: "Ya está de nuevo en uso",
    continue: "Continuar",
    futureTime: "Esta hora aún no ha llegado.",
    endNotAfterStart: "El final debe ser posterior al inicio.",
    reason: "Motivo",
    optionalReason: "Motivo (opcional)",
    reasonHint: "Los informes indican la fecha y el motivo.",
    initials: "Iniciales (opcional)",
    preview: {
      running: "Contando desviaciones…",
      unchanged:
        "No aparece ni desaparece ninguna desviación en los registros guardados.",
      added_one: "Se añadirá {{count, grouped}} desviación.",
      added_other: "Se añadirán {{count, grouped}} desviaciones.",
      removed_one: "{{count, grouped}} desviación dejará de contar.",
      removed_other: "{{count, grouped}} desviaciones dejarán de contar.",
      toPlace: "El sensor {{sensor}} va a {{place}}.",
      toStandby: "El sensor {{sensor}} pasa a reserva.",
      vacated: "{{place}} se queda sin sensor.",
      noRelocation:
        "Esto no traslada ningún sensor en ese momento. Revise la fecha y la hora.",
    },
  },
  calibration: {
    title: "Calibración",
    message: "Los informes indican estos datos. No cambian ninguna lectura.",
    renewalMessage:
      "Rige la calibración más reciente. Para corregir una fecha, anule antes su entrada en la bitácora.",
    none: "Sin anotar",
    serialNumber: "Número de serie",
    certificateNumber: "Número de certificado",
    calibratedAt: "Fecha de calibración",
    dueAt: "Vencimiento",
    fact: "{{label}}: {{value}}",
    calibratedOn: "Calibrado el",
    dueOn: "Próxima el",
    due: "La calibración vence el {{date}}",
    overdue: "La calibración venció el {{date}}",
    empty: "Escriba un número o active una fecha.",
    dueTooEarly: "El vencimiento debe ser posterior a la fecha de calibración.",
  },
  sensorMatch: {
    notice_one:
      "{{count, grouped}} sensor restaurado se llama como uno cercano.",
    notice_other:
      "{{count, grouped}} sensores restaurados se llaman como otros cercanos.",
    review: "Revisar",
    title: "¿Son los mismos sensores?",
    message:
      "Solo coinciden sus nombres. Al confirmar se unen sus historiales, y no se puede deshacer.",
    hint: "Cerca: {{reading}} · Restaurado: {{records}}",
    chooseHint:
      "Para distinguirlos, acerque el teléfono a uno: su señal será la más fuerte.",
    lastReading: "Último registro: {{reading}} el {{time}}",
    strongest: "Señal más fuerte",
    none: "Ninguno de estos",
    confirm: "Son los mismos",
    done: "Sensores asociados",
  },
};

export const details = {
  connection: {
    password: "Contraseña",
    showPassword: "Mostrar caracteres",
    hidePassword: "Ocultar caracteres",
    remember: "Recordar en este teléfono",
    keptUntilClosed: "Se conserva hasta que se cierre Dewline",
    unconfirmedPassword:
      "Aún no se sabe si el sensor tiene la contraseña anterior o la nueva. Dewline conserva ambas. Conéctese para averiguarlo.",
    forget: "Olvidar contraseña",
    connect: "Conectar",
    connecting: "Conectando…",
    reconnecting: "Reconectando…",
    authenticating: "Comprobando la contraseña…",
    connected: "Conectado",
    disconnect: "Desconectar",
    lockout: "Demasiados intentos. Reinténtelo en {{seconds}} s.",
    notAccepting:
      "El sensor no acepta conexiones ahora. Si hay otro teléfono conectado, desconéctelo primero.",
    openHint: "Cualquier teléfono puede conectarse a este sensor.",
    pairingHint:
      "Si el sensor tiene PIN, el teléfono se lo pedirá. Tiene 60 segundos para escribirlo.",
  },
  details: {
    title: "Detalles del dispositivo",
    goneTitle: "Este sensor está fuera de alcance",
    goneMessage: "Acérquese. Aparecerá aquí en cuanto se detecte.",
    firmware: "Firmware {{version}}",
    setup: "Configuración",
    name: "Nombre",
    nameSaved: "Nombre guardado",
    unitSaved: "Unidad guardada",
    bytesLeft_one: "Queda {{count, grouped}} byte",
    bytesLeft_other: "Quedan {{count, grouped}} bytes",
    nameOnPhone:
      "Se guarda en este teléfono, porque el sensor no admite un nombre.",
    nameOnPhoneForNow:
      "Se guarda en este teléfono hasta que conecte el sensor y le cambie el nombre.",
    unitDiffers:
      "El sensor está en °{{sensorUnit}}, mientras que Dewline muestra °{{displayUnit}}. Toque una unidad para ajustar ambos.",
    alarms: "Alarmas",
    radio: "Radio",
    broadcastTitle: "Lecturas en directo",
    keepReadings: "Guardar lecturas",
    keepReadingsHint:
      "Guarda como máximo una lectura por minuto mientras Dewline está abierta y buscando.",
  },
  changePassword: {
    title: "Cambiar contraseña",
    message: "Anote la nueva. Sin ella, nadie podrá conectarse a este sensor.",
    newPassword: "Nueva contraseña",
    repeat: "Escríbala otra vez",
    mismatch: "Las dos entradas no coinciden.",
    confirm: "Cambiar",
    unconfirmed:
      "El sensor no ha confirmado la nueva contraseña. Conserve ambas hasta volver a conectarse.",
    done: "Contraseña cambiada",
  },
  write: {
    waiting: "Envío pendiente.",
    cancel: "No enviar",
    notSaved: {
      name: "No se pudo guardar el nombre.",
      unit: "No se pudo guardar la unidad.",
      alarms: "No se pudieron guardar las alarmas.",
      radio: "No se pudieron guardar los ajustes de radio.",
    },
  },
  forgetSensor: {
    action: "Olvidar este sensor",
    title: "¿Olvidar este sensor?",
    message:
      "Se eliminará todo lo que este teléfono guarda sobre {{name}}: registros, notas, controles firmados, límites, nombre y contraseña. El sensor no se modifica. No se puede deshacer.",
    interlinkedMessage:
      "Se eliminan los registros y la contraseña de {{name}} en cada ubicación donde estuvo. Su nombre, ubicaciones y entradas de bitácora permanecen, porque otros historiales dependen de ellos. No se puede deshacer.",
    also: "Olvidar también este sensor, sus límites, sus controles y su contraseña",
    confirm: "Olvidar",
    deleting: "Eliminando…",
    done: "Sensor olvidado",
  },
  radio: {
    title: "Ajustes de emisión",
    interval: "Intervalo",
    intervalHint: "Con un intervalo más corto, el sensor se encuentra antes.",
    power: "Potencia de emisión",
    powerHint: "Más potencia da más alcance.",
    milliseconds: "{{value}} ms",
    decibels: "{{value}} dBm",
    impact: "Consumo de batería",
    impactLevel: { low: "Bajo", medium: "Medio", high: "Alto" },
    saved: "Ajustes de radio guardados",
  },
};

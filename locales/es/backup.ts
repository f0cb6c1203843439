export const backup = {
  backup: {
    title: "Copia de seguridad",
    hint: "Un archivo con sus sensores, historial, límites y notas. Nunca contiene contraseñas. Guárdelo fuera de este teléfono.",
    last: "Última copia",
    create: "Crear copia",
    creating: "Creando la copia",
    savedTitle: "¿Guardó la copia?",
    savedMessage:
      "Dewline no puede saber si el archivo se guardó. Solo cuenta como última copia si ahora está fuera de este teléfono.",
    saved: "Guardada",
    notSaved: "No guardada",
    restore: "Restaurar",
    restoring: "Restaurando",
    confirmTitle: "¿Restaurar esta copia?",
    confirmMessage:
      "Creada el {{time}}. Contiene {{sensors}}, {{records}} y {{entries}}. Se combinará con los datos de este teléfono sin perder nada.",
    clock: {
      question: "¿Es ahora {{time}}?",
      cause:
        "La bitácora de este teléfono ya llega al {{time}}. Su respuesta decide cuál de dos cambios cuenta como el más reciente.",
      yes: "Sí",
      no: "No",
    },
    entries_one: "{{count, grouped}} entrada de la bitácora",
    entries_other: "{{count, grouped}} entradas de la bitácora",
    restored: "Copia restaurada",
    stopped: "Restauración detenida",
    nothingRestored: "No se añadió nada de la copia a este teléfono.",
    restoreAgain: "Restaure la copia del {{time}} para añadir el resto.",
    skipRest: "Omitir el resto",
    skipTitle: "¿Omitir el resto?",
    skipMessage:
      "Los registros, límites y notas que falten seguirán faltando. Los gráficos, las rondas y los informes dejarán de advertirlo.",
    skipConfirm: "Omitir",
    partlyRestored:
      "Sensores restaurados por completo: {{restored}} de {{total}}. Pueden faltar límites y notas. Restaure de nuevo el mismo archivo para añadir el resto.",
  },
};

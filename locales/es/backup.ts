export const backup = {
  backup: {
    title: "Copia de seguridad",
    hint: "Un archivo con sus sensores, historial, límites, notas y preferencias. Nunca contiene contraseñas. Guárdelo fuera de este teléfono.",
    last: "Última copia",
    create: "Crear copia",
    creating: "Creando la copia",
    restore: "Restaurar",
    restoring: "Restaurando",
    confirmTitle: "¿Restaurar esta copia?",
    confirmMessage:
      "Creada el {{time}}. Contiene {{sensors}}, {{records}} y {{notes}}. Se combinará con los datos de este teléfono sin perder nada.",
    notes_one: "{{count, grouped}} nota",
    notes_other: "{{count, grouped}} notas",
    restored: "Copia restaurada",
  },
};

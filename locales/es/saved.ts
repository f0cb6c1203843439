export const saved = {
  saved: {
    title: "Datos guardados",
    emptyTitle: "No hay historial guardado",
    emptyMessage:
      "Un historial descargado permanece aquí hasta que lo elimine.",
    findSensors: "Buscar sensores",
    select: "Seleccionar varios",
    exportSelected: "Exportar ({{total, grouped}})",
    delete: "Eliminar",
    deleteLabel: "Eliminar el historial de {{name}}",
    deleteTitle: "¿Eliminar este historial?",
    deleteMessage:
      "{{name}}: se eliminarán de este teléfono {{records}} y todas las notas. No se puede deshacer.",
    deleted: "Historial eliminado",
  },
  join: {
    action: "Unir con un sensor cercano",
    title: "Unir dos entradas",
    message:
      "{{name}} procede de una copia de seguridad. Elija el mismo dispositivo tal como lo conoce este teléfono. Sus historiales se unirán de forma definitiva.",
    confirm: "Unir",
    done: "Historiales unidos",
  },
};

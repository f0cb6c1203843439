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
};

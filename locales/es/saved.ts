export const saved = {
  saved: {
    title: "Datos guardados",
    emptyTitle: "No hay historial guardado",
    emptyMessage:
      "Un historial descargado permanece aquí hasta que lo elimine.",
    findSensors: "Buscar sensores",
    searchHint: "Nombre o ID",
    noMatchTitle: "Ningún historial coincide",
    noMatchMessage: "Pruebe con parte de un nombre o un ID.",
    showAll: "Mostrar todo",
    select: "Seleccionar varios",
    exportSelected: "Exportar ({{total, grouped}})",
    delete: "Eliminar",
    deleteLabel: "Eliminar el historial de {{name}}",
    deleteTitle: "¿Eliminar este historial?",
    deleteMessage:
      "{{name}}: se eliminarán de este teléfono {{records}} y todas las notas. No se puede deshacer.",
    deleteRecordsMessage:
      "Esto elimina {{records}} de {{name}} de este teléfono y no se puede deshacer. Las notas permanecen en la bitácora.",
    deleteChoice:
      "{{name}} tiene registros de varios sensores o archivos. Cada uno que marque se elimina entero de este teléfono. No se puede deshacer. Las notas permanecen en la bitácora.",
    deletePlaceTitle: "¿Eliminar esta ubicación?",
    deletePlaceMessage:
      "{{name}} se eliminará de este teléfono, con sus límites, notas y controles. No se puede deshacer.",
    deleteOtherPlaces: "También se eliminan registros de: {{places}}",
    deleted: "Historial eliminado",
  },
};

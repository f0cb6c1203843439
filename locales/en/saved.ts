export const saved = {
  saved: {
    title: "Saved Data",
    emptyTitle: "No saved history",
    emptyMessage:
      "Download a sensor's history, and it stays here until you delete it.",
    findSensors: "Find sensors",
    select: "Select several",
    exportSelected: "Export selected ({{total, grouped}})",
    delete: "Delete",
    deleteLabel: "Delete history of {{name}}",
    deleteTitle: "Delete this history?",
    deleteMessage:
      "{{name}}: {{records}} and all notes will be deleted from this phone. This cannot be undone.",
    deleted: "History deleted",
  },
};

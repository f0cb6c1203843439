export const saved = {
  saved: {
    title: "Saved Data",
    emptyTitle: "No saved history",
    emptyMessage:
      "Download a sensor's history, and it stays here until you delete it.",
    findSensors: "Find sensors",
    searchHint: "Name or ID",
    noMatchTitle: "No saved history matches",
    noMatchMessage: "Try part of a name or an ID.",
    showAll: "Show all",
    select: "Select several",
    exportSelected: "Export selected ({{total, grouped}})",
    delete: "Delete",
    deleteLabel: "Delete history of {{name}}",
    deleteTitle: "Delete this history?",
    deleteMessage:
      "{{name}}: {{records}} and all notes will be deleted from this phone. This cannot be undone.",
    deleteRecordsMessage:
      "This deletes {{records}} of {{name}} from this phone, and cannot be undone. Notes stay in the logbook.",
    deleteChoice:
      "{{name}} has records from several sensors or files. Each one that you tick is deleted from this phone as a whole. This cannot be undone. Notes stay in the logbook.",
    deletePlaceTitle: "Delete this place?",
    deletePlaceMessage:
      "{{name}} will be deleted from this phone, with its limits, notes and checks. This cannot be undone.",
    deleteOtherPlaces: "This also deletes records of: {{places}}",
    deleted: "History deleted",
  },
};

export const saved = {
  saved: {
    title: "Gespeicherte Daten",
    emptyTitle: "Kein gespeicherter Verlauf",
    emptyMessage:
      "Ein heruntergeladener Verlauf bleibt hier, bis Sie ihn löschen.",
    findSensors: "Sensoren suchen",
    select: "Mehrere auswählen",
    exportSelected: "Exportieren ({{total, grouped}})",
    delete: "Löschen",
    deleteLabel: "Verlauf von {{name}} löschen",
    deleteTitle: "Diesen Verlauf löschen?",
    deleteMessage:
      "{{name}}: {{records}} und alle Notizen werden von diesem Telefon gelöscht. Das lässt sich nicht rückgängig machen.",
    deleted: "Verlauf gelöscht",
  },
};

export const saved = {
  saved: {
    title: "Gespeicherte Daten",
    emptyTitle: "Kein gespeicherter Verlauf",
    emptyMessage:
      "Ein heruntergeladener Verlauf bleibt hier, bis Sie ihn löschen.",
    findSensors: "Sensoren suchen",
    searchHint: "Name oder ID",
    noMatchTitle: "Kein Verlauf passt",
    noMatchMessage: "Versuchen Sie einen Teil des Namens oder der ID.",
    showAll: "Alle anzeigen",
    select: "Mehrere auswählen",
    exportSelected: "Exportieren ({{total, grouped}})",
    delete: "Löschen",
    deleteLabel: "Verlauf von {{name}} löschen",
    deleteTitle: "Diesen Verlauf löschen?",
    deleteMessage:
      "{{name}}: {{records}} und alle Notizen werden von diesem Telefon gelöscht. Das lässt sich nicht rückgängig machen.",
    deleteRecordsMessage:
      "Dies löscht {{records}} von {{name}} von diesem Telefon und lässt sich nicht rückgängig machen. Notizen bleiben im Logbuch.",
    deleteChoice:
      "{{name}} hat Datensätze aus mehreren Sensoren oder Dateien. Was Sie auswählen, wird vollständig von diesem Telefon gelöscht. Das lässt sich nicht rückgängig machen. Notizen bleiben im Logbuch.",
    deletePlaceTitle: "Diese Messstelle löschen?",
    deletePlaceMessage:
      "{{name}} wird mit Grenzwerten, Notizen und Kontrollen von diesem Telefon gelöscht. Das lässt sich nicht rückgängig machen.",
    deleteOtherPlaces: "Das löscht auch Datensätze von: {{places}}",
    deleted: "Verlauf gelöscht",
  },
};

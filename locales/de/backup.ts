export const backup = {
  backup: {
    title: "Sicherung",
    hint: "Eine Datei mit Sensoren, Verlauf, Grenzwerten, Notizen und Einstellungen. Sie enthält nie ein Passwort. Bewahren Sie sie außerhalb dieses Telefons auf.",
    last: "Letzte Sicherung",
    create: "Sichern",
    creating: "Wird gesichert",
    restore: "Wieder\u00adherstellen",
    restoring: "Wird wiederhergestellt",
    confirmTitle: "Diese Sicherung wieder\u00adherstellen?",
    confirmMessage:
      "Erstellt: {{time}}. Sie enthält {{sensors}}, {{records}} und {{notes}}. Sie wird mit den Daten dieses Telefons vereint; nichts geht verloren.",
    notes_one: "{{count, grouped}} Notiz",
    notes_other: "{{count, grouped}} Notizen",
    restored: "Sicherung eingelesen",
  },
};

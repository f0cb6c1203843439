export const backup = {
  backup: {
    title: "Sicherung",
    hint: "Eine Datei mit Sensoren, Verlauf, Grenzwerten und Notizen. Sie enthält nie ein Passwort. Bewahren Sie sie außerhalb dieses Telefons auf.",
    last: "Letzte Sicherung",
    create: "Sichern",
    creating: "Wird gesichert",
    savedTitle: "Sicherung gespeichert?",
    savedMessage:
      "Dewline erkennt nicht, ob die Datei gespeichert wurde. Sie gilt nur als letzte Sicherung, wenn sie jetzt außerhalb dieses Telefons liegt.",
    saved: "Gespeichert",
    notSaved: "Nicht gespeichert",
    restore: "Wieder\u00adherstellen",
    restoring: "Wird wiederhergestellt",
    confirmTitle: "Diese Sicherung wieder\u00adherstellen?",
    confirmMessage:
      "Erstellt: {{time}}. Sie enthält {{sensors}}, {{records}} und {{entries}}. Sie wird mit den Daten dieses Telefons vereint; nichts geht verloren.",
    clock: {
      question: "Ist jetzt {{time}}?",
      cause:
        "Das Logbuch dieses Telefons reicht schon bis {{time}}. Ihre Antwort entscheidet, welche von zwei Änderungen als die neuere gilt.",
      yes: "Ja",
      no: "Nein",
    },
    entries_one: "{{count, grouped}} Logbuch\u00adeintrag",
    entries_other: "{{count, grouped}} Logbuch\u00adeinträge",
    restored: "Sicherung wieder\u00adhergestellt",
    stopped: "Wieder\u00adherstellung abgebrochen",
    nothingRestored:
      "Aus der Sicherung wurde nichts auf dieses Telefon übernommen.",
    restoreAgain:
      "Lesen Sie die Sicherung vom {{time}} ein, um den Rest zu ergänzen.",
    skipRest: "Rest auslassen",
    skipTitle: "Rest auslassen?",
    skipMessage:
      "Fehlende Datensätze, Grenzwerte und Notizen fehlen dann weiterhin. Diagramme, Rundgänge und Berichte warnen nicht mehr davor.",
    skipConfirm: "Auslassen",
    partlyRestored:
      "Vollständig wieder\u00adhergestellte Sensoren: {{restored}} von {{total}}. Grenzwerte und Notizen können fehlen. Stellen Sie dieselbe Datei erneut wieder her, um den Rest zu ergänzen.",
  },
};

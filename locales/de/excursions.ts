export const excursions = {
  excursions: {
    title: "Abweichungen ({{total, grouped}})",
    above: "Über {{limit}}",
    below: "Unter {{limit}}",
    open: "Kein Ende erfasst",
    since: "Seit {{time}}",
    facts: "{{duration}} · Spitze {{peak}}",
    select: "Auswählen: {{excursion}}",
    noNote: "Ohne Notiz",
    uncounted: "Abwei\u00adchungen noch nicht gezählt",
    unnoted_one: "{{count, grouped}} Abwei\u00adchung ohne Notiz",
    unnoted_other: "{{count, grouped}} Abwei\u00adchungen ohne Notiz",
    count_one: "{{count, grouped}} Abweichung jenseits eines Grenzwerts.",
    count_other:
      "{{count, grouped}} Abwei\u00adchungen jenseits eines Grenzwerts.",
    screenTitle: "Abweichungen",
    preview: "Dies sind die längsten.",
    showAll: "Alle Abwei\u00adchungen anzeigen",
    refreshing: "Abweichungen und Ergebnis werden ermittelt",
    summedFacts:
      "{{duration}} in {{total, grouped}} kurzen Verlet\u00adzungen · Spitze {{peak}}",
    filter: {
      label: "Anzeigen",
      unnoted: "Ohne Notiz",
      all: "Alle",
    },
    order: {
      label: "Reihenfolge",
      longest: "Längste",
      farthest: "Stärkste",
      newest: "Neueste",
    },
    none: {
      title: "Keine Abwei\u00adchungen gefunden",
      message:
        "Unter dem Diagramm steht, ob die ganze Zeit gemessen und bewertet wurde.",
    },
    allNoted: {
      title: "Jede Abweichung hat eine Notiz",
      message: "Die Notizen stehen im Logbuch und im Bericht.",
    },
  },
  notes: {
    add: "Notiz hinzufügen",
    addToSelected: "Notiz für die Auswahl ({{total, grouped}})",
    addToUnnoted: "Notiz für alle übrigen ({{total, grouped}})",
    title_one: "Notiz zu {{count, grouped}} Abweichung",
    title_other: "Notiz zu {{count, grouped}} Abweichungen",
    text: "Maßnahme",
    initials: "Kürzel",
    saved: "Notiz gespeichert",
    periodTitle: "Notiz zu diesem Zeitraum",
    longestAndFarthest: "Längste und stärkste",
    saving: "Notiz wird gespeichert",
    message:
      "Eine Notiz lässt sich nicht ändern. Zum Korrigieren ziehen Sie sie im Logbuch der Messstelle zurück.",
  },
};

export const excursions = {
  excursions: {
    title: "Abweichungen ({{total, grouped}})",
    none: "Kein Messwert in diesem Zeitraum verletzt einen Grenzwert.",
    noLimits:
      "Legen Sie unter „Alarme“ Grenzwerte fest, um Abweichungen zu finden.",
    above: "Über {{limit}}",
    below: "Unter {{limit}}",
    open: "Dauert an",
    since: "Seit {{time}}",
    facts: "{{duration}} · Spitze {{peak}}",
    select: "Auswählen: {{excursion}}",
    noNote: "Ohne Notiz",
    unnoted_one: "{{count, grouped}} Abwei\u00adchung ohne Notiz",
    unnoted_other: "{{count, grouped}} Abwei\u00adchungen ohne Notiz",
  },
  notes: {
    add: "Notiz hinzufügen",
    addToSelected: "Notiz für die Auswahl ({{total, grouped}})",
    addToUnnoted: "Notiz für alle übrigen ({{total, grouped}})",
    title_one: "Notiz zu {{count, grouped}} Abweichung",
    title_other: "Notiz zu {{count, grouped}} Abweichungen",
    message:
      "Eine Notiz ist Teil des Nachweises. Zum Korrigieren fügen Sie eine weitere hinzu.",
    text: "Maßnahme",
    initials: "Kürzel",
    saved: "Notiz gespeichert",
  },
};

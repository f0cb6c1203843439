export const sharing = {
  export: {
    title: "Exporter",
    csv: "Fichier CSV",
    columns: "Colonnes",
    noColumns: "Cochez au moins une colonne.",
    spreadsheet: "Pour tableur",
    spreadsheetHint:
      "Heure locale, avec le séparateur et le signe décimal de votre région.",
    shareCsv: "Partager le CSV",
    reversedDates: "La date de début est postérieure à la date de fin.",
    countFailed: "Les relevés n’ont pas pu être comptés",
    report: "Rapport d’audit",
    reportHint:
      "Un PDF à signer, avec le résultat, le graphique, les excursions, les notes et le journal.",
    comparison: "Commencer par une comparaison",
    comparisonHint:
      "Un seul graphique, qui désigne le plus chaud et le plus froid.",
    chartSpan: "Période du graphique",
    partialTitle: "Télé\u00adchargement inachevé\u00a0: {{names}}",
    partialMessage:
      "Un fichier partagé maintenant peut être incomplet. Terminez d’abord le télé\u00adchargement.",
    doubtMessage:
      "Un CSV omet les relevés mis de côté et ne signale les heures incertaines qu’avec «\u00a0Pour tableur\u00a0». Partagez aussi le rapport PDF, qui indique les deux.",
    siteName: "Nom du site",
    shareReport: "Partager le PDF",
    preparing: "Préparation du fichier",
  },
};

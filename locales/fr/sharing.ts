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
    report: "Rapport d’audit",
    reportHint:
      "Un PDF avec le résultat, les seuils, les lacunes, les excursions et les notes. Ses périodes de 24 h, 7 j et 30 j se terminent au dernier relevé.",
    siteName: "Nom du site",
    shareReport: "Partager le rapport PDF",
    preparing: "Préparation du fichier",
  },
};

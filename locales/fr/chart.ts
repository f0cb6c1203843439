export const chart = {
  chart: {
    title: "Graphique",
    emptyTitle: "Aucun historique téléchargé",
    emptyConnected: "Téléchargez le journal de ce capteur pour le voir ici.",
    emptyDisconnected:
      "Connectez-vous au capteur pour télécharger son journal.",
    download: "Télécharger",
    noRecords: "Aucun relevé sur cette période.",
    cursorHint:
      "Glissez sur le graphique pour lire un relevé. Pincez pour zoomer.",
    corrected: "heure corrigée",
    limitLegend: "Seuil",
    zoomIn: "Zoom avant",
    zoomOut: "Zoom arrière",
    earlier: "Plus tôt",
    later: "Plus tard",
    reset: "Réinitialiser le zoom",
    spotNotice:
      "Ce sont des mesures ponctuelles reçues par le téléphone, pas un journal continu.",
    summary:
      "{{quantity}}, {{span}} : minimum {{min}}, maximum {{max}}, moyenne {{mean}}.",
  },
  statistics: {
    title: "Statistiques",
    min: "Min.",
    max: "Max.",
    mean: "Moy.",
    meanKinetic: "TCM",
    coverage: "Couverture",
    byDay: "Par jour",
    day: "Jour",
  },
};

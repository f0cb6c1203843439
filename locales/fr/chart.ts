export const chart = {
  chart: {
    title: "Graphique",
    emptyTitle: "Aucun historique téléchargé",
    emptyConnected: "Téléchargez l’historique de ce capteur pour le voir ici.",
    emptyDisconnected:
      "Connectez-vous au capteur pour télécharger son historique.",
    download: "Télécharger",
    openSensor: "Aller au capteur",
    noRecords: "Aucun relevé sur cette période.",
    cursorHint: "Glissez pour lire. Pincez pour zoomer.",
    corrected: "heure corrigée",
    limitLegend: "Seuil",
    zoomIn: "Zoom avant",
    zoomOut: "Zoom arrière",
    earlier: "Plus tôt",
    later: "Plus tard",
    reset: "Réinitialiser le zoom",
    spotNotice:
      "Ce sont des mesures ponctuelles reçues par le téléphone, pas un historique continu.",
    summary:
      "{{quantity}}, {{span}} : minimum {{min}}, maximum {{max}}, moyenne {{mean}}.",
    rangeLegend: "Du min. au max.",
    spotLegend: "Mesures ponctuelles",
    invalidSpan: "Le début doit précéder la fin, et ne pas être dans le futur.",
    outdated: "Le dernier relevé a plus d’un jour\u00a0: {{time}}.",
    verdictPending: "Calcul en cours",
    verdictSpan: "Période\u00a0: {{span}}",
    setLimits: "Définir les seuils",
  },
  compare: {
    title: "Comparer",
    limit: "Comparer (jusqu’à {{limit}})",
    cursorCaption: "Relevé le plus proche par emplacement",
    withoutUnusedTime: "Le temps hors service est exclu.",
    emptyTitle: "Rien à comparer",
    emptyMessage:
      "Ces emplace\u00adments n’ont aucun relevé. Choisissez-en d’autres.",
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
    withoutSpotReadings:
      "Les mesures ponctuelles sont exclues de ces chiffres.",
  },
};

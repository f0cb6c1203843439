export const verdict = {
  verdict: {
    inRange: "Dans la plage",
    outOfRange: "Hors plage",
    incomplete: "Incomplet",
    none: "Non évalué",
    cause: {
      notInUse: "L’emplacement était hors service.",
      noLimits: "Aucun seuil ne s’appliquait aux grandeurs mesurées.",
      onlySpotReadings:
        "Il n’y a que des mesures ponctuelles, et le temps qui les sépare est inconnu.",
    },
    reason: {
      gap: "Lacune dans l’historique.",
      noSensor: "Aucun capteur à cet emplacement.",
      deleted: "Les relevés ont été supprimés du téléphone.",
      beforeLog: "Avant le début de l’historique enregistré.",
      notDownloaded: "Non téléchargé.",
      onlySpotReadings: "Mesures ponctuelles seulement.",
      dividedRange:
        "Un seuil a été dépassé autour d’un changement de capteur ou de seuils, ou d’une remise en service. On ignore si c’était avant ou après.",
      missingValues: {
        temperature: "Des valeurs de température manquent.",
        humidity: "Des valeurs d’humidité manquent.",
      },
      noLimit: {
        temperature: "Aucun seuil de température en vigueur.",
        humidity: "Aucun seuil d’humidité en vigueur.",
      },
      uncertainTime: "Heures incertaines.",
      setAside: "Des relevés mis de côté peuvent dater de ce moment.",
      unverifiedFile:
        "Importé d’un CSV Dewline qui peut être incomplet ou contenir des heures incertaines ou des mesures ponctuelles.",
      futureChange:
        "Un changement de cet emplacement est daté dans le futur et ne s’applique pas encore. Vérifiez la date du téléphone. Si elle est juste, invalidez cette entrée du journal et ressaisissez-la avec la bonne date.",
      logbookLost:
        "Des entrées du journal ont pu être perdues quand la base de données a été endommagée. Ouvrez «\u00a0Emplace\u00adment et journal\u00a0» pour les vérifier et les confirmer.",
    },
    unmeasured: "{{quantity}}\u00a0: non mesurée, donc non évaluée.",
    unlimited: "{{quantity}}\u00a0: sans seuil, donc non évaluée.",
    spotExceedance:
      "{{limit}}\u00a0: mesure ponctuelle de {{value}} le {{time}}.",
    shortRuns_one:
      "{{count, grouped}} dépassement bref, dans le délai\u00a0: {{duration}}.",
    shortRuns_other:
      "{{count, grouped}} dépassements brefs, chacun dans le délai\u00a0: {{duration}} au total.",
  },
};

export const report = {
  report: {
    title: "Rapport de température et d’humidité",
    site: "Site",
    timeZone: "Fuseau horaire",
    created: "Créé le",
    period: "Période",
    periodEnd: "Fin de période",
    overview: "Vue d’ensemble",
    sensor: "Capteur",
    deviceId: "Identifiant",
    family: "Famille",
    records: "Relevés",
    verdict: "Résultat",
    excursions: "Excursions",
    chartLegend:
      "Les tirets sont les seuils et les bandes ombrées les excursions.",
    timeAbove: "Durée au-dessus",
    timeBelow: "Durée en dessous",
    limits: "Seuils",
    limit: "Seuil",
    inForceFrom: "En vigueur depuis",
    origin: "Origine",
    noLimits: "Aucun seuil n’était défini pour cette période.",
    limitSource: {
      sensor: "Lus sur le capteur le {{time}}.",
      user: "Définis dans Dewline le {{time}}.",
    },
    firstLimits:
      "Premiers seuils connus, ils valent aussi pour les relevés antérieurs.",
    backdated: "Effet rétroactif au {{time}}. Motif : {{reason}}",
    superseded:
      "Remplacés rétroactivement : {{limits}}, qui étaient en vigueur depuis le {{time}}.",
    start: "Début",
    end: "Fin",
    length: "Durée",
    peak: "Pic",
    count: "Nombre",
    summedByDay:
      "Il y a plus de {{limit, grouped}} excursions ; elles sont donc totalisées par jour.",
    gaps: "Lacunes ({{total, grouped}})",
    gapsTruncated:
      "Les {{limit, grouped}} premières lacunes sont indiquées. Un rapport sur une période plus courte donne les suivantes.",
    missingValues_one:
      "{{count, grouped}} valeur manque dans les relevés et compte comme temps inconnu.",
    missingValues_other:
      "{{count, grouped}} valeurs manquent dans les relevés et comptent comme temps inconnu.",
    corrections: "Heures des relevés",
    noCorrections: "Aucune heure n’est incertaine, et aucune n’a été corrigée.",
    rulesTitle: "Règles appliquées",
    rules: {
      excursion:
        "Une excursion est une suite ininterrompue de mesures au-delà du seuil alors en vigueur. Une mesure égale au seuil le respecte.",
      gap: "Une lacune est un écart supérieur à quatre fois le 90e centile des écarts du capteur, ou à six heures. C’est un temps inconnu, qui met fin à une excursion.",
      mean: "Une mesure vaut jusqu’à la suivante ; avant une lacune ou à la fin, pendant l’écart médian. Les moyennes et la couverture utilisent cette durée.",
      meanKinetic:
        "La température cinétique moyenne (TCM) utilise ΔH/R = 10000 K. Elle ne détermine jamais le résultat.",
      verdict:
        "Toute excursion invalide une période. Sinon, celle-ci n’est validée que sans lacune, valeur manquante ni bord non couvert. Les mesures ponctuelles et les périodes sans seuil ne sont pas évaluées.",
      compliance:
        "Dewline ne revendique la conformité à aucune norme et ignore si un capteur est étalonné.",
    },
    signature: { name: "Vérifié par", signature: "Signature", date: "Date" },
  },
};

export const report = {
  report: {
    title: "Rapport de température et d’humidité",
    temperatureTitle: "Rapport de température",
    created: "Créé le {{time}} · Fuseau horaire {{zone}}",
    page: "Page {{page}} sur {{total}}",
    places: "{{total, grouped}} emplacements",
    overview: "Vue d’ensemble",
    records: "Relevés",
    verdict: "Résultat",
    timeAbove: "Durée au-dessus",
    timeBelow: "Durée en dessous",
    limit: "Seuil",
    start: "Début",
    end: "Fin",
    length: "Durée",
    peak: "Pic",
    count: "Nombre",
    excursions: "Excursions",
    excursionsShort: "Excursions",
    unnoted: "Sans note",
    reason: "Motif",
    notes: "Notes",
    sameNote: "Voir la note [{{number}}]",
    judgedFrom:
      "Évaluation dès le premier relevé, {{duration}} après le début de la période.",
    judged: "Évaluation\u00a0: {{quantities}}",
    limits: "Seuils\u00a0: {{limits}}",
    limitsFrom: "Seuils à partir du {{time}}\u00a0: {{limits}}",
    hourlyRanges:
      "L’historique contient le minimum et le maximum de chaque intervalle. Les deux sont utilisés, et ne donnent pas de moyenne.",
    notInUse:
      "Hors service pendant {{duration}}\u00a0; ce temps est exclu des chiffres et du résultat.",
    caveat: {
      checkExceedance_one:
        "{{count, grouped}} contrôle a relevé une mesure au-delà d’un seuil. Voir le tableau par jour.",
      checkExceedance_other:
        "{{count, grouped}} contrôles ont relevé une mesure au-delà d’un seuil. Voir le tableau par jour.",
      outdated:
        "Relevé seulement jusqu’au {{time}}, plus d’un jour avant ce rapport.",
      unfinished:
        "Un téléchargement n’était pas terminé\u00a0; une partie de l’historique peut manquer.",
      unfinishedRestore:
        "Une restauration est inachevée\u00a0; des relevés, des seuils et des notes peuvent manquer.",
      logbookLost:
        "Une base de données endommagée a été récupérée le {{date}}. Des seuils, changements de capteur, notes et contrôles antérieurs peuvent manquer.",
    },
    legend: {
      limits: "Tirets\u00a0: seuils",
      excursions: "En rouge\u00a0: excursions",
      notInUse: "En gris\u00a0: hors service",
    },
    comparison: {
      title: "Comparaison",
      caption:
        "Le plus chaud et le plus froid d’après la moyenne, ou d’après les extrêmes s’il en manque une.",
      warmest: "Le plus chaud",
      coldest: "Le plus froid",
    },
    spot: {
      title: "Mesures ponctuelles",
      readings: "Mesures",
      humidity: "Humidité de {{min}} à {{max}}",
    },
    excursion: {
      longest: "Excursions les plus longues",
      summedByDay:
        "Il y a plus de {{limit, grouped}} excursions\u00a0; elles sont donc totalisées par jour.",
      startsBefore: "A commencé avant la période.",
      endsAfter: "Se poursuit après la période.",
      summed: "{{total, grouped}} dépassements brefs comptent pour un.",
      grown: "S’est prolongée depuis sa note",
    },
    unknown: {
      title: "Temps inconnu ({{total, grouped}})",
      total: "Temps inconnu\u00a0: {{duration}}.",
      listedBelow: "Les dates et les motifs figurent plus bas.",
      truncated:
        "Les {{limit, grouped}} premiers intervalles sont indiqués. Un rapport sur une période plus courte donne les suivants.",
    },
    source: {
      title: "Origine des relevés",
      name: "Capteur ou fichier",
      span: "À cet emplacement",
      interval: "Intervalle",
      file: "Importé d’un fichier",
    },
    times: {
      title: "Heures des relevés",
      verified:
        "Aucune heure des relevés téléchargés n’est incertaine, et aucune n’a été corrigée.",
      fromFile:
        "Les relevés importés sont tels que leur fichier les donne. Dewline ne peut pas les vérifier.",
    },
    logbook: {
      entered: "Saisie",
      entry: "Entrée",
      details: "Détails",
      redactedSite: "non indiqué",
      orphanedNote:
        "L’excursion annotée ne figure plus, à la suite d’une modification ou de la suppression de ses relevés.",
    },
    day: {
      remarks: "Remarques",
      checks: "Contrôle et remarques",
      checkCaption:
        "Un contrôle indique l’heure, les initiales, la mesure, puis le minimum et le maximum depuis le précédent ou le premier relevé, en {{unit}}.",
      checkFigures: "{{reading}} ({{min}} à {{max}})",
      noCheck: "Aucun contrôle",
      coveringCheck: "Voir {{day}}",
      excursion: "Excursion",
      spotExceedance: "Mesure ponctuelle au-delà d’un seuil",
      unknownTime: "Temps inconnu",
    },
    rules: {
      title: "Règles appliquées",
      verdict:
        "Toute excursion, ou mesure ponctuelle au-delà d’un seuil, invalide une période. Celle-ci n’est validée que si tout son temps en service a un seuil et des mesures aux heures vérifiées. Deux heures après un téléchargement complet sont tolérées.",
      excursion:
        "Une excursion est une suite ininterrompue de mesures au-delà d’un seuil, plus longue que son délai. Les suites plus brèves d’un jour comptent pour une si elles dépassent six fois le délai. Une mesure égale au seuil le respecte. La durée et le pic incluent la partie hors période.",
      gap: "Une lacune est un écart de plus de six heures, ou de plus de quatre fois l’écart long habituel alentour. Elle met fin à une excursion.",
      mean: "Les moyennes et la couverture pondèrent chaque mesure par le temps jusqu’à la suivante. L’intervalle d’un capteur est sa moyenne. La température cinétique moyenne (TCM) utilise ΔH/R = 10000 K et ne détermine jamais le résultat.",
      compliance:
        "Les étalonnages sont saisis par l’utilisateur et ne modifient aucune mesure. Dewline ne revendique la conformité à aucune norme.",
    },
    signature: {
      statement:
        "J’ai examiné toutes les pages de ce rapport sur {{subject}} pour la période {{period}}, avec ses résultats, ses excursions et son journal.",
      name: "Vérifié par",
      signature: "Signature",
      date: "Date",
    },
  },
};

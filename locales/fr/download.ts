export const download = {
  download: {
    title: "Historique",
    start: "Tout télécharger",
    running: "Téléchargement…",
    cancelling: "Arrêt sécurisé…",
    progress: "{{received, grouped}} sur {{expected, grouped}} relevés",
    done: "Télé\u00adchargement terminé",
    failed: "Échec du télé\u00adchargement",
    cancelled: "Télé\u00adchargement annulé",
    kept: "Tout ce qui a déjà été enregistré est conservé. Relancez pour obtenir le reste.",
    added_one: "{{count, grouped}} relevé ajouté.",
    added_other: "{{count, grouped}} relevés ajoutés.",
    nothingNew: "Aucun nouveau relevé.",
    noGaps: "Aucune lacune.",
    gaps_one: "{{count, grouped}} lacune dans l’historique.",
    gaps_other: "{{count, grouped}} lacunes dans l’historique.",
    checking_one:
      "Second passage\u00a0: vérification de {{count, grouped}} relevé…",
    checking_other:
      "Second passage\u00a0: vérification de {{count, grouped}} relevés…",
    corrected:
      "Des heures ont été corrigées d’après l’horloge de ce téléphone.",
    clock: {
      ahead:
        "L’horloge du capteur avance de {{duration}} sur celle de ce téléphone.",
      behind:
        "L’horloge du capteur retarde de {{duration}} sur celle de ce téléphone.",
      restarted:
        "L’horloge du capteur compte depuis son dernier redémarrage, par exemple un changement de pile.",
    },
    placeRecords:
      "Les graphiques et l’export portent sur {{place}} ({{records}}).",
    nothingStored: "Rien n’est encore enregistré sur ce téléphone.",
    stored: "{{records}} sur ce téléphone",
    lastDownload: "Dernier téléchargement",
    consentTitle: "Restez près de ce capteur",
    consentMessage:
      "Son micrologiciel est antérieur à la version 3.29.3. Si la connexion est coupée pendant le téléchargement, le capteur efface son historique.",
    consentConfirm: "Télécharger quand même",
  },
  setAside: {
    title: "Mis de côté",
    row: "Relevés mis de côté",
    message:
      "Ces relevés sont conservés, mais exclus des graphiques et des statistiques, car leur heure n’est pas fiable.",
    truncated:
      "Les {{limit, grouped}} premiers sur {{total, grouped}} sont affichés. Le CSV les contient tous.",
    emptyTitle: "Aucun relevé mis de côté",
    emptyMessage:
      "Les relevés ne figurent ici que tant que leur heure est inconnue.",
    afterRestart: "{{duration}} après un redémarrage",
  },
  doubt: {
    legend: "Heures incertaines",
    reportLegend: "En jaune\u00a0: heures incertaines",
    toast:
      "{{name}}\u00a0: certaines heures sont incertaines. Son graphique montre lesquelles, et pourquoi.",
    uncertain: "Heures incertaines\u00a0: {{span}}.",
    setAside_one: "{{count, grouped}} relevé mis de côté.",
    setAside_other: "{{count, grouped}} relevés mis de côté.",
    loggedWithin: "Période d’enregistrement possible\u00a0: {{span}}.",
    loggedBefore: "Enregistrement antérieur au {{time}}.",
    size: "Les heures peuvent être décalées d’environ {{duration}}.",
    cause: {
      flatBattery:
        "La pile a peut-être été à plat pendant environ {{duration}}.",
      clocksDisagree:
        "Les horloges du capteur et du téléphone diffèrent d’environ {{duration}}. La date ou l’heure du téléphone était peut-être fausse.",
      clockRestarted:
        "L’horloge du capteur a redémarré, sans doute lors d’un changement de pile.",
      clockChanged:
        "Une autre application a peut-être modifié l’horloge du capteur.",
      missingRecords:
        "L’horloge du capteur a fait un saut, et les relevés qui l’expliqueraient manquent.",
      failedCheck:
        "L’historique n’a pas pu être vérifié, par exemple parce que son dernier relevé est loin de la température actuelle. Si vous avez sorti le capteur, remettez-le en place et relancez le téléchargement plus tard.",
      invalidStamp: "Le capteur a donné une date impossible.",
      conflict: "D’autres relevés portent la même heure.",
      unfinishedDownload:
        "Le téléchargement n’a jamais été terminé. Relancez-le.",
      pending: "Les heures sont encore en cours de calcul.",
    },
    correction: {
      restart:
        "{{span}}\u00a0: heures établies d’après le téléphone, car l’horloge du capteur avait redémarré.",
      ahead:
        "{{span}}\u00a0: heures corrigées, car l’horloge du capteur avançait de {{duration}}.",
      behind:
        "{{span}}\u00a0: heures corrigées, car l’horloge du capteur retardait de {{duration}}.",
    },
  },
};

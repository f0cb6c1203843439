export const limits = {
  limits: {
    title: "Réglage des alarmes",
    none: "Aucun seuil",
    between: "{{low}} à {{high}}",
    atLeast: "Au moins {{low}}",
    atMost: "Jusqu’à {{high}}",
    presets: "Préréglages",
    preset: {
      medicineFridge: "Frigo à médicaments",
      pharmacyFreezer: "Congélateur d’officine",
      vaccineFreezer: "Congélateur à vaccins",
      ultraLowFreezer: "Congélateur ultra-basse température",
      chilledFood: "Produits frais",
      frozenFood: "Surgelés",
      room: "Ambiant",
    },
    kind: {
      temperatureLow: "Température basse",
      temperatureHigh: "Température haute",
      humidityLow: "Humidité basse",
      humidityHigh: "Humidité haute",
    },
    toggleSign: "Plus ou moins : {{field}}",
    lowBattery: "Alarme de pile faible",
    onPhone:
      "Ce capteur ne peut pas stocker de seuils. Ils sont conservés sur ce téléphone.",
    wholeUnitsHint: "Ce capteur stocke les seuils en °C et en % entiers.",
    saved: "Alarmes enregistrées",
    rejected: "Vérifiez les champs signalés.",
    backdate: "Appliquer à partir d’une date passée",
    backdateHint:
      "Sinon, les nouveaux seuils valent dès maintenant et les excursions passées restent inchangées.",
    backdateFrom: "En vigueur depuis",
    reason: "Motif",
    reasonHint: "Les rapports indiquent la date et le motif.",
    error: {
      empty: "Saisissez un nombre ou désactivez ce seuil.",
      grouping:
        "N’utilisez pas de séparateur de milliers, et deux décimales au plus.",
      tooManyDecimals: "Utilisez deux décimales au plus.",
      notANumber:
        "Ce n’est pas un nombre. Utilisez des chiffres et une virgule ou un point.",
      outOfRange: "Saisissez une valeur de {{min}} à {{max}}.",
      wholeUnits:
        "Ce capteur ne stocke que des °C et des % entiers. La valeur la plus proche est {{nearest}}.",
      lowNotBelowHigh:
        "Le seuil bas doit être inférieur au seuil haut d’au moins {{difference}}.",
    },
  },
  bulkLimits: {
    title: "Définir les seuils",
    sensors: "Capteurs",
    hint: "Une grandeur dont les deux seuils sont désactivés reste inchangée sur chaque capteur.",
    passwordHint:
      "Requis seulement pour les capteurs cochés dont ce téléphone ne le connaît pas.",
    noLimits: "Choisissez un préréglage ou activez un seuil.",
    apply: "Appliquer",
    results: "Résultats",
    edit: "Revenir au formulaire",
    storedOn: {
      sensor: "Écrit et vérifié",
      phone: "Conservé sur ce téléphone",
    },
    skipped: "Non modifié",
  },
};

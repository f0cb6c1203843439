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
    savedOnPlace: "Seuils enregistrés",
    onPlace:
      "Ces seuils sont conservés sur ce téléphone et servent à évaluer les relevés de l’emplace\u00adment.",
    onPlaceWithAlarms:
      "Ces seuils servent à évaluer les relevés de l’emplace\u00adment. À la connexion, Dewline propose de les écrire aussi dans le capteur.",
    widerRange:
      "Le téléphone accepte une plage plus large que ce capteur. Revenez en arrière et définissez les seuils dans « Emplace\u00adment et journal ».",
    delay: {
      value: "délai de {{duration}}",
      temperature: "Délai de température",
      humidity: "Délai d’humidité",
      hint: "Un bref dépassement, comme un dégivrage, n’est pas une excursion.",
      temperatureLow: "Délai si trop froid",
      temperatureHigh: "Délai si trop chaud",
      humidityLow: "Délai si trop sec",
      humidityHigh: "Délai si trop humide",
    },
    outcome: {
      fromNow: "Le changement vaut dès maintenant.",
      fromTime: "Le changement vaut à partir du {{time}}.",
      earlier:
        "Les relevés antérieurs gardent leurs seuils (en dernier : {{limits}}).",
      noEarlier: "Les relevés antérieurs sont évalués comme avant.",
      first: "Un premier seuil vaut aussi pour tous les relevés antérieurs.",
    },
    rejected: "Vérifiez les champs signalés.",
    backdate: "Appliquer à partir d’une date passée",
    backdateHint:
      "Sinon, un changement vaut dès maintenant, et un premier seuil aussi pour les relevés antérieurs.",
    backdateTitle: "Appliquer depuis le {{date}} ?",
    backdateFrom: "En vigueur depuis",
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
      delay: "Saisissez des minutes entières, de 0 à {{max}}.",
      lowNotBelowHigh:
        "Le seuil bas doit être inférieur au seuil haut d’au moins {{difference}}.",
    },
  },
  limitConflict: {
    title: "Le capteur a d’autres seuils",
    inForce: "En vigueur : {{limits}}",
    onSensor: "Sur le capteur : {{limits}}",
    willWrite:
      "Si vous gardez ceux en vigueur, ils sont écrits dans le capteur.",
    cannotWrite:
      "Le capteur ne peut pas stocker ceux en vigueur. Si vous les gardez, seul ce téléphone les applique.",
    keep: "Garder ceux en vigueur",
    adopt: "Prendre ceux du capteur",
    lastHeld:
      "Le capteur avait d’autres seuils : {{limits}}. Ceux ci-dessous sont en vigueur. Choisissez dans ses détails quand il est connecté.",
  },
  bulkLimits: {
    title: "Définir les seuils",
    hint: "Une grandeur dont les deux seuils sont désactivés reste inchangée sur chaque capteur.",
    passwordHint:
      "Requis seulement pour les capteurs cochés dont ce téléphone ne le connaît pas.",
    noLimits: "Choisissez un préréglage ou activez un seuil.",
    apply: "Appliquer",
    results: "Résultats",
    edit: "Revenir au formulaire",
    storedOn: {
      sensor: "Enregistré sur le capteur",
      phone: "Conservé sur ce téléphone",
    },
    skipped: "Non modifié",
  },
};

export const common = {
  appName: "Dewline",
  common: {
    back: "Retour",
    cancel: "Annuler",
    save: "Enregistrer",
    done: "Terminé",
    retry: "Réessayer",
    loading: "Chargement",
    never: "Jamais",
    selectAll: "Tout sélectionner",
    showMore: "Afficher plus",
    charts: "Graphiques",
    export: "Exporter",
    unit: "Unité",
    records_one: "{{count, grouped}} relevé",
    records_other: "{{count, grouped}} relevés",
    sensors_one: "{{count, grouped}} capteur",
    sensors_other: "{{count, grouped}} capteurs",
    noAlarmNotice:
      "Dewline ne déclenche aucune alarme quand l’application est fermée. Les excursions sont détectées au téléchargement.",
  },
  quantity: {
    temperature: "Température",
    humidity: "Humidité",
    battery: "Pile",
    dewPoint: "Point de rosée",
  },
  range: {
    label: "Période",
    "24h": "24 h",
    "7d": "7 j",
    "30d": "30 j",
    all: "Tout",
    dates: "Dates",
    from: "Du",
    to: "Au",
    lastMonth: "Le mois dernier",
  },
  startup: {
    title: "Impossible d’ouvrir vos données",
    crashTitle: "Une erreur est survenue",
    crashMessage:
      "Cet écran n’a pas pu s’afficher. Vos relevés enregistrés sont intacts.",
  },
  unsaved: {
    title: "Abandonner les modifications ?",
    message: "Vos modifications n’ont pas été enregistrées.",
    discard: "Abandonner",
    keep: "Continuer",
  },
  textError: {
    required: "Ce champ ne peut pas être vide.",
    tooShort: "Trop court. Utilisez au moins {{minBytes}} caractères.",
    tooLong:
      "Trop long. La limite est de {{maxBytes}} octets ; accents et symboles en prennent 2 à 4.",
    forbiddenCharacter:
      "Ce capteur ne peut pas stocker ces caractères : {{forbiddenCharacters}}",
    notAscii:
      "Utilisez seulement A à Z, des chiffres et des symboles courants, sans accents.",
    controlCharacter: "Supprimez la tabulation ou le saut de ligne.",
  },
};

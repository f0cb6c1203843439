export const list = {
  list: {
    search: "Rechercher",
    searchHint: "Nom, ID ou marque",
    clearSearch: "Effacer",
    refresh: "Actualiser",
    scanning: "Recherche…",
    found_one: "{{count, grouped}} capteur trouvé",
    found_other: "{{count, grouped}} capteurs trouvés",
    stopped: "Recherche arrêtée",
    bluetoothOff: "Le Bluetooth est désactivé",
    permissionNeeded: "Autorisation requise",
    openSettings: "Ouvrir les réglages",
    blockedTitle: "Recherche impossible",
    emptyTitle: "Aucun capteur à proximité",
    emptyMessage: "Rapprochez-vous et vérifiez la pile de chaque capteur.",
    scanAgain: "Relancer la recherche",
    noMatchTitle: "Aucun capteur ne correspond",
    noMatchMessage:
      "Essayez une partie du nom, de l’identifiant ou de la marque.",
    showAll: "Afficher tous les capteurs",
    openSaved: "Ouvrir les données enregistrées",
    notice: {
      bluetoothPermissionNeeded:
        "Autorisez le Bluetooth pour Dewline dans les réglages du téléphone.",
      permissionNeeded:
        "Autorisez le Bluetooth pour Dewline. Android exige aussi les appareils à proximité et la position exacte. Dewline ne lit jamais votre position.",
      bluetoothOff: "Activez le Bluetooth : la recherche démarre toute seule.",
      locationOff:
        "La localisation est désactivée. Sans elle, Android ne reçoit pas les capteurs Bluetooth. Activez-la, puis actualisez.",
      bluetoothUnsupported:
        "Cet appareil ne prend pas en charge le Bluetooth Low Energy.",
      scanFailed:
        "Le téléphone a refusé la recherche. Attendez trente secondes, puis actualisez.",
      deferred:
        "La recherche est en pause, car elle a été lancée cinq fois en 30 secondes. Elle reprend seule d’ici trente secondes.",
    },
  },
  sensor: {
    justNow: "À l’instant",
    batteryLevel: "Pile {{percent}} %",
    batteryEstimate: "Pile à environ {{percent}} %, estimation",
    batteryUnknown: "Niveau de pile inconnu",
    alarmActive: "Alarme active",
    lowBattery: "Pile faible",
    weakSignal: "Signal faible",
    status: {
      temperatureHigh: "Trop chaud",
      temperatureLow: "Trop froid",
      humidityHigh: "Trop humide",
      humidityLow: "Trop sec",
      alarm: "Alarme",
      encrypted: "Chiffré",
      noReading: "Sans mesure",
      lowBattery: "Pile faible",
      inRange: "Mesure dans la plage",
      noLimits: "Aucun seuil",
      limitsUnknown: "Seuils inconnus",
      outdated: "Mesure ancienne",
    },
  },
};

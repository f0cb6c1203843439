import type { Translation } from "./en";

// \u00ad is a soft hyphen, for a word that is wider than a small phone at the largest text size.
export const fr: Translation = {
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
    notice: {
      permissionNeeded:
        "Autorisez le Bluetooth pour Dewline. Android exige aussi les appareils à proximité et la position exacte. Dewline ne lit jamais votre position.",
      bluetoothOff: "Activez le Bluetooth : la recherche démarre toute seule.",
      locationOff:
        "La localisation est désactivée. Sans elle, Android ne reçoit pas les capteurs Bluetooth. Activez-la, puis actualisez.",
      bluetoothUnsupported:
        "Cet appareil ne prend pas en charge le Bluetooth Low Energy.",
      scanFailed:
        "Le téléphone a refusé la recherche. Attendez trente secondes, puis actualisez.",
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
      noReading: "Sans mesure",
      lowBattery: "Pile faible",
      inRange: "Dans la plage",
      normal: "Normal",
    },
  },
  connection: {
    password: "Mot de passe",
    showPassword: "Afficher les caractères",
    hidePassword: "Masquer les caractères",
    remember: "Mémoriser sur ce téléphone",
    remembered: "Mémorisé sur ce téléphone",
    forget: "Oublier le mot de passe",
    connect: "Se connecter",
    connecting: "Connexion…",
    authenticating: "Vérification du mot de passe…",
    connected: "Connecté",
    disconnect: "Se déconnecter",
    lockout: "Trop de tentatives. Réessayez dans {{seconds}} s.",
    openHint: "Tout téléphone peut se connecter à ce capteur.",
    pairingHint:
      "Si le capteur a un code PIN, votre téléphone le demande. Vous avez 60 secondes pour le saisir.",
  },
  details: {
    title: "Détails de l’appareil",
    goneTitle: "Ce capteur est hors de portée",
    goneMessage: "Rapprochez-vous. Il apparaît ici dès qu’il est détecté.",
    firmware: "Micrologiciel {{version}}",
    setup: "Configuration",
    name: "Nom",
    nameSaved: "Nom enregistré",
    unitSaved: "Unité enregistrée",
    bytesLeft_one: "{{count, grouped}} octet restant",
    bytesLeft_other: "{{count, grouped}} octets restants",
    nameOnPhone:
      "Conservé sur ce téléphone, car le capteur ne peut pas stocker de nom.",
    alarms: "Alarmes",
    radio: "Radio",
    broadcastTitle: "Mesures en direct",
    broadcastOnly:
      "Ce capteur ne fait qu’émettre. Il n’a pas d’historique que Dewline puisse télécharger.",
    keepReadings: "Conserver les mesures",
    keepReadingsHint:
      "Enregistre au plus une mesure par minute tant que Dewline est ouvert et recherche.",
  },
  textError: {
    required: "Ce champ ne peut pas être vide.",
    tooShort: "Trop court. Utilisez au moins {{minBytes}} caractères.",
    tooLong:
      "Trop long. La limite est de {{maxBytes}} octets ; accents et symboles en prennent 2 à 4.",
    forbiddenCharacter:
      "Ce capteur ne peut pas stocker ces caractères : {{forbiddenCharacters}}",
    controlCharacter: "Supprimez la tabulation ou le saut de ligne.",
  },
  changePassword: {
    title: "Changer le mot de passe",
    message:
      "Notez le nouveau. Sans lui, personne ne pourra se connecter à ce capteur.",
    newPassword: "Nouveau mot de passe",
    repeat: "Saisissez-le à nouveau",
    mismatch: "Les deux saisies diffèrent.",
    confirm: "Changer",
    done: "Mot de passe changé",
  },
  download: {
    title: "Historique",
    start: "Tout télécharger",
    cancelling: "Arrêt sécurisé…",
    progress: "{{received, grouped}} sur {{expected, grouped}} relevés",
    done: "Télé\u00adchargement terminé",
    failed: "Échec du télé\u00adchargement",
    cancelled: "Télé\u00adchargement annulé",
    kept: "Tout ce qui a déjà été enregistré est conservé.",
    added_one: "{{count, grouped}} relevé ajouté.",
    added_other: "{{count, grouped}} relevés ajoutés.",
    nothingNew: "Aucun nouveau relevé.",
    noGaps: "Aucune lacune.",
    gaps_one: "{{count, grouped}} lacune dans le journal.",
    gaps_other: "{{count, grouped}} lacunes dans le journal.",
    excluded_one: "{{count, grouped}} relevé mis de côté.",
    excluded_other: "{{count, grouped}} relevés mis de côté.",
    corrected_one: "L’heure de {{count, grouped}} relevé a été corrigée.",
    corrected_other: "L’heure de {{count, grouped}} relevés a été corrigée.",
    clockAhead: "L’horloge du capteur avançait de {{duration}}.",
    clockBehind: "L’horloge du capteur retardait de {{duration}}.",
    clockRestarted: "L’horloge du capteur était repartie de zéro.",
    clock: {
      accurate: "Son horloge est juste à 5 minutes près.",
      set: "Elle est maintenant à l’heure.",
      localTime: "Elle affiche l’heure locale et n’a donc pas été modifiée.",
      notSet: "Elle sera réglée après le prochain téléchargement.",
    },
    nothingStored: "Rien n’est encore enregistré sur ce téléphone.",
    stored: "{{records}} sur ce téléphone",
    lastDownload: "Dernier téléchargement",
    consentTitle: "Restez près de ce capteur",
    consentMessage:
      "Son micrologiciel est antérieur à la version 3.29.3. Si la liaison est coupée pendant le téléchargement, le capteur efface son journal.",
    consentConfirm: "Télécharger quand même",
  },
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
  radio: {
    title: "Réglages d’émission",
    interval: "Intervalle",
    intervalHint: "Un intervalle court permet de trouver le capteur plus vite.",
    power: "Puissance d’émission",
    powerHint: "Plus de puissance augmente la portée.",
    milliseconds: "{{value}} ms",
    decibels: "{{value}} dBm",
    impact: "Impact sur la pile",
    impactLevel: { low: "Faible", medium: "Moyen", high: "Élevé" },
    saved: "Réglages radio enregistrés",
  },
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
  excursions: {
    title: "Excursions ({{total, grouped}})",
    none: "Aucune mesure de cette période ne franchit un seuil.",
    noLimits:
      "Définissez des seuils dans Alarmes pour détecter les excursions.",
    above: "Au-dessus de {{limit}}",
    below: "En dessous de {{limit}}",
    open: "En cours",
    since: "Depuis le {{time}}",
    facts: "{{duration}} · pic {{peak}}",
    select: "Sélectionner : {{excursion}}",
    noNote: "Sans note",
    unnoted_one: "{{count, grouped}} excursion sans note",
    unnoted_other: "{{count, grouped}} excursions sans note",
  },
  notes: {
    add: "Ajouter une note",
    addToSelected: "Annoter la sélection ({{total, grouped}})",
    addToUnnoted: "Annoter celles sans note ({{total, grouped}})",
    title_one: "Note pour {{count, grouped}} excursion",
    title_other: "Note pour {{count, grouped}} excursions",
    message:
      "Une note fait partie du dossier. Pour la corriger, ajoutez-en une autre.",
    text: "Action menée",
    initials: "Initiales",
    saved: "Note enregistrée",
  },
  export: {
    title: "Exporter",
    csv: "Fichier CSV",
    columns: "Colonnes",
    noColumns: "Cochez au moins une colonne.",
    spreadsheet: "Pour tableur",
    spreadsheetHint:
      "Heure locale, avec le séparateur et le signe décimal de votre région.",
    shareCsv: "Partager le CSV",
    reversedDates: "La date de début est postérieure à la date de fin.",
    report: "Rapport d’audit",
    reportHint:
      "Un PDF avec le résultat, les seuils, les lacunes, les excursions et les notes. Ses périodes de 24 h, 7 j et 30 j se terminent au dernier relevé.",
    siteName: "Nom du site",
    shareReport: "Partager le rapport PDF",
    preparing: "Préparation du fichier",
  },
  saved: {
    title: "Données enregistrées",
    emptyTitle: "Aucun historique enregistré",
    emptyMessage:
      "Un historique téléchargé reste ici jusqu’à ce que vous le supprimiez.",
    findSensors: "Chercher des capteurs",
    select: "En sélectionner plusieurs",
    exportSelected: "Exporter ({{total, grouped}})",
    delete: "Supprimer",
    deleteLabel: "Supprimer l’historique de {{name}}",
    deleteTitle: "Supprimer cet historique ?",
    deleteMessage:
      "{{name}} : {{records}} et toutes les notes seront supprimés de ce téléphone. Cette action est irréversible.",
    deleted: "Historique supprimé",
  },
  join: {
    action: "Associer à un capteur proche",
    title: "Fusionner deux entrées",
    message:
      "{{name}} provient d’une sauvegarde. Choisissez le même appareil tel que ce téléphone le connaît. Leurs historiques seront fusionnés définitivement.",
    confirm: "Fusionner",
    done: "Historiques fusionnés",
  },
  excluded: {
    title: "Mis de côté",
    row: "Relevés mis de côté",
    message:
      "Ces relevés sont conservés, mais exclus des graphiques et des statistiques, car leur heure n’est pas fiable.",
    truncated:
      "Les {{limit, grouped}} premiers sont affichés. Le CSV les contient tous.",
    reason: {
      undatable: "La date est impossible",
      conflict: "Un autre relevé porte la même heure",
      pending: "En attente de la fin du téléchargement",
    },
  },
  round: {
    title: "Tournée",
    emptyTitle: "Aucun capteur dans la tournée",
    emptyMessage:
      "Ajoutez vos capteurs une fois. Ensuite, un seul passage les télécharge tous.",
    intro:
      "Démarrez, puis passez près de vos capteurs. Chacun est téléchargé dès qu’il est à portée.",
    start: "Démarrer la tournée",
    restart: "Nouvelle tournée",
    stop: "Arrêter la tournée",
    continue: "Reprendre la tournée",
    progress: "{{done, grouped}} sur {{total, grouped}}",
    started: "Commencée le {{time}}",
    heading: {
      running: "Tournée en cours",
      interrupted: "Tournée arrêtée",
      stopped: "Tournée arrêtée",
      finished: "Tournée terminée",
    },
    lastSeen: "Dernier signal",
    remove: "Retirer",
    removeLabel: "Retirer {{name}} de la tournée",
    removeTitle: "Retirer de la tournée ?",
    removeMessage:
      "{{name}} quitte la tournée. Son historique reste enregistré.",
    enterPassword: "Saisir le mot de passe",
    tryPassword: "Réessayer",
    passwordForAll:
      "Utiliser pour les {{total, grouped}} capteurs qui en demandent un",
    openDetails: "Ouvrir les détails",
    exportSite: "Rapport ou CSV du site",
    status: {
      active: "Téléchargement",
      waiting: "En attente",
      undiscovered: "Non reçu",
      done: "Terminé",
      retrying: "Nouvel essai prévu",
      failed: "Échec",
      needsPassword: "Mot de passe requis",
      needsConsent: "Accord requis",
    },
    summary: {
      done: "Terminés",
      failed: "Échecs",
      undiscovered: "Non reçus",
      newExcursions: "Nouvelles excursions",
      lowBattery: "Piles faibles",
    },
    overdue: "Plus d’une semaine sans téléchargement",
    unfinished: "Dernier téléchargement inachevé",
  },
  addSensors: {
    title: "Ajouter des capteurs",
    add: "Ajouter",
    passwordHint: "Envoyé uniquement aux capteurs cochés qui en demandent un.",
    emptyTitle: "Aucun autre capteur à proximité",
    emptyMessage: "Les capteurs apparaissent ici quand vous en approchez.",
    noneSelected: "Cochez au moins un capteur.",
    done_one: "{{count, grouped}} capteur ajouté",
    done_other: "{{count, grouped}} capteurs ajoutés",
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
  settings: {
    title: "Réglages",
    display: "Affichage",
    displayUnit: "Unité d’affichage",
    theme: "Thème",
    themes: { system: "Automatique", light: "Clair", dark: "Sombre" },
    language: "Langue",
    systemLanguage: "Celle du téléphone",
    passwords: "Mots de passe",
    rememberedCount_one:
      "{{count, grouped}} mot de passe est mémorisé sur ce téléphone.",
    rememberedCount_other:
      "{{count, grouped}} mots de passe sont mémorisés sur ce téléphone.",
    forgetAll: "Oublier tous les mots de passe",
    forgetTitle: "Oublier tous les mots de passe ?",
    forgetMessage: "Vous devrez saisir chacun d’eux à nouveau.",
    forgetConfirm: "Oublier",
    forgotten: "Mots de passe oubliés",
    privacy: "Confidentialité",
    privacyPromise:
      "Dewline n’a pas de compte, ne collecte rien et n’utilise pas le réseau. Vos données ne quittent ce téléphone que si vous partagez un fichier.",
  },
  backup: {
    title: "Sauvegarde",
    hint: "Un fichier avec vos capteurs, historiques, seuils, notes et préférences. Il ne contient jamais de mot de passe. Gardez-le ailleurs que sur ce téléphone.",
    last: "Dernière sauvegarde",
    create: "Sauvegarder",
    creating: "Sauvegarde en cours",
    restore: "Restaurer",
    restoring: "Restauration en cours",
    confirmTitle: "Restaurer cette sauvegarde ?",
    confirmMessage:
      "Créée le {{time}}. Elle contient {{sensors}}, {{records}} et {{notes}}. Elle sera fusionnée avec les données de ce téléphone, sans aucune perte.",
    notes_one: "{{count, grouped}} note",
    notes_other: "{{count, grouped}} notes",
    restored: "Restauration terminée",
  },
  verdict: {
    inRange: "Dans la plage",
    outOfRange: "Hors plage",
    incomplete: "Incomplet",
    none: "Non évalué",
  },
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
      "Les tirets sont les seuils et les bandes ombrées les excursions. Pour ce capteur, une lacune est un écart de plus de {{gapLength}}.",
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
    corrections: "Corrections d’horloge et relevés mis de côté",
    noCorrections:
      "Aucune heure n’a été corrigée et aucun relevé n’a été mis de côté.",
    correction_one:
      "Correction d’horloge de {{shift}} pour {{count, grouped}} relevé, {{span}}.",
    correction_other:
      "Correction d’horloge de {{shift}} pour {{count, grouped}} relevés, {{span}}.",
    exclusion_one:
      "{{count, grouped}} relevé de ce capteur est mis de côté : {{reason}}.",
    exclusion_other:
      "{{count, grouped}} relevés de ce capteur sont mis de côté : {{reason}}.",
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
  error: {
    bluetoothOff: "Le Bluetooth a été désactivé. Activez-le et réessayez.",
    bluetoothUnsupported:
      "Cet appareil ne prend pas en charge le Bluetooth Low Energy.",
    permissionDenied:
      "Dewline n’a pas accès au Bluetooth. Autorisez-le dans les réglages du téléphone.",
    locationOff: "La localisation est désactivée. Activez-la et réessayez.",
    connectTimeout: "Le capteur est injoignable. Rapprochez-vous et réessayez.",
    connectFailed:
      "La connexion a échoué. Un autre téléphone utilise peut-être le capteur.",
    connectionBusy:
      "Un téléchargement ou une tournée est en cours. Attendez la fin ou arrêtez l’opération.",
    disconnected: "La connexion au capteur a été perdue.",
    notConnected: "Le capteur n’est pas connecté. Connectez-vous d’abord.",
    serviceMissing: "Le capteur n’a pas proposé son historique.",
    characteristicMissing:
      "Il manque au micrologiciel de ce capteur une fonction dont Dewline a besoin.",
    pairingFailed: "L’appairage a échoué. Vérifiez le code PIN et réessayez.",
    passwordRequired: "Saisissez le mot de passe du capteur.",
    wrongPassword: "Mot de passe incorrect",
    authTimeout: "Aucune réponse du capteur",
    lockedOut: "Trop de tentatives. Attendez 30 secondes.",
    responseTimeout: "Le capteur ne répond plus.",
    requestRefused: "Le capteur a refusé la demande.",
    invalidResponse: "La réponse du capteur est illisible.",
    readBackMismatch:
      "Le capteur n’a pas conservé la modification. Il contient : {{actual}}",
    alarmSlotsFull:
      "Ce capteur ne peut pas stocker autant d’alarmes. Désactivez-en une.",
    limitsUnsupported:
      "Ce capteur ne stocke que des °C entiers et des % entiers de 1 à 99.",
    intervalUnsupported:
      "Avec ce micrologiciel, cet intervalle modifierait la cadence d’enregistrement. Choisissez-en un plus long.",
    consentRequired:
      "Ce capteur efface son journal si la liaison est coupée. Téléchargez-le depuis ses détails.",
    transferIncomplete:
      "Trop de relevés se sont perdus en route. Rapprochez-vous et réessayez.",
    tooManyRecords:
      "Le capteur propose plus de relevés qu’un enregistreur ne peut en contenir. Dewline s’arrête à 2 000 000 par téléchargement.",
    interrupted: "Dewline a été fermé pendant le téléchargement.",
    cancelled: "Annulé.",
    storageFull:
      "Le stockage du téléphone est plein. Libérez de l’espace et réessayez.",
    databaseDamaged:
      "La base de données de ce téléphone est endommagée. Dewline ne l’a pas modifiée.",
    databaseTooNew:
      "Ces données viennent d’une version plus récente de Dewline. Mettez l’application à jour. Rien n’a été modifié.",
    emptyRange:
      "Cette période ne contient aucun relevé. Choisissez-en une autre.",
    reportTooLarge:
      "Un rapport couvre au plus 15 000 jours-capteurs, soit 40 capteurs pendant un an. Choisissez une période plus courte ou moins de capteurs.",
    backupForeign: "Ce fichier n’est pas une sauvegarde Dewline.",
    backupTooNew:
      "Cette sauvegarde vient d’une version plus récente de Dewline. Mettez d’abord l’application à jour.",
    backupTooLarge: "Ce fichier dépasse la limite de 2 Go.",
    backupTruncated:
      "Cette sauvegarde est tronquée. Copiez à nouveau le fichier.",
    backupDamaged:
      "Cette sauvegarde est endommagée ou a été modifiée. Rien n’a été restauré.",
    unexpected: "Une erreur est survenue. Réessayez.",
  },
};

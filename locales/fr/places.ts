export const places = {
  place: {
    title: "Emplacement",
    open: "Emplace\u00adment et journal",
    openLabel: "Emplacement et journal : {{name}}",
    rename: "Renommer l’emplace\u00adment",
    renameMessage:
      "Les graphiques, rapports et fichiers portent ce nom. Le capteur garde le sien.",
    sensor: "Capteur",
    limits: "Seuils",
    newestRecord: "Dernier relevé",
    status: {
      inUse: "En service",
      notInUse: "Hors service",
      noSensor: "Sans capteur",
      standby: "En réserve",
    },
    statusHint: {
      notInUse:
        "Depuis le {{time}}. Ce temps est exclu des statistiques et des résultats.",
      noSensor:
        "Rien n’est mesuré ici, les rapports sont donc incomplets. Installez un capteur ou choisissez « Hors service ».",
      standby:
        "Les relevés du capteur sont gardés ici tant qu’il n’est installé nulle part. Déplacez-le, ou donnez un nom pour créer un emplace\u00adment.",
    },
    goneTitle: "Cet emplacement n’existe plus",
    goneMessage: "Son capteur a été oublié ou associé à un capteur restauré.",
    changes: "Inscrire un changement",
    noMatch: "Aucun résultat. Essayez une partie du nom.",
  },
  site: {
    title: "Site",
    message:
      "Un site regroupe des emplacements, par exemple ceux d’un client. Une tournée ou un fichier couvre un seul site.",
    unnamed: "Site sans nom",
    all: "Tous les sites",
    new: "Nouveau site",
    newName: "Nom du nouveau site",
    name: "Nom de ce site",
    nameHint: "Un nouveau nom vaut pour tous ses emplacements.",
    gone: "Ce site n’est plus dans la liste. Choisissez-en un autre.",
    nameTaken: "Un autre site porte ce nom.",
    change: "Changer de site",
    moveToNew: "Déplacer vers un nouveau site",
    saved: "Site enregistré",
  },
  placeChange: {
    title: {
      replace: "Remplacer le capteur",
      putIn: "Installer un capteur",
      move: "Déplacer le capteur",
      notInUse: "Hors service",
      backInUse: "Remise en service",
    },
    hint: {
      replace: "Un autre capteur prend le relais ici",
      putIn: "Un capteur commence à mesurer ici",
      move: "Ce capteur part ailleurs",
      notInUse: "Nettoyage, dégivrage ou vide",
      backInUse: "Les relevés comptent de nouveau",
    },
    message: {
      replace:
        "{{name}} garde son nom, ses seuils et son historique. À partir de ce moment, ses relevés viennent du capteur choisi.",
      move: "{{name}} garde son historique. À partir de ce moment, les relevés de son capteur vont à l’emplacement choisi.",
      notInUse:
        "Ce temps est exclu des statistiques et des résultats de {{name}}. Les rapports l’indiquent, et le CSV garde ses relevés.",
      backInUse:
        "À partir de ce moment, les relevés de {{name}} sont de nouveau évalués.",
    },
    newSensor: "Nouveau capteur",
    noSensors:
      "Aucun autre capteur n’est enregistré ou à proximité. Approchez-en un et il apparaîtra ici.",
    nowIn: "Actuellement dans {{place}}",
    chooseSensor: "Choisissez un capteur.",
    destination: "Destination",
    chooseDestination: "Choisissez où va le capteur.",
    newPlace: "Un nouvel emplace\u00adment",
    newPlaceName: "Nom du nouvel emplacement",
    occupant: "Capteur : {{sensor}}",
    replacedSensor: {
      title: "Où va l’ancien capteur",
      home: "Retour à {{place}}",
      swap: "Échanger les deux",
      swapHint: "Il prend la place de l’autre capteur",
    },
    standbyHint: "Dans un tiroir ou parti en étalonnage",
    hasEnded: "Déjà remis en service",
    continue: "Continuer",
    futureTime: "Ce moment est dans le futur.",
    endNotAfterStart: "La fin doit suivre le début.",
    reason: "Motif",
    optionalReason: "Motif (facultatif)",
    reasonHint: "Les rapports indiquent la date et le motif.",
    initials: "Initiales (facultatif)",
    preview: {
      running: "Décompte des excursions…",
      unchanged:
        "Aucune excursion n’apparaît ni ne disparaît dans les relevés enregistrés.",
      added_one: "{{count, grouped}} excursion sera ajoutée.",
      added_other: "{{count, grouped}} excursions seront ajoutées.",
      removed_one: "{{count, grouped}} excursion ne comptera plus.",
      removed_other: "{{count, grouped}} excursions ne compteront plus.",
      toPlace: "Le capteur {{sensor}} va à {{place}}.",
      toStandby: "Le capteur {{sensor}} passe en réserve.",
      vacated: "{{place}} reste sans capteur.",
      noRelocation:
        "Cela ne déplace aucun capteur à ce moment. Vérifiez la date et l’heure.",
    },
  },
  calibration: {
    title: "Étalonnage",
    message:
      "Les rapports indiquent ces données. Elles ne changent aucune mesure.",
    renewalMessage:
      "L’étalonnage le plus récent s’applique. Pour corriger une date, invalidez d’abord son entrée dans le journal.",
    none: "Non renseigné",
    serialNumber: "Numéro de série",
    certificateNumber: "Numéro de certificat",
    calibratedAt: "Date d’étalonnage",
    dueAt: "Échéance",
    fact: "{{label}} : {{value}}",
    calibratedOn: "Étalonné le",
    dueOn: "Prochain le",
    due: "Étalonnage à refaire le {{date}}",
    overdue: "Étalonnage échu le {{date}}",
    empty: "Saisissez un numéro ou activez une date.",
    dueTooEarly: "L’échéance doit suivre la date d’étalonnage.",
  },
  sensorMatch: {
    notice_one:
      "{{count, grouped}} capteur restauré porte le nom d’un capteur proche.",
    notice_other:
      "{{count, grouped}} capteurs restaurés portent le nom de capteurs proches.",
    review: "Vérifier",
    title: "S’agit-il des mêmes capteurs ?",
    message:
      "Seuls leurs noms concordent. Confirmer réunit leurs historiques, sans retour possible.",
    hint: "À proximité : {{reading}} · Restauré : {{records}}",
    chooseHint:
      "Pour les distinguer, tenez le téléphone près de l’un d’eux\u00a0: son signal est alors le plus fort.",
    lastReading: "Dernier relevé\u00a0: {{reading}} le {{time}}",
    strongest: "Signal le plus fort",
    none: "Aucun de ceux-ci",
    confirm: "Ce sont les mêmes",
    done: "Capteurs associés",
  },
};

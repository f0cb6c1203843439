export const details = {
  connection: {
    password: "Mot de passe",
    showPassword: "Afficher les caractères",
    hidePassword: "Masquer les caractères",
    remember: "Mémoriser sur ce téléphone",
    keptUntilClosed: "Conservé jusqu’à la fermeture de Dewline",
    unconfirmedPassword:
      "On ne sait pas encore si le capteur a l’ancien ou le nouveau mot de passe. Dewline garde les deux. Connectez-vous pour le savoir.",
    forget: "Oublier le mot de passe",
    connect: "Se connecter",
    connecting: "Connexion…",
    reconnecting: "Reconnexion…",
    authenticating: "Vérification du mot de passe…",
    connected: "Connecté",
    disconnect: "Se déconnecter",
    lockout: "Trop de tentatives. Réessayez dans {{seconds}} s.",
    notAccepting:
      "Le capteur n’accepte pas de connexion pour le moment. Si un autre téléphone y est connecté, déconnectez-le d’abord.",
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
    nameOnPhoneForNow:
      "Conservé sur ce téléphone jusqu’à ce que vous renommiez le capteur une fois connecté.",
    unitDiffers:
      "Le capteur est réglé en °{{sensorUnit}}, alors que Dewline affiche des °{{displayUnit}}. Touchez une unité pour régler les deux.",
    alarms: "Alarmes",
    radio: "Radio",
    broadcastTitle: "Mesures en direct",
    keepReadings: "Conserver les mesures",
    keepReadingsHint:
      "Enregistre au plus une mesure par minute tant que Dewline est ouvert et recherche.",
  },
  changePassword: {
    title: "Changer le mot de passe",
    message:
      "Notez le nouveau. Sans lui, personne ne pourra se connecter à ce capteur.",
    newPassword: "Nouveau mot de passe",
    repeat: "Saisissez-le à nouveau",
    mismatch: "Les deux saisies diffèrent.",
    confirm: "Changer",
    unconfirmed:
      "Le capteur n’a pas confirmé le nouveau mot de passe. Gardez les deux jusqu’à la prochaine connexion.",
    done: "Mot de passe changé",
  },
  write: {
    waiting: "Envoi en attente du capteur.",
    cancel: "Ne pas envoyer",
    notSaved: {
      name: "L’enregistrement du nom a échoué.",
      unit: "L’enregistrement de l’unité a échoué.",
      alarms: "L’enregistrement des alarmes a échoué.",
      radio: "L’enregistrement des réglages radio a échoué.",
    },
  },
  forgetSensor: {
    action: "Oublier ce capteur",
    title: "Oublier ce capteur ?",
    message:
      "Tout ce que ce téléphone conserve sur {{name}} sera supprimé (relevés, notes, contrôles signés, seuils, nom et mot de passe). Le capteur lui-même n’est pas modifié. Cette action est irréversible.",
    interlinkedMessage:
      "Les relevés et le mot de passe de {{name}} sont supprimés, dans chaque emplacement où il a servi. Son nom, ses emplacements et ses entrées de journal restent, car d’autres historiques en dépendent. Cette action est irréversible.",
    also: "Oublier aussi ce capteur, ses seuils, ses contrôles et son mot de passe",
    confirm: "Oublier",
    deleting: "Suppression…",
    done: "Capteur oublié",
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
};

export const errors = {
  error: {
    bluetoothOff: "Le Bluetooth a été désactivé. Activez-le et réessayez.",
    bluetoothUnsupported:
      "Cet appareil ne prend pas en charge le Bluetooth Low Energy.",
    permissionDenied:
      "Dewline n’a pas accès au Bluetooth. Autorisez-le dans les réglages du téléphone.",
    locationOff: "La localisation est désactivée. Activez-la et réessayez.",
    connectTimeout: "Le capteur est injoignable. Rapprochez-vous et réessayez.",
    connectFailed:
      "La connexion a échoué. Un autre téléphone utilise peut-être le capteur. Réessayez dans un instant.",
    connectionBusy:
      "Un téléchargement ou une tournée est en cours. Attendez la fin ou arrêtez l’opération.",
    disconnected:
      "La connexion au capteur a été perdue. Rapprochez-vous et réessayez.",
    notConnected: "Le capteur n’est pas connecté. Connectez-vous d’abord.",
    serviceMissing:
      "Le capteur n’a pas proposé son historique. Essayez l’application du fabricant.",
    logEncrypted:
      "Le micrologiciel de ce capteur chiffre son historique. Seule l’application du fabricant peut le télécharger.",
    characteristicMissing:
      "Il manque au micrologiciel de ce capteur une fonction dont Dewline a besoin. Essayez l’application du fabricant.",
    pairingFailed: "L’appairage a échoué. Vérifiez le code PIN et réessayez.",
    passwordRequired: "Saisissez le mot de passe du capteur.",
    wrongPassword: "Mot de passe incorrect",
    passwordUnchanged:
      "Le capteur n’a pas pris en compte le nouveau mot de passe. Réessayez.",
    authTimeout: "Aucune réponse du capteur",
    lockedOut: "Trop de tentatives. Attendez 30 secondes.",
    responseTimeout: "Le capteur ne répond plus. Rapprochez-vous et réessayez.",
    requestRefused:
      "Le capteur a refusé la demande. Reconnectez-vous, puis réessayez.",
    invalidResponse:
      "La réponse du capteur est illisible. Rapprochez-vous et réessayez.",
    writeLost:
      "La modification n’a pas été envoyée au capteur. Enregistrez-la de nouveau une fois connecté.",
    readBackMismatch:
      "Le capteur n’a pas conservé la modification. Réessayez. Il contient\u00a0: {{actual}}",
    alarmSlotsFull:
      "Ce capteur ne peut pas stocker autant d’alarmes. Désactivez-en une.",
    limitsUnsupported:
      "Ce capteur ne peut pas stocker ces seuils. Arrondissez-les, ou définissez-les dans «\u00a0Emplace\u00adment et journal\u00a0».",
    intervalUnsupported:
      "Avec ce micrologiciel, cet intervalle modifierait la cadence d’enregistrement. Choisissez-en un plus long.",
    consentRequired:
      "Ce capteur efface son historique si la connexion est coupée. Téléchargez-le depuis ses détails.",
    transferIncomplete:
      "Trop de relevés se sont perdus en route. Rapprochez-vous et réessayez.",
    tooManyRecords:
      "Le capteur propose plus de relevés qu’il ne peut en contenir. Dewline s’arrête à 2 000 000 par téléchargement. Essayez l’application du fabricant.",
    interrupted:
      "Dewline a été fermé pendant le téléchargement. Relancez-le pour obtenir le reste.",
    cancelled: "Annulé.",
    taskBusy:
      "Dewline est en train de restaurer, d’importer ou de supprimer des données. Réessayez ensuite.",
    storageFull:
      "Le stockage du téléphone est plein. Libérez de l’espace et réessayez.",
    databaseDamaged:
      "Les données de ce téléphone sont endommagées. Récupérez-les quand Dewline le propose, ou relancez l’application.",
    databaseTooNew:
      "Ces données viennent d’une version plus récente de Dewline. Mettez l’application à jour. Rien n’a été modifié.",
    emptyRange:
      "Cette période ne contient aucun relevé. Choisissez-en une autre.",
    invalidEntry:
      "Impossible de l’inscrire au journal. Vérifiez les dates, les valeurs et le motif.",
    mixedSites:
      "Un fichier couvre un seul site. Sélectionnez des emplacements d’un même site.",
    checkOutdated: "La tournée a changé. Revoyez ses mesures avant de signer.",
    noteOutdated:
      "Les excursions ont changé. Annulez et examinez-les avant d’ajouter la note.",
    reportTooLarge:
      "Un rapport couvre au plus 15 000 jours de relevés, soit 40 emplacements pendant un an. Choisissez une période plus courte ou moins d’emplacements.",
    backupForeign:
      "Ce fichier n’est pas une sauvegarde Dewline. Choisissez un fichier .dewline.",
    backupTooNew:
      "Cette sauvegarde vient d’une version plus récente de Dewline. Mettez d’abord l’application à jour.",
    backupTooLarge:
      "Ce fichier dépasse la limite de 2 Go. Choisissez une autre sauvegarde.",
    backupTruncated:
      "Cette sauvegarde est tronquée. Copiez à nouveau le fichier.",
    backupDamaged:
      "Cette sauvegarde est endommagée ou a été modifiée. Rien n’a été restauré. Choisissez une autre sauvegarde.",
    unexpected:
      "Une erreur est survenue. Réessayez, ou partagez le diagnostic dans les Réglages.",
  },
};

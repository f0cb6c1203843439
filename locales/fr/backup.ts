export const backup = {
  backup: {
    title: "Sauvegarde",
    hint: "Un fichier avec vos capteurs, historiques, seuils et notes. Il ne contient jamais de mot de passe. Gardez-le ailleurs que sur ce téléphone.",
    last: "Dernière sauvegarde",
    create: "Sauvegarder",
    creating: "Sauvegarde en cours",
    savedTitle: "Sauvegarde enregistrée ?",
    savedMessage:
      "Dewline ne peut pas savoir si le fichier a été enregistré. Il ne compte comme dernière sauvegarde que s’il se trouve ailleurs que sur ce téléphone.",
    saved: "Enregistrée",
    notSaved: "Non enregistrée",
    restore: "Restaurer",
    restoring: "Restauration en cours",
    confirmTitle: "Restaurer cette sauvegarde ?",
    confirmMessage:
      "Créée le {{time}}. Elle contient {{sensors}}, {{records}} et {{entries}}. Elle sera fusionnée avec les données de ce téléphone, sans aucune perte.",
    clock: {
      question: "Sommes-nous le {{time}} ?",
      cause:
        "Le journal de ce téléphone va déjà jusqu’au {{time}}. Votre réponse décide lequel de deux changements compte comme le plus récent.",
      yes: "Oui",
      no: "Non",
    },
    entries_one: "{{count, grouped}} entrée du journal",
    entries_other: "{{count, grouped}} entrées du journal",
    restored: "Restauration terminée",
    stopped: "Restauration arrêtée",
    nothingRestored:
      "Aucune donnée de la sauvegarde n’a été ajoutée à ce téléphone.",
    restoreAgain: "Restaurez la sauvegarde du {{time}} pour ajouter le reste.",
    skipRest: "Ignorer le reste",
    skipTitle: "Ignorer le reste\u00a0?",
    skipMessage:
      "Les relevés, seuils et notes manquants resteront absents. Les graphiques, les tournées et les rapports ne le signaleront plus.",
    skipConfirm: "Ignorer",
    partlyRestored:
      "Capteurs entièrement restaurés : {{restored}} sur {{total}}. Des seuils et des notes peuvent manquer. Restaurez de nouveau le même fichier pour ajouter le reste.",
  },
};

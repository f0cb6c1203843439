export const backup = {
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
};

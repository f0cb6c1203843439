export const saved = {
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
};

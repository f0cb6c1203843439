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
};

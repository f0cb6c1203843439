export const saved = {
  saved: {
    title: "Données enregistrées",
    emptyTitle: "Aucun historique enregistré",
    emptyMessage:
      "Un historique téléchargé reste ici jusqu’à ce que vous le supprimiez.",
    findSensors: "Chercher des capteurs",
    searchHint: "Nom ou ID",
    noMatchTitle: "Aucun historique ne correspond",
    noMatchMessage: "Essayez une partie du nom ou de l’ID.",
    showAll: "Tout afficher",
    select: "En sélectionner plusieurs",
    exportSelected: "Exporter ({{total, grouped}})",
    delete: "Supprimer",
    deleteLabel: "Supprimer l’historique de {{name}}",
    deleteTitle: "Supprimer cet historique ?",
    deleteMessage:
      "{{name}} : {{records}} et toutes les notes seront supprimés de ce téléphone. Cette action est irréversible.",
    deleteRecordsMessage:
      "Cette action supprime {{records}} de {{name}} de ce téléphone et est irréversible. Les notes restent dans le journal.",
    deleteChoice:
      "{{name}} a des relevés de plusieurs capteurs ou fichiers. Chaque élément coché est supprimé en entier de ce téléphone. Cette action est irréversible. Les notes restent dans le journal.",
    deletePlaceTitle: "Supprimer cet empla\u00adcement\u00a0?",
    deletePlaceMessage:
      "{{name}} sera supprimé de ce téléphone, avec ses seuils, notes et contrôles. Cette action est irréversible.",
    deleteOtherPlaces: "Cela supprime aussi des relevés de : {{places}}",
    deleted: "Historique supprimé",
  },
};

export const models = {
  model: {
    readingEncrypted:
      "{{model}} chiffre les mesures qu’il diffuse. Dewline ne peut donc pas les afficher.",
    logNotPublic:
      "Dewline ne peut rien télécharger depuis ce modèle ({{model}}). Il garde peut-être un historique, mais la façon de le lire n’est pas publique. Un CSV de l’application du fabricant peut être importé dans Données enregistrées.",
    logEncrypted:
      "Ce capteur ({{model}}) garde un historique, mais son micrologiciel le chiffre. Seule l’application du fabricant peut le télécharger. Exportez-y un CSV, puis importez-le dans Données enregistrées.",
    serviceMissing:
      "Ce capteur ({{model}}) ne propose aucun historique que Dewline puisse lire. L’application du fabricant en affiche peut-être un.",
  },
};

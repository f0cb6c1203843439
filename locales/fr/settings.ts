export const settings = {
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
    about: "À propos",
    version: "Version",
    shareDiagnostics: "Partager le diagnostic",
    diagnosticsHint:
      "Erreurs et activité Bluetooth récentes, avec les ID des capteurs et sans mots de passe",
    privacy: "Confidentialité",
    privacyPromise:
      "Dewline n’a pas de compte, ne collecte rien et n’utilise pas le réseau. Vos données ne quittent ce téléphone que si vous partagez un fichier.",
  },
};

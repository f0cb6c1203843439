export const settings = {
  settings: {
    title: "Einstellungen",
    display: "Anzeige",
    displayUnit: "Anzeigeeinheit",
    theme: "Darstellung",
    themes: { system: "Automatisch", light: "Hell", dark: "Dunkel" },
    language: "Sprache",
    systemLanguage: "Wie das Telefon",
    passwords: "Passwörter",
    rememberedCount_one:
      "{{count, grouped}} Passwort ist auf diesem Telefon gespeichert.",
    rememberedCount_other:
      "{{count, grouped}} Passwörter sind auf diesem Telefon gespeichert.",
    forgetAll: "Alle Passwörter entfernen",
    forgetTitle: "Alle Passwörter entfernen?",
    forgetMessage: "Sie müssen danach jedes erneut eingeben.",
    forgetConfirm: "Entfernen",
    forgotten: "Passwörter entfernt",
    about: "Info",
    version: "Version",
    shareDiagnostics: "Diagnose teilen",
    diagnosticsHint:
      "Letzte Fehler und Bluetooth-Vorgänge, mit Sensor-IDs und ohne Passwörter",
    privacy: "Datenschutz",
    privacyPromise:
      "Dewline hat kein Konto, sammelt nichts und greift nicht auf das Netz zu. Ihre Daten verlassen dieses Telefon nur, wenn Sie eine Datei teilen.",
  },
};

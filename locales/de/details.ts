export const details = {
  connection: {
    password: "Passwort",
    showPassword: "Zeichen anzeigen",
    hidePassword: "Zeichen verbergen",
    remember: "Auf diesem Telefon merken",
    remembered: "Auf diesem Telefon gespeichert",
    forget: "Passwort entfernen",
    connect: "Verbinden",
    connecting: "Wird verbunden…",
    authenticating: "Passwort wird geprüft…",
    connected: "Verbunden",
    disconnect: "Trennen",
    lockout: "Zu viele Versuche. Nächster Versuch in {{seconds}} s.",
    openHint: "Mit diesem Sensor kann sich jedes Telefon verbinden.",
    pairingHint:
      "Hat der Sensor eine PIN, fragt Ihr Telefon danach. Sie haben 60 Sekunden für die Eingabe.",
  },
  details: {
    title: "Gerätedetails",
    goneTitle: "Dieser Sensor ist außer Reichweite",
    goneMessage:
      "Gehen Sie näher heran. Er erscheint hier, sobald er empfangen wird.",
    firmware: "Firmware {{version}}",
    setup: "Einrichtung",
    name: "Name",
    nameSaved: "Name gespeichert",
    unitSaved: "Einheit gespeichert",
    bytesLeft_one: "Noch {{count, grouped}} Byte",
    bytesLeft_other: "Noch {{count, grouped}} Bytes",
    nameOnPhone:
      "Bleibt auf diesem Telefon, da der Sensor keinen Namen speichern kann.",
    alarms: "Alarme",
    radio: "Funk",
    broadcastTitle: "Aktuelle Messwerte",
    broadcastOnly:
      "Dieser Sensor sendet nur. Er hat keinen Verlauf, den Dewline herunterladen kann.",
    keepReadings: "Messwerte speichern",
    keepReadingsHint:
      "Speichert höchstens einen Messwert pro Minute, solange Dewline geöffnet ist und sucht.",
  },
  changePassword: {
    title: "Passwort ändern",
    message:
      "Notieren Sie das neue Passwort. Sonst kann sich niemand mehr mit diesem Sensor verbinden.",
    newPassword: "Neues Passwort",
    repeat: "Noch einmal eingeben",
    mismatch: "Die beiden Eingaben stimmen nicht überein.",
    confirm: "Ändern",
    done: "Passwort geändert",
  },
  radio: {
    title: "Funkeinstellungen",
    interval: "Intervall",
    intervalHint: "Mit kürzerem Intervall wird der Sensor schneller gefunden.",
    power: "Sendeleistung",
    powerHint: "Mehr Leistung reicht weiter.",
    milliseconds: "{{value}} ms",
    decibels: "{{value}} dBm",
    impact: "Batterie\u00adverbrauch",
    impactLevel: { low: "Niedrig", medium: "Mittel", high: "Hoch" },
    saved: "Funkeinstellungen gespeichert",
  },
};

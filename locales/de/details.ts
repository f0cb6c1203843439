export const details = {
  connection: {
    password: "Passwort",
    showPassword: "Zeichen anzeigen",
    hidePassword: "Zeichen verbergen",
    remember: "Auf diesem Telefon merken",
    keptUntilClosed: "Bleibt erhalten, bis Dewline geschlossen wird",
    unconfirmedPassword:
      "Ob der Sensor das alte oder das neue Passwort hat, ist noch unklar. Dewline behält beide. Verbinden Sie sich, um es zu klären.",
    forget: "Passwort entfernen",
    connect: "Verbinden",
    connecting: "Wird verbunden…",
    reconnecting: "Wird neu verbunden…",
    authenticating: "Passwort wird geprüft…",
    connected: "Verbunden",
    disconnect: "Trennen",
    lockout: "Zu viele Versuche. Nächster Versuch in {{seconds}} s.",
    notAccepting:
      "Der Sensor nimmt gerade keine Verbindung an. Ist ein anderes Telefon verbunden, trennen Sie es zuerst.",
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
    nameOnPhoneForNow:
      "Bleibt auf diesem Telefon, bis Sie den Sensor verbinden und umbenennen.",
    unitDiffers:
      "Der Sensor ist auf °{{sensorUnit}} eingestellt, Dewline zeigt °{{displayUnit}}. Tippen Sie auf eine Einheit, um beide einzustellen.",
    alarms: "Alarme",
    radio: "Funk",
    broadcastTitle: "Aktuelle Messwerte",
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
    unconfirmed:
      "Der Sensor hat das neue Passwort nicht bestätigt. Behalten Sie beide bis zur nächsten Verbindung.",
    done: "Passwort geändert",
  },
  write: {
    waiting: "Noch nicht gespeichert. Sensor belegt.",
    cancel: "Nicht senden",
    notSaved: {
      name: "Speichern des Namens fehlgeschlagen.",
      unit: "Speichern der Einheit fehlgeschlagen.",
      alarms: "Speichern der Alarme fehlgeschlagen.",
      radio: "Speichern der Funkeinstellungen fehlgeschlagen.",
    },
  },
  forgetSensor: {
    action: "Diesen Sensor entfernen",
    title: "Diesen Sensor entfernen?",
    message:
      "Alles, was dieses Telefon über {{name}} speichert, wird gelöscht: Datensätze, Notizen, Kontrollen, Grenzwerte, Name und Passwort. Der Sensor selbst bleibt unverändert. Das lässt sich nicht rückgängig machen.",
    interlinkedMessage:
      "Datensätze und Passwort von {{name}} werden gelöscht, in jeder Messstelle, in der er war. Name, Messstellen und Logbuch\u00adeinträge bleiben, weil andere Verläufe davon abhängen. Das lässt sich nicht rückgängig machen.",
    also: "Auch den Sensor samt Grenzwerten, Kontrollen und Passwort entfernen",
    confirm: "Entfernen",
    deleting: "Wird gelöscht…",
    done: "Sensor entfernt",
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

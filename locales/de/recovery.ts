export const recovery = {
  recovery: {
    title: "Datenrettung",
    progress: "Fortschritt",
    upgrading: {
      title: "Ihre Daten werden aktualisiert",
      message: "Das geschieht nur einmal. Lassen Sie Dewline geöffnet.",
    },
    salvaging: {
      title: "Ihre Daten werden gerettet",
      message:
        "Die Daten auf diesem Telefon sind beschädigt. Dewline kopiert alles Lesbare in eine neue Datei.",
    },
    damagedTitle: "Ihre Daten sind beschädigt",
    damagedMessage:
      "Dewline kann alles Lesbare in eine neue Datei kopieren. Ein Download oder Rundgang wird dabei beendet, offene Formulare werden geschlossen.",
    start: "Daten retten",
    all: {
      title: "Kein Verlust gefunden",
      message:
        "Die beschädigte Datei war vollständig lesbar: {{records}}. Erstellen Sie jetzt eine Sicherung.",
    },
    part: {
      title: "Einige Daten waren nicht lesbar",
      message:
        "Dewline hat {{records}} gerettet. Stellen Sie eine Sicherung wieder her, um Fehlendes zu ergänzen.",
    },
    nothing: {
      title: "Nichts war lesbar",
      message:
        "Dewline ist leer gestartet. Stellen Sie eine Sicherung wieder her und lesen Sie dann Ihre Sensoren neu aus.",
    },
    lost_one: "{{name}}: {{count, grouped}} Datensatz fehlt",
    lost_other: "{{name}}: {{count, grouped}} Datensätze fehlen",
    fileKept:
      "Die beschädigte Datei bleibt auf diesem Telefon, bis Sie sie in den Einstellungen löschen.",
    unread: {
      records:
        "Es können Datensätze fehlen. Lesen Sie die Sensoren neu aus, um die noch vorhandenen zu holen.",
      sensors:
        "Angaben zu einigen Sensoren fehlen. Prüfen Sie ihre Namen in den gespeicherten Daten.",
      logbook:
        "Einige Grenzwerte, Notizen oder Messstellen fehlen, Ergebnisse können sich daher geändert haben. Prüfen Sie sie, bevor Sie einen Bericht teilen.",
      settings: "Einstellungen oder der letzte Rundgang fehlen.",
    },
  },
  review: {
    notice:
      "Beim Schaden an der Datenbank können Logbuch\u00adeinträge verloren gegangen sein. Die Zeit davor gilt daher als unvoll\u00adständig.\nStellen Sie die neueste Sicherung dieses Telefons wieder her. Tragen Sie fehlende Grenzwerte und Sensor\u00adwechsel nach, und bestätigen Sie dann das Logbuch.",
    action: "Logbuch bestätigen",
    title: "Ist dieses Logbuch voll\u00adständig?",
    message:
      "Bestätigen Sie nur, wenn Grenzwerte, Sensor\u00adwechsel und Zeiten außer Betrieb zu Ihren Unterlagen passen. Berichte nennen die Daten\u00adrettung weiterhin.",
    confirm: "Bestätigen",
    entry: "Logbuch als voll\u00adständig bestätigt",
    recoveredOn: "Nach der Daten\u00adrettung vom {{date}}",
  },
  damagedFile: {
    title: "Beschädigte Datei",
    hint: "Dewline hat die beschädigte Datei bei der Datenrettung behalten. Sie kann Datensätze und Notizen enthalten, die Sie seither gelöscht haben.",
    keepsCopy:
      "Die beschädigte Datei, die nach einer Datenrettung behalten wurde, kann noch eine Kopie enthalten. Sie können diese Datei in den Einstellungen löschen.",
    delete: "Beschädigte Datei löschen",
    confirmTitle: "Beschädigte Datei löschen?",
    confirmMessage:
      "Ihre geretteten Daten bleiben. Was nicht gerettet werden konnte, ist endgültig verloren, sofern es in keiner Sicherung steht.",
    deleted: "Beschädigte Datei gelöscht",
  },
};

export const list = {
  list: {
    search: "Suchen",
    searchHint: "Name, ID oder Marke",
    clearSearch: "Leeren",
    refresh: "Aktualisieren",
    scanning: "Suche läuft…",
    found_one: "{{count, grouped}} Sensor gefunden",
    found_other: "{{count, grouped}} Sensoren gefunden",
    stopped: "Suche angehalten",
    bluetoothOff: "Bluetooth ist aus",
    permissionNeeded: "Berechtigung erforderlich",
    openSettings: "Einstellungen öffnen",
    blockedTitle: "Suche nicht möglich",
    emptyTitle: "Keine Sensoren in der Nähe",
    emptyMessage: "Gehen Sie näher heran und prüfen Sie die Batterien.",
    scanAgain: "Erneut suchen",
    noMatchTitle: "Kein passender Sensor",
    noMatchMessage:
      "Versuchen Sie einen Teil des Namens, der ID oder der Marke.",
    showAll: "Alle Sensoren anzeigen",
    openSaved: "Gespeicherte Daten öffnen",
    notice: {
      bluetoothPermissionNeeded:
        "Erlauben Sie Dewline in den Einstellungen des Telefons den Zugriff auf Bluetooth.",
      permissionNeeded:
        "Erlauben Sie Dewline den Zugriff auf Bluetooth. Android verlangt außerdem „Geräte in der Nähe“ und den genauen Standort. Dewline liest Ihre Position nie aus.",
      bluetoothOff:
        "Schalten Sie Bluetooth ein. Die Suche startet dann von selbst.",
      locationOff:
        "Die Standort\u00adfunktion ist aus. Android empfängt Bluetooth-Sensoren nur, wenn sie an ist. Schalten Sie sie ein und aktualisieren Sie.",
      bluetoothUnsupported:
        "Dieses Gerät unterstützt kein Bluetooth Low Energy.",
      scanFailed:
        "Das Telefon hat die Suche abgelehnt. Warten Sie eine halbe Minute und aktualisieren Sie.",
      deferred:
        "Die Suche pausiert, weil sie in 30 Sekunden fünfmal gestartet wurde. Sie geht binnen einer halben Minute von selbst weiter.",
    },
  },
  sensor: {
    justNow: "Gerade eben",
    batteryLevel: "Batterie {{percent}} %",
    batteryEstimate: "Batterie etwa {{percent}} %, geschätzt",
    batteryUnknown: "Batterie unbekannt",
    alarmActive: "Alarm aktiv",
    lowBattery: "Batterie schwach",
    weakSignal: "Schwaches Signal",
    status: {
      temperatureHigh: "Zu warm",
      temperatureLow: "Zu kalt",
      humidityHigh: "Zu feucht",
      humidityLow: "Zu trocken",
      alarm: "Alarm",
      encrypted: "Verschlüsselt",
      noReading: "Kein Messwert",
      lowBattery: "Batterie schwach",
      inRange: "Jetzt im Bereich",
      noLimits: "Keine Grenzwerte",
      limitsUnknown: "Grenzwerte unbekannt",
      outdated: "Alter Wert",
    },
  },
};

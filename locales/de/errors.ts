export const errors = {
  error: {
    bluetoothOff:
      "Bluetooth wurde ausgeschaltet. Schalten Sie es ein und versuchen Sie es erneut.",
    bluetoothUnsupported: "Dieses Gerät unterstützt kein Bluetooth Low Energy.",
    permissionDenied:
      "Dewline darf Bluetooth nicht verwenden. Erlauben Sie es in den Einstellungen des Telefons.",
    locationOff:
      "Die Standort\u00adfunktion ist aus. Schalten Sie sie ein und versuchen Sie es erneut.",
    connectTimeout:
      "Der Sensor ist nicht erreichbar. Gehen Sie näher heran und versuchen Sie es erneut.",
    connectFailed:
      "Die Verbindung ist fehlgeschlagen. Vielleicht nutzt ein anderes Telefon den Sensor. Versuchen Sie es gleich erneut.",
    connectionBusy:
      "Ein Download oder Rundgang läuft. Warten Sie oder halten Sie ihn an.",
    disconnected:
      "Die Verbindung zum Sensor ist abgebrochen. Gehen Sie näher heran und versuchen Sie es erneut.",
    notConnected: "Der Sensor ist nicht verbunden. Verbinden Sie sich zuerst.",
    serviceMissing:
      "Der Sensor hat seinen Verlauf nicht angeboten. Versuchen Sie die App des Herstellers.",
    logEncrypted:
      "Die Firmware dieses Sensors verschlüsselt seinen Verlauf. Nur die App des Herstellers kann ihn herunterladen.",
    characteristicMissing:
      "Der Firmware dieses Sensors fehlt eine Funktion, die Dewline braucht. Versuchen Sie die App des Herstellers.",
    pairingFailed:
      "Die Kopplung ist fehlgeschlagen. Prüfen Sie die PIN und versuchen Sie es erneut.",
    passwordRequired: "Geben Sie das Passwort des Sensors ein.",
    wrongPassword: "Falsches Passwort",
    passwordUnchanged:
      "Der Sensor hat das neue Passwort nicht übernommen. Versuchen Sie es erneut.",
    authTimeout: "Keine Antwort vom Sensor",
    lockedOut: "Zu viele Versuche. Warten Sie 30 Sekunden.",
    responseTimeout:
      "Der Sensor antwortet nicht mehr. Gehen Sie näher heran und versuchen Sie es erneut.",
    requestRefused:
      "Der Sensor hat die Anfrage abgelehnt. Verbinden Sie sich neu und versuchen Sie es erneut.",
    invalidResponse:
      "Die Antwort des Sensors war nicht lesbar. Gehen Sie näher heran und versuchen Sie es erneut.",
    writeLost:
      "Die Änderung wurde nicht an den Sensor gesendet. Speichern Sie sie bei bestehender Verbindung erneut.",
    readBackMismatch:
      "Der Sensor hat die Änderung nicht übernommen. Speichern Sie erneut. Er enthält: {{actual}}",
    alarmSlotsFull:
      "Dieser Sensor hat keinen Platz für so viele Alarme. Schalten Sie einen aus.",
    limitsUnsupported:
      "Dieser Sensor kann diese Grenzwerte nicht speichern. Runden Sie sie oder legen Sie sie unter „Messstelle und Logbuch“ fest.",
    intervalUnsupported:
      "Mit dieser Firmware würde das Intervall den Aufzeichnungstakt ändern. Wählen Sie ein längeres.",
    consentRequired:
      "Dieser Sensor löscht seine Aufzeichnung, wenn die Verbindung abbricht. Lesen Sie ihn über seine Details aus.",
    transferIncomplete:
      "Zu viele Datensätze gingen unterwegs verloren. Gehen Sie näher heran und versuchen Sie es erneut.",
    tooManyRecords:
      "Der Sensor bietet mehr Datensätze an, als er fassen kann. Dewline stoppt bei 2.000.000 pro Download. Versuchen Sie es mit der App des Herstellers.",
    interrupted:
      "Dewline wurde während des Downloads geschlossen. Ein neuer Download holt den Rest.",
    cancelled: "Abgebrochen.",
    taskBusy:
      "Dewline stellt noch Daten wieder her, importiert oder löscht sie. Versuchen Sie es danach erneut.",
    storageFull:
      "Der Speicher des Telefons ist voll. Schaffen Sie Platz und versuchen Sie es erneut.",
    databaseDamaged:
      "Die Daten auf diesem Telefon sind beschädigt. Retten Sie sie, sobald Dewline es anbietet, oder starten Sie die App neu.",
    databaseTooNew:
      "Diese Daten stammen von einer neueren Dewline-Version. Aktualisieren Sie die App. Es wurde nichts verändert.",
    emptyRange:
      "In diesem Zeitraum gibt es keine Datensätze. Wählen Sie einen anderen.",
    invalidEntry:
      "Das kann nicht ins Logbuch eingetragen werden. Prüfen Sie Datum, Werte und Grund.",
    mixedSites:
      "Eine Datei umfasst einen Standort. Wählen Sie Messstellen eines Standorts.",
    checkOutdated:
      "Der Rundgang hat sich geändert. Prüfen Sie die Werte erneut, bevor Sie abzeichnen.",
    noteOutdated:
      "Die Abweichungen haben sich geändert. Brechen Sie ab und prüfen Sie diese, bevor Sie die Notiz hinzufügen.",
    reportTooLarge:
      "Ein Bericht umfasst höchstens 15.000 Tage an Datensätzen, etwa 40 Messstellen für ein Jahr. Wählen Sie einen kürzeren Zeitraum oder weniger Messstellen.",
    backupForeign:
      "Diese Datei ist keine Dewline-Sicherung. Wählen Sie eine Datei mit der Endung .dewline.",
    backupTooNew:
      "Diese Sicherung stammt von einer neueren Dewline-Version. Aktualisieren Sie zuerst die App.",
    backupTooLarge:
      "Diese Datei überschreitet die Grenze von 2 GB. Wählen Sie eine andere Sicherung.",
    backupTruncated:
      "Diese Sicherung ist unvollständig. Kopieren Sie die Datei erneut.",
    backupDamaged:
      "Diese Sicherung ist beschädigt oder wurde bearbeitet. Es wurde nichts wiederhergestellt. Wählen Sie eine andere Sicherung.",
    unexpected:
      "Ein Fehler ist aufgetreten. Versuchen Sie es erneut oder teilen Sie in den Einstellungen die Diagnose.",
  },
};

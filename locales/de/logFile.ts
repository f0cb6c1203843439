export const logFile = {
  logFile: {
    refusalAtLine: "Zeile {{line}}: {{cause}}",
    refusal: {
      fileTooLarge:
        "Diese Datei ist größer als die Grenze von 500 MB. Exportieren Sie einen kürzeren Zeitraum.",
      lineTooLong:
        "Diese Zeile ist länger als die Grenze von 64 kB. Exportieren Sie die Daten als CSV, mit einem Messwert je Zeile.",
      workbook:
        "Dies ist eine Arbeitsmappe oder ein Archiv, keine Textdatei. Exportieren oder speichern Sie die Daten als CSV.",
      pdf: "Dies ist ein PDF. Exportieren Sie die Daten im Programm des Loggers als CSV.",
      notText:
        "Diese Datei ist kein Text in einer Kodierung, die Dewline liest. Exportieren oder speichern Sie sie als CSV (UTF-8).",
      noReadings:
        "Es wurden keine Zeilen mit Datum, Uhrzeit und Temperatur gefunden. Exportieren Sie die Messwerte als CSV, mit Kommas, Semikolons oder Tabulatoren zwischen den Spalten.",
      noHeader:
        "Die Spalten haben keine Namen. Fügen Sie darüber eine Kopfzeile ein, etwa Zeit und Temperatur (°C).",
      noTemperature:
        "Diese Zeile gilt als Kopfzeile, nennt aber keine gemessene Temperatur. Taupunkte, Grenzwerte, Minima und Maxima zählen nicht. Setzen Sie eine Kopfzeile mit der Spalte Temperatur direkt über die Messwerte.",
      unreadableTime:
        "Datum und Uhrzeit sind nicht lesbar. Exportieren oder speichern Sie sie wie 2026-10-25 14:30:00.",
      unreadableValue:
        "Die Temperaturen sind keine einfachen Zahlen. Exportieren oder speichern Sie sie wie 21,5.",
      impossibleValue:
        "Keine der Temperaturen ist möglich. Prüfen Sie den Fühler, die Einheit und ob die Kopfzeile zu diesen Zeilen gehört.",
      clockUnset:
        "Die Messwerte liegen vor 2001; die Uhr des Loggers war also nicht gestellt. Korrigieren Sie die Datumsangaben in der Datei.",
      futureTime:
        "Die Messwerte liegen in der Zukunft. Prüfen Sie die Datums\u00adreihenfolge und die Uhren von Logger und Telefon.",
      dateOrderMismatch:
        "Dieses Datum passt nicht zur Reihenfolge von Tag, Monat und Jahr, die für die Datei gilt. Wählen Sie eine andere oder schreiben Sie alle Datumsangaben gleich.",
      missingDayPeriod:
        "Die Uhrzeiten stehen im 12-Stunden-Format ohne AM und PM. Exportieren Sie sie im 24-Stunden-Format.",
      extraCells:
        "Zeilen haben mehr Zellen als die Kopfzeile. Geben Sie jeder Spalte einen Namen. Ist das Komma zugleich Trenn- und Dezimalzeichen, exportieren Sie mit Semikolons oder Dezimalpunkten.",
      conflict:
        "Viele Zeilen haben dieselbe Zeit, aber verschiedene Temperaturen. Exportieren Sie jeden Sensor einzeln und mit Sekunden.",
      overlap:
        "Viele Zeilen stehen nicht in zeitlicher Reihenfolge. Sortieren Sie die Datei nach der Zeit oder exportieren Sie jeden Sensor einzeln.",
      secondTable:
        "Hier beginnt eine zweite Tabelle. Speichern Sie jede Tabelle als eigene Datei.",
      setAside:
        "Diese Datensätze wurden zurückgestellt, weil ihre Zeiten nicht verlässlich sind. Um sie zu übertragen, stellen Sie stattdessen eine Sicherung wieder her.",
      tooManyChannels:
        "Eine Datei darf höchstens 200 Sensoren und 500 Spalten enthalten. Exportieren Sie weniger auf einmal.",
    },
    skipped: {
      notData: "Text oder Zusammenfassung",
      noReading: "Keine Temperatur",
      unreadableValue: "Temperatur nicht lesbar",
      impossibleValue: "Unmögliche Temperatur oder Fehlercode",
      unreadableTime: "Datum oder Uhrzeit nicht lesbar",
      clockUnset: "Uhr des Loggers war nicht gestellt",
      futureTime: "Datum in der Zukunft",
      missingHour: "In der Stunde, die bei der Zeitumstellung entfällt",
      duplicate: "Wiederholt eine andere Zeile",
      conflict: "Gleiche Zeit wie eine andere Zeile, andere Temperatur",
      overlap: "In einem Zeitraum, den frühere Zeilen abdecken",
      extraCells: "Mehr Zellen als die Kopfzeile",
      truncated: "Letzte Zeile scheint abgeschnitten",
    },
  },
};

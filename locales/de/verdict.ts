export const verdict = {
  verdict: {
    inRange: "Im Bereich",
    outOfRange: "Außerhalb",
    incomplete: "Unvollständig",
    none: "Ohne Bewertung",
    cause: {
      notInUse: "Die Messstelle war außer Betrieb.",
      noLimits: "Für die gemessenen Größen galt kein Grenzwert.",
      onlySpotReadings:
        "Es gibt nur Einzelwerte, und die Zeit dazwischen ist unbekannt.",
    },
    reason: {
      gap: "Lücke in der Aufzeichnung.",
      noSensor: "Kein Sensor an der Messstelle.",
      deleted: "Die Datensätze wurden vom Telefon gelöscht.",
      beforeLog: "Vor Beginn der gespeicherten Aufzeichnung.",
      notDownloaded: "Nicht heruntergeladen.",
      onlySpotReadings: "Nur Einzelwerte.",
      dividedRange:
        "Ein Grenzwert wurde rund um einen Sensorwechsel, eine Grenzwertänderung oder eine Wiederinbetriebnahme verletzt. Ob davor oder danach, ist nicht aufgezeichnet.",
      missingValues: {
        temperature: "Temperaturwerte fehlen.",
        humidity: "Feuchtewerte fehlen.",
      },
      noLimit: {
        temperature: "Kein Temperaturgrenzwert in Kraft.",
        humidity: "Kein Feuchtegrenzwert in Kraft.",
      },
      uncertainTime: "Unsichere Zeiten.",
      setAside: "Zurückgestellte Datensätze können in diese Zeit gehören.",
      unverifiedFile:
        "Aus einer Dewline-CSV importiert, die unvoll\u00adständig sein oder unsichere Zeiten oder Einzelwerte enthalten kann.",
      futureChange:
        "Eine Änderung an dieser Messstelle ist in die Zukunft datiert und gilt noch nicht. Prüfen Sie das Datum des Telefons. Stimmt es, ziehen Sie den Eintrag im Logbuch zurück und erfassen Sie ihn mit dem richtigen Datum neu.",
      logbookLost:
        "Beim Schaden an der Datenbank können Logbuch\u00adeinträge verloren gegangen sein. Öffnen Sie „Messstelle und Logbuch“, um sie zu prüfen und zu bestätigen.",
    },
    unmeasured: "{{quantity}}: nicht gemessen, daher nicht bewertet.",
    unlimited: "{{quantity}}: kein Grenzwert, daher nicht bewertet.",
    spotExceedance: "{{limit}}: Einzelwert von {{value}} am {{time}}.",
    shortRuns_one:
      "{{count, grouped}} kurze Grenzwertverletzung innerhalb der Verzögerung: {{duration}}.",
    shortRuns_other:
      "{{count, grouped}} kurze Grenzwertverletzungen, jede innerhalb der Verzögerung: zusammen {{duration}}.",
  },
};

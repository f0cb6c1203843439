export const report = {
  report: {
    title: "Temperatur- und Feuchtebericht",
    temperatureTitle: "Temperaturbericht",
    created: "Erstellt am {{time}} · Zeitzone {{zone}}",
    page: "Seite {{page}} von {{total}}",
    places: "{{total, grouped}} Messstellen",
    overview: "Übersicht",
    records: "Datensätze",
    verdict: "Ergebnis",
    timeAbove: "Zeit darüber",
    timeBelow: "Zeit darunter",
    limit: "Grenzwert",
    start: "Beginn",
    end: "Ende",
    length: "Dauer",
    peak: "Spitze",
    count: "Anzahl",
    excursions: "Abweichungen",
    excursionsShort: "Abw.",
    unnoted: "Ohne Notiz",
    reason: "Grund",
    notes: "Notizen",
    sameNote: "Siehe Notiz [{{number}}]",
    judgedFrom:
      "Bewertet ab dem ersten Datensatz, {{duration}} nach Beginn des Zeitraums.",
    judged: "Bewertet: {{quantities}}",
    limits: "Grenzwerte: {{limits}}",
    limitsFrom: "Grenzwerte ab {{time}}: {{limits}}",
    hourlyRanges:
      "Die Aufzeichnung enthält Minimum und Maximum jedes Intervalls. Beide werden verwendet; ein Mittelwert ergibt sich daraus nicht.",
    notInUse:
      "{{duration}} außer Betrieb; diese Zeit zählt weder für die Kennzahlen noch für das Ergebnis.",
    caveat: {
      checkExceedance_one:
        "Bei {{count, grouped}} Kontrolle lag ein Messwert außerhalb der Grenzwerte. Siehe die Tabelle nach Tagen.",
      checkExceedance_other:
        "Bei {{count, grouped}} Kontrollen lag ein Messwert außerhalb der Grenzwerte. Siehe die Tabelle nach Tagen.",
      outdated:
        "Nur bis {{time}} ausgelesen, mehr als einen Tag vor diesem Bericht.",
      unfinished:
        "Ein Download war nicht abgeschlossen; ein Teil der Aufzeichnung kann fehlen.",
      unfinishedRestore:
        "Eine Sicherung ist nicht vollständig eingelesen; Datensätze, Grenzwerte und Notizen können fehlen.",
      logbookLost:
        "Am {{date}} wurde eine beschädigte Datenbank gerettet. Frühere Grenzwerte, Sensorwechsel, Notizen und Kontrollen können fehlen.",
    },
    legend: {
      limits: "Gestrichelt: Grenzwerte",
      excursions: "Rot: Abweichungen",
      notInUse: "Grau: außer Betrieb",
    },
    comparison: {
      title: "Vergleich",
      caption:
        "Am wärmsten und am kältesten nach dem Mittelwert; fehlt einer, nach den Extremwerten.",
      warmest: "Am wärmsten",
      coldest: "Am kältesten",
    },
    spot: {
      title: "Einzelwerte",
      readings: "Messwerte",
      humidity: "Feuchte {{min}} bis {{max}}",
    },
    excursion: {
      longest: "Längste Abweichungen",
      summedByDay:
        "Es gibt mehr als {{limit, grouped}} Abweichungen. Sie sind daher nach Tagen summiert.",
      startsBefore: "Begann vor dem Zeitraum.",
      endsAfter: "Reicht über den Zeitraum hinaus.",
      summed: "{{total, grouped}} kurze Verletzungen zählen als eine.",
      grown: "Seit der Notiz länger geworden",
    },
    unknown: {
      title: "Unbekannte Zeit ({{total, grouped}})",
      total: "Unbekannte Zeit: {{duration}}.",
      listedBelow: "Daten und Gründe stehen unten.",
      truncated:
        "Die ersten {{limit, grouped}} Abschnitte sind aufgeführt. Ein Bericht über einen kürzeren Zeitraum zeigt die übrigen.",
    },
    source: {
      title: "Herkunft der Datensätze",
      name: "Sensor oder Datei",
      span: "An dieser Messstelle",
      interval: "Intervall",
      file: "Aus einer Datei importiert",
    },
    times: {
      title: "Zeiten der Datensätze",
      verified:
        "Bei den heruntergeladenen Datensätzen ist keine Zeit unsicher, und keine wurde korrigiert.",
      fromFile:
        "Importierte Datensätze entsprechen den Angaben ihrer Datei. Dewline kann sie nicht prüfen.",
    },
    logbook: {
      entered: "Eingetragen",
      entry: "Eintrag",
      details: "Einzelheiten",
      redactedSite: "nicht genannt",
      orphanedNote:
        "Die notierte Abweichung wird nicht mehr aufgeführt: Es gilt eine spätere Änderung, oder ihre Datensätze wurden gelöscht.",
    },
    day: {
      remarks: "Hinweise",
      checks: "Kontrolle und Hinweise",
      checkCaption:
        "Eine Kontrolle nennt Uhrzeit, Kürzel, Messwert sowie Minimum und Maximum seit der vorigen oder dem ersten Datensatz, in {{unit}}.",
      checkFigures: "{{reading}} ({{min}} bis {{max}})",
      noCheck: "Keine Kontrolle",
      coveringCheck: "Siehe {{day}}",
      excursion: "Abweichung",
      spotExceedance: "Einzelwert außerhalb der Grenzwerte",
      unknownTime: "Unbekannte Zeit",
    },
    rules: {
      title: "Angewandte Regeln",
      verdict:
        "Mit einer Abweichung oder einem Einzelwert jenseits eines Grenzwerts ist ein Zeitraum nicht bestanden. Er besteht nur, wenn für die gesamte Betriebszeit ein Grenzwert und Messwerte mit gesicherten Zeiten vorliegen. Zwei Stunden nach einem vollständigen Download werden toleriert.",
      excursion:
        "Eine Abweichung ist eine ununterbrochene Folge von Messwerten jenseits eines Grenzwerts, länger als dessen Verzögerung. Kürzere Folgen eines Tages zählen als eine, wenn sie das Sechsfache der Verzögerung übersteigen. Ein Messwert gleich dem Grenzwert hält ihn ein. Dauer und Spitze umfassen auch Teile außerhalb des Zeitraums.",
      gap: "Eine Lücke ist ein Abstand von über sechs Stunden oder über dem Vierfachen des dort üblichen langen Abstands. Sie beendet eine Abweichung.",
      mean: "Mittelwerte und Abdeckung gewichten jeden Messwert mit der Zeit bis zum nächsten. Das Intervall eines Sensors ist sein Durchschnitt. Die mittlere kinetische Temperatur (MKT) verwendet ΔH/R = 10000 K und entscheidet nie über das Ergebnis.",
      compliance:
        "Kalibrierungen sind Angaben des Anwenders und ändern keinen Messwert. Dewline beansprucht keine Konformität mit einer Norm.",
    },
    signature: {
      statement:
        "Ich habe alle Seiten dieses Berichts über {{subject}} für {{period}} geprüft, einschließlich Ergebnissen, Abweichungen und Logbuch.",
      name: "Geprüft von",
      signature: "Unterschrift",
      date: "Datum",
    },
  },
};

export const report = {
  report: {
    title: "Temperatur- und Feuchtebericht",
    site: "Standort",
    timeZone: "Zeitzone",
    created: "Erstellt",
    period: "Zeitraum",
    periodEnd: "Ende des Zeitraums",
    overview: "Übersicht",
    sensor: "Sensor",
    deviceId: "ID",
    family: "Familie",
    records: "Datensätze",
    verdict: "Ergebnis",
    excursions: "Abw.",
    chartLegend:
      "Gestrichelte Linien sind Grenzwerte, schattierte Bereiche Abweichungen.",
    timeAbove: "Zeit darüber",
    timeBelow: "Zeit darunter",
    limits: "Grenzwerte",
    limit: "Grenzwert",
    inForceFrom: "Gültig ab",
    origin: "Herkunft",
    noLimits: "Für diesen Zeitraum waren keine Grenzwerte festgelegt.",
    limitSource: {
      sensor: "Vom Sensor gelesen am {{time}}.",
      user: "In Dewline festgelegt am {{time}}.",
    },
    firstLimits:
      "Als erste bekannte Grenzwerte gelten sie auch für frühere Datensätze.",
    backdated: "Rückdatiert auf {{time}}. Grund: {{reason}}",
    superseded:
      "Durch Rückdatierung ersetzt: {{limits}}, zuvor gültig ab {{time}}.",
    start: "Beginn",
    end: "Ende",
    length: "Dauer",
    peak: "Spitze",
    count: "Anzahl",
    summedByDay:
      "Es gibt mehr als {{limit, grouped}} Abweichungen. Sie sind daher nach Tagen summiert.",
    gaps: "Lücken ({{total, grouped}})",
    gapsTruncated:
      "Die ersten {{limit, grouped}} Lücken sind aufgeführt. Ein Bericht über einen kürzeren Zeitraum zeigt die übrigen.",
    missingValues_one:
      "{{count, grouped}} Wert fehlt in den Datensätzen und zählt als unbekannte Zeit.",
    missingValues_other:
      "{{count, grouped}} Werte fehlen in den Datensätzen und zählen als unbekannte Zeit.",
    corrections: "Zeiten der Datensätze",
    noCorrections: "Keine Zeit ist unsicher, und keine wurde korrigiert.",
    rulesTitle: "Angewandte Regeln",
    rules: {
      excursion:
        "Eine Abweichung ist eine ununterbrochene Folge von Messwerten jenseits des jeweils gültigen Grenzwerts. Ein Messwert gleich dem Grenzwert hält ihn ein.",
      gap: "Eine Lücke ist ein Abstand über dem Vierfachen des 90. Perzentils der Messabstände oder über sechs Stunden. Sie ist unbekannte Zeit und beendet eine Abweichung.",
      mean: "Ein Messwert gilt bis zum nächsten; vor einer Lücke oder am Ende für den Median der Abstände. Mittelwerte und Abdeckung beruhen auf dieser Zeit.",
      meanKinetic:
        "Die mittlere kinetische Temperatur (MKT) verwendet ΔH/R = 10000 K. Sie entscheidet nie über das Ergebnis.",
      verdict:
        "Mit einer Abweichung ist ein Zeitraum nicht bestanden. Sonst besteht er nur ohne Lücke, fehlenden Wert oder nicht abgedeckten Rand. Einzelwerte und Zeiträume ohne Grenzwerte werden nicht bewertet.",
      compliance:
        "Dewline beansprucht keine Konformität mit einer Norm und weiß nicht, ob ein Sensor kalibriert ist.",
    },
    signature: {
      name: "Geprüft von",
      signature: "Unterschrift",
      date: "Datum",
    },
  },
};

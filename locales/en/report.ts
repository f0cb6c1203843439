export const report = {
  report: {
    title: "Temperature and humidity report",
    temperatureTitle: "Temperature report",
    created: "Created {{time}} · Time zone {{zone}}",
    page: "Page {{page}} of {{total}}",
    places: "{{total, grouped}} places",
    overview: "Overview",
    records: "Records",
    verdict: "Verdict",
    timeAbove: "Time above",
    timeBelow: "Time below",
    limit: "Limit",
    start: "Start",
    end: "End",
    length: "Length",
    peak: "Peak",
    count: "Count",
    excursions: "Excursions",
    excursionsShort: "Excursions",
    unnoted: "Without a note",
    reason: "Reason",
    notes: "Notes",
    sameNote: "See note [{{number}}]",
    judgedFrom:
      "Judged from its first record, {{duration}} after the period starts.",
    judged: "Judged: {{quantities}}",
    limits: "Limits: {{limits}}",
    limitsFrom: "Limits from {{time}}: {{limits}}",
    hourlyRanges:
      "The log holds each interval's lowest and highest value. Both are used, and they give no mean.",
    notInUse:
      "Not in use for {{duration}}, which is left out of the figures and the verdict.",
    caveat: {
      checkExceedance_one:
        "{{count, grouped}} check had a reading beyond a limit. See the table by day.",
      checkExceedance_other:
        "{{count, grouped}} checks had a reading beyond a limit. See the table by day.",
      outdated: "Read only up to {{time}}, over a day before this report.",
      unfinished:
        "A download was not finished, so part of the log may be missing.",
      unfinishedRestore:
        "A restore is unfinished, so records, limits and notes may be missing.",
      logbookLost:
        "A damaged database was recovered on {{date}}. Earlier limits, sensor changes, notes and checks may be missing.",
    },
    legend: {
      limits: "Dashed: limits",
      excursions: "Red: excursions",
      notInUse: "Grey: not in use",
    },
    comparison: {
      title: "Comparison",
      caption:
        "Warmest and coldest are by the mean, or by the extremes where a log has no mean.",
      warmest: "Warmest",
      coldest: "Coldest",
    },
    spot: {
      title: "Spot readings",
      readings: "Readings",
      humidity: "Humidity {{min}} to {{max}}",
    },
    excursion: {
      longest: "Longest excursions",
      summedByDay:
        "There are more than {{limit, grouped}} excursions, so they are summed by day.",
      startsBefore: "Began before the period.",
      endsAfter: "Continues after the period.",
      summed: "{{total, grouped}} short runs count as one.",
      grown: "Has grown since its note",
    },
    unknown: {
      title: "Unknown time ({{total, grouped}})",
      total: "Unknown time: {{duration}}.",
      listedBelow: "Its dates and reasons are listed below.",
      truncated:
        "The first {{limit, grouped}} spans are listed. A report for a shorter period lists the rest.",
    },
    source: {
      title: "Sources of the records",
      name: "Sensor or file",
      span: "In this place",
      interval: "Interval",
      file: "Imported from a file",
    },
    times: {
      title: "Record times",
      verified:
        "No downloaded record's time is uncertain, and none was corrected.",
      fromFile:
        "Imported records are as their file states them. Dewline cannot verify them.",
    },
    logbook: {
      entered: "Entered",
      entry: "Entry",
      details: "Details",
      redactedSite: "not shown",
      orphanedNote:
        "The excursion that was noted is no longer listed: a later change applies, or its records were deleted.",
    },
    day: {
      remarks: "Remarks",
      checks: "Check and remarks",
      checkCaption:
        "A check gives its time, initials and reading, and the lowest and highest since the one before or the first record, in {{unit}}.",
      checkFigures: "{{reading}} ({{min}} to {{max}})",
      noCheck: "No check",
      coveringCheck: "See {{day}}",
      excursion: "Excursion",
      spotExceedance: "Spot reading beyond a limit",
      unknownTime: "Unknown time",
    },
    rules: {
      title: "Rules used",
      verdict:
        "Any excursion, or spot reading beyond a limit, fails a period. It passes only if all its time in use had a limit and readings with verified times. Two hours after a complete download are allowed for.",
      excursion:
        "An excursion is an unbroken run of readings beyond a limit, longer than its delay. A day's shorter runs count as one if they exceed six times the delay. A reading equal to a limit is within it. Length and peak include any part outside the period.",
      gap: "A gap is a step between records of over six hours, or over four times the usual long step near it. It ends an excursion.",
      mean: "Means and coverage weigh each reading by the time until the next. A sensor's interval is its average. Mean kinetic temperature uses ΔH/R = 10000 K, and never decides the verdict.",
      compliance:
        "Calibrations are as entered by the user, and change no reading. Dewline claims compliance with no standard.",
    },
    signature: {
      statement:
        "I have reviewed all pages of this report on {{subject}} for {{period}}, with its verdicts, excursions and logbook.",
      name: "Reviewed by",
      signature: "Signature",
      date: "Date",
    },
  },
};

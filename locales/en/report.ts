export const report = {
  report: {
    title: "Temperature and humidity report",
    site: "Site",
    timeZone: "Time zone",
    created: "Created",
    period: "Period",
    periodEnd: "Period ends",
    overview: "Overview",
    sensor: "Sensor",
    deviceId: "ID",
    family: "Family",
    records: "Records",
    verdict: "Verdict",
    excursions: "Excursions",
    chartLegend: "Dashed lines are limits. Shaded bands are excursions.",
    timeAbove: "Time above",
    timeBelow: "Time below",
    limits: "Limits",
    limit: "Limit",
    inForceFrom: "In force from",
    origin: "Origin",
    noLimits: "No limits were set for this period.",
    limitSource: {
      sensor: "Read from the sensor on {{time}}.",
      user: "Set in Dewline on {{time}}.",
    },
    firstLimits:
      "As the first limits known, they also apply to earlier records.",
    backdated: "Backdated to {{time}}. Reason: {{reason}}",
    superseded:
      "Replaced by backdating: {{limits}}, which had been in force from {{time}}.",
    start: "Start",
    end: "End",
    length: "Length",
    peak: "Peak",
    count: "Count",
    summedByDay:
      "There are more than {{limit, grouped}} excursions, so they are summed by day.",
    gaps: "Gaps ({{total, grouped}})",
    gapsTruncated:
      "The first {{limit, grouped}} gaps are listed. A report for a shorter period lists the rest.",
    missingValues_one:
      "{{count, grouped}} value is missing from the stored records, and counts as unknown time.",
    missingValues_other:
      "{{count, grouped}} values are missing from the stored records, and count as unknown time.",
    corrections: "Record times",
    noCorrections: "No time is in doubt, and none was corrected.",
    rulesTitle: "Rules used",
    rules: {
      excursion:
        "An excursion is an unbroken run of readings beyond the limit in force at the time. A reading equal to a limit is within it.",
      gap: "A gap is a step longer than four times the 90th percentile of the sensor's steps, or longer than six hours. It is unknown time, and it ends an excursion.",
      mean: "A reading stands until the next one; before a gap or at the end, for the median step. Means and coverage use that time.",
      meanKinetic:
        "Mean kinetic temperature uses ΔH/R = 10000 K. It never decides the verdict.",
      verdict:
        "Any excursion fails a period. Without one, a period passes only if it has no gap, missing value or uncovered edge. Spot readings and periods without limits are not judged.",
      compliance:
        "Dewline claims compliance with no standard, and does not know whether a sensor is calibrated.",
    },
    signature: { name: "Reviewed by", signature: "Signature", date: "Date" },
  },
};

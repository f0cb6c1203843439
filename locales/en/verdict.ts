export const verdict = {
  verdict: {
    inRange: "In range",
    outOfRange: "Out of range",
    incomplete: "Incomplete",
    none: "No verdict",
    cause: {
      notInUse: "The place was not in use.",
      noLimits: "No limit applied to what was measured.",
      onlySpotReadings:
        "There are only spot readings, and the time between them is unknown.",
    },
    reason: {
      gap: "Gap in the log.",
      noSensor: "No sensor in the place.",
      deleted: "The records were deleted from the phone.",
      beforeLog: "Before the stored log begins.",
      notDownloaded: "Not downloaded.",
      onlySpotReadings: "Only spot readings.",
      dividedRange:
        "A limit was exceeded around a change of sensor or limits, or a return to use. The log does not say whether before or after.",
      missingValues: {
        temperature: "Temperature values are missing.",
        humidity: "Humidity values are missing.",
      },
      noLimit: {
        temperature: "No temperature limit in force.",
        humidity: "No humidity limit in force.",
      },
      uncertainTime: "Uncertain times.",
      setAside: "Records that were set aside may belong to this time.",
      unverifiedFile:
        "Imported from a Dewline CSV that may lack records, or hold uncertain times or spot readings.",
      futureChange:
        "A change to this place is dated in the future, and does not apply yet. Check the phone's date. If it is right, withdraw that logbook entry and enter it again with the right date.",
      logbookLost:
        "Logbook entries may have been lost when the database was damaged. Open the place to check and confirm its logbook.",
    },
    unmeasured: "{{quantity}}: not measured, so not judged.",
    unlimited: "{{quantity}}: no limit, so not judged.",
    spotExceedance: "{{limit}}: a spot reading of {{value}} on {{time}}.",
    shortRuns_one:
      "{{count, grouped}} short run beyond a limit, within its delay: {{duration}}.",
    shortRuns_other:
      "{{count, grouped}} short runs beyond a limit, each within its delay: {{duration}} in all.",
  },
};

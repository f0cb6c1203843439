export const download = {
  download: {
    title: "History",
    start: "Download all",

    cancelling: "Stopping safely…",
    progress: "{{received, grouped}} of {{expected, grouped}} records",
    done: "Download complete",
    failed: "Download failed",
    cancelled: "Download cancelled",
    kept: "Everything stored so far is kept.",
    added_one: "{{count, grouped}} record added.",
    added_other: "{{count, grouped}} records added.",
    nothingNew: "No new records.",
    noGaps: "No gaps.",
    gaps_one: "{{count, grouped}} gap in the log.",
    gaps_other: "{{count, grouped}} gaps in the log.",
    excluded_one: "{{count, grouped}} record set aside.",
    excluded_other: "{{count, grouped}} records set aside.",
    corrected_one: "The time of {{count, grouped}} record was corrected.",
    corrected_other: "The times of {{count, grouped}} records were corrected.",
    clockAhead: "The sensor's clock was {{duration}} ahead.",
    clockBehind: "The sensor's clock was {{duration}} behind.",
    clockRestarted: "The sensor's clock had restarted from zero.",
    clock: {
      accurate: "Its clock is within 5 minutes.",
      set: "It is now set.",
      localTime: "It shows local time, so it was left alone.",
      notSet: "It will be set after the next download.",
    },
    nothingStored: "Nothing is stored on this phone yet.",
    stored: "{{records}} on this phone",
    lastDownload: "Last download",
    consentTitle: "Stay close to this sensor",
    consentMessage:
      "Its firmware is older than 3.29.3. If the link drops during the download, the sensor erases its log.",
    consentConfirm: "Download anyway",
  },
  excluded: {
    title: "Set Aside",
    row: "Records set aside",
    message:
      "These records are kept, but stay out of charts and statistics because their time cannot be trusted.",
    truncated:
      "The first {{limit, grouped}} are listed. The CSV holds them all.",
    reason: {
      undatable: "The date is impossible",
      conflict: "Another record has the same time",
      pending: "Waiting for its download to finish",
    },
  },
};

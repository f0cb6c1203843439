export const download = {
  download: {
    title: "History",
    start: "Download all",

    running: "Downloading…",
    cancelling: "Stopping safely…",
    progress: "{{received, grouped}} of {{expected, grouped}} records",
    done: "Download complete",
    failed: "Download failed",
    cancelled: "Download cancelled",
    kept: "Everything stored so far is kept. Download again to fetch the rest.",
    added_one: "{{count, grouped}} record added.",
    added_other: "{{count, grouped}} records added.",
    nothingNew: "No new records.",
    noGaps: "No gaps.",
    gaps_one: "{{count, grouped}} gap in the log.",
    gaps_other: "{{count, grouped}} gaps in the log.",
    checking_one: "Second pass: checking {{count, grouped}} record…",
    checking_other: "Second pass: checking {{count, grouped}} records…",
    corrected: "Times were corrected by this phone's clock.",
    clock: {
      ahead: "The sensor's clock is {{duration}} ahead of this phone's.",
      behind: "The sensor's clock is {{duration}} behind this phone's.",
      restarted:
        "The sensor's clock counts from its last restart, such as a battery change.",
    },
    placeRecords: "Charts and Export show {{place}}: {{records}}.",
    nothingStored: "Nothing is stored on this phone yet.",
    stored: "{{records}} on this phone",
    lastDownload: "Last download",
    consentTitle: "Stay close to this sensor",
    consentMessage:
      "Its firmware is older than 3.29.3. If the connection drops during the download, the sensor erases its log.",
    consentConfirm: "Download anyway",
  },
  setAside: {
    title: "Set Aside",
    row: "Records set aside",
    message:
      "These records are kept, but stay out of charts and statistics because their time cannot be trusted.",
    truncated:
      "The first {{limit, grouped}} of {{total, grouped}} are listed. The CSV holds them all.",
    emptyTitle: "Nothing is set aside",
    emptyMessage: "Records are listed here only while their time is unknown.",
    afterRestart: "{{duration}} after a restart",
  },
  doubt: {
    legend: "Uncertain times",
    reportLegend: "Yellow: uncertain times",
    toast:
      "{{name}}: some times are uncertain. Its chart shows which, and why.",
    uncertain: "Uncertain times: {{span}}.",
    setAside_one: "{{count, grouped}} record set aside.",
    setAside_other: "{{count, grouped}} records set aside.",
    loggedWithin: "Logged at some time within {{span}}.",
    loggedBefore: "Logged at some time before {{time}}.",
    size: "Times may be off by about {{duration}}.",
    cause: {
      flatBattery: "The battery may have been flat for about {{duration}}.",
      clocksDisagree:
        "The sensor's and the phone's clocks disagree by about {{duration}}. The phone's date or time may have been wrong.",
      clockRestarted:
        "The sensor's clock restarted, probably at a battery change.",
      clockChanged: "The sensor's clock may have been changed by another app.",
      missingRecords:
        "The sensor's clock jumped, and the records that would explain it are missing.",
      failedCheck:
        "The sensor's log could not be verified, as when its newest record is far from the present temperature. If you took the sensor out, put it back and download it again later.",
      invalidStamp: "The sensor gave an impossible date.",
      conflict: "Other records have the same time.",
      unfinishedDownload:
        "The download was never finished. Download the sensor again.",
      pending: "The times are still being worked out.",
    },
    correction: {
      restart:
        "{{span}}: dated by the phone's clock, because the sensor's had restarted.",
      ahead:
        "{{span}}: corrected, because the sensor's clock was {{duration}} ahead.",
      behind:
        "{{span}}: corrected, because the sensor's clock was {{duration}} behind.",
    },
  },
};

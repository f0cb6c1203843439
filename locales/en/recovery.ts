export const recovery = {
  recovery: {
    title: "Recovery",
    progress: "Progress",
    upgrading: {
      title: "Updating your data",
      message: "This happens once. Keep Dewline open.",
    },
    salvaging: {
      title: "Recovering your data",
      message:
        "The data on this phone is damaged. Dewline is copying all that it can read to a new file.",
    },
    damagedTitle: "Your data is damaged",
    damagedMessage:
      "Dewline can copy all that it can read to a new file. This stops a download or round, and closes open forms.",
    start: "Recover data",
    all: {
      title: "No loss was found",
      message:
        "The damaged file could be read in full, with {{records}}. Make a backup now.",
    },
    part: {
      title: "Some data could not be read",
      message:
        "Dewline recovered {{records}}. Restore a backup to fill in what is missing.",
    },
    nothing: {
      title: "Nothing could be read",
      message:
        "Dewline has started empty. Restore a backup, then download your sensors again.",
    },
    lost_one: "{{name}}: {{count, grouped}} record is missing",
    lost_other: "{{name}}: {{count, grouped}} records are missing",
    fileKept:
      "The damaged file stays on this phone until you delete it in Settings.",
    unread: {
      records:
        "Records may be missing. Download again to fetch those that the sensors still hold.",
      sensors:
        "Details of some sensors are missing. Check their names in Saved Data.",
      logbook:
        "Some limits, notes or places are missing, so results may have changed. Check them before you share a report.",
      settings: "Settings or the last round are missing.",
    },
  },
  review: {
    notice:
      "Logbook entries may have been lost when the database was damaged, so earlier time cannot be In range.\nRestore this phone's newest backup. Enter any limit or sensor change that is still missing, then confirm the logbook.",
    action: "Confirm logbook",
    title: "Is this logbook complete?",
    message:
      "Confirm only if its limits, sensor changes and time not in use match your own records. Reports will still name the recovery.",
    confirm: "Confirm",
    entry: "Logbook confirmed as complete",
    recoveredOn: "After the recovery of {{date}}",
  },
  damagedFile: {
    title: "Damaged file",
    hint: "Dewline kept the damaged file when it recovered your data. It may hold records and notes that you have deleted since.",
    keepsCopy:
      "The damaged file that was kept after a recovery may still hold a copy. You can delete that file in Settings.",
    delete: "Delete damaged file",
    confirmTitle: "Delete the damaged file?",
    confirmMessage:
      "Your recovered data stays. Whatever could not be recovered is lost for good, unless a backup holds it.",
    deleted: "Damaged file deleted",
  },
};

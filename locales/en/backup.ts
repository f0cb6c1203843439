export const backup = {
  backup: {
    title: "Backup",
    hint: "One file with your sensors, history, limits and notes. It never holds a password. Keep it somewhere other than this phone.",
    last: "Last backup",
    create: "Back up",
    creating: "Backing up",
    savedTitle: "Did you save the backup?",
    savedMessage:
      "Dewline cannot tell whether the file was saved. It counts as your last backup only if it is now somewhere other than this phone.",
    saved: "Saved",
    notSaved: "Not saved",
    restore: "Restore",
    restoring: "Restoring",
    confirmTitle: "Restore this backup?",
    confirmMessage:
      "Made {{time}}. It holds {{sensors}}, {{records}} and {{entries}}. It is merged with this phone's data, and nothing is lost.",
    clock: {
      question: "Is it {{time}} now?",
      cause:
        "This phone's logbook already reaches {{time}}. Your answer decides which of two changes counts as the newer.",
      yes: "Yes",
      no: "No",
    },
    entries_one: "{{count, grouped}} logbook entry",
    entries_other: "{{count, grouped}} logbook entries",
    restored: "Restore complete",
    stopped: "Restore stopped",
    nothingRestored: "Nothing from the backup was added to this phone.",
    restoreAgain: "To add the rest, restore the backup of {{time}}.",
    skipRest: "Skip the rest",
    skipTitle: "Skip the rest?",
    skipMessage:
      "Missing records, limits and notes will stay missing. Charts, rounds and reports will no longer warn of this.",
    skipConfirm: "Skip",
    partlyRestored:
      "Sensors restored in full: {{restored}} of {{total}}. Limits and notes may be missing. Restore the same file again to add the rest.",
  },
};

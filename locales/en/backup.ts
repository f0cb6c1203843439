export const backup = {
  backup: {
    title: "Backup",
    hint: "One file with your sensors, history, limits, notes and preferences. It never holds a password. Keep it somewhere other than this phone.",
    last: "Last backup",
    create: "Back up",
    creating: "Backing up",
    restore: "Restore",
    restoring: "Restoring",
    confirmTitle: "Restore this backup?",
    confirmMessage:
      "Made {{time}}. It holds {{sensors}}, {{records}} and {{notes}}. It is merged with this phone's data, and nothing is lost.",

    notes_one: "{{count, grouped}} note",
    notes_other: "{{count, grouped}} notes",
    restored: "Restore complete",
  },
};

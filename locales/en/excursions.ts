export const excursions = {
  excursions: {
    title: "Excursions ({{total, grouped}})",
    above: "Above {{limit}}",
    below: "Below {{limit}}",
    open: "No end recorded",
    since: "Since {{time}}",
    facts: "{{duration}} · peak {{peak}}",
    select: "Select: {{excursion}}",
    noNote: "No note",
    uncounted: "Excursions not counted yet",
    unnoted_one: "{{count, grouped}} excursion without a note",
    unnoted_other: "{{count, grouped}} excursions without a note",
    count_one: "{{count, grouped}} excursion beyond a limit.",
    count_other: "{{count, grouped}} excursions beyond a limit.",
    screenTitle: "Excursions",
    preview: "These are the longest.",
    showAll: "Show all excursions",
    refreshing: "Working out excursions and verdict",
    summedFacts:
      "{{duration}} in {{total, grouped}} short runs · peak {{peak}}",
    filter: {
      label: "Show",
      unnoted: "Without a note",
      all: "All",
    },
    order: {
      label: "Order",
      longest: "Longest",
      farthest: "Worst peak",
      newest: "Newest",
    },
    none: {
      title: "No excursions found",
      message:
        "The verdict under the chart says whether all of the time was measured and judged.",
    },
    allNoted: {
      title: "Every excursion has a note",
      message: "The notes are in the logbook and in the report.",
    },
  },
  notes: {
    add: "Add note",
    addToSelected: "Note the selected ({{total, grouped}})",
    addToUnnoted: "Note all without one ({{total, grouped}})",
    title_one: "Note for {{count, grouped}} excursion",
    title_other: "Note for {{count, grouped}} excursions",
    text: "Action taken",
    initials: "Initials",
    saved: "Note saved",
    periodTitle: "Note for this period",
    longestAndFarthest: "Longest, with the worst peak",
    saving: "Saving the note",
    message:
      "A note cannot be edited. To correct one, withdraw it in the place's logbook.",
  },
};

export const common = {
  appName: "Dewline",
  common: {
    back: "Back",
    cancel: "Cancel",
    save: "Save",
    done: "Done",
    retry: "Retry",
    loading: "Loading",
    never: "Never",
    selectAll: "Select all",
    showMore: "Show more",
    charts: "Charts",
    export: "Export",
    unit: "Unit",
    records_one: "{{count, grouped}} record",
    records_other: "{{count, grouped}} records",
    sensors_one: "{{count, grouped}} sensor",
    sensors_other: "{{count, grouped}} sensors",
    noAlarmNotice:
      "Dewline raises no alarm while it is closed. It finds excursions when you download.",
  },
  quantity: {
    temperature: "Temperature",
    humidity: "Humidity",
    battery: "Battery",
    dewPoint: "Dew point",
  },
  range: {
    label: "Range",
    "24h": "24 h",
    "7d": "7 d",
    "30d": "30 d",
    all: "All",
    dates: "Dates",
    from: "From",
    to: "To",
    lastMonth: "Last month",
  },
  startup: {
    title: "Your data cannot be opened",
    crashTitle: "Something went wrong",
    crashMessage:
      "This screen could not be shown. Your stored records are not affected.",
  },
  unsaved: {
    title: "Discard changes?",
    message: "What you changed here has not been saved.",
    discard: "Discard",
    keep: "Keep editing",
  },
  textError: {
    required: "This cannot be empty.",
    tooShort: "Too short. Use at least {{minBytes}} characters.",
    tooLong:
      "Too long. The limit is {{maxBytes}} bytes; accents and symbols take 2 to 4 each.",
    forbiddenCharacter:
      "This sensor cannot hold these characters: {{forbiddenCharacters}}",
    notAscii: "Use only A to Z, digits and common symbols, without accents.",
    controlCharacter: "Remove the tab or line break.",
  },
};

export const places = {
  place: {
    title: "Place",
    open: "Place and logbook",
    openLabel: "Place and logbook: {{name}}",
    rename: "Rename this place",
    renameMessage:
      "Charts, reports and files use this name. The sensor keeps its own.",
    sensor: "Sensor",
    limits: "Limits",
    newestRecord: "Newest record",
    status: {
      inUse: "In use",
      notInUse: "Not in use",
      noSensor: "No sensor",
      standby: "On standby",
    },
    statusHint: {
      notInUse:
        "Since {{time}}. This time is left out of statistics and verdicts.",
      noSensor:
        "Nothing is measured here, so reports are incomplete. Put a sensor in, or mark the place as not in use.",
      standby:
        "This holds the sensor's records while it is in no place. Move the sensor, or enter a name to make this a place.",
    },
    goneTitle: "This place is no longer listed",
    goneMessage:
      "Its sensor was forgotten, or was matched with a restored one.",
    changes: "Record a change",
    noMatch: "Nothing matches. Try part of a name.",
  },
  site: {
    title: "Site",
    message:
      "A site groups places, such as one customer's. A round or a shared file covers one site.",
    unnamed: "Unnamed site",
    all: "All sites",
    new: "New site",
    newName: "Name of the new site",
    name: "Name of this site",
    nameHint: "A new name applies to all its places.",
    gone: "This site is no longer listed. Choose another.",
    nameTaken: "Another site has this name.",
    change: "Change site",
    moveToNew: "Move to a new site",
    saved: "Site saved",
  },
  placeChange: {
    title: {
      replace: "Replace sensor",
      putIn: "Put a sensor in",
      move: "Move sensor",
      notInUse: "Not in use",
      backInUse: "Back in use",
    },
    hint: {
      replace: "Another sensor takes over here",
      putIn: "A sensor starts measuring here",
      move: "This sensor goes somewhere else",
      notInUse: "Cleaning, defrosting or empty",
      backInUse: "Records count again",
    },
    message: {
      replace:
        "{{name}} keeps its name, limits and history. From this time, its records come from the sensor that you choose.",
      move: "{{name}} keeps its history. From this time, its sensor's records belong to the place that you choose.",
      notInUse:
        "This time is left out of the statistics and verdicts of {{name}}. Reports list it, and the CSV keeps its records.",
      backInUse: "From this time, the records of {{name}} are judged again.",
    },
    newSensor: "New sensor",
    noSensors:
      "No other sensor is stored or nearby. Bring one close, and it appears here.",
    nowIn: "Now in {{place}}",
    chooseSensor: "Choose a sensor.",
    destination: "Where to",
    chooseDestination: "Choose where the sensor goes.",
    newPlace: "A new place",
    newPlaceName: "Name of the new place",
    occupant: "Sensor: {{sensor}}",
    replacedSensor: {
      title: "Where the old sensor goes",
      home: "Back to {{place}}",
      swap: "Swap the two",
      swapHint: "It takes the other sensor's place",
    },
    standbyHint: "In a drawer, or away for calibration",
    hasEnded: "Already back in use",
    continue: "Continue",
    futureTime: "This time has not come yet.",
    endNotAfterStart: "The end must be after the start.",
    reason: "Reason",
    optionalReason: "Reason (optional)",
    reasonHint: "Reports print the date and the reason.",
    initials: "Initials (optional)",
    preview: {
      running: "Counting excursions…",
      unchanged: "No excursion comes or goes in the stored records.",
      added_one: "{{count, grouped}} excursion will be added.",
      added_other: "{{count, grouped}} excursions will be added.",
      removed_one: "{{count, grouped}} excursion will no longer count.",
      removed_other: "{{count, grouped}} excursions will no longer count.",
      toPlace: "Sensor {{sensor}} goes to {{place}}.",
      toStandby: "Sensor {{sensor}} goes on standby.",
      vacated: "{{place}} is left without a sensor.",
      noRelocation:
        "This moves no sensor at that time. Check the date and time.",
    },
  },
  calibration: {
    title: "Calibration",
    message: "Reports print these details. They change no reading.",
    renewalMessage:
      "The calibration with the latest date applies. To correct a date, first withdraw its entry in the logbook.",
    none: "None recorded",
    serialNumber: "Serial number",
    certificateNumber: "Certificate number",
    calibratedAt: "Calibration date",
    dueAt: "Due date",
    fact: "{{label}}: {{value}}",
    calibratedOn: "Calibrated on",
    dueOn: "Next due on",
    due: "Calibration due on {{date}}",
    overdue: "Calibration was due on {{date}}",
    empty: "Enter a number, or switch on a date.",
    dueTooEarly: "The due date must be after the calibration date.",
  },
  sensorMatch: {
    notice_one:
      "{{count, grouped}} restored sensor has the name of one nearby.",
    notice_other:
      "{{count, grouped}} restored sensors have the names of ones nearby.",
    review: "Review matches",
    title: "Are these the same sensors?",
    message:
      "Only their names match. Confirming joins their histories, and cannot be undone.",
    hint: "Nearby: {{reading}} · Restored: {{records}}",
    chooseHint:
      "To tell them apart, hold the phone beside one: its signal is then the strongest.",
    lastReading: "Newest record: {{reading}} on {{time}}",
    strongest: "Strongest signal",
    none: "None of these",
    confirm: "They are the same",
    done: "Sensors matched",
  },
};

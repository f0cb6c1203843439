export const details = {
  connection: {
    password: "Password",
    showPassword: "Show characters",
    hidePassword: "Hide characters",
    remember: "Remember on this phone",
    keptUntilClosed: "Kept until Dewline closes",
    unconfirmedPassword:
      "It is not known yet whether the sensor has the old or the new password. Dewline keeps both. Connect to find out.",
    forget: "Forget password",

    connect: "Connect",
    connecting: "Connecting…",
    reconnecting: "Reconnecting…",
    authenticating: "Checking the password…",
    connected: "Connected",
    disconnect: "Disconnect",
    lockout: "Too many tries. Try again in {{seconds}} s.",
    notAccepting:
      "The sensor is not accepting connections now. If another phone is connected to it, disconnect that one first.",
    openHint: "This sensor lets any phone connect.",
    pairingHint:
      "If the sensor has a PIN, your phone asks for it. You have 60 seconds to type it.",
  },
  details: {
    title: "Device Details",
    goneTitle: "This sensor is out of reach",
    goneMessage: "Move closer. It appears here as soon as it is heard.",

    firmware: "Firmware {{version}}",
    setup: "Set-up",
    name: "Name",
    nameSaved: "Name saved",
    unitSaved: "Unit saved",
    bytesLeft_one: "{{count, grouped}} byte left",
    bytesLeft_other: "{{count, grouped}} bytes left",
    nameOnPhone: "Kept on this phone, because the sensor cannot hold a name.",
    nameOnPhoneForNow:
      "Kept on this phone until you connect and rename the sensor.",
    unitDiffers:
      "The sensor is set to °{{sensorUnit}}, while Dewline shows °{{displayUnit}}. Tap a unit to set both.",
    alarms: "Alarms",
    radio: "Radio",
    broadcastTitle: "Live readings",
    keepReadings: "Keep readings",
    keepReadingsHint:
      "Stores up to one reading a minute while Dewline is open and scanning.",
  },
  changePassword: {
    title: "Change password",
    message:
      "Write the new one down. Without it, nobody can connect to this sensor.",
    newPassword: "New password",
    repeat: "Type it again",
    mismatch: "The two entries differ.",
    confirm: "Change",
    unconfirmed:
      "The sensor has not confirmed the new password. Keep both until you have connected again.",
    done: "Password changed",
  },
  write: {
    waiting: "Not saved yet. Waiting for the sensor.",
    cancel: "Do not send",
    notSaved: {
      name: "Saving the name failed.",
      unit: "Saving the unit failed.",
      alarms: "Saving the alarms failed.",
      radio: "Saving the radio settings failed.",
    },
  },
  forgetSensor: {
    action: "Forget this sensor",
    title: "Forget this sensor?",
    message:
      "All that this phone stores about {{name}} is deleted: records, notes, signed checks, limits, name and password. The sensor itself is not changed. This cannot be undone.",
    interlinkedMessage:
      "The records and password of {{name}} are deleted, in every place where it has been. Its name, places and logbook entries stay, because other histories depend on them. This cannot be undone.",
    also: "Also forget this sensor, with its limits, signed checks and password",
    confirm: "Forget",
    deleting: "Deleting…",
    done: "Sensor forgotten",
  },
  radio: {
    title: "Advertising Settings",
    interval: "Interval",
    intervalHint: "A shorter interval makes the sensor quicker to find.",
    power: "Transmit power",
    powerHint: "More power reaches further.",
    milliseconds: "{{value}} ms",
    decibels: "{{value}} dBm",
    impact: "Battery impact",
    impactLevel: { low: "Low", medium: "Medium", high: "High" },
    saved: "Radio settings saved",
  },
};

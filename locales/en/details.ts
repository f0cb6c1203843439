export const details = {
  connection: {
    password: "Password",
    showPassword: "Show characters",
    hidePassword: "Hide characters",
    remember: "Remember on this phone",
    remembered: "Remembered on this phone",
    forget: "Forget password",

    connect: "Connect",
    connecting: "Connecting…",
    authenticating: "Checking the password…",
    connected: "Connected",
    disconnect: "Disconnect",
    lockout: "Too many tries. Try again in {{seconds}} s.",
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
    alarms: "Alarms",
    radio: "Radio",
    broadcastTitle: "Live readings",
    broadcastOnly:
      "This sensor only broadcasts. It has no history that Dewline can download.",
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
    done: "Password changed",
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

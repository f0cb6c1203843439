export const errors = {
  error: {
    bluetoothOff: "Bluetooth was switched off. Turn it on and try again.",
    bluetoothUnsupported: "This device has no Bluetooth Low Energy.",
    permissionDenied:
      "Dewline may not use Bluetooth. Allow it in the phone's settings.",
    locationOff: "Location is off. Turn it on and try again.",
    connectTimeout:
      "The sensor could not be reached. Move closer and try again.",
    connectFailed:
      "The connection failed. Another phone may be using the sensor. Try again in a moment.",
    connectionBusy:
      "A download or a round is running. Wait for it, or stop it.",
    disconnected:
      "The connection to the sensor was lost. Move closer and try again.",
    notConnected: "The sensor is not connected. Connect to it first.",
    serviceMissing:
      "The sensor did not offer its history. Try the maker's app.",
    logEncrypted:
      "This sensor's firmware encrypts its log. Only the maker's app can download it.",
    characteristicMissing:
      "This sensor's firmware lacks a feature that Dewline needs. Try the maker's app.",
    pairingFailed: "Pairing failed. Check the PIN and try again.",
    passwordRequired: "Enter the sensor's password.",
    wrongPassword: "Wrong password",
    passwordUnchanged: "The sensor did not take the new password. Try again.",
    authTimeout: "No answer from the sensor",
    lockedOut: "Too many tries. Wait 30 seconds.",
    responseTimeout: "The sensor stopped answering. Move closer and try again.",
    requestRefused:
      "The sensor refused the request. Connect again, then retry.",
    invalidResponse:
      "The sensor's answer could not be read. Move closer and try again.",
    writeLost:
      "The change was never sent to the sensor. Save it again while connected.",
    readBackMismatch:
      "The sensor did not keep the change. Save it again. It holds: {{actual}}",
    alarmSlotsFull:
      "This sensor has no room for that many alarms. Switch one off.",
    limitsUnsupported:
      "This sensor cannot hold these limits. Round them, or set them in “Place and logbook”.",
    intervalUnsupported:
      "This firmware cannot use that interval without changing how often it logs. Choose a longer one.",
    consentRequired:
      "This sensor erases its log if the connection drops. Download it from its details.",
    transferIncomplete:
      "Too many records were lost on the way. Move closer and try again.",
    tooManyRecords:
      "The sensor offers more records than it can hold. Dewline stops at 2,000,000 a download. Try the maker's app.",
    interrupted:
      "Dewline was closed during the download. Download again to fetch the rest.",
    cancelled: "Cancelled.",
    taskBusy:
      "Dewline is still restoring, importing or deleting data. Try again when that has finished.",
    storageFull: "The phone's storage is full. Free some space and try again.",
    databaseDamaged:
      "The data on this phone is damaged. Recover it when Dewline offers to, or restart the app.",
    databaseTooNew:
      "This data was saved by a newer version of Dewline. Update the app to open it. Nothing was changed.",
    emptyRange: "There are no records in this range. Choose another one.",
    invalidEntry:
      "This cannot go into the logbook. Check the dates, values and reason.",
    mixedSites: "A file covers one site. Select places of one site.",
    checkOutdated:
      "The round has changed. Look at its figures again before you sign.",
    noteOutdated:
      "The excursions have changed. Cancel, and look at them before you add the note.",
    reportTooLarge:
      "A report holds at most 15,000 days of records, such as 40 places for a year. Choose a shorter period or fewer places.",
    backupForeign:
      "This file is not a Dewline backup. Choose a file that ends in .dewline.",
    backupTooNew:
      "This backup was made by a newer version of Dewline. Update the app first.",
    backupTooLarge:
      "This file is larger than the limit of 2 GB. Choose another backup.",
    backupTruncated: "This backup is cut short. Copy the file again.",
    backupDamaged:
      "This backup is damaged or was edited. Nothing was restored. Choose another backup.",
    unexpected:
      "Something went wrong. Try again, or share diagnostics in Settings.",
  },
};

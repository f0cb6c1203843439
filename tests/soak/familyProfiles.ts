/**
 * What the soak knows of each family. It comes from the protocol sheets, never from the app.
 *
 * - `dating`: the log has `stamps` of a clock that other apps can set, exact `ages`, or only an `order`.
 * - `hasCounter`: the sensor tells how many records it has logged.
 * - `intervalsS`: the logging intervals. With several, another app may change the interval.
 * - `variants`: scenario keys, of which each trial gets one set.
 * - `canBeErased`: another app may erase the log.
 * - `hasIndependentStamps`: each record stores its own stamp, so a single one can be corrupt.
 * - `hidesClock`: no command reads the clock.
 * - `stampJitterS`: stamps are computed from a start time that can move by this much between downloads.
 * - `logsRanges`: a record is the lowest and highest of the interval that it ends.
 * - `isFullLogUnconfirmed`: no source says what a full log does, so it counts as a fault.
 * - `hidesAddress`: an iPhone cannot learn the address, so a restored sensor is joined by hand.
 * - `ringSize`: the record count at which the storage order wraps.
 */
export const FAMILY_PROFILES = {
  reference: {
    dating: "stamps",
    hasCounter: true,
    intervalsS: [60, 300, 900, 3600],
    hasIndependentStamps: true,
  },
  kbeacon: {
    dating: "stamps",
    intervalsS: [60, 300, 900, 3600],
    canBeErased: true,
    hasIndependentStamps: true,
  },
  pvvx: {
    dating: "stamps",
    intervalsS: [60, 600, 1800],
    canBeErased: true,
    hasIndependentStamps: true,
  },
  ruuvi: {
    dating: "ages",
    intervalsS: [300],
    ringSize: 3750,
  },
  govee: {
    dating: "order",
    intervalsS: [60],
    variants: [{ model: "H5075" }, { model: "H5100" }],
    hidesAddress: true,
  },
  thermopro: {
    dating: "order",
    intervalsS: [60],
    variants: [{ model: "TP357S" }, { model: "TP357", logCapacity: 1440 }],
    hidesAddress: true,
  },
  switchbot: {
    dating: "stamps",
    intervalsS: [60, 120],
    variants: [{ model: "Meter Plus" }, { model: "Outdoor Meter" }],
    hidesClock: true,
    stampJitterS: 20,
    canBeErased: true,
  },
  sensirion: {
    dating: "ages",
    intervalsS: [60, 600, 3600],
    canBeErased: true,
    hidesAddress: true,
  },
  xiaomi: {
    dating: "stamps",
    hasCounter: true,
    intervalsS: [3600],
    // Whether the log survives a battery change is unconfirmed.
    variants: [
      { model: "LYWSD03MMC" },
      { model: "LYWSD02" },
      { powerLoss: "logErased" },
    ],
    canBeErased: true,
    hasIndependentStamps: true,
    logsRanges: true,
  },
  thermobeacon: {
    dating: "order",
    intervalsS: [600],
    hasCounter: true,
    isFullLogUnconfirmed: true,
  },
  bluemaestro: {
    dating: "order",
    hasCounter: true,
    intervalsS: [60, 900, 3600],
    canBeErased: true,
    hidesAddress: true,
  },
};

const moveToStartOfHour = ([time, ...values]) => [time - 3600, ...values];

/**
 * One row for each history protocol. The contract suite and the browser tests run on all of them.
 *
 * - `sensor`: scenario keys.
 * - `toleranceS`: how far a stored time may be from the true one.
 * - `isAtomic`: nothing can be stored until the whole transfer has arrived.
 * - `sendsWholeLog`: the protocol cannot request only the new records.
 * - `convertRow`: maps a row of the log to the row that is stored.
 */
// prettier-ignore
export const LOGGERS = [
  { label: "reference", sensor: { family: "reference" }, intervalS: 300, toleranceS: 0, hasPassword: true },
  { label: "kbeacon", sensor: { family: "kbeacon" }, intervalS: 300, toleranceS: 0, hasPassword: true },
  { label: "pvvx", sensor: { family: "pvvx" }, intervalS: 300, toleranceS: 0 },
  { label: "ruuvi", sensor: { family: "ruuvi" }, intervalS: 300, toleranceS: 3 },
  { label: "govee", sensor: { family: "govee" }, intervalS: 60, toleranceS: 60 },
  { label: "thermopro TP357S", sensor: { family: "thermopro" }, intervalS: 60, toleranceS: 60, isAtomic: true },
  { label: "thermopro TP357", sensor: { family: "thermopro", model: "TP357" }, intervalS: 60, toleranceS: 60, isAtomic: true, sendsWholeLog: true },
  { label: "switchbot Meter Plus", sensor: { family: "switchbot" }, intervalS: 120, toleranceS: 0 },
  { label: "switchbot Outdoor Meter", sensor: { family: "switchbot", model: "Outdoor Meter" }, intervalS: 60, toleranceS: 0 },
  { label: "sensirion", sensor: { family: "sensirion" }, intervalS: 600, toleranceS: 3 },
  { label: "xiaomi LYWSD03MMC", sensor: { family: "xiaomi" }, intervalS: 3600, toleranceS: 0, convertRow: moveToStartOfHour },
  { label: "xiaomi LYWSD02", sensor: { family: "xiaomi", model: "LYWSD02" }, intervalS: 3600, toleranceS: 0, convertRow: moveToStartOfHour },
  { label: "thermobeacon", sensor: { family: "thermobeacon" }, intervalS: 600, toleranceS: 600 },
  { label: "bluemaestro", sensor: { family: "bluemaestro" }, intervalS: 900, toleranceS: 900, isAtomic: true, sendsWholeLog: true },
];

/** Returns the `[time, °C, %]` row at `index`. Half degrees and whole percents are exact in every encoding. */
export function buildLoggerRow(time, index) {
  return [
    time,
    -20 + Math.abs((index % 160) - 80) / 2,
    30 + Math.abs((index % 74) - 37),
  ];
}

/** Returns the scenario keys of a logger whose live reading equals its newest record. */
export function buildLoggerSpec({ sensor, intervalS }, recordCount, endTime) {
  const log = Array.from({ length: recordCount }, (_row, index) =>
    buildLoggerRow(endTime - (recordCount - 1 - index) * intervalS, index),
  );
  const [, temperatureC, humidity] = log.at(-1);
  return { ...sensor, log, temperatureC, humidity };
}

/** Replaces each time by the expected one when it is within `toleranceS`. */
export function snapToExpectedTimes(rows, expectedRows, toleranceS) {
  return rows.map(([time, ...values], index) => {
    const expectedTime = expectedRows[index]?.[0];
    return [
      Math.abs(time - expectedTime) <= toleranceS ? expectedTime : time,
      ...values,
    ];
  });
}

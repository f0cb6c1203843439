/** Returns `[time, °C, %]` rows that end at `endTime`. The values are exact in every family's encoding. */
export function buildLog(recordCount, endTime, stepSeconds = 300) {
  return Array.from({ length: recordCount }, (_row, index) => [
    endTime - (recordCount - 1 - index) * stepSeconds,
    -20 + (index % 160) * 0.25,
    30 + (index % 37),
  ]);
}

/** Returns one row per temperature. An undefined temperature leaves a hole. */
export function buildLogFromTemperatures(
  temperatures,
  endTime,
  stepSeconds = 300,
) {
  return temperatures
    .map((celsius, index) => [
      endTime - (temperatures.length - 1 - index) * stepSeconds,
      celsius,
      50,
    ])
    .filter(([, celsius]) => celsius !== undefined);
}

export function repeatValue(value, count) {
  return new Array(count).fill(value);
}

export function convertRecordToRow({ timestamp, temperature, humidity }) {
  return [
    timestamp,
    temperature === null ? null : temperature / 100,
    humidity === null ? null : humidity / 100,
  ];
}

export function convertRowToRecord([timestamp, celsius, humidity]) {
  const convertToHundredths = (value) =>
    value === null ? null : Math.round(value * 100);
  return {
    timestamp,
    temperature: convertToHundredths(celsius),
    humidity: convertToHundredths(humidity),
    batteryPercent: null,
    clockShift: 0,
  };
}

/** Parses the data lines of a standard CSV export whose names need no quoting. */
export function parseCsvRows(lines) {
  return lines.slice(1).map((line) => {
    const [isoTime, , , celsius, humidity] = line.split(",");
    return [Date.parse(isoTime) / 1000, Number(celsius), Number(humidity)];
  });
}

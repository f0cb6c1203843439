import type { DeviceSettings, RadioConfig } from "@/types/sensor/config.types";
import { AppError } from "@/utils/async/appError";
import { sliceBytes } from "@/utils/binary/bytes";

/** Byte offsets within the 11 configuration bytes. */
const OFFSETS = {
  flags: 0,
  interval: 4,
  advertsPerMeasurement: 5,
  txPower: 6,
  measurementsPerRecord: 10,
};
const FAHRENHEIT_FLAG = 0x10;
const INTERVAL_STEP_MS = 62.5;
const MAX_BYTE = 255;

// prettier-ignore
const TX_POWER_DBM_BY_CODE = [
  [130, -25.18], [132, -19.27], [134, -15.88], [136, -13.29], [138, -11.4], [140, -9.89],
  [142, -8.65], [144, -7.65], [146, -6.67], [148, -5.81], [150, -5.03], [152, -4.26],
  [156, -3.03], [160, -1.89], [164, -0.97], [169, 0.04], [174, 0.9], [182, 1.99], [191, 3.01],
  [23, 3.23], [25, 3.94], [29, 5.13], [33, 6.14], [37, 7.02], [43, 8.13], [49, 8.97], [58, 10.01],
];

/** The codes closest to the nominal powers that the app offers. A coin cell cannot supply +3 dBm or more. */
const TX_POWER_CODES = new Map([
  [-20, 132],
  [-12, 138],
  [-8, 144],
  [-4, 152],
  [0, 169],
]);

export const RADIO_OPTIONS = {
  intervalsMs: [125, 250, 500, 1000, 2000, 2500, 5000],
  txPowersDbm: [...TX_POWER_CODES.keys()],
};

function decodeTxPower(code: number): number {
  for (const [nominalDbm, nominalCode] of TX_POWER_CODES) {
    if (nominalCode === code) return nominalDbm;
  }
  const [, dbm] = TX_POWER_DBM_BY_CODE.reduce((nearest, entry) =>
    Math.abs(entry[0] - code) < Math.abs(nearest[0] - code) ? entry : nearest,
  );
  return Math.round(dbm);
}

/** `response` is the BCD firmware version followed by the configuration bytes. */
export function decodeConfig(response: DataView) {
  const version = response.getUint8(0);
  const bytes = sliceBytes(response, 1, 12);
  return {
    bytes,
    firmware: `${version >> 4}.${version & 0x0f}`,
    isFahrenheit: (bytes[OFFSETS.flags] & FAHRENHEIT_FLAG) !== 0,
    advertsPerMeasurement: bytes[OFFSETS.advertsPerMeasurement],
    measurementsPerRecord: bytes[OFFSETS.measurementsPerRecord],
    radio: {
      intervalMs: bytes[OFFSETS.interval] * INTERVAL_STEP_MS,
      txPowerDbm: decodeTxPower(bytes[OFFSETS.txPower]),
    } satisfies RadioConfig,
  };
}

export type PvvxConfig = ReturnType<typeof decodeConfig>;

export function getLoggingPeriodMs(config: PvvxConfig): number {
  return (
    config.radio.intervalMs *
    config.advertsPerMeasurement *
    config.measurementsPerRecord
  );
}

/**
 * Finds the multipliers that keep the logging period exactly at a new advertising interval,
 * with the measurement period as close as possible to the current one.
 */
export function findMultipliers(
  config: PvvxConfig,
  intervalMs: number,
  maxAdvertsPerMeasurement = MAX_BYTE,
) {
  const preferredCount =
    (config.radio.intervalMs * config.advertsPerMeasurement) / intervalMs;
  const candidates = [];
  for (
    let advertsPerMeasurement = 2;
    advertsPerMeasurement <= maxAdvertsPerMeasurement;
    advertsPerMeasurement++
  ) {
    const measurementsPerRecord =
      getLoggingPeriodMs(config) / (intervalMs * advertsPerMeasurement);
    if (
      Number.isInteger(measurementsPerRecord) &&
      measurementsPerRecord <= MAX_BYTE
    ) {
      const distance = Math.abs(advertsPerMeasurement - preferredCount);
      candidates.push({
        advertsPerMeasurement,
        measurementsPerRecord,
        distance,
      });
    }
  }
  return candidates
    .sort((first, second) => first.distance - second.distance)
    .at(0);
}

/** Returns the configuration bytes with `settings` applied and all other bytes unchanged. */
export function encodeConfig(
  config: PvvxConfig,
  { unit, radio }: DeviceSettings,
  maxAdvertsPerMeasurement?: number,
): Uint8Array {
  const bytes = config.bytes.slice();
  if (unit === "F") bytes[OFFSETS.flags] |= FAHRENHEIT_FLAG;
  if (unit === "C") bytes[OFFSETS.flags] &= ~FAHRENHEIT_FLAG;
  if (!radio) return bytes;

  const multipliers = findMultipliers(
    config,
    radio.intervalMs,
    maxAdvertsPerMeasurement,
  );
  if (!multipliers) {
    throw new AppError(
      "intervalUnsupported",
      `intervalMs=${radio.intervalMs} cannot keep the logging period`,
    );
  }
  bytes[OFFSETS.interval] = radio.intervalMs / INTERVAL_STEP_MS;
  bytes[OFFSETS.advertsPerMeasurement] = multipliers.advertsPerMeasurement;
  bytes[OFFSETS.measurementsPerRecord] = multipliers.measurementsPerRecord;
  bytes[OFFSETS.txPower] =
    TX_POWER_CODES.get(radio.txPowerDbm) ?? bytes[OFFSETS.txPower];
  return bytes;
}

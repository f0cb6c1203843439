import type { Hundredths } from "./measurement.types";

export type DriverId =
  | "reference"
  | "kbeacon"
  | "pvvx"
  | "ruuvi"
  | "govee"
  | "thermopro"
  | "switchbot"
  | "sensirion"
  | "xiaomi"
  | "thermobeacon"
  | "bluemaestro";

export interface MeasuringRange {
  /** Both bounds are inclusive. Defaults to −200 to 200 °C. */
  temperatureRange?: readonly [Hundredths, Hundredths];
  /** Above 100 % for a probe that overshoots when wet. */
  maxHumidity?: Hundredths;
}

/** A product, as far as its advert identifies it. */
export interface SensorModel extends MeasuringRange {
  /** Null when the advert does not tell. */
  name: string | null;
  /** The drivers that may read its log. Service discovery selects the first that applies. */
  driverIds: readonly DriverId[];
}

/** Why a recognized sensor's log cannot be downloaded. */
export type LogRestriction = "logNotPublic" | "logEncrypted" | "serviceMissing";

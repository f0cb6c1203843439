/** An integer count of 0.01 °C or 0.01 % relative humidity. */
export type Hundredths = number;

/** An integer count of UTC seconds since 1970. */
export type UnixSeconds = number;

export type Quantity = "temperature" | "humidity";

export type TemperatureUnit = "C" | "F";

export type Measurement = Record<Quantity, Hundredths | null>;

export interface BatteryLevel {
  percent: number;
  /** True when derived from a voltage or a coarse step. */
  isEstimate: boolean;
}

export type LimitKind =
  "temperatureLow" | "temperatureHigh" | "humidityLow" | "humidityHigh";

/** A null limit is disabled. */
export type Limits = Record<LimitKind, Hundredths | null>;

/** The limit that an advert exceeds, or `alarm` when only the sensor's own flag is set. */
export type LiveAlarm = LimitKind | "alarm";

import type { AdvertFields } from "@/types/sensor/advert.types";
import type { Measurement } from "@/types/sensor/measurement.types";
import type { DriverId, SensorModel } from "@/types/sensor/model.types";

export const NO_READING: Measurement = { temperature: null, humidity: null };

export const ENCRYPTED_READING: AdvertFields = {
  ...NO_READING,
  isEncrypted: true,
};

/** A model without `driverIds` has no public protocol for its log. */
export function defineModel(
  name: string | null,
  ...driverIds: DriverId[]
): SensorModel {
  return { name, driverIds };
}

import type { Driver } from "@/types/sensor/family.types";
import type { SensorModel } from "@/types/sensor/model.types";
import { kbeaconDriver } from "./kbeacon/driver";
import { pvvxDriver } from "./pvvx/driver";
import { referenceDriver } from "./reference/driver";
import { ruuviDriver } from "./ruuvi/driver";

const DRIVERS: readonly Driver[] = [
  referenceDriver,
  kbeaconDriver,
  pvvxDriver,
  ruuviDriver,
];

export function findDriver(driverId: string | null): Driver | undefined {
  return DRIVERS.find((driver) => driver.id === driverId);
}

/** Returns the drivers that may apply to a model, the most likely first. */
export function getCandidateDrivers({ driverIds }: SensorModel): Driver[] {
  return driverIds.flatMap((driverId) => findDriver(driverId) ?? []);
}

import type { Driver } from "@/types/sensor/family.types";
import type { DriverId, SensorModel } from "@/types/sensor/model.types";
import { blueMaestroDriver } from "./blueMaestro/driver";
import { goveeDriver } from "./govee/driver";
import { kbeaconDriver } from "./kbeacon/driver";
import { pvvxDriver } from "./pvvx/driver";
import { referenceDriver } from "./reference/driver";
import { ruuviDriver } from "./ruuvi/driver";
import { sensirionDriver } from "./sensirion/driver";
import { switchBotDriver } from "./switchBot/driver";
import { thermoBeaconDriver } from "./thermoBeacon/driver";
import { thermoProDriver } from "./thermoPro/driver";
import { xiaomiDriver } from "./xiaomi/driver";

const DRIVERS: readonly Driver[] = [
  referenceDriver,
  kbeaconDriver,
  pvvxDriver,
  ruuviDriver,
  goveeDriver,
  thermoProDriver,
  switchBotDriver,
  sensirionDriver,
  xiaomiDriver,
  thermoBeaconDriver,
  blueMaestroDriver,
];

function findDriver(driverId: DriverId): Driver | undefined {
  return DRIVERS.find((driver) => driver.id === driverId);
}

/** Returns the drivers that may apply to a model, the most likely first. */
export function getCandidateDrivers({ driverIds }: SensorModel): Driver[] {
  return driverIds.flatMap((driverId) => findDriver(driverId) ?? []);
}

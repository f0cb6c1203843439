import type { Family } from "@/types/sensor/family.types";
import { blueMaestroFamily } from "./blueMaestro/family";
import { bthomeFamily } from "./bthome";
import { goveeFamily } from "./govee/family";
import { inkbirdFamily } from "./inkbird";
import { jaaleeFamily } from "./jaalee";
import { kbeaconFamily } from "./kbeacon/family";
import { pvvxFamily } from "./pvvx/family";
import { qingpingFamily } from "./qingping";
import { referenceFamily } from "./reference/family";
import { ruuviFamily } from "./ruuvi/family";
import { sensirionFamily } from "./sensirion/family";
import { sensorPushFamily } from "./sensorPush";
import { switchBotFamily } from "./switchBot/family";
import { teltonikaFamily } from "./teltonika";
import { thermoBeaconFamily } from "./thermoBeacon/family";
import { thermoProFamily } from "./thermoPro/family";
import { xiaomiFamily } from "./xiaomi/family";

export const FAMILIES: readonly Family[] = [
  // These two send measurements in the company-id bytes, so they must be tried first.
  inkbirdFamily,
  sensorPushFamily,
  referenceFamily,
  kbeaconFamily,
  pvvxFamily,
  ruuviFamily,
  bthomeFamily,
  goveeFamily,
  switchBotFamily,
  thermoBeaconFamily,
  qingpingFamily,
  xiaomiFamily,
  blueMaestroFamily,
  sensirionFamily,
  jaaleeFamily,
  teltonikaFamily,
  // Only its name identifies it, and a user can give that name to any sensor.
  thermoProFamily,
];

export function findFamily(familyId: string): Family | undefined {
  return FAMILIES.find((family) => family.id === familyId);
}

/** Returns the brand and model, such as "Govee H5075". */
export function formatModel(
  familyId: string,
  modelName: string | null,
): string {
  const brand = findFamily(familyId)?.brand ?? familyId;
  if (modelName === null) return brand;
  return modelName.startsWith(brand) ? modelName : `${brand} ${modelName}`;
}

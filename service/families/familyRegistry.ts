import type { Family } from "@/types/sensor/family.types";
import { blueMaestroFamily } from "./blueMaestro";
import { bthomeFamily } from "./bthome";
import { goveeFamily } from "./govee";
import { inkbirdFamily } from "./inkbird";
import { jaaleeFamily } from "./jaalee";
import { kbeaconFamily } from "./kbeacon/family";
import { pvvxFamily } from "./pvvx/family";
import { qingpingFamily } from "./qingping";
import { referenceFamily } from "./reference/family";
import { ruuviFamily } from "./ruuvi/family";
import { sensirionFamily } from "./sensirion";
import { sensorPushFamily } from "./sensorPush";
import { switchBotFamily } from "./switchBot";
import { teltonikaFamily } from "./teltonika";
import { thermoBeaconFamily } from "./thermoBeacon";
import { thermoProFamily } from "./thermoPro";
import { xiaomiFamily } from "./xiaomi";

export const FAMILIES: readonly Family[] = [
  // These three send measurements in the company-id bytes, so they must be tried first.
  inkbirdFamily,
  thermoProFamily,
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
];

export function findFamily(familyId: string): Family | undefined {
  return FAMILIES.find((family) => family.id === familyId);
}

export function getBrand(familyId: string): string {
  return findFamily(familyId)?.brand ?? familyId;
}

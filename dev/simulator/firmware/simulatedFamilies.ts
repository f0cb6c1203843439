import type { Firmware } from "@/dev/simulator/peripheral.types";
import type { PowerLossEffect, SensorSpec } from "@/dev/simulator/scenario";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import { createKbeaconFirmware } from "./kbeacon";
import { createPvvxFirmware } from "./pvvx";
import { createReferenceFirmware } from "./reference";
import { createRuuviFirmware } from "./ruuvi";

interface SimulatedFamily {
  createFirmware(sensor: SimulatedSensor): Firmware;
  powerLoss: PowerLossEffect;
}

export const SIMULATED_FAMILIES: Record<SensorSpec["family"], SimulatedFamily> =
  {
    reference: {
      createFirmware: createReferenceFirmware,
      powerLoss: "clockRestarts",
    },
    kbeacon: {
      createFirmware: createKbeaconFirmware,
      powerLoss: "clockRestarts",
    },
    pvvx: { createFirmware: createPvvxFirmware, powerLoss: "clockStops" },
    ruuvi: { createFirmware: createRuuviFirmware, powerLoss: "logErased" },
  };

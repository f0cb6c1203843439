import type { Firmware } from "@/dev/simulator/peripheral.types";
import type { PowerLossEffect, SensorSpec } from "@/dev/simulator/scenario";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import { createBlueMaestroFirmware } from "./blueMaestro";
import { createGoveeFirmware } from "./govee";
import { createKbeaconFirmware } from "./kbeacon";
import { createPvvxFirmware } from "./pvvx";
import { createReferenceFirmware } from "./reference";
import { createRuuviFirmware } from "./ruuvi";
import { createSensirionFirmware } from "./sensirion";
import { createSwitchBotFirmware } from "./switchBot";
import { createThermoBeaconFirmware } from "./thermoBeacon";
import { createThermoProFirmware } from "./thermoPro";
import { createXiaomiFirmware } from "./xiaomi";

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
    govee: { createFirmware: createGoveeFirmware, powerLoss: "logErased" },
    thermopro: {
      createFirmware: createThermoProFirmware,
      powerLoss: "logErased",
    },
    switchbot: {
      createFirmware: createSwitchBotFirmware,
      powerLoss: "clockStops",
    },
    sensirion: {
      createFirmware: createSensirionFirmware,
      powerLoss: "logErased",
    },
    xiaomi: {
      createFirmware: createXiaomiFirmware,
      powerLoss: "clockRestarts",
    },
    thermobeacon: {
      createFirmware: createThermoBeaconFirmware,
      powerLoss: "logErased",
    },
    bluemaestro: {
      createFirmware: createBlueMaestroFirmware,
      powerLoss: "logErased",
    },
  };

import { bytesToHex } from "@noble/hashes/utils.js";
import type { AdvertPayload } from "@/dev/simulator/peripheral.types";
import type { SensorSpec } from "@/dev/simulator/scenario";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import {
  encodeBigEndian,
  encodeLittleEndian,
  encodeText,
} from "@/dev/simulator/wire";

const IBEACON = Uint8Array.of(
  0x4c,
  0x00,
  0x02,
  0x15,
  ...encodeText("INTELLI_ROCKS_HW"),
  0x50,
  0x75,
  0xf2,
  0xff,
  0xc2,
);
/** No marker for a failed probe is known, so it logs an impossible 838.8 °C. */
const FAILED_PROBE_SAMPLE = [0x7f, 0xff, 0xff];

export function packSample(
  celsius: number | null,
  humidity: number | null,
): number[] {
  if (celsius === null) return FAILED_PROBE_SAMPLE;
  const tenths = Math.round(celsius * 10);
  const digits =
    Math.abs(tenths) * 1000 + Math.min(999, Math.round((humidity ?? 0) * 10));
  return encodeBigEndian(tenths < 0 ? digits + 0x800000 : digits, 3);
}

function encodeReading(
  model: string,
  { temperatureC, humidity, batteryPct }: SensorSpec,
): number[] {
  const sample = packSample(temperatureC, humidity);
  if (model === "H5075" || model === "H5072")
    return [0x88, 0xec, 0, ...sample, batteryPct, 0];
  if (model !== "H5074") return [0x01, 0x00, 1, 1, ...sample, batteryPct];
  const hundredths = [temperatureC ?? 327.67, humidity ?? 0].flatMap((value) =>
    encodeLittleEndian(value * 100, 2),
  );
  return [0x88, 0xec, 0, ...hundredths, batteryPct, 2];
}

export function buildGoveeAdvert({
  spec,
  address,
}: SimulatedSensor): AdvertPayload {
  const model = spec.model ?? spec.name?.match(/H5\d{3}/)?.[0] ?? "H5075";
  const label = spec.name ?? bytesToHex(address.subarray(4)).toUpperCase();
  // The H51xx layout is recognizable only by the model in the name.
  const usesScenarioName =
    spec.name && (model.startsWith("H50") || label.includes(model));
  return {
    localName: usesScenarioName ? label : `GV${model}_${label}`,
    manufacturerSections: [
      Uint8Array.from(encodeReading(model, spec)),
      IBEACON,
    ],
  };
}

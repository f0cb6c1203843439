import type { AdvertPayload } from "@/dev/simulator/peripheral.types";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import { buildStandardUuid } from "@/dev/simulator/wire";

const DEVICE_TYPES: Partial<Record<string, number>> = {
  Meter: 0x54,
  "Outdoor Meter": 0x77,
};
const METER_PLUS_TYPE = 0x69;

/** Returns tenths, whole degrees with the sign, and humidity. A failed probe gives zeros. */
export function encodeSample(
  celsius: number | null,
  humidity: number | null,
): number[] {
  if (celsius === null) return [0, 0, 0];
  const signedTenths = Math.round(celsius * 10);
  const tenths = Math.abs(signedTenths);
  return [
    tenths % 10,
    Math.floor(tenths / 10) + (signedTenths < 0 ? 0 : 0x80),
    Math.round(humidity ?? 0),
  ];
}

export function buildSwitchBotAdvert({
  spec,
  address,
}: SimulatedSensor): AdvertPayload {
  const sample = encodeSample(spec.temperatureC, spec.humidity);
  const deviceType = DEVICE_TYPES[spec.model ?? ""] ?? METER_PLUS_TYPE;
  const serviceSample = spec.model === "Outdoor Meter" ? [] : sample;
  return {
    localName: spec.name ?? null,
    manufacturerSections: [
      Uint8Array.of(0x69, 0x09, ...address, 1, 0, ...sample),
    ],
    serviceData: {
      [buildStandardUuid(0xfd3d)]: Uint8Array.of(
        deviceType,
        0,
        spec.batteryPct,
        ...serviceSample,
      ),
    },
  };
}

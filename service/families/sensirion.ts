import type { Family } from "@/types/sensor/family.types";
import type { Measurement } from "@/types/sensor/measurement.types";
import { hasBytes } from "@/utils/binary/bytes";
import { clampValue, roundToInteger } from "@/utils/number/rounding";

const PREFIX = [0xd5, 0x06, 0x00];
const SHT3X_SAMPLE_TYPES = [0x04, 0x08, 0x0a];
const SHT4X_SAMPLE_TYPE = 0x06;
const MAX_TICKS = 65_535;

/** Applies the transfer functions of Sensirion's SHT3x chip. */
export function convertSht3xTicks(
  temperatureTicks: number,
  humidityTicks: number,
): Measurement {
  return {
    temperature: roundToInteger((17_500 * temperatureTicks) / MAX_TICKS - 4500),
    humidity: roundToInteger((10_000 * humidityTicks) / MAX_TICKS),
  };
}

export const sensirionFamily: Family = {
  id: "sensirion",
  brand: "Sensirion",
  decodePacket({ manufacturerData: data }) {
    if (data.byteLength < 10 || !hasBytes(data, PREFIX)) return null;
    const sampleType = data.getUint8(3);
    const humidityTicks = data.getUint16(8, true);
    const measurement = convertSht3xTicks(
      data.getUint16(6, true),
      humidityTicks,
    );
    if (SHT3X_SAMPLE_TYPES.includes(sampleType)) return measurement;
    if (sampleType !== SHT4X_SAMPLE_TYPE) return null;
    const humidity = roundToInteger((12_500 * humidityTicks) / MAX_TICKS - 600);
    return { ...measurement, humidity: clampValue(humidity, 0, 10_000) };
  },
};

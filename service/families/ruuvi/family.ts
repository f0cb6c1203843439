// Formats: https://github.com/ruuvi/docs, communication/bluetooth-advertisements
import type { AdvertFields } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import type { Measurement } from "@/types/sensor/measurement.types";
import type { SensorModel } from "@/types/sensor/model.types";
import { hasBytes, readMacAddress } from "@/utils/binary/bytes";
import { roundToInteger } from "@/utils/number/rounding";

const COMPANY_ID = [0x99, 0x04];
const NO_TEMPERATURE = -0x8000;
const NO_HUMIDITY = 0xffff;
const NO_VOLTAGE = 2047;

const RUUVI_TAG: SensorModel = {
  name: "RuuviTag",
  driverIds: ["ruuvi"],
  maxHumidity: 12_000,
};
/** It has the tag's service, but another history protocol. */
const RUUVI_AIR: SensorModel = { ...RUUVI_TAG, name: "Air", driverIds: [] };

function decodeMeasurement(data: DataView): Measurement {
  const temperature = data.getInt16(3);
  const humidity = data.getUint16(5);
  return {
    temperature:
      temperature === NO_TEMPERATURE ? null : roundToInteger(temperature / 2),
    humidity: humidity === NO_HUMIDITY ? null : roundToInteger(humidity / 4),
  };
}

function decodeMillivolts(data: DataView, offset: number): number | undefined {
  const voltage = data.getUint16(offset) >> 5;
  return voltage === NO_VOLTAGE ? undefined : 1600 + voltage;
}

/** The temperature of format 3 is sign and magnitude, not two's complement. */
function decodeFormat3(data: DataView): AdvertFields {
  const humidity = data.getUint8(3);
  const degreesByte = data.getUint8(4);
  const fraction = data.getUint8(5);
  const magnitude = (degreesByte & 0x7f) * 100 + fraction;
  const temperature = degreesByte & 0x80 ? 0 - magnitude : magnitude;
  return {
    temperature: fraction > 99 ? null : temperature,
    humidity: humidity > 200 ? null : humidity * 50,
    batteryMillivolts: data.getUint16(14),
  };
}

export const ruuviFamily: Family = {
  id: "ruuvi",
  brand: "Ruuvi",
  defaultModel: RUUVI_TAG,
  decodePacket({ manufacturerData: data }) {
    const length = data.byteLength;
    if (length < 16 || !hasBytes(data, COMPANY_ID)) return null;
    const format = data.getUint8(2);
    if (format === 0x03) return decodeFormat3(data);
    if (format === 0x05 && length >= 26) {
      return {
        ...decodeMeasurement(data),
        batteryMillivolts: decodeMillivolts(data, 15),
        address: readMacAddress(data, 20),
      };
    }
    if (format === 0xc5 && length >= 20) {
      return {
        ...decodeMeasurement(data),
        batteryMillivolts: decodeMillivolts(data, 9),
        address: readMacAddress(data, 14),
      };
    }
    const isRuuviAir =
      (format === 0x06 && length >= 22) || (format === 0xe1 && length >= 42);
    return isRuuviAir ? { ...decodeMeasurement(data), model: RUUVI_AIR } : null;
  },
};

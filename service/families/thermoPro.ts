import type { Family } from "@/types/sensor/family.types";
import { hasBytes } from "@/utils/binary/bytes";

const NO_READING = [0xff, 0xff, 0xff];
/** The packet holds one of three steps: nearly empty, half, full. */
const BATTERY_STEP_PERCENTS = [5, 50, 100];

export const thermoProFamily: Family = {
  id: "thermopro",
  brand: "ThermoPro",
  decodePacket({ manufacturerData: data, name }) {
    if (
      data.byteLength < 6 ||
      !/^TP3[59]/.test(name) ||
      hasBytes(data, NO_READING, 1)
    )
      return null;
    return {
      temperature: data.getInt16(1, true) * 10,
      humidity: data.getUint8(3) * 100,
      estimatedBatteryPercent: BATTERY_STEP_PERCENTS.at(
        data.getUint8(4) & 0x03,
      ),
    };
  },
};

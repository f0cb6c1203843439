import {
  defineModel,
  NO_READING,
} from "@/service/families/shared/advertFields";
import type { Family } from "@/types/sensor/family.types";
import { hasBytes } from "@/utils/binary/bytes";

const MODEL_NAME_PATTERN = /^TP3[59]\d?S?/;
const LOGGER_MODEL_NAMES = ["TP357", "TP357S"];
const USUAL_PREFIX = [0xc2];
const MIN_LENGTH = 6;
const MAX_KNOWN_LENGTH = 7;
const NO_READING_BYTES = [0xff, 0xff, 0xff];
/** The packet holds one of three steps: nearly empty, half, full. */
const BATTERY_STEP_PERCENTS = [5, 50, 100];

/** Rules out the iBeacon frame or scan response of another maker's sensor that was named "TP35". */
function hasReadingLayout(data: DataView): boolean {
  return data.byteLength > MAX_KNOWN_LENGTH
    ? hasBytes(data, USUAL_PREFIX)
    : data.byteLength >= MIN_LENGTH;
}

export const thermoProFamily: Family = {
  id: "thermopro",
  brand: "ThermoPro",
  decodePacket({ manufacturerData: data, name }) {
    const modelName = MODEL_NAME_PATTERN.exec(name)?.[0];
    if (!modelName || !hasReadingLayout(data)) return null;
    const measurement = hasBytes(data, NO_READING_BYTES, 1)
      ? NO_READING
      : {
          temperature: data.getInt16(1, true) * 10,
          humidity: data.getUint8(3) * 100,
        };
    return {
      ...measurement,
      estimatedBatteryPercent: BATTERY_STEP_PERCENTS.at(
        data.getUint8(4) & 0x03,
      ),
      model: LOGGER_MODEL_NAMES.includes(modelName)
        ? defineModel(modelName, "thermopro")
        : defineModel(modelName),
    };
  },
};

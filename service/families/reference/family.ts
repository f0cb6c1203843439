import { defineModel } from "@/service/families/shared/advertFields";
import type { Family } from "@/types/sensor/family.types";
import { hasBytes } from "@/utils/binary/bytes";
import { decodeMeasurement, SERVICE_UUID } from "./protocol";

const COMPANY_ID = [0xff, 0xff];
const ALARM_FLAGS = 0x03;
const LOW_BATTERY_FLAG = 0x04;

export const referenceFamily: Family = {
  id: "reference",
  brand: "Reference",
  defaultModel: defineModel(null, "reference"),
  decodePacket({ manufacturerData: data, serviceUuids }) {
    // Unrelated devices send eight plausible bytes too, so both identifiers are required.
    if (
      data.byteLength < 8 ||
      !hasBytes(data, COMPANY_ID) ||
      !serviceUuids.includes(SERVICE_UUID)
    )
      return null;
    const flags = data.getUint8(7);
    return {
      ...decodeMeasurement(data, 2),
      batteryPercent: data.getUint8(6),
      hasAlarmFlag: (flags & ALARM_FLAGS) !== 0,
      hasLowBatteryFlag: (flags & LOW_BATTERY_FLAG) !== 0,
    };
  },
};

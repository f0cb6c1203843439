import {
  defineModel,
  NO_READING,
} from "@/service/families/shared/advertFields";
import type { Family } from "@/types/sensor/family.types";
import { expandUuid, readMacAddress } from "@/utils/binary/bytes";
import { convertSixteenths } from "./protocol";

const SERVICE_UUID = expandUuid("fff0");
const MODEL_IDS = [0x10, 0x11, 0x14, 0x15, 0x18, 0x1b, 0x30];
/** A 22-byte packet holds recorded extremes instead of a reading. */
const READING_LENGTH = 20;
const MAX_TEMPERATURE = 10_000;

export const thermoBeaconFamily: Family = {
  id: "thermobeacon",
  brand: "ThermoBeacon",
  // The same hardware is sold under many brands and model names.
  defaultModel: {
    ...defineModel(null, "thermobeacon"),
    temperatureRange: [-20_000, MAX_TEMPERATURE],
  },
  decodePacket({ manufacturerData: data, serviceUuids, name }) {
    if (
      data.byteLength !== READING_LENGTH ||
      !MODEL_IDS.includes(data.getUint16(0, true))
    )
      return null;
    if (name !== "ThermoBeacon" && !serviceUuids.includes(SERVICE_UUID))
      return null;
    const temperature = convertSixteenths(data.getInt16(12, true));
    const humidity = convertSixteenths(data.getUint16(14, true));
    return {
      ...(temperature > MAX_TEMPERATURE
        ? NO_READING
        : { temperature, humidity }),
      batteryMillivolts: data.getUint16(10, true),
      uptimeSeconds: data.getUint32(16, true),
      address: readMacAddress(data, 4, true),
    };
  },
};

import type { AdvertFields, AdvertPacket } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import { expandUuid, hasBytes } from "@/utils/binary/bytes";
import { defineModel } from "./shared/advertFields";

const TEMPERATURE_UUID = expandUuid("2a6e");
const HUMIDITY_UUID = expandUuid("2a6f");
const NO_TEMPERATURE = 0x7fff;
const EYE_PREFIX = [0x9a, 0x08, 0x01];

function decodePuckServiceData({
  serviceData,
  name,
}: AdvertPacket): AdvertFields | null {
  // Other makers use these standard UUIDs too.
  if (!/^(PUCK_T|C T|P T|P RHT)/.test(name)) return null;
  const temperatureData = serviceData[TEMPERATURE_UUID];
  const humidityData = serviceData[HUMIDITY_UUID];
  const rawTemperature =
    temperatureData?.byteLength === 2
      ? temperatureData.getInt16(0, true)
      : undefined;
  const humidity =
    humidityData?.byteLength === 1 ? humidityData.getUint8(0) * 100 : undefined;
  if (rawTemperature === undefined && humidity === undefined) return null;
  return {
    temperature: rawTemperature === NO_TEMPERATURE ? null : rawTemperature,
    humidity,
  };
}

function decodePuckManufacturerData(data: DataView): AdvertFields | null {
  if (data.byteLength === 5 && hasBytes(data, [0x57, 0x07, 0x12])) {
    return { temperature: data.getInt16(3, true) };
  }
  if (data.byteLength === 7 && hasBytes(data, [0x57, 0x07, 0x21])) {
    return {
      temperature: data.getInt16(5, true),
      humidity: data.getUint8(3) * 100,
    };
  }
  return null;
}

function decodeEyeSensor(data: DataView): AdvertFields | null {
  if (data.byteLength < 7 || !hasBytes(data, EYE_PREFIX)) return null;
  const hasTemperature = (data.getUint8(3) & 0x01) !== 0;
  const hasHumidity = (data.getUint8(3) & 0x02) !== 0;
  return {
    temperature: hasTemperature ? data.getInt16(4) : undefined,
    humidity: hasHumidity
      ? data.getUint8(hasTemperature ? 6 : 4) * 100
      : undefined,
    model: defineModel("EYE Sensor"),
  };
}

export const teltonikaFamily: Family = {
  id: "teltonika",
  brand: "Teltonika",
  defaultModel: defineModel("Puck/Coin"),
  decodePacket: (packet) =>
    decodePuckManufacturerData(packet.manufacturerData) ??
    decodeEyeSensor(packet.manufacturerData) ??
    decodePuckServiceData(packet),
};

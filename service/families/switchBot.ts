import type { AdvertFields } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import { expandUuid, hasBytes } from "@/utils/binary/bytes";

const SERVICE_UUID = expandUuid("fd3d");
const LEGACY_SERVICE_UUID = expandUuid("0d00");
const COMPANY_ID = [0x69, 0x09];

const METER_TYPES = [0x54, 0x74, 0x69, 0x49];
const OUTDOOR_AND_PRO_TYPES = [0x77, 0x57, 0x34, 0x14, 0x35, 0x15];
const HUB_TYPES = [0x76, 0x56, 0x25, 0x05];
const EXTENDED_TYPE = 0x00;
const HUB_3_ID = [0x10, 0xb9, 0x40];
const CLIMATE_PANEL_ID = [0x10, 0xf3, 0xd8];
const WEATHER_STATION_ID = [0x10, 0x53, 0xb0];

function decodeClimateField(
  data: DataView,
  offset: number,
): AdvertFields | null {
  if (data.byteLength < offset + 3) return null;
  const degreesByte = data.getUint8(offset + 1);
  const magnitude =
    (degreesByte & 0x7f) * 100 + (data.getUint8(offset) & 0x0f) * 10;
  const humidity = (data.getUint8(offset + 2) & 0x7f) * 100;
  if (magnitude === 0 && humidity === 0) return null;
  // The sign bit is set for positive values.
  return {
    temperature: degreesByte & 0x80 ? magnitude : 0 - magnitude,
    humidity,
  };
}

function decodeManufacturerField(
  data: DataView,
  offset: number,
): AdvertFields | null {
  return hasBytes(data, COMPANY_ID) ? decodeClimateField(data, offset) : null;
}

function addBattery(
  fields: AdvertFields | null,
  data: DataView,
  offset: number,
): AdvertFields | null {
  if (!fields || offset >= data.byteLength) return fields;
  return { ...fields, batteryPercent: data.getUint8(offset) & 0x7f };
}

function decodeByDeviceType(
  service: DataView,
  manufacturer: DataView,
): AdvertFields | null {
  const deviceType = service.getUint8(0) & 0x7f;
  const isMeter = METER_TYPES.includes(deviceType);
  if (isMeter && service.byteLength >= 6)
    return addBattery(decodeClimateField(service, 3), service, 2);
  if (isMeter || OUTDOOR_AND_PRO_TYPES.includes(deviceType)) {
    return addBattery(decodeManufacturerField(manufacturer, 10), service, 2);
  }
  if (HUB_TYPES.includes(deviceType))
    return decodeManufacturerField(manufacturer, 15);
  if (deviceType !== EXTENDED_TYPE) return null;
  if (hasBytes(service, HUB_3_ID, 4))
    return decodeManufacturerField(manufacturer, 15);
  if (
    hasBytes(service, CLIMATE_PANEL_ID, 4) ||
    hasBytes(service, WEATHER_STATION_ID, 4)
  ) {
    return addBattery(
      decodeManufacturerField(manufacturer, 10),
      manufacturer,
      9,
    );
  }
  return null;
}

export const switchBotFamily: Family = {
  id: "switchbot",
  brand: "SwitchBot",
  decodePacket({ manufacturerData, serviceData, name }) {
    const service =
      serviceData[SERVICE_UUID] ?? serviceData[LEGACY_SERVICE_UUID];
    if (service && service.byteLength > 0)
      return decodeByDeviceType(service, manufacturerData);
    // Locks and plugs share the company id and lengths, so the model must be known.
    return /^Wo(IO)?SensorTH/.test(name)
      ? decodeManufacturerField(manufacturerData, 10)
      : null;
  },
};

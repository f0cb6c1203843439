import type { Family } from "@/types/sensor/family.types";
import type { Measurement } from "@/types/sensor/measurement.types";
import { expandUuid, hasBytes, readMacAddress } from "@/utils/binary/bytes";
import { decodeMeasurement } from "./measurement";
import { identifyProduct, type AdvertLayout } from "./models";

const SERVICE_UUID = expandUuid("fd3d");
const LEGACY_SERVICE_UUID = expandUuid("0d00");
const COMPANY_ID = [0x69, 0x09];

function decodeClimateField(
  data: DataView,
  offset: number,
): Measurement | null {
  if (data.byteLength < offset + 3) return null;
  return decodeMeasurement(
    data.getUint8(offset + 1),
    data.getUint8(offset) & 0x0f,
    data.getUint8(offset + 2),
  );
}

function readMeasurement(
  layout: AdvertLayout,
  service: DataView | undefined,
  manufacturer: DataView,
): Measurement | null {
  if (layout === "meter" && service && service.byteLength >= 6)
    return decodeClimateField(service, 3);
  if (!hasBytes(manufacturer, COMPANY_ID)) return null;
  return decodeClimateField(manufacturer, layout === "hub" ? 15 : 10);
}

function readBatteryPercent(
  layout: AdvertLayout,
  service: DataView | undefined,
  manufacturer: DataView,
): number | undefined {
  if (layout === "panel") return manufacturer.getUint8(9) & 0x7f;
  if (layout === "hub" || !service || service.byteLength < 3) return undefined;
  return service.getUint8(2) & 0x7f;
}

export const switchBotFamily: Family = {
  id: "switchbot",
  brand: "SwitchBot",
  decodePacket({ manufacturerData, serviceData, name }) {
    const service =
      serviceData[SERVICE_UUID] ?? serviceData[LEGACY_SERVICE_UUID];
    const product = identifyProduct(service, name);
    if (!product) return null;
    const { layout, model } = product;
    const measurement = readMeasurement(layout, service, manufacturerData);
    if (!measurement) return null;
    const hasAddress =
      manufacturerData.byteLength >= 8 &&
      hasBytes(manufacturerData, COMPANY_ID);
    return {
      ...measurement,
      batteryPercent: readBatteryPercent(layout, service, manufacturerData),
      address: hasAddress ? readMacAddress(manufacturerData, 2) : undefined,
      model,
    };
  },
};

// Device types: https://github.com/OpenWonderLabs/SwitchBotAPI-BLE
import { defineModel } from "@/service/families/shared/advertFields";
import type { SensorModel } from "@/types/sensor/model.types";

/** Selects where an advert holds the climate field and the battery level. */
export type AdvertLayout = "meter" | "outdoorMeter" | "hub" | "panel";

interface Product {
  model: SensorModel;
  layout: AdvertLayout;
}

/** Type 0 is extended by three bytes at offset 4. */
const EXTENDED_TYPE = 0x00;
const OUTDOOR_METER = defineModel("Outdoor Meter", "switchbot");

/** Locks and plugs share the company id and the GATT service, so products are allowlisted. */
// prettier-ignore
const PRODUCTS: (Product & { types: number[] })[] = [
  { types: [0x54, 0x74], layout: "meter", model: defineModel("Meter", "switchbot") },
  { types: [0x69, 0x49], layout: "meter", model: defineModel("Meter Plus", "switchbot") },
  { types: [0x77, 0x57], layout: "outdoorMeter", model: OUTDOOR_METER },
  { types: [0x34, 0x14], layout: "outdoorMeter", model: defineModel("Meter Pro") },
  { types: [0x35, 0x15], layout: "outdoorMeter", model: defineModel("Meter Pro CO2") },
  { types: [0x76, 0x56], layout: "hub", model: defineModel("Hub 2") },
  { types: [0x25, 0x05], layout: "hub", model: defineModel("Hub Mini Matter") },
  { types: [0x10b940], layout: "hub", model: defineModel("Hub 3") },
  { types: [0x10f3d8], layout: "panel", model: defineModel("Climate Panel") },
  { types: [0x1053b0], layout: "panel", model: defineModel("Weather Station") },
];

function readDeviceType(serviceData: DataView): number {
  const type = serviceData.getUint8(0) & 0x7f;
  return type === EXTENDED_TYPE && serviceData.byteLength >= 7
    ? serviceData.getUint32(3) & 0xffffff
    : type;
}

/** Without service data, which is in the scan response, only the meters' names identify a product. */
export function identifyProduct(
  serviceData: DataView | undefined,
  localName: string,
): Product | undefined {
  if (serviceData?.byteLength) {
    const deviceType = readDeviceType(serviceData);
    return PRODUCTS.find(({ types }) => types.includes(deviceType));
  }
  if (localName.startsWith("WoIOSensorTH"))
    return { layout: "outdoorMeter", model: OUTDOOR_METER };
  if (localName.startsWith("WoSensorTH"))
    return { layout: "meter", model: defineModel(null, "switchbot") };
  return undefined;
}

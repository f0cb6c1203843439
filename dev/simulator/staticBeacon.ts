import { hexToBytes } from "@noble/hashes/utils.js";
import type { AdvertPayload, Peripheral } from "./peripheral.types";
import type { AdvertSpec } from "./scenario";
import { buildInformationService } from "./wire";

/** A device that repeats one advert and offers none of the drivers' services. */
export function createStaticBeacon(spec: AdvertSpec): Peripheral {
  const payload: AdvertPayload = {
    localName: spec.localName,
    manufacturerSections: [
      spec.manufacturerData,
      spec.scanResponseManufacturerData,
    ].flatMap((hex) => (hex ? [hexToBytes(hex)] : [])),
    serviceData: Object.fromEntries(
      Object.entries(spec.serviceData).map(([uuid, hex]) => [
        uuid,
        hexToBytes(hex),
      ]),
    ),
    serviceUuids: spec.serviceUUIDs,
  };
  return {
    id: spec.id,
    isConnectable: spec.isConnectable,
    isPowered: true,
    advertIntervalMs: 1000,
    pairingDelayMs: 0,
    sampleRssi: () => spec.rssi,
    acceptsConnection: () => true,
    firmware: {
      buildAdvert: () => payload,
      acceptConnection: () => ({ services: buildInformationService({}) }),
    },
  };
}

import type { Advert, AdvertFields } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import { FAMILIES } from "./familyRegistry";

const EMPTY_SECTIONS = [new DataView(new ArrayBuffer(0))];
const MAX_HUMIDITY = 10_000;

export interface DecodedAdvert {
  family: Family;
  fields: AdvertFields;
  /** False for a packet, such as battery only, that may update a sensor but not create one. */
  isReading: boolean;
}

/** Tries every family on every manufacturer section. A reading takes priority over other fields. */
export function decodeAdvert(advert: Advert): DecodedAdvert | null {
  const { localName, serviceData, serviceUuids, manufacturerSections } = advert;
  const sections =
    manufacturerSections.length > 0 ? manufacturerSections : EMPTY_SECTIONS;
  let partialResult: DecodedAdvert | null = null;

  for (const manufacturerData of sections) {
    const packet = {
      name: localName ?? "",
      manufacturerData,
      serviceData,
      serviceUuids,
    };
    for (const family of FAMILIES) {
      const fields = family.decodePacket(packet);
      if (!fields || (fields.humidity ?? 0) > MAX_HUMIDITY) continue;
      if ((fields.batteryPercent ?? 0) > 100) fields.batteryPercent = undefined;

      const isReading =
        typeof fields.temperature === "number" ||
        typeof fields.humidity === "number";
      if (isReading) return { family, fields, isReading };
      partialResult ??= { family, fields, isReading };
    }
  }
  return partialResult;
}

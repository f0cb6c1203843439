import type {
  Advert,
  AdvertFields,
  AdvertPacket,
} from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import type { SensorModel } from "@/types/sensor/model.types";
import {
  sanitizeMeasurement,
  SATURATED_HUMIDITY,
} from "@/utils/sensor/plausibility";
import { FAMILIES } from "./familyRegistry";
import { defineModel, NO_READING } from "./shared/advertFields";

const EMPTY_SECTIONS = [new DataView(new ArrayBuffer(0))];
const UNKNOWN_MODEL = defineModel(null);

export interface DecodedAdvert {
  family: Family;
  model: SensorModel;
  fields: AdvertFields;
  /** True when the packet holds a temperature or a humidity. */
  isReading: boolean;
  /** False for a packet, such as battery only, that a lock or a button could send too. */
  identifiesSensor: boolean;
}

function decodeAsFamily(
  family: Family,
  packet: AdvertPacket,
): DecodedAdvert | null {
  const rawFields = family.decodePacket(packet);
  if (!rawFields) return null;
  const model = rawFields.model ?? family.defaultModel ?? UNKNOWN_MODEL;
  // Unless the model is known to overshoot, over 100 % means a fault, and the temperature beside it is unreliable.
  const isFaulty =
    !model.maxHumidity && (rawFields.humidity ?? 0) > SATURATED_HUMIDITY;
  const fields = isFaulty
    ? { ...rawFields, ...NO_READING }
    : sanitizeMeasurement(rawFields, model);
  if ((fields.batteryPercent ?? 0) > 100) fields.batteryPercent = undefined;
  const isReading =
    typeof fields.temperature === "number" ||
    typeof fields.humidity === "number";
  // A logger without a reading is still listed, so that its history can be downloaded.
  const isLogger = model.driverIds.length > 0 && model.name !== null;
  // A faulty or encrypted temperature is null, and an absent one is undefined.
  const identifiesSensor = isReading || isLogger || fields.temperature === null;
  return { family, model, fields, isReading, identifiesSensor };
}

/** Tries every family on every manufacturer section. A reading takes priority over other fields. */
export function decodeAdvert(advert: Advert): DecodedAdvert | null {
  const { localName, serviceData, serviceUuids, manufacturerSections } = advert;
  const sections =
    manufacturerSections.length > 0 ? manufacturerSections : EMPTY_SECTIONS;
  const partialResults: DecodedAdvert[] = [];

  for (const manufacturerData of sections) {
    const packet = {
      name: localName ?? "",
      manufacturerData,
      serviceData,
      serviceUuids,
    };
    for (const family of FAMILIES) {
      const decoded = decodeAsFamily(family, packet);
      if (decoded?.isReading) return decoded;
      if (decoded) partialResults.push(decoded);
    }
  }
  return (
    partialResults.find(({ identifiesSensor }) => identifiesSensor) ??
    partialResults.at(0) ??
    null
  );
}

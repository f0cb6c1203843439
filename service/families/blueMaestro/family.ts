import { defineModel } from "@/service/families/shared/advertFields";
import type { Family } from "@/types/sensor/family.types";
import { hasBytes } from "@/utils/binary/bytes";

const COMPANY_ID = [0x33, 0x01];
const TEMPO_DISC_MODELS = [0x16, 0x17, 0x1b];
const TEMPERATURE_ONLY_MODEL = 0x0d;
const PEBBLE_MODEL = 0x01;

const TEMPO_DISC = defineModel("Tempo Disc", "bluemaestro");
export const TEMPO_DISC_T = defineModel("Tempo Disc T", "bluemaestro");

export const blueMaestroFamily: Family = {
  id: "bluemaestro",
  brand: "Blue Maestro",
  decodePacket({ manufacturerData: data }) {
    if (data.byteLength < 12 || !hasBytes(data, COMPANY_ID)) return null;
    const model = data.getUint8(2);
    if (model === PEBBLE_MODEL && data.byteLength === 20) {
      return {
        temperature: data.getInt16(5, true) * 10,
        humidity: data.getUint8(9) * 100,
        model: defineModel("Pebble"),
      };
    }
    const discFields = {
      temperature: data.getInt16(8) * 10,
      batteryPercent: data.getUint8(3),
      logIntervalSeconds: data.getUint16(4),
    };
    if (TEMPO_DISC_MODELS.includes(model) && data.byteLength >= 16) {
      return {
        ...discFields,
        model: TEMPO_DISC,
        humidity: data.getUint16(10) * 10,
      };
    }
    return model === TEMPERATURE_ONLY_MODEL
      ? { ...discFields, model: TEMPO_DISC_T }
      : null;
  },
};

// Format: https://github.com/Sensirion/arduino-upt-core, src/BLEProtocol.cpp
import { defineModel } from "@/service/families/shared/advertFields";
import type { Family } from "@/types/sensor/family.types";
import { hasBytes } from "@/utils/binary/bytes";
import {
  convertSht3xTicks,
  convertSht4xTicks,
  type TickConverter,
} from "./measurement";

const PREFIX = [0xd5, 0x06, 0x00];

const SAMPLE_TYPES: Partial<
  Record<number, { modelName: string; convertTicks: TickConverter }>
> = {
  0x04: { modelName: "SHT3x Gadget", convertTicks: convertSht3xTicks },
  0x06: { modelName: "SHT4x Gadget", convertTicks: convertSht4xTicks },
  0x08: { modelName: "MyCO2", convertTicks: convertSht3xTicks },
  0x0a: { modelName: "SCD4x Gadget", convertTicks: convertSht3xTicks },
};

export const sensirionFamily: Family = {
  id: "sensirion",
  brand: "Sensirion",
  decodePacket({ manufacturerData: data, name }) {
    if (data.byteLength < 10 || !hasBytes(data, PREFIX)) return null;
    const sampleType = SAMPLE_TYPES[data.getUint8(3)];
    if (!sampleType) return null;
    const modelName =
      name === "SHT43 DB" ? "SHT43 DemoBoard" : sampleType.modelName;
    return {
      ...sampleType.convertTicks(
        data.getUint16(6, true),
        data.getUint16(8, true),
      ),
      model: defineModel(modelName, "sensirion"),
    };
  },
};

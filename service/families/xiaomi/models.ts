import { defineModel } from "@/service/families/shared/advertFields";
import type { SensorModel } from "@/types/sensor/model.types";

/** Factory and pvvx firmware send the same product id. Only their services differ. */
export const LYWSD03MMC = defineModel("LYWSD03MMC", "xiaomi", "pvvx");

/** Locks and plant sensors use the same format, so products are allowlisted. */
export const MODELS_BY_PRODUCT_ID: Partial<Record<number, SensorModel>> = {
  0x055b: LYWSD03MMC,
  0x045b: defineModel("LYWSD02", "xiaomi"),
  0x16e4: defineModel("LYWSD02MMC"),
  0x2542: defineModel("LYWSD02MMC"),
  0x01aa: defineModel("LYWSDCGQ"),
  0x0347: defineModel("CGG1"),
  0x0b48: defineModel("CGG1"),
  0x066f: defineModel("CGDK2"),
  0x4f59: defineModel("CGDK3"),
  0x0576: defineModel("CGD1"),
  0x0c3c: defineModel("CGC1"),
  0x06d3: defineModel("MHO-C303"),
  0x0387: defineModel("MHO-C401"),
  0x02df: defineModel("JQJCY01YM"),
  0x78db: defineModel("ESM787"),
  0x1203: defineModel("XMWSDJ04MMC"),
  0x55b5: defineModel("MJWSD06MMC"),
  0x5bea: defineModel("MJWSD06MMC"),
};

import type { SensorModel } from "@/types/sensor/model.types";
import { TEMPERATURE_RANGE } from "./measurement";

/** Matches GVH5075_6C11, Govee_H5074_5FF4, GV5179_6319 and B51782BC8. */
const MODEL_NUMBER_PATTERN = /(?:GV|H|B)(5[01]\d\d)/;
const LOGGER_NUMBER_PATTERN = /507[245]|510[0-58]|517[479]/;

/** `hasLoggerLayout` is false for the layouts of models that use another history protocol. */
export function identifyModel(
  localName: string,
  hasLoggerLayout: boolean,
): SensorModel {
  const modelNumber = MODEL_NUMBER_PATTERN.exec(localName)?.[1];
  const isLogger =
    hasLoggerLayout &&
    (!modelNumber || LOGGER_NUMBER_PATTERN.test(modelNumber));
  return {
    name: modelNumber ? `H${modelNumber}` : null,
    driverIds: isLogger ? ["govee"] : [],
    temperatureRange: TEMPERATURE_RANGE,
  };
}

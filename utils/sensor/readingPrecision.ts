import { NO_LIMITS } from "@/constants/limits";
import type { Hundredths, Limits, Quantity, TemperatureUnit } from "@/types/sensor/measurement.types";
import { convertToDisplayUnit, roundToInteger } from "@/utils/number/rounding";
import { exceedsLimit } from "./limits";

/** Returns 2 where one decimal would make a value look equal to the limit that it exceeds. */
export function getReadingDecimalCount(
  quantity: Quantity,
  value: Hundredths | null,
  unit: TemperatureUnit,
  limits: Limits = NO_LIMITS,
): 1 | 2 {
  if (value === null) return 1;
  const roundToTenths = (hundredths: Hundredths) =>
    roundToInteger(convertToDisplayUnit(quantity, hundredths, unit) / 10);
  const isAmbiguous = ([`${quantity}Low`, `${quantity}High`] as const).some((kind) => {
    const limit = limits[kind];
    return limit !== null && exceedsLimit(kind, value, limit) && roundToTenths(value) === roundToTenths(limit);
  });
  return isAmbiguous ? 2 : 1;
}

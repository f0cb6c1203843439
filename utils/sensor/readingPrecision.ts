import { NO_LIMITS } from "@/constants/limits";
import type {
  Hundredths,
  Limits,
  Quantity,
  TemperatureUnit,
} from "@/types/sensor/measurement.types";
import { convertToDisplayUnit, roundToInteger } from "@/utils/number/rounding";
import { areLimitsEqual, exceedsLimit } from "./limits";

export interface AlarmContext {
  limits?: Limits;
  hasAlarmFlag?: boolean;
}

/** Returns 2 where one decimal would make a value look equal to the limit that it exceeds. */
export function getReadingDecimalCount(
  quantity: Quantity,
  value: Hundredths | null,
  unit: TemperatureUnit,
  { limits = NO_LIMITS, hasAlarmFlag }: AlarmContext,
): 1 | 2 {
  if (value === null) return 1;
  const roundToTenths = (hundredths: Hundredths) =>
    roundToInteger(convertToDisplayUnit(quantity, hundredths, unit) / 10);
  const looksEqualTo = (limit: Hundredths) =>
    value !== limit && roundToTenths(value) === roundToTenths(limit);

  // The sensor's limits have not been read yet. Most are whole numbers.
  if (hasAlarmFlag && areLimitsEqual(limits, NO_LIMITS))
    return looksEqualTo(roundToInteger(value / 100) * 100) ? 2 : 1;
  const isAmbiguous = ([`${quantity}Low`, `${quantity}High`] as const).some(
    (kind) => {
      const limit = limits[kind];
      return (
        limit !== null &&
        exceedsLimit(kind, value, limit) &&
        looksEqualTo(limit)
      );
    },
  );
  return isAmbiguous ? 2 : 1;
}

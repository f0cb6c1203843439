import { toNestErrors } from "@hookform/resolvers";
import type { FieldError, Resolver } from "react-hook-form";
import {
  LIMIT_DEFINITIONS,
  LIMIT_KINDS,
  MIN_LIMIT_DIFFERENCE,
} from "@/constants/limits";
import { MAX_DELAY_SECONDS } from "@/constants/places";
import { MINUTE_SECONDS } from "@/constants/time";
import type { Localization } from "@/types/common/localization.types";
import type { AlarmRule } from "@/types/sensor/config.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import { convertToDisplayUnit } from "@/utils/number/rounding";
import { getAllowedRange, type LimitError } from "@/utils/validation/limitForm";
import {
  parseLimitFormValues,
  type LimitFormValues,
  type LimitSettings,
} from "@/utils/validation/limitFormValues";

function describeLimitError(
  error: LimitError,
  quantity: Quantity,
  rule: AlarmRule,
  { t, formatter }: Localization,
): string {
  const [min, max] = getAllowedRange(quantity, rule).map((value) =>
    formatter.formatQuantity(quantity, value, 0),
  );
  const difference =
    convertToDisplayUnit(quantity, MIN_LIMIT_DIFFERENCE, formatter.unit) -
    convertToDisplayUnit(quantity, 0, formatter.unit);
  return t(`limits.error.${error.code}`, {
    min,
    max,
    nearest: formatter.formatQuantity(quantity, error.nearestValue),
    difference: `${formatter.formatNumber(difference, 1)} ${formatter.getUnitSymbol(quantity)}`,
  });
}

/** The messages hold the rule's values, so they are translated here. An error's `type` is its code. */
export function createLimitResolver(
  rule: AlarmRule,
  localization: Localization,
): Resolver<LimitFormValues, unknown, LimitSettings> {
  const { t, formatter } = localization;
  return (values, _context, options) => {
    const { settings, limitErrors, invalidDelayKinds, isValid } =
      parseLimitFormValues(values, rule, formatter.unit);
    if (isValid) return { values: settings, errors: {} };

    const errors: Record<string, FieldError> = {};
    for (const kind of LIMIT_KINDS) {
      const error = limitErrors[kind];
      if (error)
        errors[`limits.${kind}`] = {
          type: error.code,
          message: describeLimitError(
            error,
            LIMIT_DEFINITIONS[kind].quantity,
            rule,
            localization,
          ),
        };
    }
    for (const kind of invalidDelayKinds)
      errors[`delayMinutes.${kind}`] = {
        type: "delay",
        message: t("limits.error.delay", {
          max: MAX_DELAY_SECONDS / MINUTE_SECONDS,
        }),
      };
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}
